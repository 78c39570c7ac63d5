import type { TrackPoint } from '../rides/ride';
import { MAX_POINTS_PER_RIDE, type SkipCause } from './importResult';
import { getFieldProblem, pointSchema } from './importSchema';
import type { TimeSlice } from './timeSlice';

const POINTS_PER_YIELD_CHECK = 1000;

function sortAndDeduplicate(points: TrackPoint[]): TrackPoint[] {
  // The sort is stable, so the first of the points that share a time stays first.
  points.sort((first, second) => first.timeMs - second.timeMs);
  return points.filter((point, index) => index === 0 || point.timeMs > points[index - 1].timeMs);
}

/** Validates a file's points. Returns them in time order, with the first of those that share a time. */
export async function buildTrack(
  pointValues: unknown[],
  slice: TimeSlice,
): Promise<{ points: TrackPoint[] } | { skipCause: SkipCause }> {
  if (pointValues.length > MAX_POINTS_PER_RIDE) return { skipCause: { type: 'tooManyPoints' } };
  const points: TrackPoint[] = [];
  let isAscending = true;
  let previousTimeMs = -Infinity;
  for (const value of pointValues) {
    if (points.length % POINTS_PER_YIELD_CHECK === 0) await slice.yieldIfDue();
    const { data, error } = pointSchema.safeParse(value);
    if (error) return { skipCause: getFieldProblem(error, value) };
    const { t, lat, lon, altM = null, speedMps } = data;
    const timeMs = Date.parse(t);
    points.push({ timeMs, lat, lon, altM, speedMps, accuracyM: null });
    isAscending &&= timeMs > previousTimeMs;
    previousTimeMs = timeMs;
  }
  return { points: isAscending ? points : sortAndDeduplicate(points) };
}
