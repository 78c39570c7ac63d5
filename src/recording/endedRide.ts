import type { DiscardReason, EndReason } from '../db/enums';
import { getDurationSec, type Ride, type TrackPoint } from '../rides/ride';
import { createThumbnailPath } from '../rides/thumbnailPath';
import { clipPauses } from './pauses';
import { calculateKcal } from './statistics/calories';
import { createTrackStatistics } from './statistics/trackStatistics';

export interface RideWithTrack {
  ride: Ride;
  points: TrackPoint[];
}

interface RideEnding {
  endedAtMs: number;
  endReason: EndReason;
  riderWeightKg: number;
}

const MIN_DISTANCE_M = 100;
const MIN_DURATION_SEC = 60;
const MIN_VEHICLE_SPEED_SEC = 30;

function getDiscardReason(ride: Ride, vehicleSpeedSec: number): DiscardReason | null {
  if (ride.startSource === 'auto' && vehicleSpeedSec >= MIN_VEHICLE_SPEED_SEC) return 'vehicle';
  return ride.distanceM < MIN_DISTANCE_M || ride.durationSec < MIN_DURATION_SEC ? 'short' : null;
}

/** Cuts the track at `endedAtMs`, and returns the `ended` ride with the figures of what remains. */
export function createEndedRide(
  recording: RideWithTrack,
  { endedAtMs, endReason, riderWeightKg }: RideEnding,
): RideWithTrack {
  const points = recording.points.filter(({ timeMs }) => timeMs <= endedAtMs);
  const pauses = clipPauses(recording.ride.pauses, endedAtMs);
  const { vehicleSpeedSec, ...totals } = createTrackStatistics(points, pauses).getTotals();
  const movingSec = Math.round(totals.movingSec);
  const avgSpeedMps = movingSec > 0 ? totals.distanceM / movingSec : 0;
  const ride: Ride = {
    ...recording.ride,
    ...totals,
    state: 'ended',
    endedAtMs,
    endReason,
    pauses,
    movingSec,
    avgSpeedMps,
    durationSec: getDurationSec(recording.ride, endedAtMs),
    kcal: calculateKcal({ movingSec, avgSpeedMps, riderWeightKg }),
    thumbnailPath: createThumbnailPath(points, pauses),
  };
  return { ride: { ...ride, discardReason: getDiscardReason(ride, vehicleSpeedSec) }, points };
}
