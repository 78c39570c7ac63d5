import { and, asc, eq, gt, inArray, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { rides, trackPoints } from '../db/schema/rides';
import type { PortablePoint } from './exportFormat';

/** Bounds the memory that an export holds, and the time between two of its writes. */
const POINTS_PER_PAGE = 1000;

type PointRow = [timeMs: number, lat: number, lon: number, altM: number | null, speedMps: number];

interface ExportQueries {
  /** Saved rides and rides to review, oldest first. */
  listFinishedRideIds(): string[];
  /** Yields the track in non-empty pages, oldest first. */
  readPointPages(rideId: string): Generator<PortablePoint[]>;
}

export function createExportQueries(database: Database): ExportQueries {
  const { timeMs, lat, lon, altM, speedMps } = trackPoints;
  const pageQuery = database
    .select({ timeMs, lat, lon, altM, speedMps })
    .from(trackPoints)
    .innerJoin(rides, eq(rides.rowKey, trackPoints.rideRowKey))
    .where(and(eq(rides.id, sql.placeholder('rideId')), gt(timeMs, sql.placeholder('afterMs'))))
    .orderBy(asc(timeMs))
    .limit(POINTS_PER_PAGE)
    .prepare();

  function readPage(rideId: string, afterMs: number): PortablePoint[] {
    // Raw rows skip Drizzle's per-column mapping, which costs more than the query.
    const rows = pageQuery.values({ rideId, afterMs }) as PointRow[];
    return rows.map((row) => ({
      timeMs: row[0],
      lat: row[1],
      lon: row[2],
      altM: row[3],
      speedMps: row[4],
    }));
  }

  return {
    listFinishedRideIds: () =>
      database
        .select({ id: rides.id })
        .from(rides)
        .where(inArray(rides.state, ['saved', 'ended']))
        .orderBy(asc(rides.startedAtMs))
        .all()
        .map((row) => row.id),

    *readPointPages(rideId) {
      let page = readPage(rideId, Number.MIN_SAFE_INTEGER);
      while (page.length > 0) {
        yield page;
        page = readPage(rideId, page[page.length - 1].timeMs);
      }
    },
  };
}
