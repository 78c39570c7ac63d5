import { act, fireEvent, screen } from 'expo-router/testing-library';

import { startRide, travelDistance } from '../ride-screen/rideScreenSupport';
import { pressButton } from '../support/renderApp';

test('a manual ride of 200 m appears in History with its distance', async () => {
  const app = await startRide();
  await travelDistance(app, 200, 2.5);
  await pressButton('End');
  await pressButton('Save ride');
  await pressButton('Back');
  await fireEvent.press(screen.getByRole('tab', { name: 'History' }));

  expect(screen.getByRole('button', { name: /^Morning ride, .*, 0\.2 km/ })).toBeOnTheScreen();
  const [ride] = app.services.rides.listRidesInStates(['saved']);
  expect(Math.abs(ride.distanceM - 200)).toBeLessThan(20);
});

test('standing still for 70 s with auto-end at 1 min ends the ride and shows the summary', async () => {
  const app = await startRide({ autoEnd: true, autoEndMin: 1 });
  await travelDistance(app, 500);
  await act(async () => app.fakes.locationSource.emitStationaryFixes({ durationSec: 70 }));

  expect(app.services.recorder.store.getState().phase).toBe('idle');
  expect(screen.getByRole('heading', { name: 'Ride ended automatically' })).toBeOnTheScreen();
});

test('a ride ended after 30 s has Discard preselected', async () => {
  const app = await startRide();
  await travelDistance(app, 150, 5);
  await pressButton('End');

  expect(screen.getByRole('button', { name: 'Discard' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Save ride' })).not.toBeSelected();
});
