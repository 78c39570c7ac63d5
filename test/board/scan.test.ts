import { REMOTE_ADVERTISEMENT } from '../../dev/fakes/fakeBoardLink';
import { V1_SERVICE_UUID } from '../../src/board/protocol/uuids';
import { createTestApp } from '../support/createTestApp';
import { createPairedApp, getBoardState } from './boardSupport';

const HEART_RATE_SERVICE_UUID = '0000180d-0000-1000-8000-00805f9b34fb';

async function createScanningApp(boardState = {}) {
  const app = await createTestApp();
  app.fakes.boardLink.board.update(boardState);
  await app.services.board.requestAccess();
  app.services.board.startScan();
  await app.fakes.time.advanceAsync(1_000);
  return app;
}

const getScanState = (app) => app.services.board.scanStore.getState();

const pairFirstResult = (app) => app.services.board.pairBoard(getScanState(app).results[0].bleId);

test('identifies a board by its service, whatever its name', async () => {
  const app = await createScanningApp({ name: 'Delta Flyer II' });

  expect(getScanState(app).results).toMatchObject([{ name: 'Delta Flyer II', kind: 'board' }]);
});

test('lists related peripherals as unsupported and omits unrelated ones', async () => {
  const app = await createScanningApp({ isPoweredOn: false });
  app.fakes.boardLink.setOtherPeripherals([
    REMOTE_ADVERTISEMENT,
    { ...REMOTE_ADVERTISEMENT, bleId: 'v1', serviceUuids: [V1_SERVICE_UUID] },
    { ...REMOTE_ADVERTISEMENT, bleId: 'strap', serviceUuids: [HEART_RATE_SERVICE_UUID] },
  ]);
  await app.fakes.time.advanceAsync(1_000);

  expect(getScanState(app).results.map(({ kind }) => kind)).toEqual(['remote', 'unsupported']);
});

test('updates the signal level', async () => {
  const app = await createScanningApp();
  app.fakes.boardLink.setSignalStrength(-90);
  await app.fakes.time.advanceAsync(1_000);

  expect(getScanState(app).results).toMatchObject([{ signalLevel: 1 }]);
});

test('publishes nothing for a packet that changes no displayed field', async () => {
  const app = await createScanningApp();
  const previousState = getScanState(app);
  app.fakes.boardLink.setSignalStrength(-56);
  await app.fakes.time.advanceAsync(1_000);

  expect(getScanState(app)).toBe(previousState);
});

test.each([
  [19_999, 'searching'],
  [20_000, 'finished'],
])('after %i ms the status is %s', async (elapsedMs, expectedStatus) => {
  const app = await createScanningApp();
  await app.fakes.time.advanceAsync(elapsedMs - 1_000);

  expect(getScanState(app).status).toBe(expectedStatus);
});

test('reports a scan error', async () => {
  const app = await createScanningApp();
  app.fakes.boardLink.setAccess('off');
  await app.fakes.time.advanceAsync(1_000);

  expect(getScanState(app).status).toBe('error');
});

test('leaves no scan or timer running after stopScan', async () => {
  const app = await createScanningApp();
  app.services.board.stopScan();

  expect(app.fakes.time.getTimerCount()).toBe(0);
});

test('marks a Rev as unsupported once it is identified, also in later scans', async () => {
  const app = await createScanningApp({ model: 'Rev' });
  await pairFirstResult(app);
  app.services.board.startScan();
  await app.fakes.time.advanceAsync(1_000);

  expect(getScanState(app).results).toMatchObject([{ kind: 'unsupported' }]);
});

test.each([
  ['unsupported', (app) => app.fakes.boardLink.board.update({ model: 'Rev' })],
  [
    'connection',
    (app) => app.fakes.boardLink.setConditions({ shouldFail: ({ type }) => type === 'read' }),
  ],
  ['storage', (app) => app.setIsStorageFailing(true)],
])('pairs no board after a failure of kind %s', async (failure, causeFailure) => {
  const app = await createScanningApp();
  causeFailure(app);
  await pairFirstResult(app);

  expect(getScanState(app).pairing.failure).toBe(failure);
  expect(getBoardState(app)).toMatchObject({ board: null, connection: 'disconnected' });
});

test('cancels an unfinished pairing on stopScan', async () => {
  const app = await createScanningApp();
  app.fakes.boardLink.setConditions({ latencyMs: 100 });
  void pairFirstResult(app);
  await app.fakes.time.advanceAsync(500);
  app.services.board.stopScan();
  await app.fakes.time.advanceAsync(10_000);

  expect(getBoardState(app)).toMatchObject({ board: null, connection: 'disconnected' });
});

test('returns to the paired board after a scan without a choice', async () => {
  const app = await createPairedApp();
  app.services.board.startScan();
  app.services.board.stopScan();
  await app.fakes.time.advanceAsync(0);

  expect(getBoardState(app).connection).toBe('connected');
});
