import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MINUTE_MS } from '../../src/device/durations';
import { createRecordingApp } from '../recording/recordingSupport';
import { pressButton, renderApp } from '../support/renderApp';
import { openRideScreen, startRide, travelDistance } from './rideScreenSupport';

async function endRide(distanceM) {
  const app = await startRide();
  await travelDistance(app, distanceM);
  await pressButton('End');
  return app;
}

function getRideStates({ services }) {
  const rides = services.rides.listRidesInStates(['recording', 'paused', 'ended', 'saved']);
  return rides.map(({ state }) => state);
}

test('Save is preselected for a normal ride', async () => {
  await endRide(1000);

  expect(screen.getByRole('button', { name: 'Save ride' })).toBeSelected();
});

test('Save leads to the detail of the ride', async () => {
  await endRide(1000);
  await pressButton('Save ride');

  expect(screen.getByRole('button', { name: 'Rename Morning ride' })).toBeOnTheScreen();
});

test('a failed Save is reported and keeps the sheet open', async () => {
  const app = await endRide(1000);
  app.setIsStorageFailing(true);
  await pressButton('Save ride');

  expect(screen.getByText("Couldn't save that")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save ride' })).toBeOnTheScreen();
});

test('a normal ride is discarded only after confirmation', async () => {
  const app = await endRide(1000);
  await pressButton('Discard');
  expect(getRideStates(app)).toEqual(['ended']);

  await pressButton('Discard ride');
  expect(getRideStates(app)).toEqual([]);
});

test('a short ride is discarded with one press', async () => {
  const app = await endRide(50);
  await pressButton('Discard');

  expect(getRideStates(app)).toEqual([]);
});

test('closing the sheet keeps the ride for review', async () => {
  const app = await endRide(1000);
  await pressButton('Close');

  expect(getRideStates(app)).toEqual(['ended']);
  expect(screen.queryByText('Ride complete')).toBeNull();
});

test('Resume continues the same ride', async () => {
  await endRide(1005);
  await pressButton('Resume ride');

  expect(screen.getByText('Recording')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance, 1.00 km')).toBeOnTheScreen();
});

test('a probable vehicle trip has Discard preselected, with the reason', async () => {
  await travelDistance(await openRideScreen({ autoStart: true }), 3000, 25);
  await pressButton('End');

  expect(screen.getByRole('button', { name: 'Discard' })).toBeSelected();
  expect(screen.getByText(/probably in a car or on a train/)).toBeOnTheScreen();
});

test('the sheet waits until the Ride tab is focused', async () => {
  const app = await startRide();
  await travelDistance(app, 1000);
  await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await act(async () => app.services.recorder.endRide());
  expect(screen.queryByText('Ride complete', { includeHiddenElements: true })).toBeNull();

  await fireEvent.press(screen.getByRole('tab', { name: 'Ride' }));
  expect(screen.getByText('Ride complete')).toBeOnTheScreen();
});

test('a launch that recovers an old ride opens its summary', async () => {
  const { app, gps } = await createRecordingApp();
  gps.emitFixes({ distanceM: 625, speedMps: 5 });
  await app.relaunch(30 * MINUTE_MS);
  await renderApp(app);

  expect(screen.getByRole('heading', { name: 'Ride recovered' })).toBeOnTheScreen();
});

test('a ride records while Bluetooth is denied', async () => {
  const app = await openRideScreen();
  await act(async () => app.fakes.boardLink.setAccess('denied'));
  await pressButton('Start');
  await travelDistance(app, 1005);
  await pressButton('End');

  expect(screen.getByLabelText('Distance, 1.00 km')).toBeOnTheScreen();
});
