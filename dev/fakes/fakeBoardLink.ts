import type { Advertisement, BoardLink } from '../../src/board/boardLink';
import type { BluetoothAccess } from '../../src/board/boardService.types';
import { BOARD_SERVICE_UUID, REMOTE_SERVICE_UUID } from '../../src/board/protocol/uuids';
import type { Cancel } from '../../src/device/clock';
import { createFakeBoard, type FakeBoard } from './fakeBoard';
import {
  createFakeBoardConnection,
  type FakeBoardConnection,
  type GattOperation,
  type RadioConditions,
} from './fakeBoardConnection';
import { encodeManufacturerData } from './fakeBoardValues';
import type { FakeTime } from './fakeTime';

export interface FakeBoardLink extends BoardLink {
  board: FakeBoard;
  /** Every operation that the app has issued, oldest first. */
  operations: GattOperation[];
  getCurrentAccess(): BluetoothAccess;
  setAccess(access: BluetoothAccess): void;
  /** The rider's answer to the permission prompt. */
  setPromptResult(access: BluetoothAccess): void;
  setConditions(conditions: Partial<RadioConditions>): void;
  setSignalStrength(rssiDbm: number): void;
  /** Peripherals that advertise beside the board and accept no connection. */
  setOtherPeripherals(advertisements: Advertisement[]): void;
  killProcess(): void;
}

export const REMOTE_ADVERTISEMENT: Advertisement = {
  bleId: 'C4:7C:8D:99:AF:11',
  name: 'BoostedRmt99AF11C6',
  rssiDbm: -68,
  serviceUuids: [REMOTE_SERVICE_UUID],
  manufacturerData: Uint8Array.of(0, 0, 3, 3, 2, 0xff, 0xff, 0xff),
};

const ADVERTISING_INTERVAL_MS = 500;

export function createFakeBoardLink({ time }: { time: FakeTime }): FakeBoardLink {
  const board = createFakeBoard({ time });
  const operations: GattOperation[] = [];
  const conditions: RadioConditions = { latencyMs: 0, shouldFail: () => false };
  const connections = new Set<FakeBoardConnection>();
  const accessListeners = new Set<(access: BluetoothAccess) => void>();
  let access: BluetoothAccess = 'undetermined';
  let promptResult: BluetoothAccess = 'granted';
  let rssiDbm = -54;
  let otherPeripherals: Advertisement[] = [];
  let cancelScan: Cancel | null = null;

  function synchronizeConnections(): void {
    [...connections].forEach((connection) => connection.synchronizeState());
  }

  function listAdvertisements(): Advertisement[] {
    const state = board.store.getState();
    const advertisement = {
      bleId: state.bleId,
      name: state.name,
      rssiDbm,
      serviceUuids: [BOARD_SERVICE_UUID],
      manufacturerData: encodeManufacturerData(state),
    };
    return state.isPoweredOn ? [advertisement, ...otherPeripherals] : otherPeripherals;
  }

  /** As on iOS, any use of Bluetooth shows the prompt. */
  async function resolveAccess(): Promise<BluetoothAccess> {
    if (access === 'undetermined') access = promptResult;
    return access;
  }

  board.store.subscribe(synchronizeConnections);

  return {
    board,
    operations,
    getAccess: resolveAccess,
    requestAccess: resolveAccess,
    getCurrentAccess: () => access,
    subscribeToAccess: (listener) => void accessListeners.add(listener),
    setPromptResult: (result) => void (promptResult = result),
    setConditions: (changes) => void Object.assign(conditions, changes),
    setSignalStrength: (strength) => void (rssiDbm = strength),
    setOtherPeripherals: (advertisements) => void (otherPeripherals = advertisements),

    setAccess(newAccess) {
      access = newAccess;
      synchronizeConnections();
      accessListeners.forEach((listener) => listener(access));
    },

    startScan(serviceUuids, onAdvertisement, onError) {
      function sendAdvertisements(): void {
        if (access !== 'granted') return onError();
        cancelScan = time.startTimer(sendAdvertisements, ADVERTISING_INTERVAL_MS);
        listAdvertisements()
          .filter((packet) => packet.serviceUuids.some((uuid) => serviceUuids.includes(uuid)))
          .forEach(onAdvertisement);
      }
      cancelScan = time.startTimer(sendAdvertisements, ADVERTISING_INTERVAL_MS);
      return () => cancelScan?.();
    },

    createConnection(bleId, onDisconnect) {
      const connection: FakeBoardConnection = createFakeBoardConnection({
        time,
        board,
        conditions,
        operations,
        onDisconnect,
        onClose: () => connections.delete(connection),
        isReachable() {
          const state = board.store.getState();
          return access === 'granted' && state.isPoweredOn && state.bleId === bleId;
        },
      });
      connections.add(connection);
      return connection;
    },

    killProcess() {
      cancelScan?.();
      accessListeners.clear();
      connections.forEach((connection) => connection.close());
    },
  };
}
