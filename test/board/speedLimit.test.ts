import { flushPromises } from '../../dev/fakes/fakeTime';
import { CHARACTERISTIC_UUIDS } from '../../src/board/protocol/uuids';
import { createPairedApp, getBoardState, listOperations, setMode } from './boardSupport';

const NO_SPEED = { rawValues: { speed: null } };

async function recordAtSpeed(app, speedMps) {
  await app.services.location.requestAccess();
  app.services.recorder.startRide();
  await flushPromises();
  app.fakes.locationSource.emitFixes({ distanceM: 10 * speedMps, speedMps });
}

test('refuses a mode change above 1 m/s', async () => {
  const app = await createPairedApp({ speedMps: 1.01 });
  await setMode(app, 'Pro');

  expect(getBoardState(app)).toMatchObject({ mode: 'Eco', commandFailure: 'moving' });
});

test('refuses a mode change while rolling in reverse', async () => {
  const app = await createPairedApp({ speedMps: -3 });
  await setMode(app, 'Pro');

  expect(getBoardState(app)).toMatchObject({ mode: 'Eco', commandFailure: 'moving' });
});

test('allows a mode change when the notification of the stop was missed', async () => {
  const app = await createPairedApp({ speedMps: 6, isNotifying: false });
  app.fakes.boardLink.board.setSpeedMps(0);
  await setMode(app, 'Pro');

  expect(getBoardState(app).mode).toBe('Pro');
});

test('allows a mode change at 1 m/s', async () => {
  const app = await createPairedApp({ speedMps: 1 });
  await setMode(app, 'Pro');

  expect(getBoardState(app).mode).toBe('Pro');
});

test('refuses a mode change when a speed notification was missed', async () => {
  const app = await createPairedApp({ isNotifying: false });
  app.fakes.boardLink.board.setSpeedMps(6);
  await setMode(app, 'Pro');

  expect(getBoardState(app)).toMatchObject({ mode: 'Eco', commandFailure: 'moving' });
});

test('writes no mode when the speed read fails', async () => {
  const app = await createPairedApp();
  app.fakes.boardLink.setConditions({
    shouldFail: ({ uuid }) => uuid === CHARACTERISTIC_UUIDS.speed,
  });
  await setMode(app, 'Pro');

  expect(listOperations(app, 'write')).toEqual([]);
});

test('switches the lights at any speed', async () => {
  const app = await createPairedApp({ speedMps: 8 });
  app.services.board.setLights(true);
  await flushPromises();

  expect(getBoardState(app).lightsOn).toBe(true);
});

test('prefers the board speed to the GPS speed', async () => {
  const app = await createPairedApp({ speedMps: 0 });
  await recordAtSpeed(app, 3);
  await setMode(app, 'Pro');

  expect(getBoardState(app).mode).toBe('Pro');
});

test('uses a recent GPS speed when the board reports none', async () => {
  const app = await createPairedApp(NO_SPEED);
  await recordAtSpeed(app, 3);
  await app.fakes.time.advanceAsync(4_000);
  await setMode(app, 'Pro');

  expect(getBoardState(app)).toMatchObject({ mode: 'Eco', commandFailure: 'moving' });
});

test('ignores a GPS speed that is 5 s old', async () => {
  const app = await createPairedApp(NO_SPEED);
  await recordAtSpeed(app, 3);
  await app.fakes.time.advanceAsync(5_000);
  await setMode(app, 'Pro');

  expect(getBoardState(app).mode).toBe('Pro');
});
