import { getDistanceM } from '../geo/geometry';
import type { Fix } from './locationSource';

const ASSUMED_ACCURACY_M = 5;
const MIN_MOVING_SPEED_MPS = 0.5;

/** Nothing that carries a rider on the ground is this fast, short of a high-speed train. */
export const MAX_POSSIBLE_SPEED_MPS = 50;

export function isMoving(speedMps: number): boolean {
  return speedMps >= MIN_MOVING_SPEED_MPS;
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
