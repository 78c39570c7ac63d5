import { flushPromises } from '../../dev/fakes/fakeTime';
import { CHARACTERISTIC_UUIDS } from '../../src/board/protocol/uuids';
import { createPairedApp, getBoardState, listOperations, setMode } from './boardSupport';

describe('confirmation', () => {
  test('keeps the confirmed mode while a command is pending', async () => {
    const app = await createPairedApp({ isIgnoringWrites: true });
    await setMode(app, 'Pro');
    await app.fakes.time.advanceAsync(1_999);

    expect(getBoardState(app)).toMatchObject({ mode: 'Eco', pendingMode: 'Pro' });
  });

  test('reverts after 2 s without confirmation', async () => {
    const app = await createPairedApp({ isIgnoringWrites: true });
    await setMode(app, 'Pro');
    await app.fakes.time.advanceAsync(2_000);

    expect(getBoardState(app)).toMatchObject({
      mode: 'Eco',
      pendingMode: null,
      commandFailure: 'noResponse',
    });
  });

  test('never repeats an unconfirmed write', async () => {
    const app = await createPairedApp({ isIgnoringWrites: true });
    await setMode(app, 'Pro');
    await app.fakes.time.advanceAsync(60_000);

    expect(listOperations(app, 'write')).toHaveLength(1);
  });

  test('confirms by read-back when the board does not notify', async () => {
    const app = await createPairedApp({ isNotifying: false });
    await setMode(app, 'Pro');

    expect(getBoardState(app)).toMatchObject({ mode: 'Pro', pendingMode: null });
  });

  test('confirms a write that the board applies after the first read-back', async () => {
    const app = await createPairedApp({ isNotifying: false, isIgnoringWrites: true });
    await setMode(app, 'Pro');
    app.fakes.boardLink.board.update({ mode: 'Pro' });
    await app.fakes.time.advanceAsync(2_000);

    expect(getBoardState(app)).toMatchObject({ mode: 'Pro', commandFailure: null });
  });

  test('accepts a notification that arrives after the timeout', async () => {
    const app = await createPairedApp({ isIgnoringWrites: true });
    app.services.board.setLights(true);
    await app.fakes.time.advanceAsync(3_000);
    app.fakes.boardLink.board.update({ lightsOn: true });

    expect(getBoardState(app).lightsOn).toBe(true);
  });

  test('reads back a write that outlasts the timeout', async () => {
    const app = await createPairedApp({ isNotifying: false });
    app.fakes.boardLink.setConditions({ latencyMs: 3_000 });
    app.services.board.setLights(true);
    await app.fakes.time.advanceAsync(6_000);

    expect(getBoardState(app).lightsOn).toBe(true);
  });

  test('reports a write error as no response', async () => {
    const app = await createPairedApp();
    app.fakes.boardLink.setConditions({ shouldFail: ({ type }) => type === 'write' });
    await setMode(app, 'Pro');

    expect(getBoardState(app)).toMatchObject({ mode: 'Eco', commandFailure: 'noResponse' });
  });

  test('clears a failure after 4 s', async () => {
    const app = await createPairedApp({ isIgnoringWrites: true });
    await setMode(app, 'Pro');
    await app.fakes.time.advanceAsync(6_000);

    expect(getBoardState(app).commandFailure).toBeNull();
  });

  test('plays the success haptic on confirmation', async () => {
    const app = await createPairedApp();
    await setMode(app, 'Pro');

    expect(app.fakes.haptics.playedKinds).toEqual(['success']);
  });
});

describe('rapid taps', () => {
  test('writes only the last of the requests that wait in the queue', async () => {
    const app = await createPairedApp();
    ['Pro', 'Hyper', 'Expert'].forEach((mode) => app.services.board.setMode(mode));
    await flushPromises();

    expect(listOperations(app, 'write').map(({ value }) => value)).toEqual([[2]]);
  });

  test('restores the original state when a second tap follows a write in progress', async () => {
    const app = await createPairedApp();
    app.fakes.boardLink.setConditions({ latencyMs: 100 });
    app.services.board.setLights(true);
    await app.fakes.time.advanceAsync(50);
    app.services.board.setLights(false);
    await app.fakes.time.advanceAsync(2_000);

    expect(listOperations(app, 'write').map(({ value }) => value)).toEqual([[1], [0]]);
    expect(getBoardState(app)).toMatchObject({ lightsOn: false, commandFailure: null });
  });

  test('does not write a command that timed out in the queue', async () => {
    const app = await createPairedApp();
    app.fakes.boardLink.setConditions({ latencyMs: 3_000 });
    app.services.board.setLights(true);
    app.services.board.setMode('Pro');
    await app.fakes.time.advanceAsync(20_000);

    expect(listOperations(app, 'write').map(({ uuid }) => uuid)).toEqual([
      CHARACTERISTIC_UUIDS.lights,
    ]);
  });
});

describe('locked controls', () => {
  test.each([
    ['an index at the mode count', { modeCount: 4 }],
    ['a missing mode count', { rawValues: { modeCount: null } }],
    ['a mode characteristic without the write property', { isModeWritable: false }],
  ])('writes no mode given %s', async (_description, boardState) => {
    const app = await createPairedApp(boardState);
    await setMode(app, 'Hyper');

    expect(listOperations(app, 'write')).toEqual([]);
  });

  test.each([
    ['unknown firmware', { firmware: 'v2.8.0' }],
    ['missing firmware', { rawValues: { firmware: null } }],
    ['an unknown model code', { rawValues: { model: Uint8Array.of(9) } }],
  ])('writes nothing given %s', async (_description, boardState) => {
    const app = await createPairedApp(boardState);
    app.services.board.setLights(true);
    await setMode(app, 'Pro');

    expect(listOperations(app, 'write')).toEqual([]);
  });

  test('sends no lights command to a board without lights', async () => {
    const app = await createPairedApp({ hasLights: false });
    app.services.board.setLights(true);
    await flushPromises();

    expect(listOperations(app, 'write')).toEqual([]);
  });

  test('does not carry a command over to the next connection', async () => {
    const app = await createPairedApp();
    app.services.board.setMode('Pro');
    app.fakes.boardLink.board.stop();
    app.fakes.boardLink.board.start();
    await app.fakes.time.advanceAsync(1_000);

    expect(getBoardState(app).connection).toBe('connected');
    expect(listOperations(app, 'write')).toEqual([]);
  });
});
