import { DAY_MS } from '../../device/durations';
import { getLocalDate } from '../../format/time';

/**
 * A half-open range of local time, in the epoch of `getLocalDate`. A ride belongs to the period
 * that contains its start at its own UTC offset.
 */
export interface LocalPeriod {
  startMs: number;
  endMs: number;
}

const WEEK_MS = 7 * DAY_MS;

export function getMonthPeriod(timeMs: number, utcOffsetMin: number): LocalPeriod {
  const date = getLocalDate(timeMs, utcOffsetMin);
  return {
    startMs: Date.UTC(date.getUTCFullYear(), date.getUTCMonth()),
    endMs: Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1),
  };
}

/** Returns `weekCount` weeks from Monday to Sunday, oldest first. The last contains `timeMs`. */
export function getRecentWeekPeriods(
  timeMs: number,
  utcOffsetMin: number,
  weekCount: number,
): LocalPeriod[] {
  const date = getLocalDate(timeMs, utcOffsetMin);
  const daysSinceMonday = (date.getUTCDay() + 6) % 7;
  const mondayMs = Date.UTC(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate() - daysSinceMonday,
  );
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const startMs = mondayMs - (weekCount - 1 - weekIndex) * WEEK_MS;
    return { startMs, endMs: startMs + WEEK_MS };
  });
}
