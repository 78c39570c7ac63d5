import { MINUTE_MS } from '../../device/durations';
import { isMoving } from '../../location/motion';
import type { TrackPoint } from '../../rides/ride';
import { isPaused } from '../pauses';
import type { MachineRules, MachineState, RideTimeline } from './machine.types';
import { hasMovedUntil } from './timeline';

const SIGNAL_LOSS_TIMEOUT_MS = 15 * MINUTE_MS;

/** The inactivity period runs from the last movement, or from a later Resume. */
function getInactiveSinceMs({ lastMovementAtMs, pauses }: RideTimeline): number {
  return Math.max(lastMovementAtMs, pauses.at(-1)?.endedAtMs ?? lastMovementAtMs);
}

/** When the ride ends if no other input arrives, or null if it does not. */
export function getAutoEndAtMs(state: MachineState, rules: MachineRules): number | null {
  const { timeline } = state;
  if (!timeline || rules.autoEndTimeoutMs === null) return null;
  if (isPaused(timeline.pauses) || state.boardMovingSinceMs !== null) return null;
  const { lastPoint, pauses } = timeline;
  const inactivityEndMs = getInactiveSinceMs(timeline) + rules.autoEndTimeoutMs;
  const resumedAtMs = pauses.at(-1)?.endedAtMs ?? -Infinity;
  // Silence after a moving fix is signal loss, as in a tunnel, so the next fix decides.
  const wasMoving = lastPoint && isMoving(lastPoint.speedMps) && lastPoint.timeMs >= resumedAtMs;
  return wasMoving
    ? Math.max(inactivityEndMs, lastPoint.timeMs + SIGNAL_LOSS_TIMEOUT_MS)
    : inactivityEndMs;
}

/** Whether the ride ended before `point`, in a signal loss that the rider spent stationary. */
export function hasEndedInSignalLoss(
  state: MachineState,
  rules: MachineRules,
  point: TrackPoint,
): boolean {
  const { timeline } = state;
  const { autoEndTimeoutMs } = rules;
  if (!timeline || autoEndTimeoutMs === null || getAutoEndAtMs(state, rules) === null) return false;
  const isOverdue = point.timeMs >= getInactiveSinceMs(timeline) + autoEndTimeoutMs;
  return isOverdue && !hasMovedUntil(timeline, point);
}
