import type {
  LocationForSaving,
  QuantitySampleForSaving,
  WorkoutTotals,
} from '@kingstinct/react-native-healthkit';

import { getAccuracyM, type Workout } from '../health/workout';
import type { TrackPoint } from '../rides/ride';

export const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';
export const DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceSkatingSports';
export const RIDE_ID_KEY = 'HKExternalUUID';

/** Core Location treats a negative course or accuracy as unknown. */
const UNKNOWN = -1;

interface HealthKitPayload {
  quantities: QuantitySampleForSaving[];
  startDate: Date;
  endDate: Date;
  totals: WorkoutTotals;
  metadata: Record<string, string | number>;
  route: LocationForSaving[];
}

function toLocation(point: TrackPoint, geoidHeightM: number | null): LocationForSaving {
  // HealthKit expects the altitude above sea level.
  const altitude = point.altM === null || geoidHeightM === null ? null : point.altM - geoidHeightM;
  return {
    date: new Date(point.timeMs),
    latitude: point.lat,
    longitude: point.lon,
    altitude: altitude ?? 0,
    speed: point.speedMps,
    course: UNKNOWN,
    horizontalAccuracy: getAccuracyM(point),
    verticalAccuracy: altitude === null ? UNKNOWN : getAccuracyM(point),
  };
}

/** Apple's keys for these values need an `HKQuantity`, which the library cannot pass. */
function toMetadata({ rideId, elevGainM, speed }: Workout): HealthKitPayload['metadata'] {
  return {
    [RIDE_ID_KEY]: rideId,
    ...(elevGainM !== null && { 'Elevation gain (m)': elevGainM }),
    ...(speed && {
      'Average speed (m/s)': speed.avgSpeedMps,
      'Maximum speed (m/s)': speed.maxSpeedMps,
    }),
  };
}

/** Skating distance is a sample type from iOS 18. Before that, only the total carries it. */
export function toHealthKitPayload(workout: Workout, hasDistanceType: boolean): HealthKitPayload {
  const { distanceM, energyKcal, geoidHeightM } = workout;
  const dates = { startDate: new Date(workout.startedAtMs), endDate: new Date(workout.endedAtMs) };

  const quantities: QuantitySampleForSaving[] = [];
  if (energyKcal !== null) {
    quantities.push({ ...dates, quantityType: ENERGY_TYPE, quantity: energyKcal, unit: 'kcal' });
  }
  if (distanceM !== null && hasDistanceType) {
    quantities.push({ ...dates, quantityType: DISTANCE_TYPE, quantity: distanceM, unit: 'm' });
  }

  return {
    ...dates,
    quantities,
    totals: { distance: distanceM ?? undefined, energyBurned: energyKcal ?? undefined },
    metadata: toMetadata(workout),
    route: (workout.route ?? []).map((point) => toLocation(point, geoidHeightM)),
  };
}
