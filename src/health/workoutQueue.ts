import { eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import type { HealthStatus } from '../db/enums';
import { rides as ridesTable } from '../db/schema/rides';
import type { Clock } from '../device/clock';
import type { RideChanges, RideRepository } from '../rides/rideRepository';
import type { HealthPermissions, HealthSink } from './healthSink';
import { buildWorkout, isTooLongForWorkout } from './workout';

interface WorkoutQueue {
  /** Settles every `pending` ride, one at a time. Never rejects. */
  writePendingWorkouts(): Promise<void>;
  /** Sets every `denied` ride to `pending`. */
  requeueDeniedRides(): void;
}

interface Dependencies {
  database: Database;
  clock: Clock;
  rides: RideRepository;
  healthSink: HealthSink;
  isLoggingOn: () => boolean;
  refreshPermissions: () => Promise<HealthPermissions>;
}

const FAILED_FIELDS: RideChanges = { healthStatus: 'failed', healthWorkoutId: null };

/** The queue is the `healthStatus` column, so it survives the death of the process. */
export function createWorkoutQueue(dependencies: Dependencies): WorkoutQueue {
  const { database, clock, rides, healthSink, isLoggingOn, refreshPermissions } = dependencies;
  let isWriting = false;

  function listRideIds(status: HealthStatus): string[] {
    // With `state` in the WHERE clause, SQLite could choose the index that scans all saved rides.
    return database
      .select({ id: ridesTable.id, state: ridesTable.state })
      .from(ridesTable)
      .where(eq(ridesTable.healthStatus, status))
      .all()
      .filter(({ state }) => state === 'saved')
      .map(({ id }) => id);
  }

  /** Resolves with the fields to store, or with null if the write has to wait for an unlock. */
  async function writeWorkout(rideId: string): Promise<RideChanges | null> {
    const { canWriteWorkouts, deniedParts } = await refreshPermissions();
    const isLocked = canWriteWorkouts && (await healthSink.isLocked());
    // Read after the last await, because the rider can delete or switch off meanwhile.
    const ride = rides.getRide(rideId);
    if (!ride || !isLoggingOn()) return { healthStatus: ride?.healthWorkoutId ? 'synced' : 'off' };
    if (isTooLongForWorkout(ride)) return FAILED_FIELDS;
    if (!canWriteWorkouts) return { healthStatus: 'denied' };
    if (isLocked) return null;

    const points = rides.getTrackPoints(rideId);
    const workout = buildWorkout(ride, points, deniedParts, clock.getNowMs());
    const healthWorkoutId = await healthSink.writeWorkout(workout);
    return { healthStatus: 'synced', healthWorkoutId, healthOmissions: deniedParts };
  }

  return {
    async writePendingWorkouts() {
      if (isWriting) return;
      isWriting = true;
      try {
        for (let [rideId] = listRideIds('pending'); rideId; [rideId] = listRideIds('pending')) {
          const changes = await writeWorkout(rideId).catch(() => FAILED_FIELDS);
          if (!changes) return;
          rides.updateRide(rideId, changes);
        }
      } catch (error) {
        // The ride stays pending, and the next attempt replaces its workout.
        console.warn('Could not store healthStatus', error);
      } finally {
        isWriting = false;
      }
    },

    requeueDeniedRides() {
      for (const rideId of listRideIds('denied')) {
        rides.updateRide(rideId, { healthStatus: 'pending' });
      }
    },
  };
}
