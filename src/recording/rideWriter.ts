import type { RideState } from '../db/enums';
import type { Clock } from '../device/clock';
import { createDeadlineSlot } from '../device/deadlineSlot';
import type { Ride } from '../rides/ride';
import type { RideChanges, RideRepository } from '../rides/rideRepository';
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

/** What the database holds of a ride in progress. */
interface StoredRide {
  state: RideState;
  pointCount: number;
  /** The fields as last written by this process. */
  fields: RideChanges;
}

const RETRY_INTERVAL_MS = 5000;

function getChangedFields(fields: RideChanges, previous: RideChanges): RideChanges {
  return Object.fromEntries(
    Object.entries(fields).filter(([key, value]) => value !== previous[key as keyof RideChanges]),
  );
}

export function createRideWriter(dependencies: Dependencies): RideWriter {
  const { rides, clock, hasBoard, onEndedRideStored, onRetried } = dependencies;
  const storedRides = new Map<string, StoredRide>();
  const pendingWrites = new Map<string, RideWithTrack>();
  const retrySlot = createDeadlineSlot(clock, () => {
    flushPendingWrites();
    onRetried();
  });

  /** The board can be forgotten during the ride, and its ID would then break the foreign key. */
  function unlinkForgottenBoard<Fields extends RideChanges>(fields: Fields): Fields {
    return fields.boardId && !hasBoard(fields.boardId) ? { ...fields, boardId: null } : fields;
  }

  function storeRide({ ride, points }: RideWithTrack): void {
    const { id, state, ...fields } = ride;
    const { endedAtMs } = ride;
    const stored = storedRides.get(id);
    if (stored) {
      const changes = unlinkForgottenBoard(getChangedFields(fields, stored.fields));
      rides.appendTrackPoints(id, points.slice(stored.pointCount), { ...changes, endedAtMs });
      // The change of state is a second transaction, whose retry must not repeat the points.
      stored.pointCount = points.length;
      stored.fields = fields;
      if (state === 'ended') rides.finishRide(id, { state, endedAtMs });
      else if (state !== stored.state) rides.updateRide(id, { state });
    } else {
      rides.insertRide(unlinkForgottenBoard(ride), points);
    }
    if (state === 'ended') storedRides.delete(id);
    else storedRides.set(id, { state, pointCount: points.length, fields });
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
      if (recording.ride.state === 'ended') onEndedRideStored(recording.ride);
    }
    retrySlot.setDeadline(pendingWrites.size > 0 ? clock.getNowMs() + RETRY_INTERVAL_MS : null);
  }

  return {
    getStoredPointCount: (rideId) => storedRides.get(rideId)?.pointCount ?? 0,
    hasFailure: retrySlot.isSet,

    markStored({ ride, points }) {
      storedRides.set(ride.id, { state: ride.state, pointCount: points.length, fields: {} });
    },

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
