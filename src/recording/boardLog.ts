import type { Board, BoardState } from '../board/boardService.types';
import { isMoving } from '../location/motion';
import { createModeUsageTracker } from '../range/modeUsageTracker';
import type { Ride } from '../rides/ride';

type BoardFields = Pick<
  Ride,
  | 'boardId'
  | 'boardSerial'
  | 'batterySerial'
  | 'batteryType'
  | 'startBatteryPct'
  | 'endBatteryPct'
  | 'hasBoardMotion'
>;

/** `id` is null for a board that only the watch has paired. */
type LoggedBoard = Pick<Board, 'serial' | 'batterySerial' | 'batteryType'> & {
  id: string | null;
};

/** The part of the board's state that a ride stores, from the phone or the watch. */
export interface BoardSnapshot extends Pick<
  BoardState,
  'connection' | 'batteryPct' | 'isCharging' | 'mode' | 'speedMps'
> {
  board: LoggedBoard | null;
}

interface BoardSample {
  boardState: BoardSnapshot;
  distanceM: number;
  isPaused: boolean;
}

/** Collects what a ride stores about the first board and pack that were connected during it. */
export interface BoardLog {
  addSample(sample: BoardSample): void;
  getFields(): BoardFields & Pick<Ride, 'modeUsage'>;
}

export function isBoardMoving({ connection, speedMps }: BoardSnapshot): boolean {
  return connection === 'connected' && isMoving(speedMps ?? 0);
}

/** A board that is forgotten and paired again has a new ID and the same serial. */
function isSameBoard({ boardId, boardSerial }: BoardFields, board: LoggedBoard): boolean {
  return boardSerial === null ? (boardId ?? board.id) === board.id : boardSerial === board.serial;
}

function isSamePack({ batterySerial, batteryType }: BoardFields, board: LoggedBoard): boolean {
  const isSameType = (batteryType ?? board.batteryType) === board.batteryType;
  return isSameType && (batterySerial ?? board.batterySerial) === board.batterySerial;
}

export function createBoardLog(ride: Ride): BoardLog {
  const usageTracker = createModeUsageTracker(ride.modeUsage);
  const fields: BoardFields = {
    boardId: ride.boardId,
    boardSerial: ride.boardSerial,
    batterySerial: ride.batterySerial,
    batteryType: ride.batteryType,
    startBatteryPct: ride.startBatteryPct,
    endBatteryPct: ride.endBatteryPct,
    hasBoardMotion: ride.hasBoardMotion,
  };

  /** Returns whether the connected board and pack are those of the ride. */
  function linkBoard({ connection, board }: BoardSnapshot): boolean {
    if (connection !== 'connected' || !board || !isSameBoard(fields, board)) return false;
    fields.boardId = board.id;
    fields.boardSerial = board.serial;
    if (!isSamePack(fields, board)) return false;
    fields.batterySerial = board.batterySerial;
    fields.batteryType = board.batteryType;
    return true;
  }

  return {
    getFields: () => ({ ...fields, modeUsage: usageTracker.getUsage() }),

    addSample({ boardState, distanceM, isPaused }) {
      const { batteryPct, isCharging, mode } = boardState;
      fields.hasBoardMotion ||= !isPaused && isBoardMoving(boardState);
      if (!linkBoard(boardState) || batteryPct === null) return usageTracker.addSample(null);
      fields.startBatteryPct ??= batteryPct;
      if (!isCharging || fields.endBatteryPct === null) fields.endBatteryPct = batteryPct;
      const isInUse = mode !== null && !isPaused && !isCharging;
      usageTracker.addSample(isInUse ? { distanceM, batteryPct, mode } : null);
    },
  };
}
