/** Cancels a timer or deadline, or removes a listener. Safe to call more than once. */
export type Cancel = () => void;

export interface TimeSource {
  getNowMs(): number;
  /** Minutes east of UTC in the device's time zone at `timeMs`. */
  getUtcOffsetMin(timeMs: number): number;
  startTimer(callback: () => void, delayMs: number): Cancel;
}

export interface Clock extends Omit<TimeSource, 'startTimer'> {
  /** Calls `callback` once, at or after `deadlineMs`. */
  setDeadline(deadlineMs: number, callback: () => void): Cancel;
  /**
   * Android suspends JavaScript timers in the background, so every GPS fix, Bluetooth event and
   * foreground transition calls this after handling its own input.
   */
  runOverdueDeadlines(): void;
}

interface Deadline {
  deadlineMs: number;
  callback: () => void;
  cancelTimer: Cancel;
}

export function createClock(timeSource: TimeSource): Clock {
  const deadlines = new Set<Deadline>();

  function cancelDeadline(deadline: Deadline): void {
    deadlines.delete(deadline);
    deadline.cancelTimer();
  }

  function runDeadline(deadline: Deadline): void {
    if (!deadlines.has(deadline)) return;
    cancelDeadline(deadline);
    deadline.callback();
  }

  return {
    getNowMs: timeSource.getNowMs,
    getUtcOffsetMin: timeSource.getUtcOffsetMin,

    setDeadline(deadlineMs, callback) {
      const delayMs = Math.max(0, deadlineMs - timeSource.getNowMs());
      const deadline: Deadline = {
        deadlineMs,
        callback,
        cancelTimer: timeSource.startTimer(() => runDeadline(deadline), delayMs),
      };
      deadlines.add(deadline);
      return () => cancelDeadline(deadline);
    },

    runOverdueDeadlines() {
      const nowMs = timeSource.getNowMs();
      [...deadlines]
        .filter((deadline) => deadline.deadlineMs <= nowMs)
        .sort((first, second) => first.deadlineMs - second.deadlineMs)
        .forEach(runDeadline);
    },
  };
}
