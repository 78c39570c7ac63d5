import { z } from 'zod';

import { MAX_ENTRY_LENGTH, type SkipCause, type StopCause } from './importResult';
import { getFieldProblem, rideSchema, type ValidRide } from './importSchema';
import { createJsonSplitter } from './jsonSplitter';

/** A file that shows no key of an entry within this many bytes is refused without reading on. */
const MAX_BYTES_BEFORE_ENTRY_KEY = 512 * 1024;
/** The key of an entry's ride, or a key of its points, which may come first. */
const ENTRY_KEY_PATTERN = /"(ride|speedMps)"\s*:/;

const entrySchema = z.object({ ride: z.looseObject({}), points: z.unknown().optional() });

/** One `{ ride, points }` object of a file. Its points are not validated yet. */
export type Entry = { ride: ValidRide; pointValues: unknown[] } | { skipCause: SkipCause };

interface EntryParser {
  /**
   * Returns the entries that `bytes` completes. An empty `bytes` marks the end of the file. After
   * a `stopCause`, the parser accepts no more input.
   */
  parseChunk(bytes: Uint8Array): { entries: Entry[]; stopCause: StopCause | null };
}

/** Tools that keep rides in a table write null for a field that a ride lacks. */
function omitNullValues(fields: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));
}

/** Throws if `entryText` is not JSON. It is null if it exceeded `MAX_ENTRY_LENGTH`. */
function parseEntry(entryText: string | null): Entry {
  if (entryText === null) return { skipCause: { type: 'tooManyPoints' } };
  const entry = entrySchema.safeParse(JSON.parse(entryText)).data;
  if (!entry) return { skipCause: { type: 'notRide' } };
  const { data: ride, error } = rideSchema.safeParse(omitNullValues(entry.ride));
  if (error) return { skipCause: getFieldProblem(error, entry.ride) };
  if (Date.parse(ride.endedAt) < Date.parse(ride.startedAt)) {
    return { skipCause: { type: 'endsBeforeStart' } };
  }
  if (!Array.isArray(entry.points)) return { skipCause: { type: 'missing', field: 'points' } };
  return { ride, pointValues: entry.points };
}

/** Parses a file of entries or arrays of entries, keeping one entry in memory. */
export function createEntryParser(): EntryParser {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const splitter = createJsonSplitter(MAX_ENTRY_LENGTH);
  let firstCharacter: string | undefined;
  let hasEntryKey = false;
  let byteCount = 0;

  /** Appends to `entries`, so that those before a syntax error are kept. */
  function parseBytes(bytes: Uint8Array, entries: Entry[]): StopCause | null {
    byteCount += bytes.length;
    try {
      const text = decoder.decode(bytes, { stream: true });
      firstCharacter ??= text.trimStart()[0];
      if (firstCharacter && !'[{'.includes(firstCharacter)) return 'notJson';
      hasEntryKey ||= ENTRY_KEY_PATTERN.test(text);
      for (const entryText of splitter.splitChunk(text)) entries.push(parseEntry(entryText));
    } catch {
      return hasEntryKey ? 'damaged' : 'notJson';
    }
    return hasEntryKey || byteCount <= MAX_BYTES_BEFORE_ENTRY_KEY ? null : 'noRides';
  }

  function endFile(): StopCause | null {
    if (!firstCharacter) return 'empty';
    if (!splitter.isComplete()) return 'truncated';
    return hasEntryKey ? null : 'noRides';
  }

  return {
    parseChunk(bytes) {
      const entries: Entry[] = [];
      const stopCause = bytes.length > 0 ? parseBytes(bytes, entries) : endFile();
      return { entries, stopCause };
    },
  };
}
