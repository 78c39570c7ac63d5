import { and, eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { firedAlerts } from '../db/schema/firedAlerts';

/** Whether one alert has fired during a ride. The state survives a relaunch. */
interface AlertLatch {
  hasFired(rideId: string): boolean;
  setHasFired(rideId: string, hasFired: boolean): void;
}

export function createAlertLatch(database: Database, alertKey: string): AlertLatch {
  let cached: { rideId: string; hasFired: boolean } | null = null;

  const matchRow = (rideId: string): ReturnType<typeof and> =>
    and(eq(firedAlerts.rideId, rideId), eq(firedAlerts.alertKey, alertKey));

  function readHasFired(rideId: string): boolean {
    if (cached?.rideId !== rideId) {
      const row = database.select().from(firedAlerts).where(matchRow(rideId)).get();
      cached = { rideId, hasFired: row !== undefined };
    }
    return cached.hasFired;
  }

  return {
    hasFired: readHasFired,

    setHasFired(rideId, hasFired) {
      if (hasFired === readHasFired(rideId)) return;
      cached = { rideId, hasFired };
      try {
        if (hasFired) database.insert(firedAlerts).values({ rideId, alertKey }).run();
        else database.delete(firedAlerts).where(matchRow(rideId)).run();
      } catch {
        // The recorder reports failing storage, and `cached` stays correct until a relaunch.
      }
    },
  };
}
