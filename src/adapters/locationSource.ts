import {
  Location,
  LocationProfile,
  type Position,
  type PositionWatchHandle,
} from 'expo-location/next';

import type { Fix, LocationSource } from '../location/locationSource';
import { startSession, stopSession } from './androidLocationSession';
import { getAccess, getGeoidHeightM, requestAccess } from './locationQueries';

const FIX_INTERVAL_SEC = 1;

function toFix(position: Position): Fix {
  return {
    timeMs: position.timestamp,
    lat: position.coordinates.latitude,
    lon: position.coordinates.longitude,
    altM: position.altitude,
    speedMps: position.speed,
    accuracyM: position.horizontalAccuracy,
  };
}

/** Android: a position watcher, which a foreground service keeps running in the background. */
export function createLocationSource(): LocationSource {
  // Garbage collection releases a watcher that nothing references.
  let watcher: PositionWatchHandle | undefined;

  function disposeWatcher(): void {
    watcher?.dispose();
    watcher = undefined;
  }

  return {
    getAccess,
    requestAccess,
    getGeoidHeightM,

    async startUpdates(listener) {
      disposeWatcher();
      watcher = Location.watchPosition({
        profile: LocationProfile.FITNESS,
        onPosition: (position) => listener([toFix(position)]),
      });
      const isWatching = watcher.withInterval(FIX_INTERVAL_SEC).restart();
      await startSession();
      if (!isWatching) throw new Error('The location provider refused the request for updates');
    },

    async stopUpdates() {
      disposeWatcher();
      await stopSession();
    },
  };
}
