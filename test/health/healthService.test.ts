import { flushPromises } from '../../dev/fakes/fakeTime';
import { returnToForeground } from '../../dev/returnToForeground';
import { buildRide, buildTrackPoints } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';
import {
  createLoggingApp,
  FIVE_DAY_RIDE,
  getRide,
  retryWorkout,
  insertAndSaveRide,
} from './healthSupport';

describe('saving a ride', () => {
  test('writes a workout with its figures and route', async () => {
    const app = await createLoggingApp();
    await insertAndSaveRide(app);

    expect(app.fakes.healthSink.getWorkouts()).toMatchObject([
      {
        rideId: 'ride-1',
        distanceM: 5000,
        energyKcal: 62.5,
        elevGainM: 30,
        speed: { avgSpeedMps: 5, maxSpeedMps: 9 },
        route: buildTrackPoints(3),
      },
    ]);
  });

  test('stores the status and the workout ID', async () => {
    const app = await createLoggingApp();
    await insertAndSaveRide(app);

    expect(getRide(app)).toMatchObject({
      healthStatus: 'synced',
      healthWorkoutId: 'workout-ride-1',
    });
  });

  test('writes each of two rides saved together once', async () => {
    const app = await createLoggingApp();
    await Promise.all([insertAndSaveRide(app), insertAndSaveRide(app, { id: 'ride-2' })]);

    expect(app.fakes.healthSink.getWorkouts()).toHaveLength(2);
    expect(app.fakes.healthSink.getWriteCount()).toBe(2);
  });

  test('shows no permission prompt', async () => {
    const app = await createTestApp({ settings: { healthOn: true } });
    await insertAndSaveRide(app);

    expect(app.fakes.healthSink.getRequestCount()).toBe(0);
  });
});

test('a ride that spans more than 24 hours never reaches the health store', async () => {
  const app = await createLoggingApp();
  await insertAndSaveRide(app, FIVE_DAY_RIDE);

  expect(app.fakes.healthSink.getWriteCount()).toBe(0);
  expect(getRide(app).healthStatus).toBe('failed');
});

describe('with logging off', () => {
  test('nothing is written or requested', async () => {
    const app = await createTestApp();
    app.fakes.healthSink.setAccess('granted');
    await insertAndSaveRide(app);
    await returnToForeground(app);
    await retryWorkout(app);

    expect(getRide(app).healthStatus).toBe('off');
    expect(app.fakes.healthSink.getWriteCount()).toBe(0);
    expect(app.fakes.healthSink.getRequestCount()).toBe(0);
  });

  test('a ride that was still pending is not written', async () => {
    const app = await createLoggingApp();
    app.fakes.healthSink.setIsLocked(true);
    await insertAndSaveRide(app);
    app.fakes.healthSink.setIsLocked(false);
    app.services.settings.updateSettings({ healthOn: false });
    await returnToForeground(app);

    expect(getRide(app).healthStatus).toBe('off');
    expect(app.fakes.healthSink.getWriteCount()).toBe(0);
  });

  test('switching it on does not write earlier rides', async () => {
    const app = await createTestApp();
    await insertAndSaveRide(app);
    await app.services.health.enableLogging();
    await returnToForeground(app);

    expect(app.fakes.healthSink.getWriteCount()).toBe(0);
  });
});

