import { capSpeeds, type Pause, type Ride, type TrackPoint } from '../ride';
import type { RideRepository } from '../rideRepository';
import { createChartSamples, type ChartSample } from './chartSamples';

/** What the map and the charts draw. It does not change once a ride has ended. */
export interface RideTrack {
  points: TrackPoint[];
  pauses: Pause[];
  samples: ChartSample[];
}

export function loadRideTrack(rides: RideRepository, ride: Ride): RideTrack {
  const points = capSpeeds(rides.getTrackPoints(ride.id), ride.maxSpeedMps);
  return { points, pauses: ride.pauses, samples: createChartSamples(ride, points) };
}
