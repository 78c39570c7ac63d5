import type { Fix } from './locationSource';
import { getElapsedSec, getImpliedSpeedMps, getUncertaintyM, isDisplaced } from './validFix';

interface SpeedEstimator {
  /** Returns the reported speed of `fix`, or a derived one. Call with every fix, oldest first. */
  estimateSpeedMps(fix: Fix): number;
  /** Forgets earlier fixes, so that a position jump does not read as speed. */
  clearHistory(): void;
}

/** A derived speed is the displacement over this period. */
const SPEED_WINDOW_SEC = 4;
/** Movement is judged over the time that this speed needs to leave the accuracy radius. */
const SLOW_WALK_SPEED_MPS = 0.7;
/** Covers that time at the worst accepted accuracy. */
const HISTORY_SEC = 60;

/** The oldest fix of `history` within `windowSec` of `fix`, or else the newest. */
function findWindowStart(history: Fix[], fix: Fix, windowSec: number): Fix {
  const windowStart = history.find((earlier) => getElapsedSec(earlier, fix) <= windowSec);
  return windowStart ?? history[history.length - 1];
}

function deriveSpeedMps(history: Fix[], fix: Fix): number {
  if (history.length === 0) return 0;
  const speedStart = findWindowStart(history, fix, SPEED_WINDOW_SEC);
  const movementWindowSec = getUncertaintyM(fix, fix) / SLOW_WALK_SPEED_MPS;
  const movementStart = findWindowStart(history, fix, movementWindowSec);
  const isAdvancing = isDisplaced(speedStart, fix) || isDisplaced(movementStart, fix);
  return isAdvancing ? getImpliedSpeedMps(speedStart, fix) : 0;
}

export function createSpeedEstimator(): SpeedEstimator {
  let history: Fix[] = [];
  let lastReportedAtMs = -Infinity;

  function estimateSpeedMps(fix: Fix): number {
    if (fix.speedMps === null) return deriveSpeedMps(history, fix);
    if (fix.speedMps > 0) {
      lastReportedAtMs = fix.timeMs;
      return fix.speedMps;
    }
    // Some phones report 0 for unknown. Travel before the last real speed says nothing about that.
    const sinceLastReport = history.filter((earlier) => earlier.timeMs >= lastReportedAtMs);
    return deriveSpeedMps(sinceLastReport, fix);
  }

  return {
    estimateSpeedMps(fix) {
      const speedMps = estimateSpeedMps(fix);
      history.push(fix);
      while (getElapsedSec(history[0], fix) > HISTORY_SEC) history.shift();
      return speedMps;
    },

    clearHistory() {
      history = [];
    },
  };
}
