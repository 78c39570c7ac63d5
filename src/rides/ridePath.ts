/** The route of a ride's Ride Detail screen. */
export function getRidePath(rideId: string): `/rides/${string}` {
  return `/rides/${encodeURIComponent(rideId)}`;
}
