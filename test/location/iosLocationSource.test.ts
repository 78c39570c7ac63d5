import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createLocationSource } from '../../src/adapters/locationSource.ios';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location/next', () => ({}));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

const nativeLocation = jest.mocked(Location);
const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0];
const COORDS = {
  latitude: 47,
  longitude: 11,
  altitude: 650,
  altitudeAccuracy: 3,
  speed: 5,
  accuracy: 4,
};

async function startSource() {
  const source = createLocationSource();
  const listener = jest.fn();
  await source.startUpdates(listener);
  return { source, listener };
}

function deliverCoords(coords) {
  return runTask({ data: { locations: [{ timestamp: 1000, coords }] }, error: null });
}

beforeEach(() => jest.resetAllMocks());

test('starts the task at full accuracy and never lets iOS pause it', async () => {
  await startSource();

  expect(nativeLocation.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({ accuracy: 6, pausesUpdatesAutomatically: false }),
  );
});

test('converts a location to a fix', async () => {
  const { listener } = await startSource();

  await deliverCoords(COORDS);

  expect(listener).toHaveBeenCalledWith([
    { timeMs: 1000, lat: 47, lon: 11, altM: 650, speedMps: 5, accuracyM: 4 },
  ]);
});

test('converts the negative markers of unknown values to null', async () => {
  const { listener } = await startSource();

  await deliverCoords({ ...COORDS, speed: -1, altitudeAccuracy: -1 });

  expect(listener).toHaveBeenCalledWith([expect.objectContaining({ altM: null, speedMps: null })]);
});

test('ignores a task error', async () => {
  const { listener } = await startSource();

  await runTask({ data: null, error: { code: 0, message: 'locationUnknown' } });

  expect(listener).not.toHaveBeenCalled();
});

test('delivers nothing after a stop', async () => {
  const { source, listener } = await startSource();
  await source.stopUpdates();

  await deliverCoords(COORDS);

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  { isRegistered: true, expectedCalls: [[taskName]] },
  { isRegistered: false, expectedCalls: [] },
])('unregisters the task only if it is registered: $isRegistered', async (row) => {
  nativeLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(row.isRegistered);

  await createLocationSource().stopUpdates();

  expect(nativeLocation.stopLocationUpdatesAsync.mock.calls).toEqual(row.expectedCalls);
});

test('starts only after a pending stop has finished', async () => {
  nativeLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  const source = createLocationSource();

  await Promise.all([source.stopUpdates(), source.startUpdates(jest.fn())]);

  const [stopOrder] = nativeLocation.stopLocationUpdatesAsync.mock.invocationCallOrder;
  const [startOrder] = nativeLocation.startLocationUpdatesAsync.mock.invocationCallOrder;
  expect(stopOrder).toBeLessThan(startOrder);
});
