import type { Clock } from '../device/clock';
import { createDeadlineSlot } from '../device/deadlineSlot';
import { MINUTE_MS } from '../device/durations';

interface MonitoringConditions {
  /** Auto-start is on and location access is granted. */
  isEnabled: boolean;
  isForeground: boolean;
  isBoardConnected: boolean;
  isRiding: boolean;
}

/** Decides for how long GPS runs to detect an automatic start. */
interface Monitoring {
  updateConditions(conditions: MonitoringConditions): void;
  isActive(): boolean;
}

const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

export function createMonitoring(clock: Clock, onTimeout: () => void): Monitoring {
  let isActive = false;
  const timeoutSlot = createDeadlineSlot(clock, () => {
    isActive = false;
    onTimeout();
  });

  return {
    isActive: () => isActive,

    updateConditions({ isEnabled, isForeground, isBoardConnected, isRiding }) {
      // The OS lets only a visible app start GPS. The board and a ride merely keep it running.
      isActive = isEnabled && (isActive || isForeground);
      if (!isActive || isForeground || isBoardConnected || isRiding) timeoutSlot.setDeadline(null);
      else if (!timeoutSlot.isSet()) timeoutSlot.setDeadline(clock.getNowMs() + IDLE_TIMEOUT_MS);
    },
  };
}
