import { pairBoard } from '../../dev/pairBoard';
import { CHARACTERISTIC_UUIDS } from '../../src/board/protocol/uuids';
import { createTestApp } from '../support/createTestApp';
import { createPairedApp, getBoardState } from './boardSupport';

test('reads the state of the board on connection', async () => {
  const app = await createPairedApp({
    batteryPct: 64,
    mode: 'Expert',
    modeCount: 4,
    lightsOn: true,
  });

  expect(getBoardState(app)).toMatchObject({
    connection: 'connected',
    batteryPct: 64,
    mode: 'Expert',
    modeCount: 4,
    lightsOn: true,
    isCharging: false,
  });
});

test('follows notifications', async () => {
  const app = await createPairedApp();
  app.fakes.boardLink.board.update({ batteryPct: 50, mode: 'Pro', isCharging: true });

  expect(getBoardState(app)).toMatchObject({ batteryPct: 50, mode: 'Pro', isCharging: true });
});

test('replaces an out-of-range notification with unknown', async () => {
  const app = await createPairedApp();
  app.fakes.boardLink.board.update({ rawValues: { batteryLevel: Uint8Array.of(255) } });

  expect(getBoardState(app).batteryPct).toBeNull();
});

test('connects to a board that exposes no known characteristic', async () => {
  const rawValues = Object.fromEntries(
    Object.keys(CHARACTERISTIC_UUIDS).map((name) => [name, null]),
  );
  const app = await createPairedApp({ rawValues });

  expect(getBoardState(app)).toMatchObject({
    connection: 'connected',
    batteryPct: null,
    board: { model: null, serial: null, batteryType: 'Standard', odometerKm: null },
  });
});

test('identifies the pack although one read of its serial fails', async () => {
  const app = await createTestApp();
  let readCount = 0;
  app.fakes.boardLink.setConditions({
    shouldFail: ({ uuid }) => uuid === CHARACTERISTIC_UUIDS.batterySerial && ++readCount === 1,
  });
  await pairBoard(app);

  expect(getBoardState(app).board.batterySerial).toBe('5C20B7E4');
});

test('treats an unreadable characteristic as an unknown value', async () => {
  const app = await createTestApp();
  app.fakes.boardLink.setConditions({
    shouldFail: ({ type, uuid }) => type === 'read' && uuid === CHARACTERISTIC_UUIDS.odometer,
  });
  await pairBoard(app);

  expect(getBoardState(app)).toMatchObject({ batteryPct: 82, odometerKm: null });
});

test('shows no battery level whose notifications failed, since it would go stale', async () => {
  const app = await createTestApp();
  app.fakes.boardLink.setConditions({ shouldFail: ({ type }) => type === 'subscribe' });
  await pairBoard(app);

  expect(getBoardState(app).batteryPct).toBeNull();
});

test('retries the read that starts bonding', async () => {
  const app = await createTestApp();
  let readCount = 0;
  app.fakes.boardLink.setConditions({
    shouldFail: ({ type }) => type === 'read' && ++readCount <= 2,
  });
  await pairBoard(app);

  expect(getBoardState(app).board.model).toBe('Stealth');
});

test('issues one GATT operation at a time', async () => {
  const app = await createPairedApp();
  const { operations } = app.fakes.boardLink;
  operations.length = 0;
  app.fakes.boardLink.setConditions({ latencyMs: 100 });
  app.services.board.setMode('Pro');
  app.services.board.setLights(true);
  await app.fakes.time.advanceAsync(2_000);

  const offsetsMs = operations.map(({ timeMs }) => timeMs - operations[0].timeMs);
  expect(offsetsMs).toEqual([0, 100, 200, 300, 400]);
});

test('runs no timer while connected and idle', async () => {
  const app = await createPairedApp();

  expect(app.getTimerCount()).toBe(0);
});
