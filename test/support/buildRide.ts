import { offsetCoordinate } from '../../dev/offsetCoordinate';
import { createEmptyRide, type Ride, type TrackPoint } from '../../src/rides/ride';

const START_TIME_MS = Date.parse('2027-06-15T08:00:00Z');

/** A saved ride of 5,000 m in 1,000 s. */
export function buildRide(changes: Partial<Ride> = {}): Ride {
  const { startedAtMs = START_TIME_MS, utcOffsetMin = 0 } = changes;
  return {
    ...createEmptyRide({
      id: 'ride-1',
      state: 'saved',
      startSource: 'manual',
      startedAtMs,
      utcOffsetMin,
    }),
    endedAtMs: startedAtMs + 1_000_000,
    durationSec: 1000,
    movingSec: 1000,
    distanceM: 5000,
    elevGainM: 30,
    maxSpeedMps: 9,
    avgSpeedMps: 5,
    kcal: 62.5,
    endReason: 'manual',
    ...changes,
  };
}

/** Points at 1 Hz, heading north at 5 m/s. */
export function buildTrackPoints(pointCount: number, startTimeMs = START_TIME_MS): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    timeMs: startTimeMs + index * 1000,
    ...offsetCoordinate({ lat: 47.26, lon: 11.39 }, index * 5, 0),
    altM: 600,
    speedMps: 5,
    accuracyM: 5,
  }));
}
