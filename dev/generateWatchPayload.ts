import type { WatchPayload } from '../src/watch-sync/watchPayload';
import { generateRideFixes } from './generateRideFixes';

interface WatchRideOptions {
  startedAtMs: number;
  durationSec?: number;
  utcOffsetMin?: number;
  boardSerial?: string;
}

const START_BATTERY_PCT = 90;
const SEC_PER_BATTERY_PCT = 35;

/** A ride as the watch sends it. The start time determines its ID and its route. */
export function generateWatchPayload({
  startedAtMs,
  durationSec = 600,
  utcOffsetMin = 0,
  boardSerial = '69A10A2A',
}: WatchRideOptions): WatchPayload {
  const readingCount = Math.min(START_BATTERY_PCT, Math.ceil(durationSec / SEC_PER_BATTERY_PCT));
  const seed = Math.floor(startedAtMs / 1000);
  return {
    version: 1,
    id: `00000000-0000-4000-9000-${startedAtMs.toString(16).padStart(12, '0')}`,
    startedAtMs,
    endedAtMs: startedAtMs + durationSec * 1000,
    utcOffsetMin,
    pauses: [],
    fixes: generateRideFixes({ startTimeMs: startedAtMs, durationSec, seed }),
    boardReadings: Array.from({ length: readingCount }, (_, index) => ({
      timeMs: startedAtMs + index * SEC_PER_BATTERY_PCT * 1000,
      board: {
        serial: boardSerial,
        batterySerial: null,
        batteryType: 'Extended',
        batteryPct: START_BATTERY_PCT - index,
        isCharging: false,
        mode: 'Expert',
      },
    })),
  };
}
