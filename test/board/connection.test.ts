import { flushPromises } from '../../dev/fakes/fakeTime';
import { returnToForeground } from '../../dev/returnToForeground';
import { createTestApp } from '../support/createTestApp';
import { createPairedApp, getBoardState, listOperations } from './boardSupport';

async function createAppWithLostBoard() {
  const app = await createPairedApp();
  app.fakes.boardLink.operations.length = 0;
  app.fakes.boardLink.board.stop();
  await flushPromises();
  return app;
}

describe('permission', () => {
  test('shows no prompt before the rider asks for Bluetooth', async () => {
    const app = await createTestApp();
    await returnToForeground(app);

    expect(app.fakes.boardLink.getCurrentAccess()).toBe('undetermined');
  });

  test('reports a refusal', async () => {
    const app = await createTestApp();
    app.fakes.boardLink.setPromptResult('denied');
    await app.services.board.requestAccess();

    expect(getBoardState(app).access).toBe('denied');
  });

  test('connects when Bluetooth is switched on', async () => {
    const app = await createPairedApp();
    app.fakes.boardLink.setAccess('off');
    await app.relaunch();
    app.fakes.boardLink.setAccess('granted');
    await flushPromises();

    expect(getBoardState(app).connection).toBe('connected');
  });
});

describe('automatic connection', () => {
  test('connects at launch', async () => {
    const app = await createPairedApp();
    await app.relaunch();
    await flushPromises();

    expect(getBoardState(app).connection).toBe('connected');
  });

  test('connects to a board that is switched on after the launch', async () => {
    const app = await createAppWithLostBoard();
    await app.relaunch();
    await app.fakes.time.advanceAsync(100_000);
    app.fakes.boardLink.board.start();
    await flushPromises();

    expect(getBoardState(app).connection).toBe('connected');
  });

  test('gives up after 2 min when the board stays off', async () => {
    const app = await createAppWithLostBoard();
    await app.relaunch();
    await app.fakes.time.advanceAsync(120_000);

    expect(getBoardState(app)).toMatchObject({ connection: 'disconnected', isUnreachable: true });
  });

  test('runs no timer after giving up', async () => {
    const app = await createAppWithLostBoard();
    await app.relaunch();
    await app.fakes.time.advanceAsync(120_000);

    expect(app.getTimerCount()).toBe(0);
  });

  test('gives up at once on a board that refuses reads, so no pairing prompt repeats', async () => {
    const app = await createPairedApp();
    app.fakes.boardLink.setConditions({ shouldFail: ({ type }) => type === 'read' });
    await app.relaunch();
    await flushPromises();

    expect(getBoardState(app)).toMatchObject({ connection: 'disconnected', isUnreachable: true });
  });

  test('restarts the 2 min on return to the foreground', async () => {
    const app = await createAppWithLostBoard();
    await app.fakes.time.advanceAsync(110_000);
    await returnToForeground(app);
    await app.fakes.time.advanceAsync(110_000);
    app.fakes.boardLink.board.start();
    await flushPromises();

    expect(getBoardState(app).connection).toBe('connected');
  });

  test('connects on return to the foreground', async () => {
    const app = await createAppWithLostBoard();
    await app.fakes.time.advanceAsync(120_000);
    app.fakes.boardLink.board.start();
    await returnToForeground(app);

    expect(getBoardState(app).connection).toBe('connected');
  });

  test('connects when a ride starts', async () => {
    const app = await createAppWithLostBoard();
    await app.services.location.requestAccess();
    await app.fakes.time.advanceAsync(120_000);
    app.fakes.boardLink.board.start();
    app.services.recorder.startRide();
    await flushPromises();

    expect(getBoardState(app).connection).toBe('connected');
  });

  test('stays disconnected after Disconnect', async () => {
    const app = await createPairedApp();
    app.services.board.disconnect();
    await returnToForeground(app);

    expect(getBoardState(app).connection).toBe('disconnected');
  });

  test('connects on request after Disconnect', async () => {
    const app = await createPairedApp();
    app.services.board.disconnect();
    app.services.board.connect();
    await flushPromises();

    expect(getBoardState(app).connection).toBe('connected');
  });
});

describe('connection loss', () => {
  test('clears the live readings', async () => {
    const app = await createAppWithLostBoard();

    expect(getBoardState(app)).toMatchObject({
      connection: 'lost',
      batteryPct: null,
      mode: null,
      speedMps: null,
    });
  });

  test('retries every 5 s for 2 min', async () => {
    const app = await createAppWithLostBoard();
    const lostAtMs = app.fakes.time.getNowMs();
    await app.fakes.time.advanceAsync(600_000);

    const offsetsMs = listOperations(app, 'connect').map(({ timeMs }) => timeMs - lostAtMs);
    expect(offsetsMs).toEqual(Array.from({ length: 24 }, (_, index) => index * 5_000));
  });

  test('keeps the 5 s interval when attempts fail at once', async () => {
    const app = await createAppWithLostBoard();
    app.fakes.boardLink.setConditions({ shouldFail: () => true });
    app.fakes.boardLink.board.start();
    await app.fakes.time.advanceAsync(12_000);

    expect(listOperations(app, 'connect')).toHaveLength(3);
  });

  test('offers a manual retry after 2 min', async () => {
    const app = await createAppWithLostBoard();
    await app.fakes.time.advanceAsync(120_000);

    expect(getBoardState(app)).toMatchObject({ connection: 'disconnected', isUnreachable: true });
  });

  test('counts time in which timers were suspended towards the 2 min', async () => {
    const app = await createAppWithLostBoard();
    app.fakes.time.skip(180_000);
    await app.fakes.time.advanceAsync(0);

    expect(getBoardState(app).connection).toBe('disconnected');
  });

  test('reconnects in the background and reads the state again', async () => {
    const app = await createAppWithLostBoard();
    app.fakes.lifecycle.setIsForeground(false);
    await app.fakes.time.advanceAsync(62_000);
    app.fakes.boardLink.board.update({ isPoweredOn: true, mode: 'Beginner' });
    await flushPromises();

    expect(getBoardState(app)).toMatchObject({ connection: 'connected', mode: 'Beginner' });
  });

  test('stops retrying on Disconnect', async () => {
    const app = await createAppWithLostBoard();
    app.services.board.disconnect();
    await app.fakes.time.advanceAsync(60_000);

    expect(listOperations(app, 'connect')).toHaveLength(1);
  });

  test('drops the connection when an operation takes more than 5 s', async () => {
    const app = await createPairedApp();
    app.fakes.boardLink.setConditions({ latencyMs: 60_000 });
    app.services.board.setLights(true);
    await app.fakes.time.advanceAsync(5_000);

    expect(getBoardState(app).connection).toBe('lost');
  });
});
