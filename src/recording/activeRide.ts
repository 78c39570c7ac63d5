import type { BoardState } from '../board/boardService.types';
import type { Ride, TrackPoint } from '../rides/ride';
import { createBoardLog } from './boardLog';
import type { RideWithTrack } from './endedRide';
import { isPaused } from './pauses';
import { createTrackStatistics } from './statistics/trackStatistics';

/** The ride in progress, in memory. */
export interface ActiveRide {
  /** Grows in place. */
  readonly points: TrackPoint[];
  getRide(): Ride;
  addPoint(point: TrackPoint): void;
  addBoardState(boardState: BoardState): void;
  updateRide(changes: Partial<Pick<Ride, 'pauses' | 'endedAtMs' | 'geoidHeightM'>>): void;
}

export function createActiveRide(stored: RideWithTrack): ActiveRide {
  const points = [...stored.points];
  const statistics = createTrackStatistics(points, stored.ride.pauses);
  const boardLog = createBoardLog(stored.ride);
  let ride: Ride = { ...stored.ride, endReason: null, discardReason: null };

  return {
    points,

    getRide() {
      const { distanceM, elevGainM } = statistics.getTotals();
      const state = isPaused(ride.pauses) ? 'paused' : 'recording';
      return { ...ride, ...boardLog.getFields(), state, distanceM, elevGainM };
    },

    addPoint(point) {
      points.push(point);
      statistics.addPoint(point, ride.pauses);
    },

    addBoardState(boardState) {
      const { distanceM } = statistics.getTotals();
      boardLog.addSample({ boardState, distanceM, isPaused: isPaused(ride.pauses) });
    },

    updateRide(changes) {
      ride = { ...ride, ...changes };
    },
  };
}
