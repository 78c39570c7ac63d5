import type { Clock } from '../device/clock';

/** About one frame. */
const MAX_SLICE_MS = 16;

export interface TimeSlice {
  /** Lets the screen and the recorder run once the slice is used up, then starts the next one. */
  yieldIfDue(): Promise<void>;
}

export function startTimeSlice(clock: Clock): TimeSlice {
  let startedAtMs = clock.getNowMs();
  return {
    async yieldIfDue() {
      if (clock.getNowMs() - startedAtMs < MAX_SLICE_MS) return;
      await new Promise<void>((resolve) => clock.setDeadline(clock.getNowMs(), resolve));
      startedAtMs = clock.getNowMs();
    },
  };
}
