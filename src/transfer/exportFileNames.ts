import { getLocalDate } from '../format/time';
import type { Ride } from '../rides/ride';

/** A run of letters and digits in any script. */
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

/** At four bytes a character, this keeps a name within the 255 bytes that file systems allow. */
const MAX_SLUG_LENGTH = 40;

function formatIsoDate(timeMs: number, utcOffsetMin: number): string {
  return getLocalDate(timeMs, utcOffsetMin).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** For example `2026-06-16-river-loop.gpx`. */
export function getRideFileName(ride: Ride, extension: string): string {
  const slug = ride.name.toLowerCase().match(WORD_PATTERN)?.join('-') ?? 'ride';
  const shortSlug = [...slug].slice(0, MAX_SLUG_LENGTH).join('');
  return `${formatIsoDate(ride.startedAtMs, ride.utcOffsetMin)}-${shortSlug}.${extension}`;
}

export function getFullExportFileName(nowMs: number, utcOffsetMin: number): string {
  return `camber-rides-${formatIsoDate(nowMs, utcOffsetMin)}.json`;
}
