import { JSONParser, type ParsedElementInfo } from '@streamparser/json';
import { z } from 'zod';

import type { TrackPoint } from '../rides/ride';
import type { SkipCause, StopCause } from './importResult';
import { getSkipCause, rideSchema, type ValidRide } from './importSchema';
import { createTrackBuilder } from './trackBuilder';

/** The parser holds what it cannot emit, so this bounds the memory that a foreign file takes. */
const MAX_BYTES_WITHOUT_RIDE_DATA = 512 * 1024;

const entrySchema = z.object({ ride: z.looseObject({}), points: z.unknown().optional() });

/** One `{ ride, points }` object of a file. */
export type Entry = { ride: ValidRide; points: TrackPoint[] } | { skipCause: SkipCause };

interface EntryParser {
  /**
   * Returns the entries that `bytes` completes. An empty `bytes` marks the end of the file. After
   * a `stopCause`, the parser accepts no more input.
   */
  parseChunk(bytes: Uint8Array): { entries: Entry[]; stopCause: StopCause | null };
}

/** Parses a file that holds one entry or an array of entries, keeping one track in memory. */
export function createEntryParser(): EntryParser {
  // The empty separator allows several top-level values, such as exports joined into one file.
  const parser = new JSONParser({
    paths: ['$', '$.*', '$.points.*', '$.*.points.*'],
    separator: '',
  });
  let entries: Entry[] = [];
  let track = createTrackBuilder();
  let hasContent = false;
  let hasRideData = false;
  let bytesWithoutRideData = 0;

  function noteRideData(): void {
    hasRideData = true;
    bytesWithoutRideData = 0;
  }

  function validateEntry(value: unknown): Entry {
    const entry = entrySchema.safeParse(value).data;
    if (!entry) return { skipCause: { type: 'notRide' } };
    noteRideData();
    const { data: ride, error } = rideSchema.safeParse(entry.ride);
    if (error) return { skipCause: getSkipCause(error, entry.ride, 'ride') };
    if (Date.parse(ride.endedAt) < Date.parse(ride.startedAt)) {
      return { skipCause: { type: 'endsBeforeStart' } };
    }
    if (!Array.isArray(entry.points)) return { skipCause: { type: 'missing', field: 'points' } };
    const builtTrack = track.buildTrack();
    return 'skipCause' in builtTrack ? builtTrack : { ride, ...builtTrack };
  }

  function addEntry(value: unknown): void {
    entries.push(validateEntry(value));
    track = createTrackBuilder();
  }

  parser.onValue = ({ value, parent, stack }: ParsedElementInfo) => {
    const depth = stack.length;
    if (depth === 0 && !Array.isArray(value)) return addEntry(value);
    if (!Array.isArray(parent)) return;
    if (depth === 1) addEntry(value);
    else if (depth === 2 || Array.isArray(stack[1].value)) {
      track.addPoint(value);
      noteRideData();
    }
    // Releases the element, which the parser would keep until the end of the file.
    parent.pop();
  };

  function parseBytes(bytes: Uint8Array): StopCause | null {
    hasContent = true;
    bytesWithoutRideData += bytes.length;
    try {
      parser.write(bytes);
    } catch {
      return hasRideData ? 'damaged' : 'notJson';
    }
    if (bytesWithoutRideData <= MAX_BYTES_WITHOUT_RIDE_DATA) return null;
    return hasRideData ? 'damaged' : 'noRides';
  }

  function endFile(): StopCause | null {
    if (!hasContent) return 'empty';
    try {
      parser.end();
    } catch {
      return 'truncated';
    }
    return hasRideData ? null : 'noRides';
  }

  return {
    parseChunk(bytes) {
      entries = [];
      const stopCause = bytes.length > 0 ? parseBytes(bytes) : endFile();
      return { entries, stopCause };
    },
  };
}
