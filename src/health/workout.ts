import type { WorkoutPart } from '../db/enums';
import { HOUR_MS } from '../device/durations';
import { capSpeeds, type Ride, type TrackPoint } from '../rides/ride';

interface WorkoutSpeed {
  avgSpeedMps: number;
  maxSpeedMps: number;
  samples: Pick<TrackPoint, 'timeMs' | 'speedMps'>[];
}

/** A part that the rider has not permitted is null. */
export interface Workout {
  rideId: string;
  name: string;
  startedAtMs: number;
  endedAtMs: number;
  /** Orders successive writes of one ride. */
  writtenAtMs: number;
  /** Subtract it from a point's ellipsoidal `altM` to get the altitude above sea level. */
  geoidHeightM: number | null;
  distanceM: number | null;
  energyKcal: number | null;
  elevGainM: number | null;
  speed: WorkoutSpeed | null;
  route: TrackPoint[] | null;
}

export const MAX_WORKOUT_HOURS = 24;

/**
 * A workout includes the ride's pauses, which have no limit. HealthKit terminates the app on a
 * sample above its `maximumAllowedDuration`, and the pending write would do so at every launch.
 */
export function isTooLongForWorkout(ride: Pick<Ride, 'startedAtMs' | 'endedAtMs'>): boolean {
  return ride.endedAtMs - ride.startedAtMs > MAX_WORKOUT_HOURS * HOUR_MS;
}

export function buildWorkout(
  ride: Ride,
  points: TrackPoint[],
  deniedParts: WorkoutPart[],
  writtenAtMs: number,
): Workout {
  function keepIfPermitted<Value>(part: WorkoutPart, value: Value): Value | null {
    return deniedParts.includes(part) ? null : value;
  }

  const route = points.filter(
    ({ timeMs }) => timeMs >= ride.startedAtMs && timeMs <= ride.endedAtMs,
  );

  return {
    rideId: ride.id,
    name: ride.name,
    startedAtMs: ride.startedAtMs,
    endedAtMs: ride.endedAtMs,
    writtenAtMs,
    geoidHeightM: ride.geoidHeightM,
    distanceM: keepIfPermitted('distance', ride.distanceM),
    energyKcal: keepIfPermitted('energy', ride.kcal),
    elevGainM: keepIfPermitted('elevation', ride.elevGainM),
    speed: keepIfPermitted('speed', {
      avgSpeedMps: ride.avgSpeedMps,
      maxSpeedMps: ride.maxSpeedMps,
      samples: capSpeeds(route, ride.maxSpeedMps),
    }),
    route: keepIfPermitted('route', route),
  };
}

/** An imported point has no accuracy, but it once passed the 30 m filter. */
export function getAccuracyM(point: TrackPoint): number {
  return point.accuracyM ?? 30;
}
