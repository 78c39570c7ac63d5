import { pairBoard } from '../../dev/pairBoard';
import { buildRide } from '../support/buildRide';
import {
  createAppWithBoard,
  saveRide,
  startRide,
  travelDistance,
  updateBoard,
} from '../support/rideWithBoard';

const TABLE_ESTIMATE = { baseRangeM: 22_000, rideCount: 0 };

/** Stores three rides on the paired pack that each imply a full-charge range of 12 km. */
function insertMeasuredRides({ services }, changes = {}) {
  const { serial, batterySerial, batteryType } = services.board.store.getState().board;
  for (const id of ['first', 'second', 'third']) {
    const modeUsage = [{ mode: 'Expert' as const, distanceM: 2400, batteryUsedPct: 20 }];
    const ride = buildRide({
      id,
      boardSerial: serial,
      batterySerial,
      batteryType,
      modeUsage,
      ...changes,
    });
    services.rides.insertRide(ride, []);
  }
}

function getEstimate({ services }) {
  return services.range.store.getState().estimate;
}

test('uses the table without a history', async () => {
  expect(getEstimate(await createAppWithBoard())).toEqual(TABLE_ESTIMATE);
});

test('learns from rides that were recorded with the board', async () => {
  const app = await createAppWithBoard({ batteryPct: 90 });
  for (const batteryPct of [80, 70, 60]) {
    await startRide(app);
    travelDistance(app, 1500);
    await updateBoard(app, { batteryPct });
    saveRide(app);
  }

  expect(getEstimate(app).baseRangeM).toBeCloseTo(15_000, -3);
});

test('replaces the Mini factor with the learned base', async () => {
  const app = await createAppWithBoard({ model: 'MiniX' });
  insertMeasuredRides(app);

  expect(getEstimate(app).baseRangeM).toBeCloseTo(12_000);
});

test('removes the influence of a deleted ride', async () => {
  const app = await createAppWithBoard();
  insertMeasuredRides(app);
  app.services.rides.deleteRide('first');

  expect(getEstimate(app)).toEqual(TABLE_ESTIMATE);
});

test('ignores rides that are not saved', async () => {
  const app = await createAppWithBoard();
  insertMeasuredRides(app, { state: 'ended' });

  expect(getEstimate(app)).toEqual(TABLE_ESTIMATE);
});

test('ignores rides on another pack', async () => {
  const app = await createAppWithBoard();
  insertMeasuredRides(app, { batterySerial: 'AAAAAAAA' });

  expect(getEstimate(app)).toEqual(TABLE_ESTIMATE);
});

test.each([
  ['with a battery serial', {}],
  ['without a battery serial', { rawValues: { batterySerial: null } }],
])('keeps what it learned about a pack %s when the board is forgotten', async (_, boardState) => {
  const app = await createAppWithBoard(boardState);
  insertMeasuredRides(app);
  app.services.board.forgetBoard();
  await pairBoard(app);

  expect(getEstimate(app).rideCount).toBe(3);
});

test('reports battery health only for months with measurable rides', async () => {
  const app = await createAppWithBoard();
  insertMeasuredRides(app, { startedAtMs: Date.parse('2027-04-10T10:00:00Z') });

  const { months } = app.services.range.getBatteryHealth();

  expect(months.filter(({ rangeM }) => rangeM !== null)).toEqual([
    { month: new Date('2027-04-01T00:00:00Z'), rangeM: 12_000 },
  ]);
});
