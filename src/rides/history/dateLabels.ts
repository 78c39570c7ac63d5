import { DAY_MS } from '../../device/durations';
import { formatMonth, formatWeekday } from '../../format/time';

// `localDate` comes from getLocalDate, and `today` is the device's local date as YYYY-MM-DD.

function formatRelativeDay(localDate: Date, today: string): string | null {
  const dayOffset = Math.floor((localDate.getTime() - Date.parse(today)) / DAY_MS);
  if (dayOffset === 0) return 'Today';
  return dayOffset === -1 ? 'Yesterday' : null;
}

/** "June" in the current year, otherwise "June 2025". */
export function formatMonthHeading(localDate: Date, today: string): string {
  const year = localDate.getUTCFullYear();
  const month = formatMonth(localDate);
  return year === new Date(today).getUTCFullYear() ? month : `${month} ${year}`;
}

/** "Today", "Yesterday" or "Tue 15", for a ride under a month heading. */
export function formatListedDay(localDate: Date, today: string): string {
  return (
    formatRelativeDay(localDate, today) ?? `${formatWeekday(localDate)} ${localDate.getUTCDate()}`
  );
}

/** "Today", "Yesterday" or "15 June", for a ride to review, which has no month heading. */
export function formatReviewDay(localDate: Date, today: string): string {
  return (
    formatRelativeDay(localDate, today) ??
    `${localDate.getUTCDate()} ${formatMonthHeading(localDate, today)}`
  );
}
