import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { Fix, FixListener, LocationSource } from '../location/locationSource';
import { getAccess, getGeoidHeightM, requestAccess } from './locationQueries';
import { createSerialQueue } from './locationQueue';

const TASK_NAME = 'ride-location';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.Fitness,
  // Once iOS pauses updates at a long stop, it does not resume them in the background.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

let currentListener: FixListener | undefined;

/** Core Location marks an unknown speed, and an unknown altitude's accuracy, as negative. */
function toFix({ timestamp, coords }: Location.LocationObject): Fix {
  return {
    timeMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    altM: (coords.altitudeAccuracy ?? -1) < 0 ? null : coords.altitude,
    speedMps: (coords.speed ?? -1) < 0 ? null : coords.speed,
    accuracyM: coords.accuracy,
  };
}

// Defined at import, because an event for an undefined task unregisters that task. An error such
// as `locationUnknown` is transient, and the rider sees it as a lost signal.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async (event) => {
  if (!event.error) currentListener?.(event.data.locations.map(toFix));
});

async function stopTask(): Promise<void> {
  const isRegistered = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
  if (isRegistered) await Location.stopLocationUpdatesAsync(TASK_NAME);
}

/** iOS: a location task, which continues in the background with the when-in-use permission. */
export function createLocationSource(): LocationSource {
  const enqueue = createSerialQueue();

  return {
    getAccess,
    requestAccess,
    getGeoidHeightM,

    startUpdates(listener) {
      currentListener = listener;
      return enqueue(() => Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS));
    },

    stopUpdates() {
      currentListener = undefined;
      return enqueue(stopTask);
    },
  };
}
