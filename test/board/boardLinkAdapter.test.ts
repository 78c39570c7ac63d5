import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { flushPromises } from '../../dev/fakes/fakeTime';
import { createBoardLink } from '../../src/adapters/boardLink';
import { CHARACTERISTIC_UUIDS } from '../../src/board/protocol/uuids';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx/src/TypeDefinition'),
  BleManager: jest.fn(),
}));

const MODE_UUID = CHARACTERISTIC_UUIDS.mode;

let manager;
let characteristic;
let stateListeners;

function emitState(state) {
  manager.currentState = state;
  [...stateListeners].forEach((listener) => listener(state));
}

function emulateAndroid(apiLevel, isGranted) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
}

async function openConnection() {
  const connection = createBoardLink().createConnection('board', jest.fn());
  await connection.open(5_000);
  await connection.discoverCharacteristics();
  return connection;
}

beforeEach(() => {
  stateListeners = new Set();
  characteristic = {
    uuid: MODE_UUID,
    read: async () => ({ value: 'Aw==' }),
    writeWithResponse: jest.fn(),
    monitor: jest.fn(() => ({ remove() {} })),
  };
  manager = {
    currentState: 'PoweredOn',
    onStateChange(listener, shouldEmitCurrentState) {
      stateListeners.add(listener);
      if (shouldEmitCurrentState) Promise.resolve(manager.currentState).then(listener);
      return { remove: () => stateListeners.delete(listener) };
    },
    connectToDevice: jest.fn(),
    cancelDeviceConnection: jest.fn(),
    onDeviceDisconnected: () => ({ remove() {} }),
    discoverAllServicesAndCharacteristicsForDevice: async () => ({
      services: async () => [{ characteristics: async () => [characteristic] }],
    }),
  };
  BleManager.mockReset().mockImplementation(() => manager);
});

afterEach(() => jest.restoreAllMocks());

describe('access', () => {
  test('constructs no manager until Bluetooth is used', () => {
    createBoardLink().subscribeToAccess(jest.fn());

    expect(BleManager).not.toHaveBeenCalled();
  });

  test('waits for the answer to the iOS prompt', async () => {
    manager.currentState = 'Unknown';
    const access = createBoardLink().requestAccess();
    await flushPromises();
    emitState('Unauthorized');

    expect(await access).toBe('denied');
  });

  test('reports that Bluetooth was switched off', async () => {
    const link = createBoardLink();
    const listener = jest.fn();
    link.subscribeToAccess(listener);
    await link.getAccess();
    emitState('PoweredOff');
    await flushPromises();

    expect(listener.mock.calls).toEqual([['off']]);
  });

  test.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('requests the permissions of Android API level %i', async (apiLevel, expectedPermissions) => {
    emulateAndroid(apiLevel, true);
    await createBoardLink().requestAccess();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  test('reports a missing Android permission although the radio is on', async () => {
    emulateAndroid(34, false);

    expect(await createBoardLink().getAccess()).toBe('denied');
  });
});

describe('connection', () => {
  test('passes the timeout to the library', async () => {
    await openConnection();

    expect(manager.connectToDevice).toHaveBeenCalledWith('board', { timeout: 5_000 });
  });

  test('decodes a read from base64', async () => {
    const connection = await openConnection();

    expect([...(await connection.readValue(MODE_UUID))]).toEqual([3]);
  });

  test('writes base64 with response', async () => {
    const connection = await openConnection();
    await connection.writeValue(MODE_UUID, Uint8Array.of(4));

    expect(characteristic.writeWithResponse).toHaveBeenCalledWith('BA==');
  });

  test('reports a notification error as an empty value', async () => {
    const connection = await openConnection();
    const listener = jest.fn();
    connection.subscribeToValue(MODE_UUID, listener);
    characteristic.monitor.mock.calls[0][0](new Error('Notifications failed'), null);

    expect(listener.mock.calls[0][0]).toHaveLength(0);
  });

  test('calls no listener after close', async () => {
    const connection = await openConnection();
    const listener = jest.fn();
    connection.subscribeToValue(MODE_UUID, listener);
    connection.close();
    characteristic.monitor.mock.calls[0][0](new Error('Operation cancelled'), null);

    expect(listener).not.toHaveBeenCalled();
  });

  test('disconnects a connection that opens after close', async () => {
    let finishConnection;
    manager.connectToDevice.mockReturnValue(new Promise((resolve) => (finishConnection = resolve)));
    const connection = createBoardLink().createConnection('board', jest.fn());
    connection.open(5_000).catch(() => {});
    await flushPromises();
    connection.close();
    manager.cancelDeviceConnection.mockClear();
    finishConnection();
    await flushPromises();

    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('board');
  });

  test('connects again only after the previous disconnection has finished', async () => {
    let finishDisconnection;
    manager.cancelDeviceConnection.mockReturnValue(
      new Promise((resolve) => (finishDisconnection = resolve)),
    );
    (await openConnection()).close();
    const reopened = openConnection();
    await flushPromises();
    expect(manager.connectToDevice).toHaveBeenCalledTimes(1);

    finishDisconnection();
    await reopened;
    expect(manager.connectToDevice).toHaveBeenCalledTimes(2);
  });
});
