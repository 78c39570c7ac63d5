import { MINUTE_MS } from '../device/durations';
import { formatNumber, joinMeasurement, type Measurement } from './measurements';

/** Returns a date whose UTC fields show the local time at `utcOffsetMin`. */
export function getLocalDate(timeMs: number, utcOffsetMin: number): Date {
  return new Date(timeMs + utcOffsetMin * MINUTE_MS);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "7:12" or "1:07:12" */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = padTwoDigits(Math.floor(durationSec) % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** 45 s; 12 min; 46 h 20 min; from 100 h, hours only. */
export function getDurationParts(durationSec: number): Measurement[] {
  if (durationSec > 0 && durationSec < 60) return [{ value: formatNumber(durationSec), unit: 's' }];
  const totalMinutes = Math.round(durationSec / 60);
  const hourCount = Math.floor(totalMinutes / 60);
  const hours = { value: formatNumber(hourCount), unit: 'h' };
  const minutes = { value: formatNumber(totalMinutes % 60), unit: 'min' };
  if (hourCount === 0) return [minutes];
  return hourCount < 100 ? [hours, minutes] : [hours];
}

/** "12 min" or "1 h 5 min" */
export function formatShortDuration(durationSec: number): string {
  return getDurationParts(durationSec).map(joinMeasurement).join(' ');
}

function createUtcFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });
}

const WEEKDAY_FORMAT = createUtcFormat({ weekday: 'short' });
const MONTH_FORMAT = createUtcFormat({ month: 'long' });

// The functions below take a date from getLocalDate.

/** "8:12" or "8:12 AM" */
export function formatTimeOfDay(localDate: Date, uses24HourClock: boolean): string {
  const hour = localDate.getUTCHours();
  const minutes = padTwoDigits(localDate.getUTCMinutes());
  if (uses24HourClock) return `${hour}:${minutes}`;
  return `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Wed" */
export function formatWeekday(localDate: Date): string {
  return WEEKDAY_FORMAT.format(localDate);
}

/** "June" */
export function formatMonth(localDate: Date): string {
  return MONTH_FORMAT.format(localDate);
}

/** "16 June 2027" */
export function formatDate(localDate: Date): string {
  return `${localDate.getUTCDate()} ${formatMonth(localDate)} ${localDate.getUTCFullYear()}`;
}
