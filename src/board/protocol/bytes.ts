// Integers are little-endian. Each reader returns null for a value that is too short.

/** What unprogrammed flash memory reads as. */
const ERASED_UINT32 = 0xffffffff;

function createView(bytes: Uint8Array, minLength: number): DataView | null {
  if (bytes.length < minLength) return null;
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function readUint8(bytes: Uint8Array): number | null {
  return createView(bytes, 1)?.getUint8(0) ?? null;
}

export function readInt16(bytes: Uint8Array): number | null {
  return createView(bytes, 2)?.getInt16(0, true) ?? null;
}

export function readUint32(bytes: Uint8Array): number | null {
  const value = createView(bytes, 4)?.getUint32(0, true) ?? null;
  return value === ERASED_UINT32 ? null : value;
}

/** Returns a non-zero uint32 as eight upper-case hex digits. */
export function readSerial(bytes: Uint8Array): string | null {
  const value = readUint32(bytes);
  return value ? value.toString(16).toUpperCase().padStart(8, '0') : null;
}

/** Returns the text before the first NUL, or null unless it is printable ASCII. */
export function readText(bytes: Uint8Array): string | null {
  const [text] = String.fromCharCode(...bytes).split('\0');
  return /^[ -~]+$/.test(text) ? text : null;
}
