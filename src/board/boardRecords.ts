import type { Clock } from '../device/clock';
import type { BoardRepository } from './boardRepository';
import type { Board, BoardReadings } from './boardService.types';
import type { BoardSession } from './boardSession';
import type { BoardStore } from './boardStore';

/** Keeps the paired board's record up to date. No method throws. */
export interface BoardRecords {
  /** Returns the record of the connected board, or null if a new record could not be stored. */
  registerBoard(bleId: string, session: BoardSession): Board | null;
  /** Stores the current readings as the paired board's last known values. */
  saveReadings(): void;
  /** Calls `saveReadings` if a last known value is out of date. */
  saveChangedReadings(): void;
}

interface Dependencies {
  repository: BoardRepository;
  store: BoardStore;
  clock: Clock;
  createId: () => string;
}

/** The odometer notifies continuously during a ride; this limits the writes that it causes. */
const ODOMETER_SAVE_STEP_KM = 0.1;

function hasUnsavedReadings(board: Board, readings: BoardReadings): boolean {
  const { batteryPct, mode, odometerKm } = readings;
  const odometerChangeKm = Math.abs((odometerKm ?? 0) - (board.odometerKm ?? 0));
  return (
    (batteryPct !== null && batteryPct !== board.lastBatteryPct) ||
    (mode !== null && mode !== board.lastMode) ||
    (odometerKm !== null && odometerChangeKm >= ODOMETER_SAVE_STEP_KM)
  );
}

/** The serial identifies a board. `bleId` can change, and counts only where a serial is unknown. */
function findRecord(boards: Board[], bleId: string, serial: string | null): Board | undefined {
  return (
    boards.find((board) => serial !== null && board.serial === serial) ??
    boards.find((board) => board.bleId === bleId && (serial === null || board.serial === null))
  );
}

export function createBoardRecords({
  repository,
  store,
  clock,
  createId,
}: Dependencies): BoardRecords {
  function trySaveBoard(board: Board): boolean {
    try {
      repository.saveBoard(board);
      return true;
    } catch {
      return false;
    }
  }

  function getLastKnownValues(
    board: Board | undefined,
    readings: BoardReadings,
  ): Pick<Board, 'odometerKm' | 'lastBatteryPct' | 'lastMode' | 'lastConnectedAtMs'> {
    return {
      odometerKm: readings.odometerKm ?? board?.odometerKm ?? null,
      lastBatteryPct: readings.batteryPct ?? board?.lastBatteryPct ?? null,
      lastMode: readings.mode ?? board?.lastMode ?? null,
      lastConnectedAtMs: clock.getNowMs(),
    };
  }

  function saveReadings(): void {
    const state = store.getState();
    if (!state.board) return;
    const board = { ...state.board, ...getLastKnownValues(state.board, state) };
    store.setState({ board, hasStorageFailure: !trySaveBoard(board) });
  }

  return {
    saveReadings,

    registerBoard(bleId, { identity, getReadings }) {
      const stored = findRecord(repository.listBoards(), bleId, identity.serial);
      const board: Board = {
        ...identity,
        ...getLastKnownValues(stored, getReadings()),
        id: stored?.id ?? createId(),
        bleId,
        serial: identity.serial ?? stored?.serial ?? null,
        nickname: stored?.nickname ?? null,
      };
      const isSaved = trySaveBoard(board);
      // Rides refer to the record by foreign key, so a board without a row cannot be used.
      if (!isSaved && !stored) return null;
      store.setState({ hasStorageFailure: !isSaved });
      return board;
    },

    saveChangedReadings() {
      const state = store.getState();
      if (state.board && hasUnsavedReadings(state.board, state)) saveReadings();
    },
  };
}
