import { getDistanceM, type Coordinate } from '../geo/geometry';
import type { Fix } from './locationSource';

const MAX_ACCURACY_M = 30;
const ASSUMED_ACCURACY_M = 5;

/** Nothing that carries a rider on the ground is this fast, short of a high-speed train. */
export const MAX_POSSIBLE_SPEED_MPS = 50;

function isValidPosition({ lat, lon }: Coordinate): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isOnEarth && Number.isFinite(lat) && Number.isFinite(lon) && (lat !== 0 || lon !== 0);
}

function isValidAccuracy(accuracyM: number | null): boolean {
  return accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M);
}

/** Returns null if the time, position or accuracy is unusable. Other invalid fields become null. */
export function toValidFix({ timeMs, lat, lon, altM, speedMps, accuracyM }: Fix): Fix | null {
  if (!Number.isFinite(timeMs) || !isValidPosition({ lat, lon }) || !isValidAccuracy(accuracyM)) {
    return null;
  }
  const isValidSpeed = speedMps !== null && speedMps >= 0 && speedMps <= MAX_POSSIBLE_SPEED_MPS;
  return {
    // iOS reports fractional milliseconds, and the database key is an integer.
    timeMs: Math.round(timeMs),
    lat,
    lon,
    altM: Number.isFinite(altM) ? altM : null,
    speedMps: isValidSpeed ? speedMps : null,
    accuracyM,
  };
}

export function getElapsedSec(from: Fix, to: Fix): number {
  return (to.timeMs - from.timeMs) / 1000;
}

/** The speed that the straight line between two fixes implies. */
export function getImpliedSpeedMps(from: Fix, to: Fix): number {
  return getDistanceM(from, to) / getElapsedSec(from, to);
}

/** The displacement between two fixes that their independent position errors can explain. */
export function getUncertaintyM(from: Fix, to: Fix): number {
  return Math.hypot(from.accuracyM ?? ASSUMED_ACCURACY_M, to.accuracyM ?? ASSUMED_ACCURACY_M);
}

export function isDisplaced(from: Fix, to: Fix): boolean {
  return getDistanceM(from, to) > getUncertaintyM(from, to);
}
