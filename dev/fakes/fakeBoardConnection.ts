import type { GattCharacteristic, GattConnection } from '../../src/board/boardLink';
import { CHARACTERISTIC_UUIDS, type CharacteristicName } from '../../src/board/protocol/uuids';
import type { Cancel } from '../../src/device/clock';
import type { FakeBoard } from './fakeBoard';
import { encodeBoardValues, type FakeBoardState } from './fakeBoardValues';
import type { FakeTime } from './fakeTime';

export interface GattOperation {
  type: 'connect' | 'discover' | 'read' | 'write' | 'subscribe';
  timeMs: number;
  uuid?: string;
  value?: number[];
  /** The board when the app issued the operation. */
  boardState: FakeBoardState;
}

export interface RadioConditions {
  latencyMs: number;
  /** An operation that matches is rejected with a GATT error. */
  shouldFail(operation: GattOperation): boolean;
}

export interface FakeBoardConnection extends GattConnection {
  /** Applies a change of the radio or the board to this connection. */
  synchronizeState(): void;
}

interface Options {
  time: FakeTime;
  board: FakeBoard;
  conditions: RadioConditions;
  operations: GattOperation[];
  isReachable(): boolean;
  onDisconnect(): void;
  onClose(): void;
}

const CHARACTERISTIC_NAMES = Object.keys(CHARACTERISTIC_UUIDS) as CharacteristicName[];
const NOTIFIABLE_NAMES: CharacteristicName[] = [
  'mode',
  'odometer',
  'speed',
  'batteryLevel',
  'charging',
  'lights',
  'voltage',
  'temperature',
];

function getCharacteristicName(uuid: string): CharacteristicName {
  const name = CHARACTERISTIC_NAMES.find((candidate) => CHARACTERISTIC_UUIDS[candidate] === uuid);
  if (!name) throw new Error(`The fake board has no characteristic with uuid ${uuid}`);
  return name;
}

function listCharacteristics(state: FakeBoardState): GattCharacteristic[] {
  const values = encodeBoardValues(state);
  return CHARACTERISTIC_NAMES.filter((name) => values[name]).map((name) => ({
    uuid: CHARACTERISTIC_UUIDS[name],
    // The identifier is writable on a real board too, and must never be written.
    isWritable: name === 'mode' ? state.isModeWritable : ['lights', 'identifier'].includes(name),
    isNotifiable: NOTIFIABLE_NAMES.includes(name),
  }));
}

export function createFakeBoardConnection(options: Options): FakeBoardConnection {
  const { time, board, conditions, operations } = options;
  const subscriptions: { uuid: string; listener(value: Uint8Array): void; lastValue: string }[] =
    [];
  const timers = new Set<Cancel>();
  let completeOpen: (() => void) | null = null;
  let isOpen = false;

  function getValue(uuid: string): Uint8Array {
    const values = encodeBoardValues(board.store.getState());
    return values[getCharacteristicName(uuid)] ?? new Uint8Array();
  }

  function logOperation(request: Pick<GattOperation, 'type' | 'uuid' | 'value'>): GattOperation {
    const operation = { ...request, timeMs: time.getNowMs(), boardState: board.store.getState() };
    operations.push(operation);
    return operation;
  }

  async function exchangePackets(operation: GattOperation): Promise<void> {
    if (conditions.latencyMs > 0) {
      await new Promise<void>((resolve) =>
        timers.add(time.startTimer(resolve, conditions.latencyMs)),
      );
    }
    if (!isOpen || conditions.shouldFail(operation)) throw new Error(`${operation.type} failed`);
  }

  function close(): void {
    isOpen = false;
    completeOpen = null;
    timers.forEach((cancelTimer) => cancelTimer());
    options.onClose();
  }

  function sendNotifications(): void {
    const values = encodeBoardValues(board.store.getState());
    for (const subscription of subscriptions) {
      const value = values[getCharacteristicName(subscription.uuid)] ?? new Uint8Array();
      if (String(value) === subscription.lastValue) continue;
      subscription.lastValue = String(value);
      if (isOpen && board.store.getState().isNotifying) subscription.listener(value);
    }
  }

  function synchronizeState(): void {
    if (options.isReachable()) {
      completeOpen?.();
      sendNotifications();
    } else if (isOpen) {
      close();
      options.onDisconnect();
    }
  }

  return {
    close,
    synchronizeState,

    open: (timeoutMs) =>
      new Promise((resolve, reject) => {
        logOperation({ type: 'connect' });
        const cancelTimeout = time.startTimer(() => {
          close();
          reject(new Error(`No connection within timeoutMs ${timeoutMs}`));
        }, timeoutMs);
        timers.add(cancelTimeout);
        completeOpen = () => {
          cancelTimeout();
          completeOpen = null;
          isOpen = true;
          resolve();
        };
        synchronizeState();
      }),

    async discoverCharacteristics() {
      await exchangePackets(logOperation({ type: 'discover' }));
      return listCharacteristics(board.store.getState());
    },

    async readValue(uuid) {
      await exchangePackets(logOperation({ type: 'read', uuid }));
      return getValue(uuid);
    },

    async writeValue(uuid, value) {
      await exchangePackets(logOperation({ type: 'write', uuid, value: [...value] }));
      board.applyWrite(uuid === CHARACTERISTIC_UUIDS.mode ? 'mode' : 'lights', value);
    },

    subscribeToValue(uuid, listener) {
      if (conditions.shouldFail(logOperation({ type: 'subscribe', uuid }))) {
        void Promise.resolve(new Uint8Array()).then(listener);
      } else {
        subscriptions.push({ uuid, listener, lastValue: String(getValue(uuid)) });
      }
    },
  };
}
