import { generateRideFixes } from '../../dev/generateRideFixes';
import { getDistanceM } from '../../src/geo/geometry';
import type { TrackPoint } from '../../src/rides/ride';
import { buildTrackPoints } from '../support/buildRide';

export function generateTrack(durationSec: number) {
  return generateRideFixes({ startTimeMs: 0, durationSec, seed: 1 }) as TrackPoint[];
}

/** Eastwards from 179.999° E to 179.999° W. */
export function buildAntimeridianTrack() {
  const lons = [179.999, 179.9995, -179.9995, -179.999];
  return buildTrackPoints(lons.length).map((point, index) => ({ ...point, lon: lons[index] }));
}

/** The coordinates of every line of `kind` in `collections`. */
export function getLines(kind: 'route' | 'gap', ...collections) {
  return collections
    .flatMap((collection) => collection.features)
    .filter((feature) => feature.properties.kind === kind)
    .map((feature) => feature.geometry.coordinates);
}

export function getTotalLengthM(lines) {
  let lengthM = 0;
  for (const line of lines) {
    const coordinates = line.map(([lon, lat]) => ({ lon, lat }));
    for (let index = 1; index < line.length; index += 1) {
      lengthM += getDistanceM(coordinates[index - 1], coordinates[index]);
    }
  }
  return lengthM;
}
