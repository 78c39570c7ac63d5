import { and, asc, desc, eq, getTableColumns, gt, inArray, sql } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import { configureDatabase, type Database } from '../db/database';
import type { RideState } from '../db/enums';
import { firedAlerts } from '../db/schema/firedAlerts';
import { rides, trackPoints } from '../db/schema/rides';
import type { ReadonlyStore } from '../device/system';
import type { Ride, TrackPoint } from './ride';

export type RideChanges = Partial<Omit<Ride, 'id'>>;

/** Every write is one transaction, and throws without changing anything if it fails. */
export interface RideRepository {
  /** `revision` increases after every write except `appendTrackPoints`. */
  store: ReadonlyStore<{ revision: number }>;
  getRide(rideId: string): Ride | undefined;
  /** Newest first. */
  listRidesInStates(states: RideState[]): Ride[];
  /** Oldest first. */
  getTrackPoints(rideId: string): TrackPoint[];
  insertRide(ride: Ride, points: TrackPoint[]): void;
  updateRide(rideId: string, changes: RideChanges): void;
  /** Stores one batch of the ride in progress, together with its running statistics. */
  appendTrackPoints(rideId: string, points: TrackPoint[], changes: RideChanges): void;
  /** Stores the final fields of a ride and deletes its points after `endedAtMs`. */
  finishRide(rideId: string, changes: RideChanges & { endedAtMs: number }): void;
  deleteRide(rideId: string): void;
  /** The deleted rows stay readable in the database file until the caller runs `VACUUM`. */
  deleteAllRides(): void;
}

const { rowKey: rowKeyColumn, ...rideColumns } = getTableColumns(rides);
const { rideRowKey: rideRowKeyColumn, timeMs, lat, lon, altM, speedMps, accuracyM } = trackPoints;
const POINT_COLUMNS = { timeMs, lat, lon, altM, speedMps, accuracyM };

export { rideColumns };

/** `row` is in the order of `POINT_COLUMNS`. Drizzle's own row mapper takes six times as long. */
function toTrackPoint(row: unknown[]): TrackPoint {
  return {
    timeMs: row[0],
    lat: row[1],
    lon: row[2],
    altM: row[3],
    speedMps: row[4],
    accuracyM: row[5],
  } as TrackPoint;
}

export function createRideRepository({ database }: { database: Database }): RideRepository {
  const store = createStore(() => ({ revision: 0 }));

  function getRowKey(rideId: string): number {
    const row = database.select({ rowKeyColumn }).from(rides).where(eq(rides.id, rideId)).get();
    if (!row) throw new Error(`No ride has rideId ${rideId}`);
    return row.rowKeyColumn;
  }

  function insertPoints(rideId: string, points: TrackPoint[]): void {
    // One JSON parameter binds any number of points in a single native call.
    const rows = points.map((point) => [
      point.timeMs,
      point.lat,
      point.lon,
      point.altM,
      point.speedMps,
      point.accuracyM,
    ]);
    // As bytes, it is copied into SQLite without a conversion for each character.
    const rowsJson = new TextEncoder().encode(JSON.stringify(rows));
    database.run(sql`
      INSERT INTO ${trackPoints} (ride_row_key, time_ms, lat, lon, alt_m, speed_mps, accuracy_m)
      SELECT ${getRowKey(rideId)}, value->>0, value->>1, value->>2, value->>3, value->>4, value->>5
      FROM json_each(CAST(${rowsJson} AS TEXT))`);
  }

  function writeChanges(rideId: string, changes: RideChanges): void {
    database.update(rides).set(changes).where(eq(rides.id, rideId)).run();
  }

  function publishRevision(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function commitAndPublish(write: () => void): void {
    database.transaction(write);
    publishRevision();
  }

  return {
    store,

    getRide: (rideId) => database.select(rideColumns).from(rides).where(eq(rides.id, rideId)).get(),

    listRidesInStates: (states) =>
      database
        .select(rideColumns)
        .from(rides)
        .where(inArray(rides.state, states))
        .orderBy(desc(rides.startedAtMs))
        .all(),

    getTrackPoints: (rideId) =>
      database
        .select(POINT_COLUMNS)
        .from(trackPoints)
        .innerJoin(rides, eq(rowKeyColumn, rideRowKeyColumn))
        .where(eq(rides.id, rideId))
        .orderBy(asc(trackPoints.timeMs))
        .values()
        .map(toTrackPoint),

    insertRide: (ride, points) =>
      commitAndPublish(() => {
        database.insert(rides).values(ride).run();
        insertPoints(ride.id, points);
      }),

    updateRide: (rideId, changes) => commitAndPublish(() => writeChanges(rideId, changes)),

    appendTrackPoints: (rideId, points, changes) =>
      database.transaction(() => {
        insertPoints(rideId, points);
        writeChanges(rideId, changes);
      }),

    finishRide: (rideId, changes) =>
      commitAndPublish(() => {
        const isAfterEnd = gt(trackPoints.timeMs, changes.endedAtMs);
        database
          .delete(trackPoints)
          .where(and(eq(rideRowKeyColumn, getRowKey(rideId)), isAfterEnd))
          .run();
        writeChanges(rideId, changes);
      }),

    deleteRide: (rideId) =>
      commitAndPublish(() => database.delete(rides).where(eq(rides.id, rideId)).run()),

    deleteAllRides() {
      // With these off, SQLite frees whole pages instead of deleting and overwriting each row.
      database.all(sql`PRAGMA foreign_keys = OFF`);
      database.all(sql`PRAGMA secure_delete = OFF`);
      try {
        database.transaction(() => {
          for (const table of [trackPoints, firedAlerts, rides]) database.delete(table).run();
        });
      } finally {
        configureDatabase(database);
      }
      publishRevision();
    },
  };
}
