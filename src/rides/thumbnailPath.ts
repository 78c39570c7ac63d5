import simplify from 'simplify-js';

import type { Pause, TrackPoint } from './ride';
import { splitTrack } from './splitTrack';

interface Vertex {
  x: number;
  y: number;
}

/** A thumbnail path has integer coordinates from 0 to this value on both axes. */
export const THUMBNAIL_EXTENT = 100;

/** A longer track is decimated to about this many points before it is simplified. */
const MAX_INPUT_POINT_COUNT = 1000;
const MAX_VERTEX_COUNT = 80;
const MIN_TOLERANCE = 1;
/** About 50 m of latitude, so that the GPS noise of a stationary ride is not magnified. */
const MIN_SPAN_DEGREES = 0.00045;

function decimateSegment(segment: TrackPoint[], stride: number): TrackPoint[] {
  return segment.filter((_, index) => index % stride === 0 || index === segment.length - 1);
}

/** Equirectangular projection around `origin`, in degrees of latitude, with y pointing south. */
function projectSegment(segment: TrackPoint[], origin: TrackPoint): Vertex[] {
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  return segment.map(({ lat, lon }) => ({
    // The modulo keeps a route across the antimeridian contiguous.
    x: (((lon - origin.lon + 540) % 360) - 180) * lonScale,
    y: origin.lat - lat,
  }));
}

function getBoundingSquare(segments: Vertex[][]): { left: number; top: number; size: number } {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of segments.flat()) {
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  const size = Math.max(maxX - minX, maxY - minY, MIN_SPAN_DEGREES);
  return { left: (minX + maxX - size) / 2, top: (minY + maxY - size) / 2, size };
}

/** Doubles the tolerance until the vertices fit the limit or only the segment ends remain. */
function simplifySegments(segments: Vertex[][], tolerance: number): Vertex[][] {
  const simplified = segments.map((segment) => simplify(segment, tolerance));
  const isFinal =
    simplified.flat().length <= MAX_VERTEX_COUNT ||
    simplified.every((segment) => segment.length <= 2);
  return isFinal ? simplified : simplifySegments(simplified, tolerance * 2);
}

/** Returns the route as SVG path data with one subpath per segment, or '' without points. */
export function createThumbnailPath(points: TrackPoint[], pauses: Pause[]): string {
  if (points.length === 0) return '';
  const stride = Math.ceil(points.length / MAX_INPUT_POINT_COUNT);
  const segments = splitTrack(points, pauses).map((segment) =>
    projectSegment(decimateSegment(segment, stride), points[0]),
  );
  const { left, top, size } = getBoundingSquare(segments);
  const scale = THUMBNAIL_EXTENT / size;
  const formatVertex = ({ x, y }: Vertex): string =>
    `${Math.round((x - left) * scale)} ${Math.round((y - top) * scale)}`;

  return simplifySegments(segments, MIN_TOLERANCE / scale)
    .map((segment) => `M${segment.map(formatVertex).join('L')}`)
    .join('');
}

/** Returns the last vertex of a path from `createThumbnailPath`, or null for an empty path. */
export function getThumbnailEnd(thumbnailPath: string): Vertex | null {
  const match = /(\d+) (\d+)$/.exec(thumbnailPath);
  return match && { x: Number(match[1]), y: Number(match[2]) };
}
