import { isMoving } from '../../location/motion';
import type { Pause, TrackPoint } from '../../rides/ride';
import { isAcrossPause, isDuringPause, isPaused } from '../pauses';
import { measureSegment } from '../statistics/segment';
import type { RideTimeline } from './machine.types';

export function createTimeline(startedAtMs: number, pauses: Pause[]): RideTimeline {
  return { startedAtMs, pauses, lastPoint: null, lastMovementAtMs: startedAtMs };
}

/** Decided by the timestamp alone, so that a late delivery gives the same track. */
export function isPointInRide(timeline: RideTimeline, { timeMs }: TrackPoint): boolean {
  const isNew = timeline.lastPoint
    ? timeMs > timeline.lastPoint.timeMs
    : timeMs >= timeline.startedAtMs;
  return isNew && !isDuringPause(timeMs, timeline.pauses);
}

/** Whether the rider was moving throughout the interval from the last point to `point`. */
export function hasMovedUntil({ lastPoint, pauses }: RideTimeline, point: TrackPoint): boolean {
  if (!lastPoint || isAcrossPause(lastPoint, point, pauses)) return false;
  return isMoving(measureSegment(lastPoint, point).speedMps);
}

export function addMovement(timeline: RideTimeline, timeMs: number): RideTimeline {
  return { ...timeline, lastMovementAtMs: Math.max(timeline.lastMovementAtMs, timeMs) };
}

export function addPoint(timeline: RideTimeline, point: TrackPoint): RideTimeline {
  const isMovement = isMoving(point.speedMps) || hasMovedUntil(timeline, point);
  return { ...(isMovement ? addMovement(timeline, point.timeMs) : timeline), lastPoint: point };
}

/** The latest time that the ride is known to have reached, by a point, a pause or its start. */
export function getLastActivityAtMs({ startedAtMs, pauses, lastPoint }: RideTimeline): number {
  const lastPause = pauses.at(-1);
  const lastPauseMs = lastPause?.endedAtMs ?? lastPause?.startedAtMs;
  return Math.max(lastPoint?.timeMs ?? startedAtMs, lastPauseMs ?? startedAtMs);
}

/** Returns `timeline` itself if it is already in that state. */
export function setPaused(
  timeline: RideTimeline,
  shouldPause: boolean,
  nowMs: number,
): RideTimeline {
  const { pauses } = timeline;
  if (isPaused(pauses) === shouldPause) return timeline;
  // The system clock can be behind GPS time, or be set back during the ride.
  const timeMs = Math.max(nowMs, getLastActivityAtMs(timeline));
  return {
    ...timeline,
    pauses: shouldPause
      ? [...pauses, { startedAtMs: timeMs, endedAtMs: null }]
      : pauses.map((pause) => ({ ...pause, endedAtMs: pause.endedAtMs ?? timeMs })),
  };
}

/** A paused ride ends where its pause began. */
export function getManualEndMs(timeline: RideTimeline, nowMs: number): number {
  const lastActivityAtMs = getLastActivityAtMs(timeline);
  return isPaused(timeline.pauses) ? lastActivityAtMs : Math.max(nowMs, lastActivityAtMs);
}
