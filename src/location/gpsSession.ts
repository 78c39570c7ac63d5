import type { Clock } from '../device/clock';
import { createDeadlineSlot } from '../device/deadlineSlot';
import type { AppLifecycle } from '../device/system';
import type { FixListener, LocationSource } from './locationSource';

/** Starts and stops the source's updates, and retries a start that failed. */
interface GpsSession {
  isOpen(): boolean;
  /** Starts updates, or restarts them if the session is open. */
  openSession(): void;
  closeSession(): void;
}

interface Dependencies {
  locationSource: LocationSource;
  clock: Clock;
  lifecycle: AppLifecycle;
  onFixes: FixListener;
}

const RETRY_INTERVAL_MS = 1000;

export function createGpsSession(dependencies: Dependencies): GpsSession {
  const { locationSource, clock, lifecycle, onFixes } = dependencies;
  const retrySlot = createDeadlineSlot(clock, retryStart);
  let isOpen = false;
  let hasStartFailed = false;

  function startUpdates(): void {
    hasStartFailed = false;
    retrySlot.setDeadline(null);
    locationSource.startUpdates(onFixes).catch(() => {
      hasStartFailed = true;
      if (isOpen) retrySlot.setDeadline(clock.getNowMs() + RETRY_INTERVAL_MS);
    });
  }

  /** Neither OS starts GPS from the background, so a retry there waits for the foreground. */
  function retryStart(): void {
    if (isOpen && hasStartFailed && lifecycle.getState().isForeground) startUpdates();
  }

  lifecycle.subscribe(retryStart);

  return {
    isOpen: () => isOpen,

    openSession() {
      isOpen = true;
      startUpdates();
    },

    closeSession() {
      isOpen = false;
      retrySlot.setDeadline(null);
      // A failed stop leaves nothing for the rider to do, and the next launch stops updates again.
      locationSource.stopUpdates().catch(() => undefined);
    },
  };
}
