import type { Coordinate } from '../geo/geometry';
import type { Fix } from './locationSource';
import { MAX_POSSIBLE_SPEED_MPS } from './motion';

const MAX_ACCURACY_M = 30;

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
