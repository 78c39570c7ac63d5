import { toByteArray } from 'base64-js';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import { BleManager, type Device, ScanMode, State } from 'react-native-ble-plx';

import type { Advertisement, BoardLink } from '../board/boardLink';
import type { BluetoothAccess } from '../board/boardService.types';
import { createGattConnection } from './boardLinkConnection';

/** The other states, Unknown and Resetting, are transient. */
const ACCESS_BY_STATE: Partial<Record<State, BluetoothAccess>> = {
  [State.PoweredOn]: 'granted',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

const ANDROID_12_API_LEVEL = 31;

/** Empty on iOS, where constructing the manager shows the prompt. */
function listRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

async function hasRuntimePermissions(): Promise<boolean> {
  const checks = listRuntimePermissions().map((permission) => PermissionsAndroid.check(permission));
  return (await Promise.all(checks)).every(Boolean);
}

function waitForSettledState(manager: BleManager): Promise<BluetoothAccess> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      const access = ACCESS_BY_STATE[state];
      if (!access) return;
      subscription.remove();
      resolve(access);
    }, true);
  });
}

function toAdvertisement(device: Device): Advertisement {
  return {
    bleId: device.id,
    name: device.localName ?? device.name,
    rssiDbm: device.rssi,
    serviceUuids: device.serviceUUIDs ?? [],
    manufacturerData: toByteArray(device.manufacturerData ?? ''),
  };
}

export function createBoardLink(): BoardLink {
  const accessListeners = new Set<(access: BluetoothAccess) => void>();
  let manager: BleManager | null = null;

  function getManager(): BleManager {
    if (!manager) {
      manager = new BleManager();
      manager.onStateChange(() => void publishAccess());
    }
    return manager;
  }

  async function getAccess(): Promise<BluetoothAccess> {
    return (await hasRuntimePermissions()) ? waitForSettledState(getManager()) : 'denied';
  }

  async function publishAccess(): Promise<void> {
    const access = await getAccess();
    accessListeners.forEach((listener) => listener(access));
  }

  return {
    getAccess,
    subscribeToAccess: (listener) => void accessListeners.add(listener),

    async requestAccess() {
      const permissions = listRuntimePermissions();
      if (permissions.length > 0) await PermissionsAndroid.requestMultiple(permissions);
      return getAccess();
    },

    startScan(serviceUuids, onAdvertisement, onError) {
      const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
      getManager()
        .startDeviceScan(serviceUuids, options, (_error, device) =>
          device ? onAdvertisement(toAdvertisement(device)) : onError(),
        )
        .catch(onError);
      return () => void getManager().stopDeviceScan();
    },

    createConnection: (bleId, onDisconnect) =>
      createGattConnection(getManager(), bleId, onDisconnect),
  };
}
