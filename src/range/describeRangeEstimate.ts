import type { RangeEstimate } from './rangeService.types';

export function describeRangeEstimate({ rideCount }: RangeEstimate): string {
  return rideCount > 0 ? `From your last ${rideCount} rides` : 'Rated range of a new battery';
}
