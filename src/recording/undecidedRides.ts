import { getSavedRideFields, type Ride } from '../rides/ride';
import type { RideRepository } from '../rides/rideRepository';

function getDefaultDecision(ride: Ride): 'save' | 'discard' | 'review' {
  if (ride.discardReason === null) {
    return ride.startSource === 'manual' || ride.hasBoardMotion ? 'save' : 'review';
  }
  return ride.startSource === 'auto' && ride.discardReason === 'short' ? 'discard' : 'review';
}

/** Decides the ended rides whose outcome is clear. The others stay under "To review". */
export function settleUndecidedRides(rides: RideRepository, healthOn: boolean): void {
  try {
    for (const ride of rides.listRidesInStates(['ended'])) {
      const decision = getDefaultDecision(ride);
      if (decision === 'save') rides.updateRide(ride.id, getSavedRideFields(healthOn));
      if (decision === 'discard') rides.deleteRide(ride.id);
    }
  } catch {
    // A failed write leaves the ride under "To review", and must not stop the next ride starting.
  }
}
