import { RIDE_MODES, type RideMode, type UnitSystem } from '../db/enums';
import { formatDistance, joinMeasurement } from '../format/measurements';
import { getDistanceM, type Coordinate } from '../geo/geometry';
import { getRangeM } from './rangeTable';

/** Streets are about this much longer than the straight line. */
const DETOUR_FACTOR = 1.3;
/** The margin is low when the range is below this multiple of the way back. */
const LOW_MARGIN_RATIO = 1.2;
/** The margin has recovered well above the low ratio, so that a sagging percentage cannot toggle it. */
const RECOVERED_MARGIN_RATIO = 1.6;
const RECOVERED_RESERVE_M = 1000;
/** Closer than this, the rider can walk. */
const WALKING_DISTANCE_M = 300;
/** A warning stands until this distance, so that riding along the other limit cannot repeat it. */
const ARRIVAL_DISTANCE_M = 100;

export interface ReturnTrip {
  returnDistanceM: number;
  baseRangeM: number;
  batteryPct: number;
  mode: RideMode;
}

export interface ReturnWarning {
  returnDistanceM: number;
  /** The mode that makes it back, or null if none does. */
  advisedMode: RideMode | null;
}

export function getReturnDistanceM(
  start: Coordinate,
  position: Coordinate,
  riddenM: number,
): number {
  return Math.min(getDistanceM(start, position) * DETOUR_FACTOR, riddenM);
}

/** The fastest mode, up to the current one, that keeps the margin; else Beginner if it reaches. */
function getAdvisedMode({
  returnDistanceM,
  baseRangeM,
  batteryPct,
  mode,
}: ReturnTrip): RideMode | null {
  const canCover = (candidate: RideMode, distanceM: number): boolean =>
    getRangeM(baseRangeM, batteryPct, candidate) >= distanceM;
  const modeWithMargin = RIDE_MODES.slice(0, RIDE_MODES.indexOf(mode) + 1)
    .reverse()
    .find((candidate) => canCover(candidate, returnDistanceM * LOW_MARGIN_RATIO));
  return modeWithMargin ?? (canCover('Beginner', returnDistanceM) ? 'Beginner' : null);
}

export function getReturnWarning(trip: ReturnTrip, isAlreadyLow: boolean): ReturnWarning | null {
  const { returnDistanceM } = trip;
  const requiredRangeM = isAlreadyLow
    ? returnDistanceM * RECOVERED_MARGIN_RATIO + RECOVERED_RESERVE_M
    : returnDistanceM * LOW_MARGIN_RATIO;
  const isLow = getRangeM(trip.baseRangeM, trip.batteryPct, trip.mode) < requiredRangeM;
  const isNearStart = returnDistanceM < (isAlreadyLow ? ARRIVAL_DISTANCE_M : WALKING_DISTANCE_M);
  if (!isLow || isNearStart) return null;
  return { returnDistanceM, advisedMode: getAdvisedMode(trip) };
}

export function describeReturnWarning(
  { returnDistanceM, advisedMode }: ReturnWarning,
  units: UnitSystem,
): { title: string; message: string } {
  const distance = joinMeasurement(formatDistance(returnDistanceM, units));
  return advisedMode
    ? {
        title: 'Time to head back',
        message: `It's about ${distance}. ${advisedMode} will make it.`,
      }
    : {
        title: 'You may not make it back',
        message: `It's about ${distance}, too far even for Beginner.`,
      };
}
