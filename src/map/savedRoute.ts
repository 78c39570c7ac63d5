import type { FeatureCollection } from 'geojson';

import type { Pause, TrackPoint } from '../rides/ride';
import { splitTrack } from '../rides/splitTrack';
import {
  createCollection,
  createDot,
  createGapLines,
  createLine,
  toLonLat,
  unwrapLongitude,
} from './routeFeatures';
import type { LonLat, MapBounds } from './routeMap.types';
import { simplifyLines } from './simplifyLines';

interface SavedRoute {
  /** Short lines with a `speedRatio` each, the gaps between segments, and both end points. */
  features: FeatureCollection;
  bounds: MapBounds;
}

export const MAX_SAVED_VERTEX_COUNT = 2500;

/** The route is divided into about this many lines, each with the colour of its mean speed. */
const TARGET_CHUNK_COUNT = 400;
const MIN_CHUNK_LENGTH = 2;
/** Twice what the vertex limit leaves for a line, so the simplification still picks the corners. */
const MAX_CHUNK_SAMPLE_COUNT = 12;
/** About 200 m, so that a very short ride still shows its surroundings. */
const MIN_SPAN_DEG = 0.002;

/** Consecutive chunks share a point, so their lines join. */
function splitIntoChunks(segment: TrackPoint[], chunkLength: number): TrackPoint[][] {
  const chunks: TrackPoint[][] = [];
  for (let index = 0; index < segment.length - 1; index += chunkLength) {
    chunks.push(segment.slice(index, index + chunkLength + 1));
  }
  return chunks;
}

/** Keeps both ends and evenly spaced points, which bounds the cost of simplifying a long ride. */
function sampleChunk(chunk: TrackPoint[]): LonLat[] {
  const stride = Math.ceil(chunk.length / MAX_CHUNK_SAMPLE_COUNT);
  const samples: LonLat[] = [];
  for (let index = 0; index < chunk.length - 1; index += stride)
    samples.push(toLonLat(chunk[index]));
  return [...samples, toLonLat(chunk[chunk.length - 1])];
}

function getMeanSpeedMps(points: TrackPoint[]): number {
  return points.reduce((sum, point) => sum + point.speedMps, 0) / points.length;
}

function getBounds(points: TrackPoint[]): MapBounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lon, lat } of points) {
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  const lonMargin = Math.max(0, MIN_SPAN_DEG - (east - west)) / 2;
  const latMargin = Math.max(0, MIN_SPAN_DEG - (north - south)) / 2;
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

/** `track` must not be empty. */
export function buildSavedRoute(track: TrackPoint[], pauses: Pause[]): SavedRoute {
  const points = track.map((point) => unwrapLongitude(point, track[0]));
  const segments = splitTrack(points, pauses);
  const chunkLength = Math.max(MIN_CHUNK_LENGTH, Math.ceil(points.length / TARGET_CHUNK_COUNT));
  const chunks = segments.flatMap((segment) => splitIntoChunks(segment, chunkLength));
  const speedsMps = chunks.map(getMeanSpeedMps);
  const topSpeedMps = speedsMps.reduce((top, speedMps) => Math.max(top, speedMps), 1);
  const lines = simplifyLines(chunks.map(sampleChunk), MAX_SAVED_VERTEX_COUNT);
  // Slow lines are short, so they are drawn last, above the round caps of their neighbours.
  const speedLines = lines
    .map((line, index) => ({ line, speedRatio: speedsMps[index] / topSpeedMps }))
    .sort((first, second) => second.speedRatio - first.speedRatio);
  const segmentEnds = segments.map((segment) =>
    [segment[0], segment[segment.length - 1]].map(toLonLat),
  );

  return {
    bounds: getBounds(points),
    features: createCollection([
      ...speedLines.map(({ line, speedRatio }) => createLine(line, { kind: 'route', speedRatio })),
      ...createGapLines(segmentEnds),
      createDot(points[0], 'start'),
      createDot(points[points.length - 1], 'end'),
    ]),
  };
}
