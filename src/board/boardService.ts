import type { Database } from '../db/database';
import type { Clock } from '../device/clock';
import type { AppLifecycle, Haptics } from '../device/system';
import type { LocationService } from '../location/locationService.types';
import { createBoardCommands } from './boardCommands';
import { createBoardConnector } from './boardConnector';
import type { BoardLink } from './boardLink';
import { createBoardRecords } from './boardRecords';
import { createBoardRepository } from './boardRepository';
import { createBoardScanner } from './boardScanner';
import type { BluetoothAccess, BoardService } from './boardService.types';
import { createBoardStore } from './boardStore';

interface Dependencies {
  database: Database;
  clock: Clock;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  createId: () => string;
  boardLink: BoardLink;
  location: Pick<LocationService, 'store'>;
}

export function createBoardService(dependencies: Dependencies): BoardService {
  const { database, lifecycle, boardLink } = dependencies;
  const repository = createBoardRepository(database);
  const store = createBoardStore(repository.listBoards()[0] ?? null);
  const records = createBoardRecords({ ...dependencies, store, repository });
  const connector = createBoardConnector({ ...dependencies, store, records });
  const scanner = createBoardScanner({ ...dependencies, store, connector });
  const commands = createBoardCommands({ ...dependencies, store, connector });
  let isAutoConnectEnabled = true;

  function connectAutomatically(): void {
    const { access, board } = store.getState();
    const isScanIdle = scanner.scanStore.getState().status === 'idle';
    if (isAutoConnectEnabled && isScanIdle && access === 'granted' && board) {
      connector.connectWithRetries(board.bleId);
    }
  }

  function applyAccess(access: BluetoothAccess): void {
    store.setState({ access });
    connectAutomatically();
  }

  async function refreshAccess(): Promise<void> {
    const { access, board } = store.getState();
    // Reading the access would show the iOS prompt before the rider has asked for Bluetooth.
    if (access === 'undetermined' && !board) return;
    applyAccess(await boardLink.getAccess());
  }

  /** Disconnects first, because the connector stores the last known values as it closes. */
  function forgetBoards(deleteRecords: () => void): void {
    connector.disconnect();
    deleteRecords();
    store.setState({ board: repository.listBoards()[0] ?? null, hasStorageFailure: false });
  }

  return {
    ...commands,
    store,
    scanStore: scanner.scanStore,
    startScan: scanner.startScan,
    connectAutomatically,
    getBoard: repository.getBoard,
    findBoardBySerial: repository.findBoardBySerial,

    start() {
      boardLink.subscribeToAccess(applyAccess);
      lifecycle.subscribe(({ isForeground }) => {
        if (isForeground) void refreshAccess();
      });
      void refreshAccess();
    },

    requestAccess: async () => applyAccess(await boardLink.requestAccess()),

    stopScan() {
      scanner.stopScan();
      connectAutomatically();
    },

    pairBoard(bleId) {
      isAutoConnectEnabled = true;
      return scanner.pairBoard(bleId);
    },

    connect() {
      isAutoConnectEnabled = true;
      connectAutomatically();
    },

    disconnect() {
      isAutoConnectEnabled = false;
      connector.disconnect();
    },

    renameBoard(nickname) {
      const { board } = store.getState();
      if (!board) return;
      const renamed = { ...board, nickname: nickname.trim() || null };
      repository.saveBoard(renamed);
      store.setState({ board: renamed });
    },

    forgetBoard() {
      const { board } = store.getState();
      if (board) forgetBoards(() => repository.deleteBoard(board.id));
    },

    forgetAllBoards: () => forgetBoards(repository.deleteAllBoards),
  };
}