describe('permission', () => {
  test.each(['granted', 'partial', 'denied', 'unavailable'] as const)(
    'is reported as %s after the request',
    async (access) => {
      const app = await createLoggingApp(access);

      expect(app.services.health.store.getState().access).toBe(access);
    },
  );

  test('is not requested, and logging stays off, without a health store', async () => {
    const app = await createLoggingApp('unavailable');

    expect(app.fakes.healthSink.getRequestCount()).toBe(0);
    expect(app.services.settings.store.getState().healthOn).toBe(false);
  });

  test('given in the system settings writes the denied rides on return', async () => {
    const app = await createLoggingApp('denied');
    await insertAndSaveRide(app);
    expect(getRide(app).healthStatus).toBe('denied');

    app.fakes.healthSink.setAccess('granted');
    await returnToForeground(app);

    expect(getRide(app).healthStatus).toBe('synced');
  });

  test('for some parts writes those and records the omissions', async () => {
    const app = await createLoggingApp('partial');
    await insertAndSaveRide(app);

    expect(app.fakes.healthSink.getWorkouts()).toMatchObject([
      { distanceM: 5000, energyKcal: null, route: null },
    ]);
    expect(getRide(app)).toMatchObject({
      healthStatus: 'synced',
      healthOmissions: ['energy', 'route'],
    });
  });

  test('for the omitted parts lets a retry complete the same workout', async () => {
    const app = await createLoggingApp('partial');
    await insertAndSaveRide(app);
    app.fakes.healthSink.setAccess('granted');
    await retryWorkout(app);

    expect(app.fakes.healthSink.getWorkouts()).toMatchObject([{ energyKcal: 62.5 }]);
    expect(getRide(app).healthOmissions).toEqual([]);
  });
});

describe('an interrupted write', () => {
  test('is marked failed and succeeds on retry', async () => {
    const app = await createLoggingApp();
    app.fakes.healthSink.setIsFailing(true);
    await insertAndSaveRide(app);
    expect(getRide(app).healthStatus).toBe('failed');

    app.fakes.healthSink.setIsFailing(false);
    await retryWorkout(app);

    expect(getRide(app).healthStatus).toBe('synced');
  });

  test('stays pending while the phone is locked and resumes at the next foreground', async () => {
    const app = await createLoggingApp();
    app.fakes.healthSink.setIsLocked(true);
    await insertAndSaveRide(app);
    expect(getRide(app).healthStatus).toBe('pending');

    app.fakes.healthSink.setIsLocked(false);
    await returnToForeground(app);

    expect(getRide(app).healthStatus).toBe('synced');
  });

  test('leaves one workout when the process dies before the status is stored', async () => {
    const app = await createLoggingApp();
    app.fakes.healthSink.setWriteDelayMs(1000);
    await insertAndSaveRide(app);
    await app.relaunch();
    await app.fakes.time.advanceAsync(1000);

    expect(app.fakes.healthSink.getWriteCount()).toBe(2);
    expect(app.fakes.healthSink.getWorkouts()).toHaveLength(1);
    expect(getRide(app).healthStatus).toBe('synced');
  });

  test('is repeated at the next foreground when its status could not be stored', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await createLoggingApp();
    app.fakes.healthSink.setWriteDelayMs(1000);
    await insertAndSaveRide(app);
    app.setIsStorageFailing(true);
    await app.fakes.time.advanceAsync(5000);
    expect(getRide(app).healthStatus).toBe('pending');

    app.setIsStorageFailing(false);
    await returnToForeground(app);
    await app.fakes.time.advanceAsync(1000);

    expect(getRide(app).healthStatus).toBe('synced');
    warn.mockRestore();
  });
});

describe('deleting a ride', () => {
  test('during its write does not restore it or block the next ride', async () => {
    const app = await createLoggingApp();
    app.fakes.healthSink.setWriteDelayMs(1000);
    await insertAndSaveRide(app);
    await insertAndSaveRide(app, { id: 'ride-2' });
    app.services.rides.deleteRide('ride-1');
    await app.fakes.time.advanceAsync(2000);

    expect(getRide(app)).toBeUndefined();
    expect(getRide(app, 'ride-2').healthStatus).toBe('synced');
  });

  test('before its write has begun writes nothing', async () => {
    const app = await createLoggingApp();
    app.services.rides.insertRide(buildRide({ healthStatus: 'pending' }), []);
    app.services.rides.deleteRide('ride-1');
    await flushPromises();

    expect(app.fakes.healthSink.getWriteCount()).toBe(0);
  });

  test('keeps its workout', async () => {
    const app = await createLoggingApp();
    await insertAndSaveRide(app);
    app.services.rides.deleteRide('ride-1');
    await flushPromises();

    expect(app.fakes.healthSink.getWorkouts()).toHaveLength(1);
  });
});
