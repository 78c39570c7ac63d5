import type { rides, trackPoints } from '../db/schema/rides';
import { getLocalDate } from '../format/time';

export type { ModeUsage, Pause } from '../db/schema/rides';

export type Ride = Omit<typeof rides.$inferSelect, 'rowKey'>;

export type TrackPoint = Omit<typeof trackPoints.$inferSelect, 'rideRowKey'>;

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;

type RideIdentity = Pick<Ride, 'id' | 'state' | 'startedAtMs' | 'utcOffsetMin' | 'startSource'>;

function getDefaultName({ startedAtMs, utcOffsetMin }: RideIdentity): string {
  const hour = getLocalDate(startedAtMs, utcOffsetMin).getUTCHours();
  if (hour < 5 || hour >= 22) return 'Night ride';
  if (hour < 12) return 'Morning ride';
  if (hour < 17) return 'Afternoon ride';
  return 'Evening ride';
}

/** Returns a ride with a default name and no statistics, board or workout. */
export function createEmptyRide(identity: RideIdentity): Ride {
  return {
    name: getDefaultName(identity),
    notes: '',
    endedAtMs: identity.startedAtMs,
    pauses: [],
    durationSec: 0,
    movingSec: 0,
    distanceM: 0,
    elevGainM: 0,
    maxSpeedMps: 0,
    avgSpeedMps: 0,
    kcal: 0,
    endReason: null,
    discardReason: null,
    thumbnailPath: '',
    boardId: null,
    boardSerial: null,
    batterySerial: null,
    batteryType: null,
    startBatteryPct: null,
    endBatteryPct: null,
    modeUsage: [],
    hasBoardMotion: false,
    geoidHeightM: null,
    healthStatus: 'off',
    healthWorkoutId: null,
    healthOmissions: [],
    ...identity,
  };
}

/** The fields that Save sets. The health service writes a workout for every `pending` ride. */
export function getSavedRideFields(healthOn: boolean): Pick<Ride, 'state' | 'healthStatus'> {
  return { state: 'saved', healthStatus: healthOn ? 'pending' : 'off' };
}

/** Elapsed time from the start until `timeMs`, minus manual pauses. */
export function getDurationSec(ride: Pick<Ride, 'startedAtMs' | 'pauses'>, timeMs: number): number {
  let pausedMs = 0;
  for (const pause of ride.pauses) {
    pausedMs += Math.max(0, Math.min(pause.endedAtMs ?? timeMs, timeMs) - pause.startedAtMs);
  }
  return Math.max(0, Math.round((timeMs - ride.startedAtMs - pausedMs) / 1000));
}

/** `maxSpeedMps` excludes single-sample spikes, so a displayed or shared speed must not exceed it. */
export function capSpeeds(points: TrackPoint[], maxSpeedMps: number): TrackPoint[] {
  return points.map((point) =>
    point.speedMps > maxSpeedMps ? { ...point, speedMps: maxSpeedMps } : point,
  );
}
