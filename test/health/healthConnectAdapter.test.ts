import * as HealthConnect from 'react-native-health-connect';

// The extension selects the Android adapter, because Jest resolves modules for iOS.
import { createHealthSink } from '../../src/adapters/healthSink.ts';
import { buildTrackPoints } from '../support/buildRide';
import { buildTestWorkout, END_TIME, POINTS, START_TIME, WRITTEN_AT_MS } from './healthSupport';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const library = jest.mocked(HealthConnect);
const sink = createHealthSink();

const toMeters = (value: number) => ({ value, unit: 'meters' });
const toWritePermissions = (...recordTypes: string[]) =>
  recordTypes.map((recordType) => ({ accessType: 'write', recordType }));

function buildCommonFields(recordType: string) {
  return {
    recordType,
    startTime: START_TIME,
    endTime: '2027-06-15T08:16:40.001Z',
    metadata: {
      clientRecordId: `ride-1:${recordType}`,
      clientRecordVersion: WRITTEN_AT_MS,
      recordingMethod: 1,
    },
  };
}

function getInsertedRecords() {
  return library.insertRecords.mock.calls.flatMap(([records]) => records);
}

function getInsertedRecord(type: string) {
  return getInsertedRecords().find(({ recordType }) => recordType === type);
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getSdkStatus.mockResolvedValue(HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE);
  library.insertRecords.mockImplementation(async ([record]) => [`${record.recordType}-id`]);
});

test('inserts a skating session with its route above sea level', async () => {
  await expect(sink.writeWorkout(buildTestWorkout())).resolves.toBe('ExerciseSession-id');

  expect(library.insertRecords.mock.calls[0][0]).toEqual([
    {
      ...buildCommonFields('ExerciseSession'),
      exerciseType: 60,
      title: 'Morning ride',
      exerciseRoute: {
        route: [
          {
            time: START_TIME,
            latitude: 47.26,
            longitude: 11.39,
            altitude: toMeters(572),
            horizontalAccuracy: toMeters(5),
            verticalAccuracy: toMeters(5),
          },
          {
            time: END_TIME,
            latitude: 47.3,
            longitude: 11.4,
            altitude: toMeters(602),
            horizontalAccuracy: toMeters(8),
            verticalAccuracy: toMeters(8),
          },
        ],
      },
    },
  ]);
});

test('inserts distance, energy, elevation gain and speed, one type per call', async () => {
  await sink.writeWorkout(buildTestWorkout());

  expect(library.insertRecords.mock.calls.slice(1).map(([records]) => records)).toEqual([
    [{ ...buildCommonFields('Distance'), distance: toMeters(5000) }],
    [
      {
        ...buildCommonFields('ActiveCaloriesBurned'),
        energy: { value: 62.5, unit: 'kilocalories' },
      },
    ],
    [{ ...buildCommonFields('ElevationGained'), elevation: toMeters(30) }],
    [
      {
        ...buildCommonFields('Speed'),
        samples: [
          { time: START_TIME, speed: { value: 4, unit: 'metersPerSecond' } },
          { time: END_TIME, speed: { value: 9, unit: 'metersPerSecond' } },
        ],
      },
    ],
  ]);
});

test('fills the required fields of a point without altitude or accuracy', async () => {
  await sink.writeWorkout(
    buildTestWorkout({ points: [{ ...POINTS[0], altM: null, accuracyM: null }] }),
  );

  expect(getInsertedRecord('ExerciseSession').exerciseRoute.route).toEqual([
    {
      time: START_TIME,
      latitude: 47.26,
      longitude: 11.39,
      altitude: toMeters(0),
      horizontalAccuracy: toMeters(30),
      verticalAccuracy: toMeters(10_000),
    },
  ]);
});

test('keeps every sample of an auto-ended ride before the end time', async () => {
  const idlePoint = { ...POINTS[1], timeMs: POINTS[1].timeMs + 180_000, speedMps: 0 };
  await sink.writeWorkout(
    buildTestWorkout({ changes: { endReason: 'inactivity' }, points: [...POINTS, idlePoint] }),
  );

  const session = getInsertedRecord('ExerciseSession');
  expect(session.endTime).toBe('2027-06-15T08:16:40.001Z');
  expect(session.exerciseRoute.route.map(({ time }) => time)).toEqual([START_TIME, END_TIME]);
  expect(getInsertedRecord('Speed').samples.map(({ time }) => time)).toEqual([
    START_TIME,
    END_TIME,
  ]);
});

test("caps a speed spike at the ride's maximum", async () => {
  await sink.writeWorkout(buildTestWorkout({ points: [{ ...POINTS[0], speedMps: 20 }] }));

  expect(getInsertedRecord('Speed').samples[0].speed.value).toBe(9);
});

test('inserts no route and no speed record for a ride without points', async () => {
  await sink.writeWorkout(buildTestWorkout({ points: [] }));

  expect(getInsertedRecord('ExerciseSession')).not.toHaveProperty('exerciseRoute');
  expect(getInsertedRecord('Speed')).toBeUndefined();
});

describe('a five-hour ride', () => {
  const points = buildTrackPoints(18_000);
  points[1001].speedMps = 9;
  const endedAtMs = points[17_999].timeMs;

  beforeEach(() => sink.writeWorkout(buildTestWorkout({ changes: { endedAtMs }, points })));

  test('has at most 5,000 route points, ending at its last', () => {
    const { route } = getInsertedRecord('ExerciseSession').exerciseRoute;
    expect(route.length).toBeLessThanOrEqual(5000);
    expect(Date.parse(route.at(-1).time)).toBe(endedAtMs);
  });

  test('has at most 5,000 speed samples, including its fastest', () => {
    const { samples } = getInsertedRecord('Speed');
    expect(samples.length).toBeLessThanOrEqual(5000);
    expect(Math.max(...samples.map(({ speed }) => speed.value))).toBe(9);
  });
});

test('inserts only the permitted records', async () => {
  library.getGrantedPermissions.mockResolvedValue(
    toWritePermissions('ExerciseSession', 'Distance'),
  );
  const { deniedParts } = await sink.getPermissions();
  await sink.writeWorkout(buildTestWorkout({ deniedParts }));

  expect(getInsertedRecords()).toEqual([
    { ...buildCommonFields('ExerciseSession'), exerciseType: 60, title: 'Morning ride' },
    { ...buildCommonFields('Distance'), distance: toMeters(5000) },
  ]);
});

test('requests write access only', async () => {
  await sink.requestPermissions();

  expect(library.requestPermission).toHaveBeenCalledWith(
    toWritePermissions(
      'ExerciseSession',
      'Distance',
      'ActiveCaloriesBurned',
      'ElevationGained',
      'Speed',
      'ExerciseRoute',
    ),
  );
});

test('is unavailable, without initializing, when Health Connect is not installed', async () => {
  library.getSdkStatus.mockResolvedValue(HealthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE);

  await expect(sink.getPermissions()).resolves.toMatchObject({ isAvailable: false });
  expect(library.initialize).not.toHaveBeenCalled();
});
