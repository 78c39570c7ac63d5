import type { Cancel } from '../device/clock';
import type { ReadonlyStore } from '../device/system';
import type { Coordinate } from '../geo/geometry';
import type { TrackPoint } from '../rides/ride';

export type LocationAccess = 'undetermined' | 'granted' | 'denied' | 'approximate' | 'servicesOff';

export type GpsSignal = 'off' | 'waiting' | 'good' | 'lost';

export interface LocationState {
  access: LocationAccess;
  signal: GpsSignal;
  /** The last accepted position. */
  position: Coordinate | null;
  /** GPS speed capped at 20 m/s, or null once the last fix is 5 s old. */
  speedMps: number | null;
}

/** Called for every fix, with the points that it confirmed and the fixes still held back. */
export type PointListener = (points: TrackPoint[], heldFixCount: number) => void;

export interface LocationService {
  store: ReadonlyStore<LocationState>;
  /** Reads the permission now and at every return to the foreground. */
  start(): Promise<void>;
  requestAccess(): Promise<void>;
  /** Runs GPS until the first accepted fix or a timeout, to centre the map before a ride. */
  locateRider(): void;
  /** Keeps GPS running, for the recorder. GPS starts as soon as access is granted. */
  setTracking(isTracking: boolean): void;
  subscribeToPoints(listener: PointListener): Cancel;
  /** Ellipsoidal minus sea-level altitude at the current position, or null if unknown. */
  getGeoidHeightM(): Promise<number | null>;
}
