// A decoder returns null for a missing (empty), short or out-of-range value. None throws.

import { type BatteryType, type BoardModel, RIDE_MODES, type RideMode } from '../../db/enums';
import { readInt16, readSerial, readText, readUint8, readUint32 } from './bytes';

const MODELS_BY_CODE: Partial<Record<number, BoardModel | 'unsupported'>> = {
  1: 'V2',
  2: 'V2DualPlus',
  3: 'Plus',
  4: 'Stealth',
  5: 'MiniS',
  6: 'MiniX',
  7: 'unsupported', // The Rev scooter, which advertises the same service.
};

const METRES_PER_COUNT_80_MM = 0.0581424;
const METRES_PER_COUNT_85_MM = 0.0617763;

/** The odometer counts wheel rotation, so its scale follows the model's stock wheel. */
export const METRES_PER_ODOMETER_COUNT: Record<BoardModel, number> = {
  V2: METRES_PER_COUNT_80_MM,
  V2DualPlus: METRES_PER_COUNT_80_MM,
  Plus: METRES_PER_COUNT_85_MM,
  Stealth: METRES_PER_COUNT_85_MM,
  MiniS: METRES_PER_COUNT_80_MM,
  MiniX: METRES_PER_COUNT_80_MM,
};

/** 1/352 mph. */
export const MPS_PER_SPEED_COUNT = 0.00127;

const MIN_EXTENDED_CAPACITY = 3_000_000;

function keepInRange(value: number | null, min: number, max: number): number | null {
  return value !== null && value >= min && value <= max ? value : null;
}

export function decodeModel(bytes: Uint8Array): BoardModel | 'unsupported' | null {
  const code = readUint8(bytes);
  return code === null ? null : (MODELS_BY_CODE[code] ?? null);
}

export function decodeSerial(identifier: Uint8Array): string | null {
  const match = readText(identifier)?.match(/^BoostedBoard([0-9A-Fa-f]{8})$/);
  return match ? match[1].toUpperCase() : null;
}

export function decodeFirmware(bytes: Uint8Array): string | null {
  return readText(bytes);
}

export function decodeModeCount(bytes: Uint8Array): number | null {
  return keepInRange(readUint8(bytes), 1, RIDE_MODES.length);
}

export function decodeMode(bytes: Uint8Array): RideMode | null {
  const index = readUint8(bytes);
  return index === null ? null : (RIDE_MODES[index] ?? null);
}

export function decodeOdometerM(bytes: Uint8Array, model: BoardModel | null): number | null {
  const count = readUint32(bytes);
  if (count === null || model === null) return null;
  return Math.round(count * METRES_PER_ODOMETER_COUNT[model]);
}

/** The magnitude, so that a board rolling in reverse counts as moving. */
export function decodeSpeedMps(bytes: Uint8Array): number | null {
  const count = readInt16(bytes);
  return count === null ? null : Math.abs(count) * MPS_PER_SPEED_COUNT;
}

export function decodeLightsOn(bytes: Uint8Array): boolean | null {
  const status = keepInRange(readUint8(bytes), 0, 1);
  return status === null ? null : status === 1;
}

export function decodeBatteryPct(bytes: Uint8Array): number | null {
  return keepInRange(readUint8(bytes), 0, 100);
}

export function decodeIsCharging(bytes: Uint8Array): boolean | null {
  const status = readUint8(bytes);
  return status === null ? null : status !== 0;
}

/** An unreadable `capacity` gives Standard, the type with the shortest range. */
export function decodeBatteryType(capacity: Uint8Array, model: BoardModel | null): BatteryType {
  if ((readUint32(capacity) ?? 0) < MIN_EXTENDED_CAPACITY) return 'Standard';
  return model === 'Plus' ? 'Plus' : 'Extended';
}

export function decodeBatterySerial(bytes: Uint8Array): string | null {
  return readSerial(bytes);
}

export function decodeBatteryFirmware(bytes: Uint8Array): string | null {
  const [major, minor, patch] = bytes;
  return bytes.length < 3 || major === 0xff ? null : `v${major}.${minor}.${patch}`;
}

/** The standard Voltage characteristic, in 1/64 V. The range is that of one lithium cell. */
export function decodeCellVoltageV(bytes: Uint8Array): number | null {
  const count = readInt16(bytes);
  return count === null ? null : keepInRange(count / 64, 1, 5);
}

/** The standard Temperature characteristic, in 0.01 °C. */
export function decodeTemperatureC(bytes: Uint8Array): number | null {
  const count = readInt16(bytes);
  return count === null ? null : keepInRange(count / 100, -40, 125);
}

export function encodeMode(mode: RideMode): Uint8Array {
  return Uint8Array.of(RIDE_MODES.indexOf(mode));
}

export function encodeLights(lightsOn: boolean): Uint8Array {
  return Uint8Array.of(lightsOn ? 1 : 0);
}
