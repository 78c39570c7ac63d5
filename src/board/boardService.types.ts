import type { RideMode } from '../db/enums';
import type { boards } from '../db/schema/boards';
import type { ReadonlyStore } from '../device/system';

export type Board = typeof boards.$inferSelect;

export type BluetoothAccess = 'undetermined' | 'granted' | 'denied' | 'off' | 'unsupported';

export type BoardConnection = 'disconnected' | 'scanning' | 'connecting' | 'connected' | 'lost';

/** Live values are null unless the board is connected and has reported a valid value. */
export interface BoardState {
  access: BluetoothAccess;
  connection: BoardConnection;
  /** The paired board, with its last known values. */
  board: Board | null;
  batteryPct: number | null;
  isCharging: boolean | null;
  /** The mode that the board has confirmed. */
  mode: RideMode | null;
  modeCount: number | null;
  lightsOn: boolean | null;
  speedMps: number | null;
}

export interface BoardService {
  store: ReadonlyStore<BoardState>;
  /** Reconnects to the paired board now and at every return to the foreground. */
  start(): void;
  requestAccess(): Promise<void>;
  /** Disconnects and deletes every board record, for "Delete all data". Rides stay. */
  forgetAllBoards(): void;
}
