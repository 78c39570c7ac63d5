import { z } from 'zod';

import {
  BATTERY_TYPES,
  END_REASONS,
  HEALTH_STATUSES,
  RIDE_MODES,
  START_SOURCES,
  WORKOUT_PARTS,
} from '../db/enums';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../rides/ride';
import type { SkipCause } from './importResult';

/** Far above any real figure, and low enough that totals stay finite. */
const MAX_MAGNITUDE = 1e9;
const MAX_UTC_OFFSET_MIN = 18 * 60;

/** A time without `Z` or an offset is ambiguous, and is rejected. */
const isoTime = z.iso.datetime({ offset: true });

/** Scripts and databases often write a space for `T`, or `+0200` for `+02:00`. */
function normalizeTime(text: string): string {
  return text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

const time = isoTime.or(z.string().transform(normalizeTime).pipe(isoTime));
const quantity = z.number().min(0).max(MAX_MAGNITUDE);
const signedQuantity = z.number().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE);
const batteryPct = z.int().min(0).max(100);
const identifier = z.string().max(200);

function defaultToNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const pointSchema = z.object({
  t: time,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  altM: signedQuantity.nullish(),
  speedMps: quantity,
});

/** `boardId` is not read: it has a meaning only on the phone that wrote the file. */
export const rideSchema = z.object({
  // The ID becomes a segment of a route.
  id: z.string().regex(/^[\w-]{1,64}$/),
  name: z.string().max(MAX_NAME_LENGTH).nullish(),
  notes: z.string().max(MAX_NOTES_LENGTH).nullish(),
  startedAt: time,
  endedAt: time,
  movingSec: quantity.int(),
  distanceM: quantity,
  elevGainM: quantity,
  maxSpeedMps: quantity,
  avgSpeedMps: quantity,
  kcal: quantity,
  startSource: z.enum(START_SOURCES),
  startBatteryPct: defaultToNull(batteryPct),
  endBatteryPct: defaultToNull(batteryPct),
  healthStatus: z.enum(HEALTH_STATUSES).default('off'),
  healthWorkoutId: defaultToNull(identifier),

  state: z.enum(['saved', 'ended']).default('saved'),
  utcOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN).optional(),
  durationSec: quantity.int().optional(),
  pauses: z.array(z.object({ startedAt: time, endedAt: defaultToNull(time) })).default([]),
  endReason: defaultToNull(z.enum(END_REASONS)),
  discardReason: defaultToNull(z.enum(['short', 'vehicle', 'duplicate'])),
  boardSerial: defaultToNull(identifier),
  batterySerial: defaultToNull(identifier),
  batteryType: defaultToNull(z.enum(BATTERY_TYPES)),
  modeUsage: z
    .array(
      z.object({ mode: z.enum(RIDE_MODES), distanceM: quantity, batteryUsedPct: signedQuantity }),
    )
    .default([]),
  hasBoardMotion: z.boolean().default(false),
  geoidHeightM: defaultToNull(signedQuantity),
  healthOmissions: z.array(z.enum(WORKOUT_PARTS)).default([]),
});

export type ValidRide = z.infer<typeof rideSchema>;

/** Names the first problem that a schema found in `input`, the value at `parentField`. */
export function getSkipCause(error: z.ZodError, input: unknown, parentField: string): SkipCause {
  const [issue] = error.issues;
  if (issue.path.length === 0) return { type: 'invalid', field: parentField };
  const key = String(issue.path[0]);
  const field = `${parentField}.${key}`;
  if ((input as Record<string, unknown>)[key] == null) return { type: 'missing', field };
  if (['t', 'startedAt', 'endedAt'].includes(key)) return { type: 'invalidTime', field };
  if (issue.code === 'too_big' && issue.origin === 'string') return { type: 'tooLong', field };
  return { type: 'invalid', field };
}
