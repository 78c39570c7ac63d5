import fc from 'fast-check';

import { RIDE_MODES } from '../../src/db/enums';
import { createPairedApp, getBoardState, listOperations } from './boardSupport';

const MODE_UUID = '7dc55f22-c61f-11e5-9912-ba0be0483c18';
const LIGHTS_UUID = 'ea32dcac-d410-42e2-848a-1218201468fc';

const STEP_RUNNERS = {
  tapMode: ({ services }, mode) => services.board.setMode(mode),
  tapLights: ({ services }, lightsOn) => services.board.setLights(lightsOn),
  updateBoard: ({ fakes }, changes) => fakes.boardLink.board.update(changes),
  setLatency: ({ fakes }, latencyMs) => fakes.boardLink.setConditions({ latencyMs }),
  failWrites: ({ fakes }, isFailing) =>
    fakes.boardLink.setConditions({ shouldFail: ({ type }) => isFailing && type === 'write' }),
  restartBoard({ fakes }, modeCount) {
    fakes.boardLink.board.stop();
    fakes.boardLink.board.update({ modeCount, mode: 'Eco', isPoweredOn: true });
  },
  reconnect({ services }) {
    services.board.disconnect();
    services.board.connect();
  },
};

function createStepArbitrary(name, argument, weight) {
  const delayMs = fc.constantFrom(0, 0, 20, 150, 700, 2_100, 6_000);
  return { arbitrary: fc.record({ name: fc.constant(name), argument, delayMs }), weight };
}

const latencyArbitrary = fc.constantFrom(0, 60, 60, 400, 1_500, 2_500, 8_000);

const boardChanges = fc.oneof(
  fc.record({ speedMps: fc.constantFrom(0, 0, 0.9, 1.1, 7, -3) }),
  fc.record({ isIgnoringWrites: fc.boolean() }),
  fc.record({ isPoweredOn: fc.boolean() }),
);

const sequenceArbitrary = fc.record({
  boardState: fc.record({ isNotifying: fc.boolean(), modeCount: fc.constantFrom(3, 4, 5) }),
  latencyMs: latencyArbitrary,
  steps: fc.array(
    fc.oneof(
      createStepArbitrary('tapMode', fc.constantFrom(...RIDE_MODES), 8),
      createStepArbitrary('tapLights', fc.boolean(), 4),
      createStepArbitrary('updateBoard', boardChanges, 6),
      createStepArbitrary('setLatency', latencyArbitrary, 3),
      createStepArbitrary('failWrites', fc.boolean(), 1),
      createStepArbitrary('restartBoard', fc.constantFrom(3, 4, 5), 1),
      createStepArbitrary('reconnect', fc.constant(null), 1),
    ),
    { minLength: 3, maxLength: 25, size: 'max' },
  ),
});

/** Runs the steps, then gives the app a reachable board and time to settle. */
async function runSequence({ boardState, latencyMs, steps }) {
  const app = await createPairedApp(boardState);
  app.fakes.boardLink.setConditions({ latencyMs });
  for (const { name, argument, delayMs } of steps) {
    STEP_RUNNERS[name](app, argument);
    await app.fakes.time.advanceAsync(delayMs);
  }
  app.fakes.boardLink.setConditions({ latencyMs: 0 });
  app.fakes.boardLink.board.update({ isPoweredOn: true, speedMps: 0 });
  await app.fakes.time.advanceAsync(30_000);
  app.services.board.connect();
  await app.fakes.time.advanceAsync(0);
  app.sqlite.close();
  return {
    writes: listOperations(app, 'write'),
    shownState: getBoardState(app),
    trueState: app.fakes.boardLink.board.store.getState(),
    timerCount: app.getTimerCount(),
  };
}

const outcomes = [];

const listWrites = (uuid) =>
  outcomes.flatMap(({ writes }) => writes).filter((write) => write.uuid === uuid);

beforeAll(async () => {
  for (const sequence of fc.sample(sequenceArbitrary, { seed: 1, numRuns: 120 })) {
    outcomes.push(await runSequence(sequence));
  }
});

describe('after arbitrary taps, timeouts and disconnections', () => {
  test('exactly the mode and lights characteristics were written', () => {
    const uuids = outcomes.flatMap(({ writes }) => writes.map(({ uuid }) => uuid));

    expect(new Set(uuids)).toEqual(new Set([MODE_UUID, LIGHTS_UUID]));
  });

  test('no mode was written above 1 m/s', () => {
    const speedsMps = listWrites(MODE_UUID).map(({ boardState }) => Math.abs(boardState.speedMps));

    expect(Math.max(...speedsMps)).toBeLessThanOrEqual(1);
  });

  test('each mode was one byte below the mode count', () => {
    const invalidWrites = listWrites(MODE_UUID).filter(
      ({ value, boardState }) => value.length !== 1 || value[0] >= boardState.modeCount,
    );

    expect(invalidWrites).toEqual([]);
  });

  test('each lights value was one byte, 0 or 1', () => {
    const values = listWrites(LIGHTS_UUID).map(({ value }) => value.join());

    expect(new Set(values)).toEqual(new Set(['0', '1']));
  });

  test("the state that the screen shows is the board's true state", () => {
    for (const { shownState, trueState } of outcomes) {
      expect(shownState).toMatchObject({
        connection: 'connected',
        mode: trueState.mode,
        lightsOn: trueState.lightsOn,
        pendingMode: null,
        pendingLightsOn: null,
      });
    }
  });

  test('no timer is left running', () => {
    expect(outcomes.filter(({ timerCount }) => timerCount > 0)).toEqual([]);
  });
});
