import {
  AuthorizationStatus,
  WorkoutActivityType,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  isObjectTypeAvailable,
  isProtectedDataAvailableAsync,
  requestAuthorization,
  saveWorkoutSample,
  type SampleTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { WorkoutPart } from '../db/enums';
import {
  UNAVAILABLE_PERMISSIONS,
  type HealthPermissions,
  type HealthSink,
} from '../health/healthSink';
import type { Workout } from '../health/workout';
import { DISTANCE_TYPE, ENERGY_TYPE, RIDE_ID_KEY, toHealthKitPayload } from './healthKitPayload';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';

/** Elevation and speed are workout metadata, which needs no permission of its own. */
const PART_TYPES: { part: WorkoutPart; type: SampleTypeIdentifierWriteable }[] = [
  { part: 'distance', type: DISTANCE_TYPE },
  { part: 'energy', type: ENERGY_TYPE },
  { part: 'route', type: 'HKWorkoutRouteTypeIdentifier' },
];

function getAvailablePartTypes(): typeof PART_TYPES {
  return PART_TYPES.filter(({ type }) => isObjectTypeAvailable(type));
}

function isAuthorized(type: SampleTypeIdentifierWriteable): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

async function getPermissions(): Promise<HealthPermissions> {
  if (!isHealthDataAvailable()) return UNAVAILABLE_PERMISSIONS;
  return {
    isAvailable: true,
    canWriteWorkouts: isAuthorized(WORKOUT_TYPE),
    deniedParts: getAvailablePartTypes()
      .filter(({ type }) => !isAuthorized(type))
      .map(({ part }) => part),
  };
}

async function requestPermissions(): Promise<void> {
  const partTypes = getAvailablePartTypes().map(({ type }) => type);
  await requestAuthorization({ toShare: [WORKOUT_TYPE, ...partTypes] });
}

/** Deleting a workout leaves its quantity samples, so each type is deleted by itself. */
async function deleteWorkout(rideId: string): Promise<void> {
  const filter = { metadata: { withMetadataKey: RIDE_ID_KEY, value: rideId } };
  for (const type of [ENERGY_TYPE, DISTANCE_TYPE, WORKOUT_TYPE] as const) {
    if (isObjectTypeAvailable(type) && isAuthorized(type)) await deleteObjects(type, filter);
  }
}

async function writeWorkout(workout: Workout): Promise<string> {
  const payload = toHealthKitPayload(workout, isObjectTypeAvailable(DISTANCE_TYPE));
  await deleteWorkout(workout.rideId);
  const savedWorkout = await saveWorkoutSample(
    WorkoutActivityType.skatingSports,
    payload.quantities,
    payload.startDate,
    payload.endDate,
    payload.totals,
    payload.metadata,
  );
  if (payload.route.length > 0) await savedWorkout.saveWorkoutRoute(payload.route);
  return savedWorkout.uuid;
}

export function createHealthSink(): HealthSink {
  return {
    storeName: 'Health',
    getPermissions,
    requestPermissions,
    writeWorkout,
    isLocked: async () => !(await isProtectedDataAvailableAsync()),
    // The permissions are in the Health app, not on this app's page in Settings.
    openSettings: () => void Linking.openURL('x-apple-health://'),
  };
}
