import type { RideState } from '../db/enums';
import type { Clock } from '../device/clock';
import { createDeadlineSlot } from '../location/deadlineSlot';
import type { Ride } from '../rides/ride';
import type { RideRepository } from '../rides/rideRepository';
import type { RideWithTrack } from './endedRide';

/** Brings the database up to date with rides in memory, and retries until that succeeds. */
export interface RideWriter {
  /** Registers what the database already holds of a ride that is continued. */
  markStored(stored: RideWithTrack): void;
  /** Never throws. `recording.points` is the whole track, of which only the new part is written. */
  writeRide(recording: RideWithTrack): void;
  getStoredPointCount(rideId: string): number;
  hasFailure(): boolean;
  dropPendingWrites(): void;
}

interface Dependencies {
  rides: RideRepository;
  clock: Clock;
  hasBoard(boardId: string): boolean;
  onEndedRideStored(ride: Ride): void;
  onRetried(): void;
}

const RETRY_INTERVAL_MS = 5000;

export function createRideWriter(dependencies: Dependencies): RideWriter {
  const { rides, clock, hasBoard, onEndedRideStored, onRetried } = dependencies;
  const storedRides = new Map<string, { state: RideState; pointCount: number }>();
  const pendingWrites = new Map<string, RideWithTrack>();
  const retrySlot = createDeadlineSlot(clock, () => {
    flushPendingWrites();
    onRetried();
  });

  function markStored({ ride, points }: RideWithTrack): void {
    storedRides.set(ride.id, { state: ride.state, pointCount: points.length });
  }

  function storeRide({ ride, points }: RideWithTrack): void {
    // The board can be forgotten during the ride, and its ID would then break the foreign key.
    const boardId = ride.boardId !== null && hasBoard(ride.boardId) ? ride.boardId : null;
    const { id, state, ...fields } = { ...ride, boardId };
    const stored = storedRides.get(id);
    if (!stored) return rides.insertRide({ id, state, ...fields }, points);
    rides.appendTrackPoints(id, points.slice(stored.pointCount), fields);
    stored.pointCount = points.length;
    if (state === 'ended') rides.finishRide(id, { state, endedAtMs: ride.endedAtMs });
    else if (state !== stored.state) rides.updateRide(id, { state });
  }

  function tryStoreRide(recording: RideWithTrack): boolean {
    try {
      storeRide(recording);
      return true;
    } catch {
      return false;
    }
  }

  function flushPendingWrites(): void {
    for (const [rideId, recording] of [...pendingWrites]) {
      if (!tryStoreRide(recording)) continue;
      pendingWrites.delete(rideId);
      if (recording.ride.state === 'ended') {
        storedRides.delete(rideId);
        onEndedRideStored(recording.ride);
      } else {
        markStored(recording);
      }
    }
    retrySlot.setDeadline(pendingWrites.size > 0 ? clock.getNowMs() + RETRY_INTERVAL_MS : null);
  }

  return {
    markStored,
    getStoredPointCount: (rideId) => storedRides.get(rideId)?.pointCount ?? 0,
    hasFailure: retrySlot.isSet,

    writeRide(recording) {
      pendingWrites.set(recording.ride.id, recording);
      flushPendingWrites();
    },

    dropPendingWrites() {
      storedRides.clear();
      pendingWrites.clear();
      retrySlot.setDeadline(null);
    },
  };
}
