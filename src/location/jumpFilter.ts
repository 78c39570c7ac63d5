import { getDistanceM } from '../geo/geometry';
import type { Fix } from './locationSource';
import { getElapsedSec, getImpliedSpeedMps, getUncertaintyM } from './motion';

/**
 * Drops repeated fixes and position jumps. A fix that the last accepted one cannot explain is held
 * back, and accepted only as one of three in a row that agree with each other.
 */
interface JumpFilter {
  /** Returns the fixes that `fix` confirms, oldest first: none, itself, or three. */
  addFix(fix: Fix): Fix[];
  /** At most two fixes, which a later fix can still confirm. */
  getHeldFixes(): Fix[];
}

/** How much faster than its known speed a fix may have travelled without confirmation. */
const SPEED_MARGIN_MPS = 5;
const MAX_ACCELERATION_MPS2 = 3;
/** Confirming a longer gap keeps one wrong timestamp from making every later fix look old. */
const MAX_UNCONFIRMED_GAP_SEC = 15 * 60;

function isReachable(from: Fix, to: Fix, recentSpeedMps: number): boolean {
  const elapsedSec = getElapsedSec(from, to);
  const knownSpeedMps = Math.max(recentSpeedMps, from.speedMps ?? 0);
  // A jump often comes with a spike in the reported speed, which must not explain it.
  const newSpeedMps = Math.min(
    to.speedMps ?? 0,
    knownSpeedMps + MAX_ACCELERATION_MPS2 * elapsedSec,
  );
  const speedMps = Math.max(knownSpeedMps, newSpeedMps);
  const maxDistanceM = (speedMps + SPEED_MARGIN_MPS) * elapsedSec + getUncertaintyM(from, to);
  return elapsedSec <= MAX_UNCONFIRMED_GAP_SEC && getDistanceM(from, to) <= maxDistanceM;
}

/** Whether `middle` is near where uniform motion from `first` to `last` would put it. */
function isUniformMotion(first: Fix, middle: Fix, last: Fix): boolean {
  const fraction = getElapsedSec(first, middle) / getElapsedSec(first, last);
  const expected = {
    lat: first.lat + (last.lat - first.lat) * fraction,
    lon: first.lon + (last.lon - first.lon) * fraction,
  };
  const intervalSec = Math.min(getElapsedSec(first, middle), getElapsedSec(middle, last));
  const toleranceM = SPEED_MARGIN_MPS * intervalSec + getUncertaintyM(first, middle) / 2;
  return getDistanceM(expected, middle) <= toleranceM;
}

export function createJumpFilter(): JumpFilter {
  let lastAccepted: Fix | undefined;
  let recentSpeedMps = 0;
  let heldFixes: Fix[] = [];

  function acceptFix(previous: Fix, fix: Fix): void {
    recentSpeedMps = getImpliedSpeedMps(previous, fix);
    lastAccepted = fix;
    heldFixes = [];
  }

  return {
    getHeldFixes: () => heldFixes,

    addFix(fix) {
      if (lastAccepted && fix.timeMs <= lastAccepted.timeMs) return [];
      if (heldFixes.some((held) => held.timeMs === fix.timeMs)) return [];
      if (lastAccepted && isReachable(lastAccepted, fix, recentSpeedMps)) {
        acceptFix(lastAccepted, fix);
        return [fix];
      }
      const candidates = [...heldFixes.filter((held) => held.timeMs < fix.timeMs), fix];
      if (candidates.length === 3 && isUniformMotion(candidates[0], candidates[1], fix)) {
        acceptFix(candidates[1], fix);
        return candidates;
      }
      heldFixes = candidates.slice(-2);
      return [];
    },
  };
}
