import { createStore } from 'zustand/vanilla';

import type { BoardService } from '../board/boardService.types';
import type { ReadonlyStore } from '../device/system';
import type { Coordinate } from '../geo/geometry';
import type { Recorder } from '../recording/recorder.types';
import type { SettingsService } from '../settings/settingsService';
import type { RangeService } from './rangeService.types';
import { getReturnDistanceM, getReturnWarning, type ReturnWarning } from './returnRange';

export interface RoundTripService {
  store: ReadonlyStore<{ warning: ReturnWarning | null }>;
}

interface Dependencies {
  settings: SettingsService;
  board: BoardService;
  range: RangeService;
  recorder: Recorder;
}

export function createRoundTripService({
  settings,
  board,
  range,
  recorder,
}: Dependencies): RoundTripService {
  const store = createStore<{ warning: ReturnWarning | null }>(() => ({ warning: null }));
  let start: Coordinate | undefined;
  let position: Coordinate | undefined;

  function readWarning(): ReturnWarning | null {
    if (!settings.store.getState().roundTrip || !start || !position) return null;
    const { warning } = store.getState();
    const { batteryPct, mode } = board.store.getState();
    const { estimate } = range.store.getState();
    // The last warning stands while the board is lost, so that reconnecting does not repeat it.
    if (batteryPct === null || mode === null || !estimate) return warning;
    const returnDistanceM = getReturnDistanceM(
      start,
      position,
      recorder.store.getState().distanceM,
    );
    const trip = { returnDistanceM, baseRangeM: estimate.baseRangeM, batteryPct, mode };
    return getReturnWarning(trip, warning !== null);
  }

  function refreshWarning(): void {
    store.setState({ warning: readWarning() });
  }

  recorder.subscribeToTrack((event) => {
    start = event.type === 'reset' ? event.points[0] : (start ?? event.point);
    position = event.type === 'reset' ? event.points.at(-1) : event.point;
    refreshWarning();
  });
  settings.store.subscribe(refreshWarning);
  board.store.subscribe(refreshWarning);

  return { store };
}
