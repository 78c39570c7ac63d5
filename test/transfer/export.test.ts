import { flushPromises } from '../../dev/fakes/fakeTime';
import { buildRide, buildTrackPoints } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';
import { exportAllRides, exportRide } from './transferSupport';

const MARKUP_NAME = '</name>&"../x';

async function createAppWithRide(changes = {}, points = buildTrackPoints(3)) {
  const app = await createTestApp();
  app.services.rides.insertRide(buildRide(changes), points);
  return app;
}

async function exportJson(app) {
  return JSON.parse((await exportRide(app, 'ride-1', 'json')).text);
}

describe('one ride as JSON', () => {
  test('has the basic ride fields, with times in ISO 8601 UTC', async () => {
    const app = await createAppWithRide({ name: 'River loop', utcOffsetMin: 120 });

    expect((await exportJson(app)).ride).toMatchObject({
      id: 'ride-1',
      boardId: null,
      name: 'River loop',
      notes: '',
      startedAt: '2027-06-15T08:00:00.000Z',
      endedAt: '2027-06-15T08:16:40.000Z',
      movingSec: 1000,
      distanceM: 5000,
      elevGainM: 30,
      maxSpeedMps: 9,
      avgSpeedMps: 5,
      kcal: 62.5,
      startSource: 'manual',
      startBatteryPct: null,
      endBatteryPct: null,
      healthStatus: 'off',
      healthWorkoutId: null,
    });
  });

  test('has exactly five keys in a point', async () => {
    const app = await createAppWithRide({}, buildTrackPoints(1));

    expect((await exportJson(app)).points).toEqual([
      { t: '2027-06-15T08:00:00.000Z', lat: 47.26, lon: 11.39, altM: 600, speedMps: 5 },
    ]);
  });

  test('stays in SI when the units are imperial', async () => {
    const app = await createAppWithRide();
    app.services.settings.updateSettings({ units: 'imperial' });

    const { ride } = await exportJson(app);

    expect(ride).toMatchObject({ distanceM: 5000, maxSpeedMps: 9, elevGainM: 30 });
  });

  test.each([0, 1000, 2001])('holds each of %i points once', async (pointCount) => {
    const points = buildTrackPoints(pointCount);
    const app = await createAppWithRide({}, points);

    const exportedTimesMs = (await exportJson(app)).points.map(({ t }) => Date.parse(t));

    expect(exportedTimesMs).toEqual(points.map(({ timeMs }) => timeMs));
  });

  test('keeps markup in a name as text', async () => {
    const app = await createAppWithRide({ name: MARKUP_NAME });

    expect((await exportJson(app)).ride.name).toBe(MARKUP_NAME);
  });

  test('rejects and leaves no file when a write fails', async () => {
    const app = await createAppWithRide();
    app.fakes.fileSystem.setIsFailing(true);

    await expect(app.services.transfer.exportRide('ride-1', 'json')).rejects.toThrow();
    expect(app.fakes.fileSystem.listExportFileNames()).toEqual([]);
  });
});

describe('the file name', () => {
  test.each([
    ['River loop', '2027-06-15-river-loop.json'],
    [MARKUP_NAME, '2027-06-15-name-x.json'],
    ['Höttinger Straße', '2027-06-15-höttinger-straße.json'],
    ['🛹 ...', '2027-06-15-ride.json'],
    ['道'.repeat(60), `2027-06-15-${'道'.repeat(40)}.json`],
  ])('of a ride named %s is %s', async (name, expected) => {
    const app = await createAppWithRide({ name });

    expect((await exportRide(app, 'ride-1', 'json')).fileName).toBe(expected);
  });

  test('has the local date of the ride', async () => {
    const app = await createAppWithRide({ name: 'Late', utcOffsetMin: -600 });

    expect((await exportRide(app, 'ride-1', 'gpx')).fileName).toBe('2027-06-14-late.gpx');
  });
});

