import { isMoving } from '../../location/motion';
import type { TrackPoint } from '../../rides/ride';
import type { MachineRules, MachineState } from './machine.types';

const START_SPEED_MPS = 2.5;
const START_DURATION_MS = 5000;
/** Leaves room for fixes that arrive less often than once a second. */
const RECENT_POINTS_WINDOW_MS = 2 * START_DURATION_MS;

export function addRecentPoint(recentPoints: TrackPoint[], point: TrackPoint): TrackPoint[] {
  const windowStartMs = point.timeMs - RECENT_POINTS_WINDOW_MS;
  return [...recentPoints.filter(({ timeMs }) => timeMs >= windowStartMs), point];
}

export function isRiderMoving({ recentPoints, boardMovingSinceMs }: MachineState): boolean {
  return boardMovingSinceMs !== null || isMoving(recentPoints.at(-1)?.speedMps ?? 0);
}

/** The start of the run of fast points that ends `recentPoints`, if it lasted long enough. */
function findGpsStartMs(recentPoints: TrackPoint[], timeMs: number): number | null {
  const lastSlowIndex = recentPoints.findLastIndex(({ speedMps }) => speedMps <= START_SPEED_MPS);
  const fastPoints = recentPoints.slice(lastSlowIndex + 1);
  // Only the newest point can complete the run: the others may be from before GPS last stopped.
  if (fastPoints.at(-1)?.timeMs !== timeMs) return null;
  const startMs = fastPoints[0].timeMs;
  return timeMs - startMs >= START_DURATION_MS ? startMs : null;
}

function canAutoStart(state: MachineState, rules: MachineRules): boolean {
  return !state.timeline && state.isAutoStartArmed && rules.canAutoStart;
}

/** When board motion starts a ride if it continues, or null. */
export function getBoardStartAtMs(state: MachineState, rules: MachineRules): number | null {
  if (!canAutoStart(state, rules) || state.boardMovingSinceMs === null) return null;
  return state.boardMovingSinceMs + START_DURATION_MS;
}

/** The start time of the ride that is due to begin at `timeMs`, or null. */
export function findAutoStartMs(
  state: MachineState,
  rules: MachineRules,
  timeMs: number,
): number | null {
  if (!canAutoStart(state, rules)) return null;
  const isBoardStartDue = timeMs >= (getBoardStartAtMs(state, rules) ?? Infinity);
  // The board may have been moving long before monitoring began.
  return isBoardStartDue ? timeMs - START_DURATION_MS : findGpsStartMs(state.recentPoints, timeMs);
}
