import type { Pause, Ride, TrackPoint } from '../ride';
import type { RideRepository } from '../rideRepository';
import { createChartSamples, type ChartSample } from './chartSamples';

/** What the map and the charts draw. It does not change once a ride has ended. */
export interface RideTrack {
  points: TrackPoint[];
  pauses: Pause[];
  samples: ChartSample[];
}

export function loadRideTrack(rides: RideRepository, ride: Ride): RideTrack {
  const points = rides.getTrackPoints(ride.id);
  return { points, pauses: ride.pauses, samples: createChartSamples(ride, points) };
}
