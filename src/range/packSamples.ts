import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';

import type { Board } from '../board/boardService.types';
import type { Database } from '../db/database';
import { rides } from '../db/schema/rides';
import { getLocalDate } from '../format/time';
import { createRangeSample, type RangeSample } from './learnedRange';

export interface DatedRangeSample extends RangeSample {
  localDate: Date;
}

/** Matches by serial where there is one, so that forgetting a board loses nothing. */
function getPackCondition(board: Board): SQL | undefined {
  if (board.batterySerial) return eq(rides.batterySerial, board.batterySerial);
  return and(
    board.serial ? eq(rides.boardSerial, board.serial) : eq(rides.boardId, board.id),
    eq(rides.batteryType, board.batteryType),
    isNull(rides.batterySerial),
  );
}

/** Equal for two boards exactly when they have the same samples and the same rating. */
export function getPackKey(board: Board | null): string {
  return [board?.id, board?.serial, board?.batterySerial, board?.batteryType, board?.model].join();
}

/** The measurable rides among the pack's last `rideLimit` saved rides, newest first. */
export function listPackSamples(
  database: Database,
  board: Board,
  rideLimit: number,
): DatedRangeSample[] {
  return database
    .select({
      startedAtMs: rides.startedAtMs,
      utcOffsetMin: rides.utcOffsetMin,
      modeUsage: rides.modeUsage,
    })
    .from(rides)
    .where(and(getPackCondition(board), eq(rides.state, 'saved')))
    .orderBy(desc(rides.startedAtMs))
    .limit(rideLimit)
    .all()
    .flatMap((ride) => {
      const sample = createRangeSample(ride.modeUsage, board.batteryType);
      return sample
        ? { ...sample, localDate: getLocalDate(ride.startedAtMs, ride.utcOffsetMin) }
        : [];
    });
}
