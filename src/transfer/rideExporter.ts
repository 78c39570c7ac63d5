import type { Database } from '../db/database';
import type { Clock } from '../device/clock';
import type { AppLifecycle } from '../device/system';
import type { RideRepository } from '../rides/rideRepository';
import { getFullExportFileName, getRideFileName } from './exportFileNames';
import { createExportQueries } from './exportQueries';
import type { ExportFile, FileSystem } from './fileSystem';
import { serializeGpx } from './serializeGpx';
import { serializeJson } from './serializeJson';
import type { TransferJob } from './transferJob';

const FORMATS = {
  json: { mimeType: 'application/json', serialize: serializeJson },
  gpx: { mimeType: 'application/gpx+xml', serialize: serializeGpx },
};

export type ExportFormat = keyof typeof FORMATS;

interface RideExporter {
  exportRide(rideId: string, format: ExportFormat, signal: AbortSignal): Promise<void>;
  /** Resolves to the number of rides in the file. With no ride, it shares nothing. */
  exportAllRides(job: TransferJob): Promise<number>;
}

export interface ExporterDependencies {
  database: Database;
  clock: Clock;
  lifecycle: AppLifecycle;
  fileSystem: FileSystem;
  rides: RideRepository;
}

function waitForForeground(lifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => {
    if (lifecycle.getState().isForeground) return resolve();
    const unsubscribe = lifecycle.subscribe(({ isForeground }) => {
      if (!isForeground) return;
      unsubscribe();
      resolve();
    });
  });
}

/** An aborted export resolves without sharing anything, and a failed one rejects. */
export function createRideExporter(dependencies: ExporterDependencies): RideExporter {
  const { database, clock, lifecycle, fileSystem, rides } = dependencies;
  const queries = createExportQueries(database);

  async function writeAndShare(
    file: ExportFile,
    chunks: Iterable<string>,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      for (const chunk of chunks) {
        await file.appendText(chunk);
        if (signal.aborted) return file.discard();
      }
      // Android cannot open the share sheet from the background.
      await waitForForeground(lifecycle);
      await file.share();
    } catch (error) {
      file.discard();
      throw error;
    }
  }

  return {
    async exportRide(rideId, format, signal) {
      const ride = rides.getRide(rideId);
      if (!ride) throw new Error(`No ride has rideId ${rideId}`);
      const { mimeType, serialize } = FORMATS[format];
      const file = fileSystem.createExportFile(getRideFileName(ride, format), mimeType);
      await writeAndShare(file, serialize(ride, queries.readPointPages(rideId)), signal);
    },

    async exportAllRides({ signal, reportProgress }) {
      const rideIds = queries.listFinishedRideIds();
      if (rideIds.length === 0) return 0;
      let rideCount = 0;

      function* serializeAllRides(): Generator<string> {
        yield '[';
        for (const [index, rideId] of rideIds.entries()) {
          const ride = rides.getRide(rideId);
          // The rider can delete a ride while the export runs.
          if (!ride) continue;
          yield rideCount === 0 ? '\n' : ',\n';
          yield* serializeJson(ride, queries.readPointPages(rideId));
          rideCount += 1;
          reportProgress((index + 1) / rideIds.length);
        }
        yield '\n]\n';
      }

      const nowMs = clock.getNowMs();
      const fileName = getFullExportFileName(nowMs, clock.getUtcOffsetMin(nowMs));
      const file = fileSystem.createExportFile(fileName, FORMATS.json.mimeType);
      await writeAndShare(file, serializeAllRides(), signal);
      return rideCount;
    },
  };
}
