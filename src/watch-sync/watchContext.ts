import type { BoardState } from '../board/boardService.types';
import type { BatteryType, UnitSystem } from '../db/enums';
import type { RangeEstimate } from '../range/rangeService.types';
import type { Settings } from '../settings/settingsService';

/** What the watch takes from the phone. `PhoneContext.swift` decodes it. */
export interface WatchContext {
  units: UnitSystem;
  haptics: boolean;
  /** The phone holds the board's connection, which probably keeps the watch out. */
  isConnectedToBoard: boolean;
  board: {
    serial: string | null;
    nickname: string | null;
    batterySerial: string | null;
    batteryType: BatteryType;
    /** Null until the pack has enough rides. */
    learnedBaseRangeM: number | null;
  } | null;
}

export function buildWatchContext(
  { units, haptics }: Pick<Settings, 'units' | 'haptics'>,
  { board, connection }: Pick<BoardState, 'board' | 'connection'>,
  estimate: RangeEstimate | null,
): WatchContext {
  return {
    units,
    haptics,
    isConnectedToBoard: connection === 'connected',
    board: board && {
      serial: board.serial,
      nickname: board.nickname,
      batterySerial: board.batterySerial,
      batteryType: board.batteryType,
      learnedBaseRangeM: estimate && estimate.rideCount > 0 ? estimate.baseRangeM : null,
    },
  };
}
