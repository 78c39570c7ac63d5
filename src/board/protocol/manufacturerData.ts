import { readSerial } from './bytes';

export interface ManufacturerData {
  isPairing: boolean | null;
  firmware: string | null;
  serial: string | null;
}

const ADVERTISEMENT_LENGTH = 8;
const SCAN_RESPONSE_LENGTH = 7;
const PAIRING_FLAG = 0x02;

/** A board sends two structures, which differ in length. The OS may expose either one. */
export function decodeManufacturerData(bytes: Uint8Array): ManufacturerData {
  if (bytes.length === ADVERTISEMENT_LENGTH) {
    const [flags, , patch, minor, major] = bytes;
    const isPairing = (flags & PAIRING_FLAG) !== 0;
    return { isPairing, firmware: `v${major}.${minor}.${patch}`, serial: null };
  }
  const serial = bytes.length === SCAN_RESPONSE_LENGTH ? readSerial(bytes.subarray(1)) : null;
  return { isPairing: null, firmware: null, serial };
}
