import { act } from 'expo-router/testing-library';

import { createTestApp, type TestApp } from '../support/createTestApp';
import { pressButton, renderApp } from '../support/renderApp';

/** Opens the Ride tab with location granted. */
export async function openRideScreen(settings = {}) {
  const app = await createTestApp({ settings });
  await app.services.location.requestAccess();
  await renderApp(app, '/ride');
  return app;
}

export async function startRide(settings = {}) {
  const app = await openRideScreen(settings);
  await pressButton('Start');
  return app;
}

export function travelDistance({ fakes }: TestApp, distanceM: number, speedMps = 5) {
  return act(async () => fakes.locationSource.emitFixes({ distanceM, speedMps }));
}
