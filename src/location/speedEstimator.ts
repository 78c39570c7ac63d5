import { getDistanceM } from '../geo/geometry';
import type { TrackPoint } from '../rides/ride';
import type { Fix } from './locationSource';
import {
  getElapsedSec,
  getImpliedSpeedMps,
  getUncertaintyM,
  isDisplaced,
  isMoving,
} from './motion';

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
/** Covers the movement window at the worst accepted accuracy. */
const HISTORY_SEC = 60;
/** A fraction of the last reported speed. */
const KEPT_SPEED_TOLERANCE = 0.25;
/** The jitter of a standing rider can imitate a lower speed. */
const MIN_KEPT_SPEED_MPS = 2;

/** The oldest fix of `history` within `windowSec` of `fix`, or else the newest. */
function findWindowStart(history: Fix[], fix: Fix, windowSec: number): Fix {
  const windowStart = history.find((earlier) => getElapsedSec(earlier, fix) <= windowSec);
  return windowStart ?? history[history.length - 1];
}

function findWindowStarts(history: Fix[], fix: Fix): { speedStart: Fix; movementStart: Fix } {
  const movementWindowSec = getUncertaintyM(fix, fix) / SLOW_WALK_SPEED_MPS;
  return {
    speedStart: findWindowStart(history, fix, SPEED_WINDOW_SEC),
    movementStart: findWindowStart(history, fix, movementWindowSec),
  };
}

/** After a stop, the travel before it would make the jitter of a standing rider read as speed. */
function dropTravelBeforeStop(history: Fix[], fix: Fix): Fix[] {
  if (history.length === 0) return history;
  const { speedStart, movementStart } = findWindowStarts(history, fix);
  const progressM = getDistanceM(movementStart, fix) - getDistanceM(movementStart, speedStart);
  const hasStopped =
    isDisplaced(movementStart, fix) &&
    !isDisplaced(speedStart, fix) &&
    !isMoving(progressM / getElapsedSec(speedStart, fix));
  return hasStopped ? history.slice(history.indexOf(speedStart)) : history;
}

function deriveSpeedMps(history: Fix[], fix: Fix): number {
  if (history.length === 0) return 0;
  const { speedStart, movementStart } = findWindowStarts(history, fix);
  const isAdvancing = isDisplaced(speedStart, fix) || isDisplaced(movementStart, fix);
  return isAdvancing ? getImpliedSpeedMps(speedStart, fix) : 0;
}

/** Whether the position has just advanced at about the speed that `lastReported` gave. */
function hasKeptSpeed(lastReported: TrackPoint, fix: Fix): boolean {
  if (lastReported.speedMps < MIN_KEPT_SPEED_MPS) return false;
  const differenceMps = Math.abs(getImpliedSpeedMps(lastReported, fix) - lastReported.speedMps);
  const isRecent = getElapsedSec(lastReported, fix) <= SPEED_WINDOW_SEC;
  return isRecent && differenceMps <= lastReported.speedMps * KEPT_SPEED_TOLERANCE;
}

export function createSpeedEstimator(): SpeedEstimator {
  let history: Fix[] = [];
  let lastReported: TrackPoint | undefined;

  /** Some phones report 0 for unknown. Travel before the last real speed says nothing about that. */
  function resolveZeroSpeedMps(fix: Fix): number {
    if (!lastReported) return deriveSpeedMps(history, fix);
    if (hasKeptSpeed(lastReported, fix)) return getImpliedSpeedMps(lastReported, fix);
    const { timeMs } = lastReported;
    return deriveSpeedMps(
      history.filter((earlier) => earlier.timeMs >= timeMs),
      fix,
    );
  }

  function estimateSpeedMps(fix: Fix): number {
    const { speedMps } = fix;
    if (speedMps !== null && speedMps > 0) {
      lastReported = { ...fix, speedMps };
      return speedMps;
    }
    history = dropTravelBeforeStop(history, fix);
    return speedMps === null ? deriveSpeedMps(history, fix) : resolveZeroSpeedMps(fix);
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
