import type { Cancel, Clock } from './clock';

/** Holds at most one deadline. */
interface DeadlineSlot {
  /** Replaces the deadline. Null cancels it. */
  setDeadline(deadlineMs: number | null): void;
  isSet(): boolean;
}

export function createDeadlineSlot(clock: Clock, onDeadline: () => void): DeadlineSlot {
  let current: { deadlineMs: number; cancel: Cancel } | null = null;

  function runDeadline(): void {
    current = null;
    onDeadline();
  }

  return {
    isSet: () => current !== null,

    setDeadline(deadlineMs) {
      if (deadlineMs === current?.deadlineMs) return;
      current?.cancel();
      current =
        deadlineMs === null
          ? null
          : { deadlineMs, cancel: clock.setDeadline(deadlineMs, runDeadline) };
    },
  };
}
