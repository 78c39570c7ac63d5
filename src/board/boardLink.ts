import type { Cancel } from '../device/clock';
import type { BluetoothAccess } from './boardService.types';
import type { WritableUuid } from './protocol/uuids';

export interface Advertisement {
  bleId: string;
  name: string | null;
  rssiDbm: number | null;
  serviceUuids: string[];
  /** Empty if the packet has none. */
  manufacturerData: Uint8Array;
}

export interface GattCharacteristic {
  uuid: string;
  /** Accepts a write with response. */
  isWritable: boolean;
  isNotifiable: boolean;
}

/** One connection to one peripheral. The caller queues and times the operations. */
export interface GattConnection {
  /** `timeoutMs` is enforced natively, so it also expires while JavaScript timers are suspended. */
  open(timeoutMs: number): Promise<void>;
  discoverCharacteristics(): Promise<GattCharacteristic[]>;
  readValue(uuid: string): Promise<Uint8Array>;
  /** Writes with response. */
  writeValue(uuid: WritableUuid, value: Uint8Array): Promise<void>;
  /** Lasts until the connection ends. `listener` receives an empty value if notifications fail. */
  subscribeToValue(uuid: string, listener: (value: Uint8Array) => void): void;
  /** Disconnects, or cancels `open`. No listener is called afterwards. */
  close(): void;
}

/** Bluetooth LE as bytes. UUIDs are in lower-case 128-bit form. */
export interface BoardLink {
  /** On iOS the first call shows the permission prompt, if the rider has not answered it yet. */
  getAccess(): Promise<BluetoothAccess>;
  requestAccess(): Promise<BluetoothAccess>;
  /** Reports changes that follow the first `getAccess` or `requestAccess`. Shows no prompt. */
  subscribeToAccess(listener: (access: BluetoothAccess) => void): void;
  /** Reports every packet of the peripherals that advertise one of `serviceUuids`. */
  startScan(
    serviceUuids: string[],
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: () => void,
  ): Cancel;
  /** `onDisconnect` is called when an open connection ends without `close`. */
  createConnection(bleId: string, onDisconnect: () => void): GattConnection;
}
