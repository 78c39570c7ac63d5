import { screen } from 'expo-router/testing-library';

import { buildRide, buildTrackPoints } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';

/** Stores one ride and opens its Ride Detail. */
export async function renderRide(
  changes = {},
  { points = buildTrackPoints(100), ...options } = {},
) {
  const app = await createTestApp(options);
  app.services.rides.insertRide(buildRide(changes), points);
  await renderApp(app, '/rides/ride-1');
  await screen.findByRole('button', { name: 'Back' });
  return { ...app, getRide: () => app.services.rides.getRide('ride-1') };
}
