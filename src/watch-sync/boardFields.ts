import { type BoardLog, type BoardSnapshot, createBoardLog } from '../recording/boardLog';
import type { RideWithTrack } from '../recording/endedRide';
import { createTrackStatistics } from '../recording/statistics/trackStatistics';
import type { TrackPoint } from '../rides/ride';
import type { BoardReading } from './watchPayload';

interface TimelineEvent {
  timeMs: number;
  point?: TrackPoint;
  boardState?: BoardSnapshot;
  isPaused?: boolean;
}

function toBoardSnapshot(board: BoardReading['board']): BoardSnapshot {
  return {
    connection: board ? 'connected' : 'disconnected',
    board: board && { ...board, id: null },
    batteryPct: board?.batteryPct ?? null,
    isCharging: board?.isCharging ?? null,
    mode: board?.mode ?? null,
    speedMps: null,
  };
}

function buildTimeline({ ride, points }: RideWithTrack, readings: BoardReading[]): TimelineEvent[] {
  // The sort is stable, so a point or reading at either end of a pause is outside it.
  const events: TimelineEvent[] = [
    ...ride.pauses.map(({ endedAtMs }) => ({ timeMs: endedAtMs ?? Infinity, isPaused: false })),
    ...points.map((point) => ({ timeMs: point.timeMs, point })),
    ...readings.map(({ timeMs, board }) => ({ timeMs, boardState: toBoardSnapshot(board) })),
    ...ride.pauses.map(({ startedAtMs }) => ({ timeMs: startedAtMs, isPaused: true })),
  ];
  return events
    .filter(({ timeMs }) => timeMs <= ride.endedAtMs)
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** Replays the watch's board readings through the log that a phone ride keeps while recording. */
export function getBoardFields(
  rideWithTrack: RideWithTrack,
  readings: BoardReading[],
): ReturnType<BoardLog['getFields']> {
  const { ride } = rideWithTrack;
  const boardLog = createBoardLog(ride);
  const statistics = createTrackStatistics([], ride.pauses);
  let boardState = toBoardSnapshot(null);
  let isPaused = false;

  for (const event of buildTimeline(rideWithTrack, readings)) {
    if (event.point) statistics.addPoint(event.point, ride.pauses);
    boardState = event.boardState ?? boardState;
    isPaused = event.isPaused ?? isPaused;
    boardLog.addSample({ boardState, isPaused, distanceM: statistics.getTotals().distanceM });
  }
  return boardLog.getFields();
}
