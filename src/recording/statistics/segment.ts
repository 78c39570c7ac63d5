import { getDistanceM } from '../../geo/geometry';
import {
  getElapsedSec,
  isDisplaced,
  isMoving,
  MAX_POSSIBLE_SPEED_MPS,
} from '../../location/motion';
import type { TrackPoint } from '../../rides/ride';

/** What the interval between two consecutive points adds to a ride. */
interface Segment {
  distanceM: number;
  movingSec: number;
  speedMps: number;
}

/** Beyond this interval, the speeds at its ends no longer describe it. */
const MAX_SAMPLE_INTERVAL_SEC = 10;

const STATIONARY_SEGMENT: Segment = { distanceM: 0, movingSec: 0, speedMps: 0 };

export function measureSegment(from: TrackPoint, to: TrackPoint): Segment {
  const elapsedSec = getElapsedSec(from, to);
  const isGap = elapsedSec > MAX_SAMPLE_INTERVAL_SEC;
  const endSpeedMps = Math.max(from.speedMps, to.speedMps);
  const displacementM = getDistanceM(from, to);
  const impliedSpeedMps = displacementM / elapsedSec;
  const distanceM = impliedSpeedMps > MAX_POSSIBLE_SPEED_MPS ? 0 : displacementM;

  if (isGap && isMoving(impliedSpeedMps) && (isMoving(endSpeedMps) || isDisplaced(from, to))) {
    return { distanceM, movingSec: elapsedSec, speedMps: impliedSpeedMps };
  }
  if (!isMoving(endSpeedMps)) return STATIONARY_SEGMENT;
  // The rider waited for most of this gap, and covered the rest at the speed of its ends.
  if (isGap) return { distanceM, movingSec: distanceM / endSpeedMps, speedMps: impliedSpeedMps };
  return { distanceM, movingSec: isMoving(to.speedMps) ? elapsedSec : 0, speedMps: to.speedMps };
}
