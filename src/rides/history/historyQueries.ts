import { and, between, count, desc, eq, gte, lt, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { rides } from '../../db/schema/rides';
import { DAY_MS } from '../../device/durations';
import type { Ride } from '../ride';
import type { LocalPeriod } from './calendarPeriods';

const listedColumns = {
  id: rides.id,
  name: rides.name,
  startedAtMs: rides.startedAtMs,
  utcOffsetMin: rides.utcOffsetMin,
  distanceM: rides.distanceM,
  durationSec: rides.durationSec,
  avgSpeedMps: rides.avgSpeedMps,
  startSource: rides.startSource,
  thumbnailPath: rides.thumbnailPath,
};

/** The fields that a History row shows. */
export type ListedRide = Pick<Ride, keyof typeof listedColumns>;

export interface HistoryTotals {
  rideCount: number;
  distanceM: number;
  durationSec: number;
}

/** Each query covers saved rides only, and none reads a track point. */
interface HistoryQueries {
  getTotals(): HistoryTotals;
  getDistanceM(period: LocalPeriod): number;
  /** Newest first. */
  listRides(page: { offset: number; limit: number }): ListedRide[];
}

/** Exceeds every UTC offset, so that a range of UTC times can bound a local period. */
const OFFSET_MARGIN_MS = DAY_MS;

export function createHistoryQueries(database: Database): HistoryQueries {
  const isSaved = eq(rides.state, 'saved');
  const totalDistanceM = sql<number>`total(${rides.distanceM})`;
  const totalDurationSec = sql<number>`total(${rides.durationSec})`;
  const localStartMs = sql`${rides.startedAtMs} + ${rides.utcOffsetMin} * 60000`;

  const totalsQuery = database
    .select({ rideCount: count(), distanceM: totalDistanceM, durationSec: totalDurationSec })
    .from(rides)
    .where(isSaved)
    .prepare();

  const distanceQuery = database
    .select({ distanceM: totalDistanceM })
    .from(rides)
    .where(
      and(
        isSaved,
        between(rides.startedAtMs, sql.placeholder('minUtcMs'), sql.placeholder('maxUtcMs')),
        gte(localStartMs, sql.placeholder('startMs')),
        lt(localStartMs, sql.placeholder('endMs')),
      ),
    )
    .prepare();

  const pageQuery = database
    .select(listedColumns)
    .from(rides)
    .where(isSaved)
    .orderBy(desc(rides.startedAtMs))
    .limit(sql.placeholder('limit'))
    .offset(sql.placeholder('offset'))
    .prepare();

  return {
    getTotals: () => totalsQuery.all()[0],

    getDistanceM({ startMs, endMs }) {
      const minUtcMs = startMs - OFFSET_MARGIN_MS;
      const maxUtcMs = endMs + OFFSET_MARGIN_MS;
      return distanceQuery.all({ startMs, endMs, minUtcMs, maxUtcMs })[0].distanceM;
    },

    listRides: (page) => pageQuery.all(page),
  };
}
