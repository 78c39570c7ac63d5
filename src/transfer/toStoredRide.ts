import type { Clock } from '../device/clock';
import { createEmptyRide, getDurationSec, type Ride } from '../rides/ride';
import type { ValidRide } from './importSchema';

/** Returns the offset that ends `isoTime`, or undefined for `Z`, which says nothing of the location. */
function parseUtcOffsetMin(isoTime: string): number | undefined {
  const match = /([+-])(\d\d):(\d\d)$/.exec(isoTime);
  if (!match) return undefined;
  const [, sign, hours, minutes] = match;
  return Number(sign + hours) * 60 + Number(sign + minutes);
}

/** Converts a file's ride and fills what the file omits. The board and thumbnail stay empty. */
export function toStoredRide(validRide: ValidRide, clock: Pick<Clock, 'getUtcOffsetMin'>): Ride {
  const { startedAt, endedAt, name, ...fields } = validRide;
  const startedAtMs = Date.parse(startedAt);
  const endedAtMs = Date.parse(endedAt);
  const utcOffsetMin =
    fields.utcOffsetMin ?? parseUtcOffsetMin(startedAt) ?? clock.getUtcOffsetMin(startedAtMs);
  const pauses = fields.pauses.map((pause) => ({
    startedAtMs: Date.parse(pause.startedAt),
    endedAtMs: pause.endedAt === null ? null : Date.parse(pause.endedAt),
  }));
  const { id, state, startSource } = fields;
  const defaults = createEmptyRide({ id, state, startSource, startedAtMs, utcOffsetMin });

  return {
    ...defaults,
    ...fields,
    name: name?.trim() ? name : defaults.name,
    endedAtMs,
    utcOffsetMin,
    pauses,
    durationSec: fields.durationSec ?? getDurationSec({ startedAtMs, pauses }, endedAtMs),
    // Any other status would make this phone write the ride to Health, or offer to.
    healthStatus: fields.healthStatus === 'synced' ? 'synced' : 'off',
  };
}
