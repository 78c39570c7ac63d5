import { sql } from 'drizzle-orm';

import type { BoardService } from '../board/boardService.types';
import type { Database } from '../db/database';
import type { TileCache } from '../map/routeMap.types';
import type { Recorder } from '../recording/recorder.types';
import type { RideRepository } from '../rides/rideRepository';
import type { FileSystem } from '../transfer/fileSystem';
import type { TransferService } from '../transfer/transferService';
import type { WatchSync } from '../watch-sync/watchSync';
import type { SettingsService } from './settingsService';

export interface DataEraser {
  /** Returns the app to a fresh install. Rejects if anything remains; calling it again is safe. */
  deleteAllData(): Promise<void>;
}

interface Dependencies {
  database: Database;
  fileSystem: FileSystem;
  tileCache: TileCache;
  settings: SettingsService;
  rides: RideRepository;
  board: Pick<BoardService, 'forgetAllBoards'>;
  recorder: Pick<Recorder, 'abortRide'>;
  watchSync: Pick<WatchSync, 'clearInbox'>;
  transfer: Pick<TransferService, 'abortAllTransfers'>;
}

export function createDataEraser(dependencies: Dependencies): DataEraser {
  const { database, fileSystem, tileCache, settings, rides } = dependencies;
  const { board, recorder, watchSync, transfer } = dependencies;

  /** Synchronous, so that no GPS fix or board event can write between the steps. */
  function eraseDatabase(): void {
    recorder.abortRide();
    rides.deleteAllRides();
    board.forgetAllBoards();
    settings.resetSettings();
    // Deleted rows stay readable in free pages and in the log until both are rewritten.
    database.run(sql`VACUUM`);
    database.all(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
  }

  return {
    async deleteAllData() {
      transfer.abortAllTransfers();
      try {
        fileSystem.deleteExportFiles();
        watchSync.clearInbox();
        await tileCache.clear();
      } finally {
        // A file that cannot be deleted must not keep the rides on the phone.
        eraseDatabase();
      }
    },
  };
}
