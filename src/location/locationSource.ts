import type { LocationAccess } from './locationService.types';

/** One GPS reading. A field is null when the device reported no valid value. */
export interface Fix {
  timeMs: number;
  lat: number;
  lon: number;
  /** Above the WGS 84 ellipsoid. */
  altM: number | null;
  speedMps: number | null;
  accuracyM: number | null;
}

/** Receives fixes oldest first. A late delivery holds several, and can repeat earlier ones. */
export type FixListener = (fixes: Fix[]) => void;

export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /**
   * Delivers fixes at 1 Hz, also in the background, until `stopUpdates`. Rejects without
   * permission, and can reject while the app is in the background.
   */
  startUpdates(listener: FixListener): Promise<void>;
  /** Also stops updates that an earlier process left registered. */
  stopUpdates(): Promise<void>;
  /** Ellipsoidal minus sea-level altitude at the current position, or null if unknown. */
  getGeoidHeightM(): Promise<number | null>;
}
