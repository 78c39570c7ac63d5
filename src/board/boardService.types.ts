import type { RideMode } from '../db/enums';
import type { boards } from '../db/schema/boards';
import type { ReadonlyStore } from '../device/system';
import type { ScanResult } from './scanResult';

export type Board = typeof boards.$inferSelect;

export type BluetoothAccess = 'undetermined' | 'granted' | 'denied' | 'off' | 'unsupported';

export type BoardConnection = 'disconnected' | 'scanning' | 'connecting' | 'connected' | 'lost';

/** What discovery found for a characteristic that the app may write. */
export type ControlSupport = 'absent' | 'readOnly' | 'writable';

export type CommandFailure = 'noResponse' | 'moving';

/** Each value is null unless the board is connected and has reported a valid one. */
export interface BoardReadings {
  batteryPct: number | null;
  isCharging: boolean | null;
  /** The mode that the board has confirmed. */
  mode: RideMode | null;
  modeCount: number | null;
  lightsOn: boolean | null;
  speedMps: number | null;
  odometerKm: number | null;
  batteryFirmware: string | null;
  cellVoltageV: number | null;
  temperatureC: number | null;
  modeSupport: ControlSupport | null;
  lightsSupport: ControlSupport | null;
}

export interface BoardState extends BoardReadings {
  access: BluetoothAccess;
  connection: BoardConnection;
  /** The paired board, with its last known values. */
  board: Board | null;
  /** The last attempt, or the whole retry period, ended without a connection. */
  isUnreachable: boolean;
  /** The requested values that await confirmation. */
  pendingMode: RideMode | null;
  pendingLightsOn: boolean | null;
  /** Set for a few seconds after a command fails. */
  commandFailure: CommandFailure | null;
  /** The last write of the board's record failed. The next change retries it. */
  hasStorageFailure: boolean;
}

export type PairingFailure = 'connection' | 'unsupported' | 'storage';

export interface ScanState {
  status: 'idle' | 'searching' | 'finished' | 'error';
  /** In order of discovery. */
  results: ScanResult[];
  /** The current or failed attempt to pair one of `results`. */
  pairing: { bleId: string; failure: PairingFailure | null } | null;
}

export interface BoardService {
  store: ReadonlyStore<BoardState>;
  scanStore: ReadonlyStore<ScanState>;
  /** Reconnects to the paired board now and at every return to the foreground. */
  start(): void;
  requestAccess(): Promise<void>;
  /** Ends the current connection and searches for 20 s. Requires granted access. */
  startScan(): void;
  /** Ends the search and any unfinished pairing. */
  stopScan(): void;
  /** Connects to a scan result and stores it as the paired board. Resolves to true on success. */
  pairBoard(bleId: string): Promise<boolean>;
  /** Looks for the paired board for 2 min. */
  connect(): void;
  /** Like `connect`, unless the rider has chosen Disconnect. */
  connectAutomatically(): void;
  /** Also suspends automatic reconnection until `connect` or the next launch. */
  disconnect(): void;
  setMode(mode: RideMode): void;
  setLights(lightsOn: boolean): void;
  getBoard(boardId: string): Board | undefined;
  findBoardBySerial(serial: string): Board | undefined;
  /** A blank `nickname` restores the model name. Throws if the write fails. */
  renameBoard(nickname: string): void;
  /** Disconnects and deletes the paired board's record. Rides stay. Throws if the write fails. */
  forgetBoard(): void;
  /** Disconnects and deletes every board record, for "Delete all data". Rides stay. */
  forgetAllBoards(): void;
}
