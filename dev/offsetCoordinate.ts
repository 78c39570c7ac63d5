import { getDistanceM, type Coordinate } from '../src/geo/geometry';

const METRES_PER_DEGREE = getDistanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

/** Moves `origin` on its tangent plane, which is accurate over the extent of a ride. */
export function offsetCoordinate(origin: Coordinate, northM: number, eastM: number): Coordinate {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: origin.lon + eastM / (METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180)),
  };
}
