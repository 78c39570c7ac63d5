import { createStore } from 'zustand/vanilla';

import { createAlertLatch } from '../alerts/alertLatch';
import type { BoardService } from '../board/boardService.types';
import type { Database } from '../db/database';
import type { ReadonlyStore } from '../device/system';
import type { Coordinate } from '../geo/geometry';
import type { Recorder } from '../recording/recorder.types';
import type { SettingsService } from '../settings/settingsService';
import type { RangeService } from './rangeService.types';
import {
  getReturnDistanceM,
  getReturnWarning,
  type ReturnTrip,
  type ReturnWarning,
} from './returnRange';

interface RoundTripState {
  warning: ReturnWarning | null;
  /** Increases when the margin runs low, but not when a resumed ride restores its warning. */
  crossingCount: number;
}

export interface RoundTripService {
  store: ReadonlyStore<RoundTripState>;
}

interface Dependencies {
  database: Database;
  settings: SettingsService;
  board: BoardService;
  range: RangeService;
  recorder: Recorder;
}

export function createRoundTripService({
  database,
  settings,
  board,
  range,
  recorder,
}: Dependencies): RoundTripService {
  const store = createStore<RoundTripState>(() => ({ warning: null, crossingCount: 0 }));
  const latch = createAlertLatch(database, 'returnRange');
  let start: Coordinate | undefined;
  let position: Coordinate | undefined;

  function readTrip(riddenM: number): ReturnTrip | null {
    const { batteryPct, mode } = board.store.getState();
    const { estimate } = range.store.getState();
    if (!start || !position || batteryPct === null || mode === null || !estimate) return null;
    const returnDistanceM = getReturnDistanceM(start, position, riddenM);
    return { returnDistanceM, baseRangeM: estimate.baseRangeM, batteryPct, mode };
  }

  function refreshWarning(): void {
    const { ride, distanceM } = recorder.store.getState();
    if (!ride || !settings.store.getState().roundTrip) return store.setState({ warning: null });
    const trip = readTrip(distanceM);
    // The last warning stands while the board is lost.
    if (!trip) return;
    const wasLow = latch.hasFired(ride.id);
    const warning = getReturnWarning(trip, wasLow);
    latch.setHasFired(ride.id, warning !== null);
    const { crossingCount } = store.getState();
    store.setState({ warning, crossingCount: crossingCount + (warning && !wasLow ? 1 : 0) });
  }

  // The recorder updates its store after each track event, with the matching distance.
  recorder.subscribeToTrack((event) => {
    start = event.type === 'reset' ? event.points[0] : (start ?? event.point);
    position = event.type === 'reset' ? event.points.at(-1) : event.point;
  });
  recorder.store.subscribe(refreshWarning);
  settings.store.subscribe(refreshWarning);
  board.store.subscribe(refreshWarning);

  return { store };
}
