import type { WorkoutPart } from '../db/enums';
import type { Workout } from './workout';

export interface HealthPermissions {
  /** False on a device without a health store. */
  isAvailable: boolean;
  canWriteWorkouts: boolean;
  deniedParts: WorkoutPart[];
}

export const UNAVAILABLE_PERMISSIONS: HealthPermissions = {
  isAvailable: false,
  canWriteWorkouts: false,
  deniedParts: [],
};

/** The device's health store. The app only writes to it. */
export interface HealthSink {
  /** The name that riders know the store by. */
  storeName: string;
  /** Shows no prompt. */
  getPermissions(): Promise<HealthPermissions>;
  /** Resolves when the prompt closes, whatever the answer. The system may skip the prompt. */
  requestPermissions(): Promise<void>;
  /** Opens the screen where the rider changes the permissions. */
  openSettings(): void;
  /** True while the store is encrypted because the phone is locked. */
  isLocked(): Promise<boolean>;
  /** Replaces any workout with the same `rideId`, and resolves with the store's workout ID. */
  writeWorkout(workout: Workout): Promise<string>;
}
