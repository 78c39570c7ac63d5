import {
  SdkAvailabilityStatus,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  requestPermission,
} from 'react-native-health-connect';

import type { WorkoutPart } from '../db/enums';
import {
  UNAVAILABLE_PERMISSIONS,
  type HealthPermissions,
  type HealthSink,
} from '../health/healthSink';
import type { Workout } from '../health/workout';
import { toMeasurementRecords, toSessionRecord } from './healthConnectRecords';

const PART_RECORD_TYPES = [
  { part: 'distance', recordType: 'Distance' },
  { part: 'energy', recordType: 'ActiveCaloriesBurned' },
  { part: 'elevation', recordType: 'ElevationGained' },
  { part: 'speed', recordType: 'Speed' },
  { part: 'route', recordType: 'ExerciseRoute' },
] as const satisfies { part: WorkoutPart; recordType: string }[];

/** Also initializes the client, which the other calls need. The service always calls it first. */
async function getPermissions(): Promise<HealthPermissions> {
  const sdkStatus = await getSdkStatus();
  if (sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) return UNAVAILABLE_PERMISSIONS;
  await initialize();
  const writableTypes = (await getGrantedPermissions())
    .filter(({ accessType }) => accessType === 'write')
    .map(({ recordType }) => recordType);
  return {
    isAvailable: true,
    canWriteWorkouts: writableTypes.includes('ExerciseSession'),
    deniedParts: PART_RECORD_TYPES.filter(
      ({ recordType }) => !writableTypes.includes(recordType),
    ).map(({ part }) => part),
  };
}

async function requestPermissions(): Promise<void> {
  await requestPermission([
    { accessType: 'write', recordType: 'ExerciseSession' },
    ...PART_RECORD_TYPES.map(({ recordType }) => ({ accessType: 'write', recordType }) as const),
  ]);
}

/** `insertRecords` accepts one record type per call. */
async function writeWorkout(workout: Workout): Promise<string> {
  const [sessionId] = await insertRecords([toSessionRecord(workout)]);
  for (const record of toMeasurementRecords(workout)) await insertRecords([record]);
  return sessionId;
}

export function createHealthSink(): HealthSink {
  return {
    storeName: 'Health Connect',
    getPermissions,
    requestPermissions,
    writeWorkout,
    isLocked: async () => false,
    openSettings: openHealthConnectSettings,
  };
}
