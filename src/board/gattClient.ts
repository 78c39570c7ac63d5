import type { Clock } from '../device/clock';
import type { BoardLink, GattCharacteristic } from './boardLink';
import type { ControlSupport } from './boardService.types';
import { createGattQueue } from './gattQueue';
import { CHARACTERISTIC_UUIDS, type CharacteristicName, type WritableName } from './protocol/uuids';

type ValueReader = (name: CharacteristicName) => Promise<Uint8Array>;

/** One connection, addressed by characteristic name, with queued and timed operations. */
export interface GattClient {
  /** Connects and discovers the characteristics. */
  open(timeoutMs: number): Promise<void>;
  isClosed(): boolean;
  getSupport(name: WritableName): ControlSupport;
  /** An absent characteristic reads as an empty value. */
  readValue(name: CharacteristicName, timeoutMs?: number): Promise<Uint8Array>;
  /**
   * Calls `shouldWrite` at the front of the queue, and writes only if it resolves to true. No other
   * operation runs between a read that it makes and the write.
   */
  writeValue(
    name: WritableName,
    value: Uint8Array,
    shouldWrite: (readValue: ValueReader) => Promise<boolean>,
  ): Promise<void>;
  /** Does nothing unless the characteristic notifies. */
  subscribeToValue(name: CharacteristicName, listener: (value: Uint8Array) => void): void;
  close(): void;
}

interface Options {
  boardLink: BoardLink;
  clock: Clock;
  bleId: string;
  /** Called once, after the client has closed itself on a disconnection or a timeout. */
  onLoss: () => void;
}

const OPERATION_TIMEOUT_MS = 5_000;
const DISCOVERY_TIMEOUT_MS = 15_000;

export function createGattClient({ boardLink, clock, bleId, onLoss }: Options): GattClient {
  const connection = boardLink.createConnection(bleId, handleLoss);
  const queue = createGattQueue(clock, handleLoss);
  let characteristics: GattCharacteristic[] = [];
  let isClosed = false;

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    queue.close();
    connection.close();
  }

  function handleLoss(): void {
    close();
    onLoss();
  }

  function findCharacteristic(name: CharacteristicName): GattCharacteristic | undefined {
    return characteristics.find(({ uuid }) => uuid === CHARACTERISTIC_UUIDS[name]);
  }

  async function readWithoutQueue(name: CharacteristicName): Promise<Uint8Array> {
    if (!findCharacteristic(name)) return new Uint8Array();
    return connection.readValue(CHARACTERISTIC_UUIDS[name]);
  }

  return {
    close,
    isClosed: () => isClosed,

    async open(timeoutMs) {
      await queue.enqueue(() => connection.open(timeoutMs), timeoutMs);
      characteristics = await queue.enqueue(
        () => connection.discoverCharacteristics(),
        DISCOVERY_TIMEOUT_MS,
      );
    },

    getSupport(name) {
      const characteristic = findCharacteristic(name);
      if (!characteristic) return 'absent';
      return characteristic.isWritable ? 'writable' : 'readOnly';
    },

    readValue: (name, timeoutMs = OPERATION_TIMEOUT_MS) =>
      queue.enqueue(() => readWithoutQueue(name), timeoutMs),

    writeValue: (name, value, shouldWrite) =>
      queue.enqueue(async () => {
        const isAllowed = await shouldWrite(readWithoutQueue);
        if (isAllowed && !isClosed) await connection.writeValue(CHARACTERISTIC_UUIDS[name], value);
      }, OPERATION_TIMEOUT_MS),

    subscribeToValue(name, listener) {
      if (isClosed || !findCharacteristic(name)?.isNotifiable) return;
      connection.subscribeToValue(CHARACTERISTIC_UUIDS[name], (value) => {
        listener(value);
        clock.runOverdueDeadlines();
      });
    },
  };
}
