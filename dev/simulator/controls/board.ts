import { MODEL_LABELS } from '../../../src/board/boardLabels';
import { BOARD_MODELS } from '../../../src/db/enums';
import { REMOTE_ADVERTISEMENT } from '../../fakes/fakeBoardLink';
import { MODEL_PRESETS } from '../../fakes/fakeBoardPresets';
import type { FakeBoardState } from '../../fakes/fakeBoardValues';
import type { ControlGroup } from '../controlGroup';

type Control = ControlGroup['controls'][number];

function createStateControl(label: string, changes: Partial<FakeBoardState>): Control {
  return { label, run: ({ fakes }) => fakes.boardLink.board.update(changes) };
}

/** Restarts the board, because the app reads the hardware when it connects. */
function createHardwareControl(label: string, changes: Partial<FakeBoardState>): Control {
  return {
    label,
    run({ fakes }) {
      fakes.boardLink.board.stop();
      fakes.boardLink.board.update({ ...changes, isPoweredOn: true });
    },
  };
}

export const boardControls: ControlGroup[] = [
  {
    title: 'Board',
    controls: [
      createStateControl('Switch board off', { isPoweredOn: false }),
      createStateControl('Switch board on', { isPoweredOn: true }),
      createStateControl('Ignore writes', { isIgnoringWrites: true }),
      createStateControl('Accept writes', { isIgnoringWrites: false }),
      createStateControl('Battery 15 %', { batteryPct: 15 }),
      createStateControl('Battery 100 %', { batteryPct: 100 }),
      createStateControl('Plug charger in', { isCharging: true }),
      createStateControl('Unplug charger', { isCharging: false }),
    ],
  },
  {
    title: 'Board model',
    controls: [
      ...BOARD_MODELS.map((model) =>
        createHardwareControl(MODEL_LABELS[model], MODEL_PRESETS[model]),
      ),
      createHardwareControl('Rev scooter', { name: 'Boosted Rev', model: 'Rev' }),
    ],
  },
  {
    title: 'Board hardware',
    controls: [
      createHardwareControl('Unknown firmware', { firmware: 'v3.0.1' }),
      createHardwareControl('No lights', { hasLights: false }),
      createHardwareControl('Four modes', { modeCount: 4, mode: 'Eco' }),
      createHardwareControl('All features', {
        firmware: 'v2.7.2',
        hasLights: true,
        modeCount: 5,
        hasSensors: true,
      }),
    ],
  },
  {
    title: 'Bluetooth',
    controls: [
      { label: 'Deny Bluetooth', run: ({ fakes }) => fakes.boardLink.setAccess('denied') },
      { label: 'Bluetooth off', run: ({ fakes }) => fakes.boardLink.setAccess('off') },
      { label: 'Bluetooth on', run: ({ fakes }) => fakes.boardLink.setAccess('granted') },
      {
        label: 'Advertise a remote',
        run: ({ fakes }) => fakes.boardLink.setOtherPeripherals([REMOTE_ADVERTISEMENT]),
      },
    ],
  },
];