describe('all rides', () => {
  async function createAppWithRides(rideCount) {
    const app = await createTestApp();
    for (let index = 0; index < rideCount; index += 1) {
      const ride = buildRide({ id: `ride-${index}`, startedAtMs: index * 86_400_000 });
      app.services.rides.insertRide(ride, buildTrackPoints(3, ride.startedAtMs));
    }
    return app;
  }

  /** Returns once the first of four rides is written. */
  async function startSlowExport() {
    const app = await createAppWithRides(4);
    app.fakes.fileSystem.setLatencyMs(10);
    void app.services.transfer.exportAllRides();
    await app.fakes.time.advanceAsync(50);
    return app;
  }

  const parseRideIds = (file) => JSON.parse(file.text).map(({ ride }) => ride.id);

  test('form an array of the single-ride objects, oldest first', async () => {
    const app = await createAppWithRides(2);
    const first = await exportRide(app, 'ride-0', 'json');
    const second = await exportRide(app, 'ride-1', 'json');

    const { text } = await exportAllRides(app);

    expect(JSON.parse(text)).toEqual([JSON.parse(first.text), JSON.parse(second.text)]);
  });

  test('include a ride to review and exclude the ride in progress', async () => {
    const app = await createAppWithRide({ id: 'to-review', state: 'ended' });
    app.services.rides.insertRide(buildRide({ id: 'in-progress', state: 'recording' }), []);

    expect(parseRideIds(await exportAllRides(app))).toEqual(['to-review']);
  });

  test('exclude a ride that is deleted during the export', async () => {
    const { services, fakes } = await startSlowExport();

    services.rides.deleteRide('ride-3');
    await fakes.time.advanceAsync(1000);

    expect(parseRideIds(fakes.fileSystem.sharedFiles[0])).toEqual(['ride-0', 'ride-1', 'ride-2']);
  });

  test('share nothing when there is no ride', async () => {
    expect(await exportAllRides(await createTestApp())).toBeUndefined();
  });

  test('report progress', async () => {
    const { services } = await startSlowExport();

    expect(services.transfer.store.getState()).toEqual({ phase: 'exporting', progressPct: 25 });
  });

  test('are exported once when the action is repeated', async () => {
    const { services, fakes } = await startSlowExport();

    void services.transfer.exportAllRides();
    await fakes.time.advanceAsync(1000);

    expect(fakes.fileSystem.sharedFiles).toHaveLength(1);
  });

  test('store the time of the export', async () => {
    const app = await createAppWithRides(1);

    await exportAllRides(app);

    expect(app.services.settings.store.getState().lastExportAtMs).toBe(app.fakes.time.getNowMs());
  });

  test('leave no file and no export time after a cancellation', async () => {
    const { services, fakes } = await startSlowExport();

    services.transfer.cancelTransfer();
    await fakes.time.advanceAsync(1000);

    expect(fakes.fileSystem.sharedFiles).toEqual([]);
    expect(fakes.fileSystem.listExportFileNames()).toEqual([]);
    expect(services.settings.store.getState().lastExportAtMs).toBeNull();
  });

  test('report a failed write and share no partial file', async () => {
    const { services, fakes } = await startSlowExport();

    fakes.fileSystem.setIsFailing(true);
    await fakes.time.advanceAsync(1000);

    expect(services.transfer.store.getState()).toEqual({ phase: 'exportFailed' });
    expect(fakes.fileSystem.sharedFiles).toEqual([]);
  });

  test('reach the share sheet only once the app is in the foreground', async () => {
    const { fakes } = await startSlowExport();
    fakes.lifecycle.setIsForeground(false);
    await fakes.time.advanceAsync(1000);
    expect(fakes.fileSystem.sharedFiles).toHaveLength(0);

    fakes.lifecycle.setIsForeground(true);
    await flushPromises();

    expect(fakes.fileSystem.sharedFiles).toHaveLength(1);
  });
});

test('deletes export files at the next launch', async () => {
  const app = await createAppWithRide();
  await exportRide(app, 'ride-1', 'json');
  expect(app.fakes.fileSystem.listExportFileNames()).toHaveLength(1);

  await app.relaunch();

  expect(app.fakes.fileSystem.listExportFileNames()).toEqual([]);
});
