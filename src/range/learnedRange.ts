import type { BatteryType } from '../db/enums';
import type { ModeUsage } from '../rides/ride';
import type { RangeEstimate } from './rangeService.types';
import { getRatedBaseRangeM, MODE_FACTORS } from './rangeTable';

/** What one ride says about its pack. */
export interface RangeSample {
  /** The distance that the same charge would have covered at a mode factor of 1. */
  normalizedDistanceM: number;
  batteryUsedPct: number;
}

export const MIN_SAMPLE_COUNT = 3;
export const MIN_BATTERY_USED_PCT = 5;
const MIN_DISTANCE_M = 300;
const MAX_SAMPLE_COUNT = 20;
/** Each sample weighs this much of the next newer one. */
const RECENCY_DECAY = 0.85;
/** Beyond this multiple of the pack's rating, the board was carried or rolled downhill. */
const MAX_RATING_MULTIPLE = 2;

/** Total distance over total battery use, so a long ride counts for more than a short one. */
export function getFullChargeRangeM(samples: RangeSample[], recencyDecay = 1): number {
  let distanceM = 0;
  let batteryUsedPct = 0;
  samples.forEach((sample, index) => {
    distanceM += sample.normalizedDistanceM * recencyDecay ** index;
    batteryUsedPct += sample.batteryUsedPct * recencyDecay ** index;
  });
  return (distanceM / batteryUsedPct) * 100;
}

/** Returns null for a ride that is too short to measure or implausible. */
export function createRangeSample(
  usage: ModeUsage[],
  batteryType: BatteryType,
): RangeSample | null {
  const sample = { normalizedDistanceM: 0, batteryUsedPct: 0 };
  for (const { mode, distanceM, batteryUsedPct } of usage) {
    sample.normalizedDistanceM += distanceM / MODE_FACTORS[mode];
    sample.batteryUsedPct += batteryUsedPct;
  }
  const maxRangeM = MAX_RATING_MULTIPLE * getRatedBaseRangeM(batteryType, null);
  const isMeasurable =
    sample.batteryUsedPct >= MIN_BATTERY_USED_PCT && sample.normalizedDistanceM >= MIN_DISTANCE_M;
  return isMeasurable && getFullChargeRangeM([sample]) <= maxRangeM ? sample : null;
}

/** `samples` are newest first. */
export function estimateRange(samples: RangeSample[], ratedBaseRangeM: number): RangeEstimate {
  if (samples.length < MIN_SAMPLE_COUNT) return { baseRangeM: ratedBaseRangeM, rideCount: 0 };
  const recentSamples = samples.slice(0, MAX_SAMPLE_COUNT);
  return {
    baseRangeM: getFullChargeRangeM(recentSamples, RECENCY_DECAY),
    rideCount: recentSamples.length,
  };
}
