import { act, screen } from 'expo-router/testing-library';

import { buildRide } from '../support/buildRide';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { createAppWithBoard, startRide, travelDistance } from '../support/rideWithBoard';

/** A full pack in Eco, with `rideCount` rides that each imply a full-charge range of 10 km. */
async function renderWithRides(rideCount, path) {
  const batterySerial = '0000002A';
  const app = await createAppWithBoard({ mode: 'Eco', batteryPct: 100, batterySerial });
  const modeUsage = [{ mode: 'Expert', distanceM: 5_000, batteryUsedPct: 50 }];
  for (let index = 0; index < rideCount; index += 1) {
    app.services.rides.insertRide(buildRide({ id: `ride-${index}`, batterySerial, modeUsage }), []);
  }
  await renderApp(app, path);
}

describe('Board', () => {
  test.each([
    [2, 'Rated range of a new battery'],
    [3, 'From your last 3 rides'],
  ])('names the estimate after %i rides', async (rideCount, expectedText) => {
    await renderWithRides(rideCount, '/');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('applies the mode factors to a learned range', async () => {
    await renderWithRides(3, '/');
    expect(screen.getByLabelText('Range in Eco, 11.0 km')).toBeOnTheScreen();

    await pressControl('radio', /^Pro/);
    expect(screen.getByLabelText('Range in Pro, 9.0 km')).toBeOnTheScreen();
  });
});

describe('battery health', () => {
  test('says how many rides are still needed', async () => {
    await renderWithRides(1, '/diagnostics');

    expect(screen.getByText('1 of 3 rides')).toBeOnTheScreen();
  });

  test('compares the measured range with the rated one', async () => {
    await renderWithRides(3, '/diagnostics');

    expect(screen.getByLabelText('Full charge, 10.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rated, 22.0 km')).toBeOnTheScreen();
  });

  test('summarises its chart for a screen reader', async () => {
    await renderWithRides(3, '/diagnostics');

    expect(screen.getByLabelText('Full-charge range by month. June 10.0 km')).toBeOnTheScreen();
  });
});

describe('Round trip', () => {
  test('is remembered after a relaunch', async () => {
    const app = await createAppWithBoard();
    await renderApp(app, '/ride');
    await pressControl('switch', 'Round trip');
    await screen.unmount();
    const { settings } = await app.relaunch();

    expect(settings.store.getState().roundTrip).toBe(true);
  });

  test('shows the warning with the mode that makes it back', async () => {
    const app = await createAppWithBoard({ batteryPct: 20, mode: 'Pro' }, { roundTrip: true });
    await startRide(app);
    await renderApp(app, '/ride');
    await act(async () => travelDistance(app, 3400));

    expect(screen.getByText(/Expert will make it/)).toBeOnTheScreen();
  });
});

describe('alert settings', () => {
  test.each([
    ['Low battery', { lowBatteryAlert: false }],
    ['Time to head back', { returnRangeAlert: false }],
    ['Ride ended', { autoEndAlert: false }],
    ['Charged', { chargedAlert: true }],
  ])('the switch %s stores its setting', async (name, expected) => {
    const app = await createAppWithBoard();
    await renderApp(app, '/settings');
    await pressControl('switch', name);

    expect(app.services.settings.store.getState()).toMatchObject(expected);
  });

  test('the charge level changes in steps of 5', async () => {
    const app = await createAppWithBoard({}, { chargedAlert: true });
    await renderApp(app, '/settings');
    await pressButton('Decrease charge level');

    expect(app.services.settings.store.getState().chargedAlertPct).toBe(95);
  });
});
