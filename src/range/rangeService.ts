import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import type { BoardService } from '../board/boardService.types';
import type { Database } from '../db/database';
import type { Clock } from '../device/clock';
import { getLocalDate } from '../format/time';
import type { RideRepository } from '../rides/rideRepository';
import { getMonthlyRanges } from './batteryHealth';
import { estimateRange } from './learnedRange';
import { getPackKey, listPackSamples } from './packSamples';
import type { RangeEstimate, RangeService } from './rangeService.types';
import { getRatedBaseRangeM } from './rangeTable';

interface Dependencies {
  database: Database;
  clock: Clock;
  rides: RideRepository;
  board: BoardService;
}

const ESTIMATE_RIDE_LIMIT = 100;
/** A year of four rides a day. */
const HEALTH_RIDE_LIMIT = 1500;

export function createRangeService({ database, clock, rides, board }: Dependencies): RangeService {
  function readEstimate(): RangeEstimate | null {
    const pairedBoard = board.store.getState().board;
    if (!pairedBoard) return null;
    return estimateRange(
      listPackSamples(database, pairedBoard, ESTIMATE_RIDE_LIMIT),
      getRatedBaseRangeM(pairedBoard.batteryType, pairedBoard.model),
    );
  }

  const store = createStore(() => ({ estimate: readEstimate() }));

  function refreshEstimate(): void {
    const estimate = readEstimate();
    if (!shallow(estimate, store.getState().estimate)) store.setState({ estimate });
  }

  rides.store.subscribe(refreshEstimate);
  board.store.subscribe((state, previous) => {
    if (state.board === previous.board) return;
    if (getPackKey(state.board) !== getPackKey(previous.board)) refreshEstimate();
  });

  return {
    store,

    getBatteryHealth() {
      const pairedBoard = board.store.getState().board;
      if (!pairedBoard) return null;
      const samples = listPackSamples(database, pairedBoard, HEALTH_RIDE_LIMIT);
      const nowMs = clock.getNowMs();
      return {
        ratedRangeM: getRatedBaseRangeM(pairedBoard.batteryType, pairedBoard.model),
        sampleCount: samples.length,
        months: getMonthlyRanges(samples, getLocalDate(nowMs, clock.getUtcOffsetMin(nowMs))),
      };
    },
  };
}
