import { Location } from 'expo-location/next';

import { flushPromises } from '../../dev/fakes/fakeTime';
import { updateSessionNotification } from '../../src/adapters/androidLocationSession';

// The extension selects the Android file, because Jest resolves for iOS.
const { createLocationSource } = jest.requireActual('../../src/adapters/locationSource.ts');

jest.mock('expo-location/next', () => ({
  LocationProfile: { FITNESS: 'fitness' },
  Location: {
    watchPosition: jest.fn(),
    ensureBackgroundSessionStarted: jest.fn(),
    stopBackgroundSession: jest.fn(),
  },
}));

const nativeLocation = jest.mocked(Location);
const watcher = { withInterval: jest.fn(), restart: jest.fn(), dispose: jest.fn() };
const source = createLocationSource();
const NOTIFICATION = { title: 'Recording', body: '1.2 km' };
const SESSION_OPTIONS = { notificationTitle: 'Recording', notificationBody: '1.2 km' };

beforeEach(async () => {
  await source.stopUpdates();
  jest.resetAllMocks();
  watcher.withInterval.mockReturnValue(watcher);
  watcher.restart.mockReturnValue(true);
  nativeLocation.watchPosition.mockReturnValue(watcher);
});

test('requests one fix a second', async () => {
  await source.startUpdates(jest.fn());

  expect(watcher.withInterval).toHaveBeenCalledWith(1);
  expect(watcher.restart).toHaveBeenCalled();
});

test('converts a position to a fix with the ellipsoidal altitude', async () => {
  const listener = jest.fn();
  await source.startUpdates(listener);

  nativeLocation.watchPosition.mock.calls[0][0].onPosition({
    timestamp: 1000,
    coordinates: { latitude: 47, longitude: 11 },
    altitude: 650,
    mslAltitude: 600,
    speed: null,
    horizontalAccuracy: 4,
  });

  expect(listener).toHaveBeenCalledWith([
    { timeMs: 1000, lat: 47, lon: 11, altM: 650, speedMps: null, accuracyM: 4 },
  ]);
});

test('rejects when the provider refuses the request', async () => {
  watcher.restart.mockReturnValue(false);

  await expect(source.startUpdates(jest.fn())).rejects.toThrow('refused');
});

test('releases the watcher and the service at a stop', async () => {
  await source.startUpdates(jest.fn());

  await source.stopUpdates();

  expect(watcher.dispose).toHaveBeenCalledTimes(1);
  expect(nativeLocation.stopBackgroundSession).toHaveBeenCalledTimes(1);
});

test('stops the service only after a pending start has settled', async () => {
  let rejectStart;
  nativeLocation.ensureBackgroundSessionStarted.mockReturnValue(
    new Promise((_, reject) => (rejectStart = reject)),
  );
  const start = source.startUpdates(jest.fn());
  await flushPromises();
  const stop = source.stopUpdates();
  await flushPromises();
  expect(nativeLocation.stopBackgroundSession).not.toHaveBeenCalled();

  rejectStart(new Error('The app is in the background'));
  await Promise.allSettled([start, stop]);

  expect(nativeLocation.stopBackgroundSession).toHaveBeenCalled();
});

describe('session notification', () => {
  test('is updated while the session runs', async () => {
    await source.startUpdates(jest.fn());

    await updateSessionNotification(NOTIFICATION);

    expect(nativeLocation.ensureBackgroundSessionStarted).toHaveBeenLastCalledWith(SESSION_OPTIONS);
  });

  test('does not restart a session that stops before the update runs', async () => {
    await source.startUpdates(jest.fn());
    nativeLocation.ensureBackgroundSessionStarted.mockClear();

    await Promise.all([source.stopUpdates(), updateSessionNotification(NOTIFICATION)]);

    expect(nativeLocation.ensureBackgroundSessionStarted).not.toHaveBeenCalled();
  });

  test('uses text that was set before the start', async () => {
    await updateSessionNotification(NOTIFICATION);

    await source.startUpdates(jest.fn());

    expect(nativeLocation.ensureBackgroundSessionStarted.mock.calls).toEqual([[SESSION_OPTIONS]]);
  });

  test('does not show the text of the previous session', async () => {
    await updateSessionNotification(NOTIFICATION);
    await source.stopUpdates();

    await source.startUpdates(jest.fn());

    expect(nativeLocation.ensureBackgroundSessionStarted.mock.calls).toEqual([
      [{ notificationTitle: 'Camber', notificationBody: 'Waiting for GPS' }],
    ]);
  });
});
