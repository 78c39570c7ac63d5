import { WORKOUT_PARTS } from '../../src/db/enums';
import {
  UNAVAILABLE_PERMISSIONS,
  type HealthPermissions,
  type HealthSink,
} from '../../src/health/healthSink';
import type { Workout } from '../../src/health/workout';
import type { FakeTime } from './fakeTime';

const PERMISSIONS_BY_ACCESS = {
  granted: { isAvailable: true, canWriteWorkouts: true, deniedParts: [] },
  partial: { isAvailable: true, canWriteWorkouts: true, deniedParts: ['energy', 'route'] },
  denied: { isAvailable: true, canWriteWorkouts: false, deniedParts: [...WORKOUT_PARTS] },
  unavailable: UNAVAILABLE_PERMISSIONS,
} satisfies Record<string, HealthPermissions>;

export type FakeHealthAccess = keyof typeof PERMISSIONS_BY_ACCESS;

export interface FakeHealthSink extends HealthSink {
  /** Decides the permissions, as the system settings do. A later request changes nothing. */
  setAccess(access: FakeHealthAccess): void;
  setIsLocked(isLocked: boolean): void;
  setIsFailing(isFailing: boolean): void;
  /** A write stores its workout at once and resolves after `delayMs`. */
  setWriteDelayMs(delayMs: number): void;
  getWorkouts(): Workout[];
  getWriteCount(): number;
  getRequestCount(): number;
  getSettingsOpenCount(): number;
  killProcess(): void;
}

export function createFakeHealthSink({ time }: { time: FakeTime }): FakeHealthSink {
  const workoutsByRideId = new Map<string, Workout>();
  const writeTimerCancels: (() => void)[] = [];
  const counts = { write: 0, request: 0, settingsOpen: 0 };
  let access: FakeHealthAccess | undefined;
  let isLocked = false;
  let isFailing = false;
  let writeDelayMs = 0;

  return {
    storeName: 'Health',
    getPermissions: async () => PERMISSIONS_BY_ACCESS[access ?? 'denied'],
    isLocked: async () => isLocked,
    openSettings: () => void (counts.settingsOpen += 1),

    async requestPermissions() {
      counts.request += 1;
      access ??= 'granted';
    },

    async writeWorkout(workout) {
      counts.write += 1;
      if (isFailing) throw new Error(`Simulated write failure for rideId ${workout.rideId}`);
      workoutsByRideId.set(workout.rideId, workout);
      if (writeDelayMs > 0) {
        await new Promise<void>((resolve) => {
          writeTimerCancels.push(time.startTimer(resolve, writeDelayMs));
        });
      }
      return `workout-${workout.rideId}`;
    },

    setAccess: (value) => void (access = value),
    setIsLocked: (value) => void (isLocked = value),
    setIsFailing: (value) => void (isFailing = value),
    setWriteDelayMs: (value) => void (writeDelayMs = value),
    getWorkouts: () => [...workoutsByRideId.values()],
    getWriteCount: () => counts.write,
    getRequestCount: () => counts.request,
    getSettingsOpenCount: () => counts.settingsOpen,
    killProcess: () => writeTimerCancels.splice(0).forEach((cancelTimer) => cancelTimer()),
  };
}
