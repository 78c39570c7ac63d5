import type { TimeSource } from '../../src/device/clock';

export interface FakeTime extends TimeSource {
  /** Moves time forward and runs the timers that fall due, in order. */
  advance(durationMs: number): void;
  /** Like `advance`, but lets promise chains finish after each timer. */
  advanceAsync(durationMs: number): Promise<void>;
  /** Moves time forward without running timers, as Android does in the background. */
  skip(durationMs: number): void;
  getTimerCount(): number;
  setUtcOffsetMin(utcOffsetMin: number): void;
}

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

/** Longer than any promise chain in the app. Microtasks also run under Jest's fake timers. */
const MICROTASK_TURN_COUNT = 200;

export async function flushPromises(): Promise<void> {
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn += 1) await Promise.resolve();
}

export function createFakeTime(startTimeMs: number, initialUtcOffsetMin = 0): FakeTime {
  const timers = new Set<Timer>();
  let nowMs = startTimeMs;
  let utcOffsetMin = initialUtcOffsetMin;

  /** Runs the earliest timer due by `endTimeMs`. Without one, moves there and returns false. */
  function runNextTimer(endTimeMs: number): boolean {
    let next: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueAtMs <= endTimeMs && (!next || timer.dueAtMs < next.dueAtMs)) next = timer;
    }
    nowMs = Math.max(nowMs, next?.dueAtMs ?? endTimeMs);
    if (!next) return false;
    timers.delete(next);
    next.callback();
    return true;
  }

  return {
    getNowMs: () => nowMs,
    getUtcOffsetMin: () => utcOffsetMin,
    getTimerCount: () => timers.size,

    startTimer(callback, delayMs) {
      const timer = { dueAtMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    advance(durationMs) {
      const endTimeMs = nowMs + durationMs;
      while (runNextTimer(endTimeMs));
    },

    async advanceAsync(durationMs) {
      const endTimeMs = nowMs + durationMs;
      do await flushPromises();
      while (runNextTimer(endTimeMs));
    },

    skip(durationMs) {
      nowMs += durationMs;
    },

    setUtcOffsetMin(offsetMin) {
      utcOffsetMin = offsetMin;
    },
  };
}
