import type { UnitSystem } from '../../../db/enums';
import { formatLiveSpeed, joinMeasurement } from '../../../format/measurements';
import type { Ride } from '../../../rides/ride';

interface SummaryText {
  title: string;
  /** Why Discard is preselected, or else why the ride ended without the rider ending it. */
  explanation: string | null;
}

export function getSummaryText(ride: Ride, units: UnitSystem): SummaryText {
  if (ride.discardReason === 'vehicle') {
    const topSpeed = joinMeasurement(formatLiveSpeed(ride.maxSpeedMps, units));
    return {
      title: 'Was this a ride?',
      explanation: `It started by itself and reached ${topSpeed}, so you were probably in a car or on a train.`,
    };
  }
  if (ride.discardReason === 'short') {
    return {
      title: 'That was a short one',
      explanation: "This ride is so short that you probably don't want it in your history.",
    };
  }
  if (ride.endReason === 'recovery') {
    return {
      title: 'Ride recovered',
      explanation: 'Camber was closed during this ride. Here is what it recorded until then.',
    };
  }
  if (ride.endReason === 'inactivity') {
    return {
      title: 'Ride ended automatically',
      explanation: "You stopped moving for a while. The wait at the end isn't counted.",
    };
  }
  return { title: 'Ride complete', explanation: null };
}
