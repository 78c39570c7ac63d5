import type { Feature, FeatureCollection, LineString, Point } from 'geojson';

import type { Coordinate } from '../geo/geometry';
import type { LonLat } from './routeMap.types';

/** The `kind` property, by which the overlay layers select their features. */
export type LineKind = 'route' | 'gap' | 'minorGrid' | 'majorGrid';
export type DotKind = 'start' | 'end' | 'rider' | 'staleRider';

export function toLonLat({ lon, lat }: Coordinate): LonLat {
  return [lon, lat];
}

/** Continues the longitude past ±180° on the side of `origin`, so that a line does not wrap. */
export function unwrapLongitude<Position extends Coordinate>(
  position: Position,
  origin: Coordinate,
): Position {
  const turnCount = Math.round((origin.lon - position.lon) / 360);
  return turnCount === 0 ? position : { ...position, lon: position.lon + 360 * turnCount };
}

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export const EMPTY_COLLECTION = createCollection([]);

export function createLine(
  coordinates: LonLat[],
  properties: { kind: LineKind; speedRatio?: number },
): Feature<LineString> {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

export function createDot(coordinate: Coordinate, kind: DotKind): Feature<Point> {
  const geometry: Point = { type: 'Point', coordinates: toLonLat(coordinate) };
  return { type: 'Feature', properties: { kind }, geometry };
}

/** Returns a straight line from the end of each segment to the start of the next. */
export function createGapLines(segments: LonLat[][]): Feature<LineString>[] {
  return segments.slice(1).map((segment, previousIndex) => {
    const previous = segments[previousIndex];
    return createLine([previous[previous.length - 1], segment[0]], { kind: 'gap' });
  });
}
