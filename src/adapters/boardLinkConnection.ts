import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager, Characteristic, Subscription } from 'react-native-ble-plx';

import type { GattConnection } from '../board/boardLink';

/** A disconnection that is still in progress would end the next connection to the same board. */
let pendingDisconnection: Promise<unknown> = Promise.resolve();

export function createGattConnection(
  manager: BleManager,
  bleId: string,
  onDisconnect: () => void,
): GattConnection {
  const subscriptions: Subscription[] = [];
  let characteristics: Characteristic[] = [];
  let isClosed = false;

  function getCharacteristic(uuid: string): Characteristic {
    const characteristic = characteristics.find((candidate) => candidate.uuid === uuid);
    if (!characteristic) throw new Error(`Discovery found no characteristic with uuid ${uuid}`);
    return characteristic;
  }

  function cancelConnection(): void {
    // The library rejects when the board is already disconnected.
    pendingDisconnection = Promise.allSettled([manager.cancelDeviceConnection(bleId)]);
  }

  return {
    async open(timeoutMs) {
      await pendingDisconnection;
      if (isClosed) throw new Error(`The connection to bleId ${bleId} was closed before opening`);
      await manager.connectToDevice(bleId, { timeout: timeoutMs });
      if (isClosed) {
        // On Android the library starts connecting asynchronously, and misses an earlier cancellation.
        cancelConnection();
        throw new Error(`The connection to bleId ${bleId} was closed while opening`);
      }
      subscriptions.push(manager.onDeviceDisconnected(bleId, onDisconnect));
    },

    async discoverCharacteristics() {
      const device = await manager.discoverAllServicesAndCharacteristicsForDevice(bleId);
      const services = await device.services();
      const lists = await Promise.all(services.map((service) => service.characteristics()));
      characteristics = lists.flat();
      return characteristics.map(({ uuid, isWritableWithResponse, isNotifiable }) => ({
        uuid,
        isWritable: isWritableWithResponse,
        isNotifiable,
      }));
    },

    async readValue(uuid) {
      const { value } = await getCharacteristic(uuid).read();
      return toByteArray(value ?? '');
    },

    async writeValue(uuid, value) {
      await getCharacteristic(uuid).writeWithResponse(fromByteArray(value));
    },

    subscribeToValue(uuid, listener) {
      // On an error the library passes no characteristic. It also reports the cancellation itself.
      const subscription = getCharacteristic(uuid).monitor((_error, characteristic) => {
        if (!isClosed) listener(toByteArray(characteristic?.value ?? ''));
      });
      subscriptions.push(subscription);
    },

    close() {
      isClosed = true;
      subscriptions.forEach((subscription) => subscription.remove());
      cancelConnection();
    },
  };
}
