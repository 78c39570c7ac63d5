import type { BoardService } from '../board/boardService.types';
import type { Clock } from '../device/clock';
import type { Ride, TrackPoint } from '../rides/ride';
import type { RideRepository } from '../rides/rideRepository';
import { createThumbnailPath } from '../rides/thumbnailPath';
import { buildTrack } from './buildTrack';
import type { PickedFile } from './fileSystem';
import {
  addSkippedEntry,
  createEmptyResult,
  type ImportResult,
  ImportStopError,
  MAX_FILE_BYTES,
  type StopCause,
} from './importResult';
import { readEntries } from './readEntries';
import { startTimeSlice, type TimeSlice } from './timeSlice';
import { toStoredRide } from './toStoredRide';
import type { TransferJob } from './transferJob';
import { validateEntry } from './validateEntry';

const BYTES_PER_READ = 16 * 1024;
const POINTS_PER_TRANSACTION = 2000;
const HIDDEN_STATE = { state: 'importing' } as const;

interface RideImporter {
  /** Never rejects: the result names whatever went wrong. */
  importFile(file: PickedFile, job: TransferJob): Promise<ImportResult>;
  /** Deletes a ride that stayed hidden because a write failed or the process died. */
  deletePartialRides(): void;
}

export interface ImporterDependencies {
  clock: Clock;
  rides: RideRepository;
  board: Pick<BoardService, 'findBoardBySerial'>;
}

interface ImportContext {
  result: ImportResult;
  signal: AbortSignal;
  slice: TimeSlice;
}

function stopImport(stopCause: StopCause): never {
  throw new ImportStopError(stopCause);
}

export function createRideImporter({ clock, rides, board }: ImporterDependencies): RideImporter {
  function deletePartialRides(): void {
    for (const ride of rides.listRidesInStates(['importing'])) rides.deleteRide(ride.id);
  }

  function linkBoard(ride: Ride): Ride {
    if (ride.boardSerial === null) return ride;
    return { ...ride, boardId: board.findBoardBySerial(ride.boardSerial)?.id ?? null };
  }

  /** The ride stays hidden until its last transaction. Returns false if aborted before that. */
  async function storeRide(
    ride: Ride,
    points: TrackPoint[],
    { signal, slice }: ImportContext,
  ): Promise<boolean> {
    const thumbnailPath = createThumbnailPath(points, ride.pauses);
    rides.insertRide({ ...ride, thumbnailPath, ...HIDDEN_STATE }, []);
    for (let index = 0; index < points.length; index += POINTS_PER_TRANSACTION) {
      await slice.yieldIfDue();
      if (signal.aborted) {
        rides.deleteRide(ride.id);
        return false;
      }
      const batch = points.slice(index, index + POINTS_PER_TRANSACTION);
      rides.appendTrackPoints(ride.id, batch, HIDDEN_STATE);
    }
    rides.updateRide(ride.id, { state: ride.state });
    return true;
  }

  async function importEntry(value: unknown, context: ImportContext): Promise<void> {
    const { result, signal, slice } = context;
    const entry = validateEntry(value);
    if ('skipCause' in entry) return addSkippedEntry(result, entry.skipCause);
    if (rides.getRide(entry.ride.id)) {
      result.existingCount += 1;
      return;
    }
    const track = await buildTrack(entry.pointValues, slice);
    if ('skipCause' in track) return addSkippedEntry(result, track.skipCause);
    if (signal.aborted) return;
    const ride = linkBoard(toStoredRide(entry.ride, clock));
    const isStored = await storeRide(ride, track.points, context);
    if (isStored) result.importedCount += 1;
  }

  function importEntries(
    file: PickedFile,
    { signal, reportProgress }: TransferJob,
    result: ImportResult,
  ): Promise<StopCause | null> {
    let slice = startTimeSlice(clock);
    let readByteCount = 0;

    async function readBytes(): Promise<Uint8Array> {
      const bytes = await file.readBytes(BYTES_PER_READ).catch(() => stopImport('readFailed'));
      if (signal.aborted) stopImport('cancelled');
      slice = startTimeSlice(clock);
      readByteCount += bytes.length;
      if (bytes.length > 0) reportProgress(readByteCount / file.sizeBytes);
      return bytes;
    }

    return readEntries(readBytes, async (value) => {
      await importEntry(value, { result, signal, slice }).catch(() => stopImport('writeFailed'));
      await slice.yieldIfDue();
      if (signal.aborted) stopImport('cancelled');
    });
  }

  return {
    deletePartialRides,

    async importFile(file, job) {
      const result = createEmptyResult();
      if (file.sizeBytes > MAX_FILE_BYTES) return { ...result, stopCause: 'tooLarge' };
      try {
        // A partial ride left by a failed write would otherwise count as already here.
        deletePartialRides();
        result.stopCause = await importEntries(file, job, result);
      } catch {
        result.stopCause = 'writeFailed';
      }
      // The values of a foreign file are not skipped rides.
      const isForeign = result.stopCause === 'notJson' || result.stopCause === 'noRides';
      return isForeign ? { ...result, skipped: [] } : result;
    },
  };
}
