import type { BoardModel } from '../../src/db/enums';
import type { DevContext } from '../devContext';
import { REMOTE_ADVERTISEMENT } from '../fakes/fakeBoardLink';
import { MODEL_PRESETS } from '../fakes/fakeBoardPresets';
import type { FakeBoardState } from '../fakes/fakeBoardValues';
import { flushPromises } from '../fakes/fakeTime';
import { pairBoard } from '../pairBoard';
import type { Scenario } from './scenario';

type Prepare = (context: DevContext) => Promise<void> | void;

function createPairedScenario(
  name: string,
  boardState: Partial<FakeBoardState> = {},
  afterPairing?: Prepare,
): Scenario {
  return {
    name,
    path: name.startsWith('diagnostics') ? '/diagnostics' : '/',
    async prepare(context) {
      await pairBoard(context, { mode: 'Pro', ...boardState });
      context.services.board.renameBoard('Commuter');
      await afterPairing?.(context);
      await flushPromises();
    },
  };
}

function createModelScenario(name: string, model: BoardModel): Scenario {
  return { name, path: '/', prepare: (context) => pairBoard(context, MODEL_PRESETS[model]) };
}

/** The Scan screen starts its own search, so time advances once that search has begun. */
function createScanScenario(name: string, searchDurationMs: number, prepare?: Prepare): Scenario {
  return {
    name,
    path: '/scan',
    async prepare(context) {
      await prepare?.(context);
      const unsubscribe = context.services.board.scanStore.subscribe(({ status }) => {
        if (status !== 'searching') return;
        unsubscribe();
        void context.fakes.time.advanceAsync(searchDurationMs);
      });
    },
  };
}

const BOARD_ROW_LABEL = 'Boosted Stealth, Strong signal · Ready to pair';

const disconnectBoard: Prepare = ({ services }) => services.board.disconnect();
const stopBoard: Prepare = ({ fakes }) => fakes.boardLink.board.stop();

const boardScreenScenarios: Scenario[] = [
  { name: 'board-unpaired', path: '/' },
  {
    name: 'board-bluetooth-denied',
    path: '/',
    prepare: ({ fakes }) => fakes.boardLink.setAccess('denied'),
  },
  createPairedScenario('board-bluetooth-off', {}, ({ fakes }) => fakes.boardLink.setAccess('off')),
  createPairedScenario('board-connecting', {}, ({ services, fakes }) => {
    services.board.disconnect();
    fakes.boardLink.board.stop();
    services.board.connect();
  }),
  createPairedScenario('board-connected', { ...MODEL_PRESETS.Plus, modeCount: 5, lightsOn: true }),
  { ...createPairedScenario('board-controls', { modeCount: 4 }), scrollTo: 'Ride mode' },
  { ...createModelScenario('board-underside', 'V2'), presses: ['Show the underside of the board'] },
  createModelScenario('board-model-v2', 'V2'),
  createModelScenario('board-model-v2-dual-plus', 'V2DualPlus'),
  createModelScenario('board-model-plus', 'Plus'),
  createModelScenario('board-model-stealth', 'Stealth'),
  createModelScenario('board-model-mini-s', 'MiniS'),
  createModelScenario('board-model-mini-x', 'MiniX'),
  createPairedScenario('board-command-pending', { isIgnoringWrites: true }, ({ services }) => {
    services.board.setMode('Eco');
    services.board.setLights(true);
  }),
  createPairedScenario('board-no-response', { isIgnoringWrites: true }, ({ services, fakes }) => {
    services.board.setLights(true);
    return fakes.time.advanceAsync(2_000);
  }),
  createPairedScenario('board-slow-down', { speedMps: 5 }, ({ services }) =>
    services.board.setMode('Eco'),
  ),
  createPairedScenario('board-charging', { batteryPct: 54, isCharging: true }),
  createPairedScenario('board-low-battery', { batteryPct: 17 }),
  createPairedScenario('board-critical-battery', { batteryPct: 6 }),
  createPairedScenario('board-reconnecting', {}, stopBoard),
  createPairedScenario('board-disconnected', {}, disconnectBoard),
  createPairedScenario('board-unreachable', {}, ({ fakes }) => {
    fakes.boardLink.board.stop();
    return fakes.time.advanceAsync(120_000);
  }),
  createPairedScenario('board-read-only-firmware', { firmware: 'v3.0.1' }),
  createPairedScenario('board-read-only-mode', { firmware: 'v1.5.2', isModeWritable: false }),
  createPairedScenario('board-no-lights', { hasLights: false }),
  createPairedScenario('board-no-hyper', { modeCount: 4 }),
];

const scanScenarios: Scenario[] = [
  createScanScenario('scan-searching', 0),
  createScanScenario('scan-results', 1_000),
  createScanScenario('scan-unsupported', 1_000, ({ fakes }) =>
    fakes.boardLink.setOtherPeripherals([REMOTE_ADVERTISEMENT]),
  ),
  {
    ...createScanScenario('scan-connecting', 1_000, ({ fakes }) =>
      fakes.boardLink.setConditions({ latencyMs: 1_000 }),
    ),
    presses: [BOARD_ROW_LABEL],
  },
  {
    ...createScanScenario('scan-connection-failed', 1_000, ({ fakes }) =>
      fakes.boardLink.setConditions({ shouldFail: ({ type }) => type === 'read' }),
    ),
    presses: [BOARD_ROW_LABEL],
  },
  createScanScenario('scan-no-boards', 20_000, stopBoard),
];

const diagnosticsScenarios: Scenario[] = [
  createPairedScenario('diagnostics-connected', { hasSensors: true }),
  createPairedScenario('diagnostics-last-known', {}, disconnectBoard),
  createPairedScenario('diagnostics-unknown-firmware', { firmware: 'v3.0.1' }),
  { ...createPairedScenario('diagnostics-actions'), scrollTo: 'Forget board' },
  { ...createPairedScenario('diagnostics-rename'), presses: ['Nickname, Commuter'] },
  { ...createPairedScenario('diagnostics-forget'), presses: ['Forget board'] },
];

export const boardScenarios: Scenario[] = [
  ...boardScreenScenarios,
  ...scanScenarios,
  ...diagnosticsScenarios,
];
