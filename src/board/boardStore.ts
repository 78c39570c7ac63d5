import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Board, BoardReadings, BoardState } from './boardService.types';

export type BoardStore = StoreApi<BoardState>;

export const NO_READINGS: BoardReadings = {
  batteryPct: null,
  isCharging: null,
  mode: null,
  modeCount: null,
  lightsOn: null,
  speedMps: null,
  odometerKm: null,
  batteryFirmware: null,
  cellVoltageV: null,
  temperatureC: null,
  modeSupport: null,
  lightsSupport: null,
};

export function createBoardStore(board: Board | null): BoardStore {
  return createStore<BoardState>(() => ({
    ...NO_READINGS,
    access: 'undetermined',
    connection: 'disconnected',
    board,
    isUnreachable: false,
    pendingMode: null,
    pendingLightsOn: null,
    commandFailure: null,
    hasStorageFailure: false,
  }));
}
