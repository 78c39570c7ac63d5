import { getFullChargeRangeM } from './learnedRange';
import type { DatedRangeSample } from './packSamples';

export interface MonthlyRange {
  /** The first of the month, as a local date. */
  month: Date;
  /** Null for a month without a measurable ride. */
  rangeM: number | null;
}

const MONTH_COUNT = 12;

function getMonthNumber(localDate: Date): number {
  return localDate.getUTCFullYear() * 12 + localDate.getUTCMonth();
}

/** The full-charge range of each of the last twelve months, oldest first. */
export function getMonthlyRanges(samples: DatedRangeSample[], today: Date): MonthlyRange[] {
  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const monthIndex = today.getUTCMonth() - (MONTH_COUNT - 1) + index;
    const month = new Date(Date.UTC(today.getUTCFullYear(), monthIndex));
    const monthSamples = samples.filter(
      (sample) => getMonthNumber(sample.localDate) === getMonthNumber(month),
    );
    return { month, rangeM: monthSamples.length > 0 ? getFullChargeRangeM(monthSamples) : null };
  });
}
