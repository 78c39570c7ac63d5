import { loadRideTrack } from '../../src/rides/detail/rideTrack';
import { buildRide, buildTrackPoints } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';

async function loadTrackWithSpike() {
  const { rides } = (await createTestApp()).services;
  const ride = buildRide({ maxSpeedMps: 6 });
  const points = buildTrackPoints(6).map((point, index) => ({
    ...point,
    speedMps: index === 3 ? 35 : 6,
  }));
  rides.insertRide(ride, points);
  return loadRideTrack(rides, ride);
}

test.each(['samples', 'points'])("no speed in %s exceeds the ride's maximum", async (field) => {
  const track = await loadTrackWithSpike();

  expect(track[field].map(({ speedMps }) => speedMps)).toEqual([6, 6, 6, 6, 6, 6]);
});
