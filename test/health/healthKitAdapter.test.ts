import * as HealthKit from '@kingstinct/react-native-healthkit';

import { createHealthSink } from '../../src/adapters/healthSink.ios';
import { buildTestWorkout, END_TIME, POINTS, START_TIME } from './healthSupport';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { sharingAuthorized: 2 },
  WorkoutActivityType: { skatingSports: 39 },
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  isObjectTypeAvailable: jest.fn(),
  isProtectedDataAvailableAsync: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const WORKOUT = 'HKWorkoutTypeIdentifier';
const ROUTE = 'HKWorkoutRouteTypeIdentifier';
const ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const DISTANCE = 'HKQuantityTypeIdentifierDistanceSkatingSports';

const library = jest.mocked(HealthKit);
const saveWorkoutRoute = jest.fn();
const sink = createHealthSink();
const dates = { startDate: new Date(START_TIME), endDate: new Date(END_TIME) };

function denyTypes(...deniedTypes: string[]) {
  library.authorizationStatusFor.mockImplementation((type) => (deniedTypes.includes(type) ? 1 : 2));
}

function removeDistanceType() {
  library.isObjectTypeAvailable.mockImplementation((type) => type !== DISTANCE);
}

beforeEach(() => {
  jest.resetAllMocks();
  denyTypes();
  library.isHealthDataAvailable.mockReturnValue(true);
  library.isObjectTypeAvailable.mockReturnValue(true);
  library.saveWorkoutSample.mockResolvedValue({ uuid: 'workout-uuid', saveWorkoutRoute });
});

test('saves a skating workout with energy, distance, speeds and elevation gain', async () => {
  await expect(sink.writeWorkout(buildTestWorkout())).resolves.toBe('workout-uuid');

  expect(library.saveWorkoutSample.mock.calls).toEqual([
    [
      39,
      [
        { ...dates, quantityType: ENERGY, quantity: 62.5, unit: 'kcal' },
        { ...dates, quantityType: DISTANCE, quantity: 5000, unit: 'm' },
      ],
      dates.startDate,
      dates.endDate,
      { distance: 5000, energyBurned: 62.5 },
      {
        HKExternalUUID: 'ride-1',
        'Elevation gain (m)': 30,
        'Average speed (m/s)': 5,
        'Maximum speed (m/s)': 9,
      },
    ],
  ]);
});

test('saves the route with altitudes above sea level', async () => {
  await sink.writeWorkout(buildTestWorkout());

  expect(saveWorkoutRoute.mock.calls[0][0]).toEqual([
    {
      date: dates.startDate,
      latitude: 47.26,
      longitude: 11.39,
      altitude: 572,
      speed: 4,
      course: -1,
      horizontalAccuracy: 5,
      verticalAccuracy: 5,
    },
    {
      date: dates.endDate,
      latitude: 47.3,
      longitude: 11.4,
      altitude: 602,
      speed: 9,
      course: -1,
      horizontalAccuracy: 8,
      verticalAccuracy: 8,
    },
  ]);
});

test.each([
  ['without altitude', { points: [{ ...POINTS[0], altM: null }] }],
  ['without a geoid height', { points: [POINTS[0]], changes: { geoidHeightM: null } }],
])('marks the altitude invalid for a ride %s', async (_, options) => {
  await sink.writeWorkout(buildTestWorkout(options));

  expect(saveWorkoutRoute.mock.calls[0][0]).toEqual([
    {
      date: dates.startDate,
      latitude: 47.26,
      longitude: 11.39,
      altitude: 0,
      speed: 4,
      course: -1,
      horizontalAccuracy: 5,
      verticalAccuracy: -1,
    },
  ]);
});

test('ends an auto-ended ride and its route at the last movement', async () => {
  const idlePoint = { ...POINTS[1], timeMs: POINTS[1].timeMs + 180_000, speedMps: 0 };
  await sink.writeWorkout(
    buildTestWorkout({ changes: { endReason: 'inactivity' }, points: [...POINTS, idlePoint] }),
  );

  expect(library.saveWorkoutSample.mock.calls[0][3]).toEqual(dates.endDate);
  expect(saveWorkoutRoute.mock.calls[0][0].map(({ date }) => date)).toEqual([
    dates.startDate,
    dates.endDate,
  ]);
});

test('saves no route for a ride without points', async () => {
  await sink.writeWorkout(buildTestWorkout({ points: [] }));

  expect(saveWorkoutRoute).not.toHaveBeenCalled();
});

test('saves only the distance when energy and routes are denied', async () => {
  denyTypes(ENERGY, ROUTE);
  const { deniedParts } = await sink.getPermissions();
  await sink.writeWorkout(buildTestWorkout({ deniedParts }));

  const [, quantities, , , totals] = library.saveWorkoutSample.mock.calls[0];
  expect(quantities).toEqual([{ ...dates, quantityType: DISTANCE, quantity: 5000, unit: 'm' }]);
  expect(totals).toEqual({ distance: 5000 });
  expect(saveWorkoutRoute).not.toHaveBeenCalled();
});

test('carries the distance in the total alone before iOS 18', async () => {
  removeDistanceType();
  const { deniedParts } = await sink.getPermissions();
  await sink.writeWorkout(buildTestWorkout({ deniedParts }));

  const [, quantities, , , totals] = library.saveWorkoutSample.mock.calls[0];
  expect(quantities.map(({ quantityType }) => quantityType)).toEqual([ENERGY]);
  expect(totals).toEqual({ distance: 5000, energyBurned: 62.5 });
});

test("deletes the ride's earlier workout and samples before it saves", async () => {
  await sink.writeWorkout(buildTestWorkout());

  const filter = { metadata: { withMetadataKey: 'HKExternalUUID', value: 'ride-1' } };
  expect(library.deleteObjects.mock.calls).toEqual([
    [ENERGY, filter],
    [DISTANCE, filter],
    [WORKOUT, filter],
  ]);
  expect(library.deleteObjects.mock.invocationCallOrder[2]).toBeLessThan(
    library.saveWorkoutSample.mock.invocationCallOrder[0],
  );
});

test('does not delete samples of a denied type, which HealthKit would reject', async () => {
  denyTypes(ENERGY);
  await sink.writeWorkout(buildTestWorkout({ deniedParts: ['energy'] }));

  expect(library.deleteObjects.mock.calls.map(([type]) => type)).toEqual([DISTANCE, WORKOUT]);
});

test('requests write access only', async () => {
  await sink.requestPermissions();

  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toShare: [WORKOUT, DISTANCE, ENERGY, ROUTE],
  });
});

test('cannot write when the workout type is denied', async () => {
  denyTypes(WORKOUT);

  await expect(sink.getPermissions()).resolves.toMatchObject({ canWriteWorkouts: false });
});

test('is locked while protected data is unavailable', async () => {
  library.isProtectedDataAvailableAsync.mockResolvedValue(false);

  await expect(sink.isLocked()).resolves.toBe(true);
});
