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
/** Beyond these multiples of the rating and of the median, the board was carried or went downhill. */
const MAX_RATING_MULTIPLE = 2;
const MAX_MEDIAN_MULTIPLE = 1.5;

function getSampleRangeM({ normalizedDistanceM, batteryUsedPct }: RangeSample): number {
  return (normalizedDistanceM / batteryUsedPct) * 100;
}

/**
 * Total distance over total battery use, so a long ride counts for more than a short one. High
 * outliers are left out, and low ones stay, because only an overestimate strands the rider.
 */
export function getFullChargeRangeM(samples: RangeSample[], recencyDecay = 1): number {
  const sortedRangesM = samples.map(getSampleRangeM).sort((first, second) => first - second);
  const medianRangeM = sortedRangesM[Math.floor((samples.length - 1) / 2)];
  const total = { normalizedDistanceM: 0, batteryUsedPct: 0 };
  samples
    .filter((sample) => getSampleRangeM(sample) <= MAX_MEDIAN_MULTIPLE * medianRangeM)
    .forEach((sample, index) => {
      total.normalizedDistanceM += sample.normalizedDistanceM * recencyDecay ** index;
      total.batteryUsedPct += sample.batteryUsedPct * recencyDecay ** index;
    });
  return getSampleRangeM(total);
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
  return isMeasurable && getSampleRangeM(sample) <= maxRangeM ? sample : null;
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
