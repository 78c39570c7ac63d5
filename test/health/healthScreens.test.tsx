import { act, screen } from 'expo-router/testing-library';

import { returnToForeground } from '../../dev/returnToForeground';
import { createTestApp, type TestApp } from '../support/createTestApp';
import { advanceTime, pressButton, pressControl, renderApp } from '../support/renderApp';
import { createLoggingApp, FIVE_DAY_RIDE, insertAndSaveRide } from './healthSupport';

async function openSavedRide(app: TestApp) {
  await insertAndSaveRide(app);
  await renderApp(app, '/rides/ride-1');
}

describe('Ride Detail', () => {
  test('shows a pending workout, then that it is saved', async () => {
    const app = await createLoggingApp();
    app.fakes.healthSink.setWriteDelayMs(1000);
    await openSavedRide(app);
    expect(screen.getByText('Saving to Health…')).toBeOnTheScreen();

    await advanceTime(app, 1000);

    expect(screen.getByText('Saved to Health')).toBeOnTheScreen();
  });

  test('names what a workout lacks', async () => {
    await openSavedRide(await createLoggingApp('partial'));

    expect(screen.getByText(/^Without calories and route,/)).toBeOnTheScreen();
  });

  test('saves a partial workout again without a duplicate', async () => {
    const app = await createLoggingApp('partial');
    await openSavedRide(app);
    await pressButton('Save again');

    expect(app.fakes.healthSink.getWriteCount()).toBe(2);
    expect(app.fakes.healthSink.getWorkouts()).toHaveLength(1);
  });

  test('retries a failed workout', async () => {
    const app = await createLoggingApp();
    app.fakes.healthSink.setIsFailing(true);
    await openSavedRide(app);
    expect(screen.getByText("Couldn't save to Health")).toBeOnTheScreen();

    app.fakes.healthSink.setIsFailing(false);
    await pressButton('Try again');

    expect(screen.getByText('Saved to Health')).toBeOnTheScreen();
  });

  test('links a denied workout to the health permissions', async () => {
    const app = await createLoggingApp('denied');
    await openSavedRide(app);
    await pressButton('Open Health');

    expect(app.fakes.healthSink.getSettingsOpenCount()).toBe(1);
  });

  test('says that a ride is too long for a workout, and offers no retry', async () => {
    const app = await createLoggingApp();
    await insertAndSaveRide(app, FIVE_DAY_RIDE);
    await renderApp(app, '/rides/ride-1');

    expect(screen.getByText(/can't span more than 24 hours/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test('says that logging is off', async () => {
    await openSavedRide(await createTestApp());

    expect(screen.getByText('Health logging is off in Settings.')).toBeOnTheScreen();
  });

  test('writes a ride from before logging was on when the rider asks', async () => {
    const app = await createTestApp();
    await openSavedRide(app);
    await act(() => app.services.health.enableLogging());
    await pressButton('Save to Health');

    expect(screen.getByText('Saved to Health')).toBeOnTheScreen();
  });
});

describe('the Health logging switch', () => {
  test('requests permission when switched on', async () => {
    const app = await createTestApp();
    await renderApp(app, '/settings');
    await pressControl('switch', 'Health logging');

    expect(app.fakes.healthSink.getRequestCount()).toBe(1);
    expect(screen.getByRole('switch', { name: 'Health logging' })).toBeChecked();
  });

  test('shows a warning until permission is given in the system settings', async () => {
    const app = await createLoggingApp('denied');
    await renderApp(app, '/settings');
    expect(screen.getByText('Health access denied')).toBeOnTheScreen();

    app.fakes.healthSink.setAccess('granted');
    await act(() => returnToForeground(app));

    expect(screen.queryByText('Health access denied')).toBeNull();
  });

  test('is disabled without a health store', async () => {
    await renderApp(await createLoggingApp('unavailable'), '/settings');

    expect(screen.getByRole('switch', { name: 'Health logging' })).toBeDisabled();
  });
});
