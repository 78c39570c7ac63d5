import type { FeatureCollection } from 'geojson';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../device/system';
import type { Recorder } from '../recording/recorder.types';
import type { Pause, TrackPoint } from '../rides/ride';
import { isTrackGap, splitTrack } from '../rides/splitTrack';
import {
  createCollection,
  createGapLines,
  createLine,
  EMPTY_COLLECTION,
  toLonLat,
  unwrapLongitude,
} from './routeFeatures';
import type { LonLat } from './routeMap.types';
import { countVertices, simplifyLines } from './simplifyLines';

/** The route in two parts, so that the data sent to the map per fix does not grow with the ride. */
export interface LiveRouteState {
  /** The simplified route up to the start of `tail`. It changes only when `tail` is full. */
  body: FeatureCollection;
  /** The newest points, which change with every fix. */
  tail: FeatureCollection;
  lastPoint: TrackPoint | null;
}

export interface LiveRoute {
  store: ReadonlyStore<LiveRouteState>;
}

interface Dependencies {
  recorder: Pick<Recorder, 'subscribeToTrack'>;
}

export const MAX_TAIL_VERTEX_COUNT = 120;
export const MAX_BODY_VERTEX_COUNT = 2000;

/** Leaves room for many more tails before the whole body is simplified again. */
const COMPACTED_BODY_VERTEX_COUNT = MAX_BODY_VERTEX_COUNT * 0.75;

function createRouteCollection(segments: LonLat[][]): FeatureCollection {
  const solidLines = segments
    .filter((segment) => segment.length > 1)
    .map((segment) => createLine([...segment], { kind: 'route' }));
  return createCollection([...solidLines, ...createGapLines(segments)]);
}

/** The first vertex of `tail` repeats the last vertex of `body`. */
function mergeSegments(body: LonLat[][], tail: LonLat[][]): LonLat[][] {
  const [continuation, ...laterSegments] = simplifyLines(tail, MAX_TAIL_VERTEX_COUNT);
  const joinedSegment = [...body[body.length - 1], ...continuation.slice(1)];
  const merged = [...body.slice(0, -1), joinedSegment, ...laterSegments];
  return countVertices(merged) > MAX_BODY_VERTEX_COUNT
    ? simplifyLines(merged, COMPACTED_BODY_VERTEX_COUNT)
    : merged;
}

export function createLiveRoute({ recorder }: Dependencies): LiveRoute {
  const store = createStore<LiveRouteState>(() => ({
    body: EMPTY_COLLECTION,
    tail: EMPTY_COLLECTION,
    lastPoint: null,
  }));
  let bodySegments: LonLat[][] = [];
  let tailSegments: LonLat[][] = [];
  let firstPoint: TrackPoint | undefined;

  function toVertex(point: TrackPoint): LonLat {
    return toLonLat(unwrapLongitude(point, firstPoint ?? point));
  }

  function replaceBody(segments: LonLat[][], lastPoint: TrackPoint | null): void {
    bodySegments = segments;
    tailSegments = lastPoint ? [[toVertex(lastPoint)]] : [];
    store.setState({ body: createRouteCollection(segments), tail: EMPTY_COLLECTION, lastPoint });
  }

  function resetRoute(points: TrackPoint[], pauses: Pause[]): void {
    firstPoint = points[0];
    const segments = splitTrack(points, pauses).map((segment) => segment.map(toVertex));
    replaceBody(simplifyLines(segments, COMPACTED_BODY_VERTEX_COUNT), points.at(-1) ?? null);
  }

  function appendPoint(point: TrackPoint, pauses: Pause[]): void {
    const { lastPoint } = store.getState();
    if (!lastPoint) return resetRoute([point], pauses);
    if (countVertices(tailSegments) >= MAX_TAIL_VERTEX_COUNT) {
      replaceBody(mergeSegments(bodySegments, tailSegments), lastPoint);
    }
    if (isTrackGap(lastPoint, point, pauses)) tailSegments.push([]);
    tailSegments[tailSegments.length - 1].push(toVertex(point));
    store.setState({ tail: createRouteCollection(tailSegments), lastPoint: point });
  }

  recorder.subscribeToTrack((event) => {
    if (event.type === 'reset') resetRoute(event.points, event.pauses);
    else appendPoint(event.point, event.pauses);
  });

  return { store };
}
