import type { Cancel } from '../device/clock';
import type { ReadonlyStore } from '../device/system';
import type { Pause, Ride, TrackPoint } from '../rides/ride';

export interface RecorderState {
  phase: 'idle' | 'recording' | 'paused';
  /** The ride in progress. The object is replaced only when one of its fields changes. */
  ride: Pick<Ride, 'id' | 'startedAtMs' | 'startSource' | 'pauses'> | null;
  distanceM: number;
  elevGainM: number;
  /** GPS runs to detect an automatic start. */
  isMonitoring: boolean;
  /** The ended ride, already on disk, whose summary sheet is due. */
  summaryRideId: string | null;
  /** A write failed. Its data stays in memory and is retried. */
  hasStorageFailure: boolean;
}

/** `reset` replaces the whole track: at start, recovery and resumption, and when the ride is over. */
export type TrackEvent =
  | { type: 'reset'; points: TrackPoint[]; pauses: Pause[] }
  | { type: 'append'; point: TrackPoint; pauses: Pause[] };

export interface Recorder {
  store: ReadonlyStore<RecorderState>;
  /** Recovers an interrupted ride and begins monitoring if auto-start is on. */
  start(): void;
  subscribeToTrack(listener: (event: TrackEvent) => void): Cancel;
  startRide(): void;
  pauseRide(): void;
  resumeRide(): void;
  endRide(): void;
  /** Continues the ride of `summaryRideId`. The time since it ended becomes a pause. */
  resumeEndedRide(): void;
  /** Saves any ended ride, including one under "To review". Throws if the write fails. */
  saveRide(rideId: string): void;
  /** Deletes any ended ride. Throws if the write fails. */
  discardRide(rideId: string): void;
  /** Clears `summaryRideId` and leaves the ride under "To review". */
  dismissSummary(): void;
  /** Stops the ride in progress without another write, for "Delete all data". */
  abortRide(): void;
}
