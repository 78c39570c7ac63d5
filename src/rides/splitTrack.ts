import { getDistanceM } from '../geo/geometry';
import { isAcrossPause } from '../recording/pauses';
import type { Pause, TrackPoint } from './ride';

const MIN_SIGNAL_GAP_MS = 20_000;
/** A rider who waits without fixes has not left the drawn route. */
const MIN_SIGNAL_GAP_M = 50;

/** Whether the route between two consecutive points is unknown, because of a pause or signal gap. */
export function isTrackGap(previous: TrackPoint, next: TrackPoint, pauses: Pause[]): boolean {
  const isSignalGap =
    next.timeMs - previous.timeMs > MIN_SIGNAL_GAP_MS &&
    getDistanceM(previous, next) > MIN_SIGNAL_GAP_M;
  return isSignalGap || isAcrossPause(previous, next, pauses);
}

/** Splits `points` into continuous, non-empty segments at pauses and signal gaps. */
export function splitTrack(points: TrackPoint[], pauses: Pause[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= points.length; index += 1) {
    if (index === points.length || isTrackGap(points[index - 1], points[index], pauses)) {
      segments.push(points.slice(startIndex, index));
      startIndex = index;
    }
  }
  return segments;
}
