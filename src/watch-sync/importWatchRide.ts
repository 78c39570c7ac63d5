import { eq } from 'drizzle-orm';

import type { BoardService } from '../board/boardService.types';
import type { Database } from '../db/database';
import { watchReceipts } from '../db/schema/watchReceipts';
import { buildRideFromFixes } from '../recording/buildRideFromFixes';
import { getSavedRideFields } from '../rides/ride';
import type { RideChanges, RideRepository } from '../rides/rideRepository';
import type { SettingsService } from '../settings/settingsService';
import { getBoardFields } from './boardFields';
import { isProbableDuplicate } from './duplicateRide';
import type { WatchPayload } from './watchPayload';

export interface ImportDependencies {
  database: Database;
  rides: RideRepository;
  settings: SettingsService;
  board: BoardService;
}

function insertWatchRide(dependencies: ImportDependencies, payload: WatchPayload): void {
  const { database, rides, settings, board } = dependencies;
  const { riderWeightKg, healthOn } = settings.store.getState();
  const { ride, points } = buildRideFromFixes({
    id: payload.id,
    startSource: 'watch',
    startedAtMs: payload.startedAtMs,
    endedAtMs: payload.endedAtMs,
    utcOffsetMin: payload.utcOffsetMin,
    pauses: payload.pauses,
    fixes: payload.fixes,
    riderWeightKg,
  });
  const boardFields = getBoardFields({ ride, points }, payload.boardReadings);
  const { boardSerial } = boardFields;
  const boardId = boardSerial === null ? null : (board.findBoardBySerial(boardSerial)?.id ?? null);
  // The rider chose Save on the watch, so even a short ride gets no discardReason.
  const decision: RideChanges = isProbableDuplicate(database, ride)
    ? { state: 'ended', discardReason: 'duplicate' }
    : { ...getSavedRideFields(healthOn), discardReason: null };
  // The watch reports altitudes above sea level, which need no geoid correction.
  rides.insertRide({ ...ride, ...boardFields, ...decision, boardId, geoidHeightM: 0 }, points);
}

/** Stores the ride unless it has been stored before. Throws if a write fails. */
export function importWatchRide(dependencies: ImportDependencies, payload: WatchPayload): void {
  const { database, rides } = dependencies;
  const rideId = payload.id;
  if (database.select().from(watchReceipts).where(eq(watchReceipts.rideId, rideId)).get()) return;
  // A ride exists without a receipt after a file import, or a crash between these two writes.
  if (!rides.getRide(rideId)) insertWatchRide(dependencies, payload);
  database.insert(watchReceipts).values({ rideId }).run();
}
