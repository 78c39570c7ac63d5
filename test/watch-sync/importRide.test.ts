import { pairBoard } from '../../dev/pairBoard';
import swiftPayload from '../fixtures/watch-payload.json';
import { createLoggingApp } from '../health/healthSupport';
import { createTestApp } from '../support/createTestApp';
import { buildPayload, deliverFile, sendRide } from './watchSupport';

async function importSwiftPayload(app) {
  await deliverFile(app, JSON.stringify(swiftPayload));
  return app.services.rides.getRide(swiftPayload.id);
}

test('saves the payload that the Swift core encodes, with statistics from its fixes', async () => {
  const ride = await importSwiftPayload(await createTestApp());

  expect(ride).toMatchObject({
    state: 'saved',
    startSource: 'watch',
    startedAtMs: swiftPayload.startedAtMs,
    utcOffsetMin: 120,
    durationSec: 10,
    distanceM: expect.closeTo(89, 0),
    maxSpeedMps: 11,
  });
});

test('sets no discard reason for a short ride that the rider saved on the watch', async () => {
  const ride = await importSwiftPayload(await createTestApp());

  expect(ride.discardReason).toBeNull();
});

test('stores the pack and its use per mode', async () => {
  const ride = await importSwiftPayload(await createTestApp());

  expect(ride).toMatchObject({
    batterySerial: '00000A2A',
    batteryType: 'Extended',
    startBatteryPct: 82,
    endBatteryPct: 81,
    modeUsage: [{ mode: 'Eco', distanceM: expect.closeTo(89, 0), batteryUsedPct: 1 }],
  });
});

test('links the paired board by serial', async () => {
  const app = await createTestApp();
  await pairBoard(app, { serial: '69A10A2A' });
  const ride = await importSwiftPayload(app);

  expect(ride.boardId).toBe(app.services.board.store.getState().board.id);
});

test('keeps the serial of a board that the phone has not paired', async () => {
  const app = await createTestApp();
  await pairBoard(app, { serial: '11111111' });
  const ride = await importSwiftPayload(app);

  expect(ride).toMatchObject({ boardId: null, boardSerial: '69A10A2A' });
});

test('saves a ride without fixes or a board', async () => {
  const app = await createTestApp();
  const { id } = await sendRide(app, { ...buildPayload(), fixes: [], boardReadings: [] });

  expect(app.services.rides.getRide(id)).toMatchObject({ distanceM: 0, boardSerial: null });
});

test('ignores board readings after the end of a recovered ride', async () => {
  const app = await createTestApp();
  const payload = buildPayload({ durationSec: 120 });
  await sendRide(app, { ...payload, endedAtMs: payload.startedAtMs + 40_000 });

  expect(app.services.rides.getRide(payload.id).endBatteryPct).toBe(89);
});

test('writes one workout when health logging is on', async () => {
  const app = await createLoggingApp();
  const { id } = await sendRide(app);

  expect(app.fakes.healthSink.getWriteCount()).toBe(1);
  expect(app.services.rides.getRide(id).healthStatus).toBe('synced');
});

test('writes no workout when health logging is off', async () => {
  const app = await createTestApp();
  const { id } = await sendRide(app);

  expect(app.services.rides.getRide(id).healthStatus).toBe('off');
});
