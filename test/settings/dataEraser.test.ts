import { sql } from 'drizzle-orm';

import { pairBoard } from '../../dev/pairBoard';
import { firedAlerts } from '../../src/db/schema/firedAlerts';
import { buildRide, buildTrackPoints } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';
import { buildEntry, exportRide, importFile } from '../transfer/transferSupport';

async function createAppWithRide(options) {
  const app = await createTestApp(options);
  app.services.rides.insertRide(buildRide(), buildTrackPoints(100));
  return app;
}

function listNonEmptyTables({ database }) {
  return ['rides', 'track_points', 'boards', 'settings'].filter(
    (table) => database.all(sql`SELECT 1 FROM ${sql.identifier(table)}`).length > 0,
  );
}

test('empties the rides, track points, boards and settings', async () => {
  const app = await createAppWithRide();
  await pairBoard(app);
  expect(listNonEmptyTables(app)).toHaveLength(4);

  await app.services.eraser.deleteAllData();

  expect(listNonEmptyTables(app)).toEqual([]);
});

test('leaves no deleted row readable in the database file', async () => {
  const app = await createTestApp();
  for (let index = 0; index < 50; index += 1) {
    app.services.rides.insertRide(buildRide({ id: `ride-${index}`, notes: 'Home address' }), []);
  }

  await app.services.eraser.deleteAllData();

  expect(Buffer.from(app.sqlite.export()).includes('Home address')).toBe(false);
});

test('leaves no row that refers to a deleted ride', async () => {
  const { services, database } = await createAppWithRide();
  database.insert(firedAlerts).values({ rideId: 'ride-1', alertKey: 'lowBattery' }).run();

  await services.eraser.deleteAllData();

  expect(database.all(sql`PRAGMA foreign_key_check`)).toEqual([]);
});

test.each([
  ['succeeds', false],
  ['fails', true],
])('keeps foreign keys and secure deletion on after it %s', async (_, isStorageFailing) => {
  const app = await createAppWithRide();
  app.setIsStorageFailing(isStorageFailing);

  await Promise.allSettled([app.services.eraser.deleteAllData()]);

  expect(app.database.all(sql`SELECT * FROM pragma_foreign_keys, pragma_secure_delete`)).toEqual([
    { foreign_keys: 1, secure_delete: 1 },
  ]);
});

test('clears the tile cache', async () => {
  const { services, fakes } = await createTestApp();

  await services.eraser.deleteAllData();

  expect(fakes.tileCache.getClearCount()).toBe(1);
});

test('deletes export files', async () => {
  const app = await createAppWithRide();
  await exportRide(app, 'ride-1', 'json');

  await app.services.eraser.deleteAllData();

  expect(app.fakes.fileSystem.listExportFileNames()).toEqual([]);
});

test('deletes the watch files that have not been imported', async () => {
  const { services, fakes } = await createTestApp();
  fakes.watchLink.suspendCall('readInboxFile');
  fakes.watchLink.deliverFile('{}');

  await services.eraser.deleteAllData();

  expect(fakes.watchLink.listInboxFiles()).toEqual([]);
});

test('ends a connection and stores nothing from the board afterwards', async () => {
  const app = await createTestApp();
  await pairBoard(app);

  await app.services.eraser.deleteAllData();
  app.fakes.boardLink.board.update({ batteryPct: 40 });
  await app.fakes.time.advanceAsync(60_000);

  expect(app.services.board.store.getState().connection).toBe('disconnected');
  expect(listNonEmptyTables(app)).toEqual([]);
});

test('drops the ride in progress and stops GPS', async () => {
  const app = await createTestApp({ settings: { autoStart: true } });
  const { locationSource, time } = app.fakes;
  await app.services.location.requestAccess();
  app.services.recorder.startRide();
  await time.advanceAsync(0);
  locationSource.emitFixes({ distanceM: 125, speedMps: 5 });
  expect(listNonEmptyTables(app)).toContain('track_points');

  await app.services.eraser.deleteAllData();
  locationSource.emitFixes({ distanceM: 125, speedMps: 5 });
  await time.advanceAsync(0);

  expect(locationSource.isRunning()).toBe(false);
  expect(listNonEmptyTables(app)).toEqual([]);
});

test.each([
  ['all rides', (transfer) => transfer.exportAllRides()],
  ['one ride', (transfer) => transfer.exportRide('ride-1', 'gpx')],
])('stops an export of %s before the share sheet', async (_, startExport) => {
  const { services, fakes } = await createAppWithRide();
  fakes.fileSystem.setLatencyMs(10);
  void startExport(services.transfer);
  await fakes.time.advanceAsync(10);

  await services.eraser.deleteAllData();
  await fakes.time.advanceAsync(1000);

  expect(fakes.fileSystem.sharedFiles).toEqual([]);
});

test('stops an import before its next ride and shows no result', async () => {
  const app = await createTestApp();
  const entries = ['first', 'second'].map((id) => buildEntry({ id }, buildTrackPoints(250)));
  app.fakes.fileSystem.setLatencyMs(10);
  void importFile(app, entries);
  await app.fakes.time.advanceAsync(20);
  expect(listNonEmptyTables(app)).toContain('rides');

  await app.services.eraser.deleteAllData();
  await app.fakes.time.advanceAsync(1000);

  expect(listNonEmptyTables(app)).toEqual([]);
  expect(app.services.transfer.store.getState()).toEqual({ phase: 'idle' });
});

test('rejects, and still deletes the rides, when the tile cache cannot be cleared', async () => {
  const tileCache = { clear: () => Promise.reject(new Error('Cache is locked')) };
  const app = await createAppWithRide({ device: { tileCache } });

  await expect(app.services.eraser.deleteAllData()).rejects.toThrow('Cache is locked');

  expect(listNonEmptyTables(app)).toEqual([]);
});
