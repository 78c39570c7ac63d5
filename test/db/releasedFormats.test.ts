import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestApp } from '../support/createTestApp';
import { createAppWithImport } from '../transfer/transferSupport';
import { deliverFile } from '../watch-sync/watchSupport';

const SAVED_RIDE_ID = '00000000-0000-4000-8000-000000000002';

const EXPECTED_RIDE = {
  state: 'saved',
  name: 'Café loop',
  notes: 'Wet leaves on "the" corner.\nSlow there.',
  startedAtMs: 1813132800000,
  endedAtMs: 1813132913000,
  pauses: [{ startedAtMs: 1813132853000, endedAtMs: 1813132883000 }],
  durationSec: 83,
  movingSec: 79,
  distanceM: expect.closeTo(790),
  elevGainM: expect.closeTo(16.4),
  maxSpeedMps: 10,
  kcal: expect.closeTo(5.4),
  boardSerial: '69A10A2A',
  batterySerial: '5C20B7E4',
  startBatteryPct: 90,
  endBatteryPct: 84,
  modeUsage: [{ mode: 'Pro', distanceM: expect.closeTo(790), batteryUsedPct: 6 }],
  healthStatus: 'synced',
};

function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../fixtures/released/1.0.0', fileName));
}

function openDatabaseFixture() {
  return createTestApp({ databaseFile: readFixture('camber.db') });
}

describe.each([
  ['database', openDatabaseFixture],
  ['export', () => createAppWithImport(readFixture('export.json'))],
])('the %s of 1.0.0', (_, openFixture) => {
  test('keeps a saved ride', async () => {
    const { services } = await openFixture();

    expect(services.rides.getRide(SAVED_RIDE_ID)).toMatchObject(EXPECTED_RIDE);
  });

  test('keeps its track', async () => {
    const { services } = await openFixture();

    const points = services.rides.getTrackPoints(SAVED_RIDE_ID);

    expect(points).toHaveLength(83);
    expect(points[0]).toMatchObject({
      timeMs: 1813132801000,
      lat: 37.7694,
      lon: -122.4762,
      altM: 20,
    });
  });

  test('keeps a ride under review', async () => {
    const { services } = await openFixture();

    expect(services.rides.listRidesInStates(['ended'])).toMatchObject([{ discardReason: 'short' }]);
  });
});

test('the database of 1.0.0 keeps its board', async () => {
  const { services } = await openDatabaseFixture();

  expect(services.board.findBoardBySerial('69A10A2A')).toMatchObject({
    model: 'Stealth',
    nickname: 'Commuter',
  });
});

test('the database of 1.0.0 keeps its settings', async () => {
  const { services } = await openDatabaseFixture();

  expect(services.settings.store.getState()).toMatchObject({
    units: 'imperial',
    riderWeightKg: 82,
    autoEndMin: 5,
  });
});

test('the watch payload of 1.0.0 imports', async () => {
  const app = await createTestApp();

  await deliverFile(app, readFixture('watch-payload.json').toString());

  expect(app.services.rides.listRidesInStates(['saved'])).toMatchObject([
    { startSource: 'watch', durationSec: 10 },
  ]);
});
