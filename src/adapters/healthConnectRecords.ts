import {
  ExerciseType,
  RecordingMethod,
  type HealthConnectRecord,
} from 'react-native-health-connect';

import { getAccuracyM, type Workout } from '../health/workout';
import type { TrackPoint } from '../rides/ride';

type RecordOf<Type> = Extract<HealthConnectRecord, { recordType: Type }>;
type CommonFields<Type> = Pick<RecordOf<'Distance'>, 'startTime' | 'endTime' | 'metadata'> & {
  recordType: Type;
};
type RouteLocation = NonNullable<RecordOf<'ExerciseSession'>['exerciseRoute']>['route'][number];

/** Keeps one record below Health Connect's size limit. */
const MAX_SAMPLE_COUNT = 5000;

/** The library requires an altitude, so a missing one is 0 with this accuracy. */
const UNKNOWN_ALTITUDE_ACCURACY_M = 10_000;

/** Keeps evenly spaced items, and always the item at `requiredIndex`. */
function downsampleItems<Item>(items: Item[], requiredIndex: number): Item[] {
  const stride = Math.ceil(items.length / (MAX_SAMPLE_COUNT - 1));
  return items.filter((_, index) => index % stride === 0 || index === requiredIndex);
}

function getCommonFields<Type extends string>(
  workout: Workout,
  recordType: Type,
): CommonFields<Type> {
  return {
    recordType,
    startTime: new Date(workout.startedAtMs).toISOString(),
    // The end is exclusive, and the last point can fall on `endedAtMs`.
    endTime: new Date(workout.endedAtMs + 1).toISOString(),
    metadata: {
      // A higher version of the same client ID replaces the record.
      clientRecordId: `${workout.rideId}:${recordType}`,
      clientRecordVersion: workout.writtenAtMs,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    },
  };
}

function toLocation(point: TrackPoint, geoidHeightM: number | null): RouteLocation {
  const { altM } = point;
  const accuracyM = getAccuracyM(point);
  return {
    time: new Date(point.timeMs).toISOString(),
    latitude: point.lat,
    longitude: point.lon,
    altitude: { value: altM === null ? 0 : altM - (geoidHeightM ?? 0), unit: 'meters' },
    horizontalAccuracy: { value: accuracyM, unit: 'meters' },
    verticalAccuracy: {
      value: altM === null ? UNKNOWN_ALTITUDE_ACCURACY_M : accuracyM,
      unit: 'meters',
    },
  };
}

export function toSessionRecord(workout: Workout): RecordOf<'ExerciseSession'> {
  const points = workout.route ?? [];
  const route = downsampleItems(points, points.length - 1).map((point) =>
    toLocation(point, workout.geoidHeightM),
  );
  return {
    ...getCommonFields(workout, 'ExerciseSession'),
    exerciseType: ExerciseType.SKATING,
    title: workout.name,
    ...(route.length > 0 && { exerciseRoute: { route } }),
  };
}

/** Health Connect derives the average and maximum speed from the samples. */
function toSpeedSamples(speed: NonNullable<Workout['speed']>): RecordOf<'Speed'>['samples'] {
  const fastestIndex = speed.samples.findIndex(({ speedMps }) => speedMps === speed.maxSpeedMps);
  return downsampleItems(speed.samples, fastestIndex).map(({ timeMs, speedMps }) => ({
    time: new Date(timeMs).toISOString(),
    speed: { value: speedMps, unit: 'metersPerSecond' },
  }));
}

/** Returns one record for each permitted measurement. */
export function toMeasurementRecords(workout: Workout): HealthConnectRecord[] {
  const { distanceM, energyKcal, elevGainM, speed } = workout;
  const records: HealthConnectRecord[] = [];
  if (distanceM !== null) {
    const distance = { value: distanceM, unit: 'meters' } as const;
    records.push({ ...getCommonFields(workout, 'Distance'), distance });
  }
  if (energyKcal !== null) {
    const energy = { value: energyKcal, unit: 'kilocalories' } as const;
    records.push({ ...getCommonFields(workout, 'ActiveCaloriesBurned'), energy });
  }
  if (elevGainM !== null) {
    const elevation = { value: elevGainM, unit: 'meters' } as const;
    records.push({ ...getCommonFields(workout, 'ElevationGained'), elevation });
  }
  if (speed && speed.samples.length > 0) {
    records.push({ ...getCommonFields(workout, 'Speed'), samples: toSpeedSamples(speed) });
  }
  return records;
}
