export const BOARD_SERVICE_UUID = '7dc55a86-c61f-11e5-9912-ba0be0483c18';
export const REMOTE_SERVICE_UUID = 'f4c4772c-0056-11e6-8d22-5e5517507c66';
export const V1_SERVICE_UUID = 'da2b84f1-6279-48de-bdc0-afbea0226079';

/** Any of these can be absent, depending on the firmware. */
export const CHARACTERISTIC_UUIDS = {
  model: '7dc59643-c61f-11e5-9912-ba0be0483c18',
  modeCount: '7dc55dec-c61f-11e5-9912-ba0be0483c18',
  mode: '7dc55f22-c61f-11e5-9912-ba0be0483c18',
  odometer: '7dc56594-c61f-11e5-9912-ba0be0483c18',
  speed: '7dc56b34-c61f-11e5-9912-ba0be0483c18',
  identifier: '7dc5bb39-c61f-11e5-9912-ba0be0483c18',
  batteryLevel: '65a8eeae-c61f-11e5-9912-ba0be0483c18',
  charging: '65a8f5d4-c61f-11e5-9912-ba0be0483c18',
  batteryCapacity: '65a8f3c2-c61f-11e5-9912-ba0be0483c18',
  batteryFirmware: '65a8f833-c61f-11e5-9912-ba0be0483c18',
  batterySerial: '65a8f834-c61f-11e5-9912-ba0be0483c18',
  lights: 'ea32dcac-d410-42e2-848a-1218201468fc',
  firmware: '00002a26-0000-1000-8000-00805f9b34fb',
  voltage: '00002b18-0000-1000-8000-00805f9b34fb',
  temperature: '00002a6e-0000-1000-8000-00805f9b34fb',
} as const;

export type CharacteristicName = keyof typeof CHARACTERISTIC_UUIDS;

/**
 * The write allowlist. A write to another characteristic can start the board's bootloader, and
 * its firmware can no longer be obtained.
 */
export type WritableName = 'mode' | 'lights';
export type WritableUuid = (typeof CHARACTERISTIC_UUIDS)[WritableName];
