import type { Fix } from './locationSource';

/**
 * Measures how far the system clock is ahead of the timestamps of fixes. Android can stamp fixes
 * with satellite time, while Start, Pause and every deadline use a clock that the rider can set.
 */
interface ClockOffset {
  addDelivery(fix: Fix, nowMs: number): void;
  /** Returns `fix` with its timestamp on the system clock. */
  toClockTime<Timed extends Fix>(fix: Timed): Timed;
}

interface Delivery {
  fixTimeMs: number;
  delayMs: number;
}

/** A smaller delay is the normal latency of the receiver. */
const MIN_OFFSET_MS = 3000;
const MAX_JITTER_MS = 500;

/** Live fixes arrive with equal delays. A cached fix or a late batch does not. */
function isLiveStream(previous: Delivery, next: Delivery): boolean {
  const intervalMs = next.fixTimeMs - previous.fixTimeMs;
  return Math.abs(next.delayMs - previous.delayMs) < Math.min(MAX_JITTER_MS, intervalMs / 2);
}

export function createClockOffset(): ClockOffset {
  let previous: Delivery | undefined;
  let offsetMs = 0;

  return {
    toClockTime: (fix) => ({ ...fix, timeMs: fix.timeMs + offsetMs }),

    addDelivery({ timeMs }, nowMs) {
      const delivery = { fixTimeMs: timeMs, delayMs: Math.round(nowMs - timeMs) };
      if (previous && isLiveStream(previous, delivery)) {
        offsetMs = Math.abs(delivery.delayMs) < MIN_OFFSET_MS ? 0 : delivery.delayMs;
      }
      previous = delivery;
    },
  };
}
