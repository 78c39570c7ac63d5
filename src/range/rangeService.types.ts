import type { ReadonlyStore } from '../device/system';
import type { MonthlyRange } from './batteryHealth';

export interface RangeEstimate {
  /** Distance on a full charge at a mode factor of 1. */
  baseRangeM: number;
  /** The number of rides that the base was learned from, or 0 when it comes from the table. */
  rideCount: number;
}

export interface BatteryHealth {
  ratedRangeM: number;
  sampleCount: number;
  months: MonthlyRange[];
}

export interface RangeService {
  /** `estimate` is for the pack in the paired board, or null without a board. */
  store: ReadonlyStore<{ estimate: RangeEstimate | null }>;
  /** Null without a board. */
  getBatteryHealth(): BatteryHealth | null;
}
