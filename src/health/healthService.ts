import { createStore } from 'zustand/vanilla';

import type { Database } from '../db/database';
import type { WorkoutPart } from '../db/enums';
import type { Clock } from '../device/clock';
import type { AppLifecycle, ReadonlyStore } from '../device/system';
import type { RideRepository } from '../rides/rideRepository';
import type { SettingsService } from '../settings/settingsService';
import type { HealthPermissions, HealthSink } from './healthSink';
import { createWorkoutQueue } from './workoutQueue';

export type HealthAccess = 'undetermined' | 'granted' | 'partial' | 'denied' | 'unavailable';

export interface HealthState {
  access: HealthAccess;
  /** What workouts lack while `access` is `partial`. */
  deniedParts: WorkoutPart[];
}

export interface HealthService {
  store: ReadonlyStore<HealthState>;
  storeName: string;
  /** Writes a workout for every `pending` ride: now, after each save and at each foreground. */
  start(): void;
  /**
   * Requests permission and switches logging on. After a refusal it is on too, so that a permission
   * given later in the system settings takes effect. Rejects if the request or the write fails.
   */
  enableLogging(): Promise<void>;
  /** Writes the workout of a saved ride again. Does nothing while logging is off. */
  retryWorkout(rideId: string): Promise<void>;
  openSettings(): void;
}

interface Dependencies {
  database: Database;
  clock: Clock;
  lifecycle: AppLifecycle;
  settings: SettingsService;
  rides: RideRepository;
  healthSink: HealthSink;
}

/** Health Connect cannot tell a refusal from an unasked question, but the setting can. */
function getAccess(permissions: HealthPermissions, isLoggingOn: boolean): HealthAccess {
  if (!permissions.isAvailable) return 'unavailable';
  if (!permissions.canWriteWorkouts) return isLoggingOn ? 'denied' : 'undetermined';
  return permissions.deniedParts.length > 0 ? 'partial' : 'granted';
}

export function createHealthService(dependencies: Dependencies): HealthService {
  const { lifecycle, settings, rides, healthSink } = dependencies;
  const store = createStore<HealthState>(() => ({ access: 'undetermined', deniedParts: [] }));
  const isLoggingOn = (): boolean => settings.store.getState().healthOn;
  const queue = createWorkoutQueue({ ...dependencies, isLoggingOn, refreshPermissions });

  async function refreshPermissions(): Promise<HealthPermissions> {
    const permissions = await healthSink.getPermissions();
    const access = getAccess(permissions, isLoggingOn());
    store.setState({ access, deniedParts: permissions.deniedParts });
    return permissions;
  }

  async function resumeLogging(): Promise<void> {
    try {
      const { canWriteWorkouts } = await refreshPermissions();
      if (canWriteWorkouts && isLoggingOn()) queue.requeueDeniedRides();
    } catch (error) {
      console.warn('Could not apply the health permissions', error);
    }
    await queue.writePendingWorkouts();
  }

  return {
    store,
    storeName: healthSink.storeName,
    openSettings: healthSink.openSettings,

    start() {
      rides.store.subscribe(queue.writePendingWorkouts);
      lifecycle.subscribe(({ isForeground }) => {
        if (isForeground) void resumeLogging();
      });
      settings.store.subscribe((current, previous) => {
        if (current.healthOn !== previous.healthOn) void resumeLogging();
      });
      void resumeLogging();
    },

    async enableLogging() {
      const { isAvailable } = await refreshPermissions();
      if (!isAvailable) return;
      await healthSink.requestPermissions();
      settings.updateSettings({ healthOn: true });
      await refreshPermissions();
    },

    async retryWorkout(rideId) {
      if (!isLoggingOn()) return;
      const { access } = store.getState();
      if (access === 'denied' || access === 'partial') await healthSink.requestPermissions();
      rides.updateRide(rideId, { healthStatus: 'pending' });
    },
  };
}
