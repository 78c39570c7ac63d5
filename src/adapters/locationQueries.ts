import { Location, LocationAccuracy } from 'expo-location/next';

import type { LocationAccess } from '../location/locationService.types';

export async function getAccess(): Promise<LocationAccess> {
  const { status, granted, accuracy } = await Location.getForegroundPermissions();
  if (status === 'undetermined') return 'undetermined';
  // iOS reports a denied permission while location services are off, so they are checked first.
  if (!Location.hasLocationServicesEnabled()) return 'servicesOff';
  if (!granted) return 'denied';
  return accuracy === LocationAccuracy.FULL ? 'granted' : 'approximate';
}

export async function requestAccess(): Promise<LocationAccess> {
  await Location.requestForegroundPermissions();
  return getAccess();
}

export async function getGeoidHeightM(): Promise<number | null> {
  // A timeout of 0 returns the last known position, and makes no second request to the GPS.
  const position = await Location.getPosition({ timeout: 0 });
  if (!position || position.altitude === null || position.mslAltitude === null) return null;
  return position.altitude - position.mslAltitude;
}
