import type { TrackPoint } from '../rides/ride';
import { MAX_POINTS_PER_RIDE, type SkipCause } from './importResult';
import { getSkipCause, pointSchema } from './importSchema';

interface TrackBuilder {
  addPoint(value: unknown): void;
  /** Returns the points in time order, keeping the first of those that share a time. */
  buildTrack(): { points: TrackPoint[] } | { skipCause: SkipCause };
}

function sortAndDeduplicate(points: TrackPoint[]): TrackPoint[] {
  const pointsByTime = new Map<number, TrackPoint>();
  for (const point of points) {
    if (!pointsByTime.has(point.timeMs)) pointsByTime.set(point.timeMs, point);
  }
  return [...pointsByTime.values()].sort((first, second) => first.timeMs - second.timeMs);
}

/** Validates the points of one ride as they are parsed, which spreads the work over the reads. */
export function createTrackBuilder(): TrackBuilder {
  const points: TrackPoint[] = [];
  let skipCause: SkipCause | undefined;
  let isAscending = true;

  return {
    addPoint(value) {
      if (points.length === MAX_POINTS_PER_RIDE) skipCause = { type: 'tooManyPoints' };
      if (skipCause) return;
      const { data, error } = pointSchema.safeParse(value);
      if (error) {
        skipCause = getSkipCause(error, value, 'points');
        return;
      }
      const { t, lat, lon, altM = null, speedMps } = data;
      const timeMs = Date.parse(t);
      if (points.length > 0 && timeMs <= points[points.length - 1].timeMs) isAscending = false;
      points.push({ timeMs, lat, lon, altM, speedMps, accuracyM: null });
    },

    buildTrack() {
      if (skipCause) return { skipCause };
      return { points: isAscending ? points : sortAndDeduplicate(points) };
    },
  };
}
