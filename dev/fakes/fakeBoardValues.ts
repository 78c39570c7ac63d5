import { METRES_PER_ODOMETER_COUNT, MPS_PER_SPEED_COUNT } from '../../src/board/protocol/codec';
import type { CharacteristicName } from '../../src/board/protocol/uuids';
import { type BoardModel, RIDE_MODES, type RideMode } from '../../src/db/enums';

export interface FakeBoardState {
  bleId: string;
  name: string;
  model: BoardModel | 'Rev';
  serial: string;
  firmware: string;
  modeCount: number;
  isModeWritable: boolean;
  hasLights: boolean;
  /** Exposes the standard Voltage and Temperature characteristics. */
  hasSensors: boolean;
  pack: 'Standard' | 'Extended';
  batterySerial: string;
  /** Fractional, so that small distances add up. The board reports it rounded. */
  batteryPct: number;
  isCharging: boolean;
  isPairing: boolean;
  mode: RideMode;
  lightsOn: boolean;
  /** Negative in reverse. */
  speedMps: number;
  odometerKm: number;
  isPoweredOn: boolean;
  /** Acknowledges a write without applying it. */
  isIgnoringWrites: boolean;
  isNotifying: boolean;
  /** Bytes that replace a characteristic's value. Null removes the characteristic. */
  rawValues: Partial<Record<CharacteristicName, Uint8Array | null>>;
}

const MODEL_CODES = { V2: 1, V2DualPlus: 2, Plus: 3, Stealth: 4, MiniS: 5, MiniX: 6, Rev: 7 };
const PACK_CAPACITIES = { Standard: 2_400_000, Extended: 4_800_000 };

function encodeInteger(value: number, byteCount: number): Uint8Array {
  return Uint8Array.from({ length: byteCount }, (_, index) => Math.round(value) >>> (8 * index));
}

function encodeText(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** The value of each characteristic in the real board's layout, or null where it is absent. */
export function encodeBoardValues(
  state: FakeBoardState,
): Record<CharacteristicName, Uint8Array | null> {
  const metresPerCount = state.model === 'Rev' ? 1 : METRES_PER_ODOMETER_COUNT[state.model];
  const cellVoltageV = 3.3 + (0.9 * state.batteryPct) / 100;
  return {
    model: Uint8Array.of(MODEL_CODES[state.model]),
    modeCount: Uint8Array.of(state.modeCount),
    mode: Uint8Array.of(RIDE_MODES.indexOf(state.mode)),
    odometer: encodeInteger((state.odometerKm * 1000) / metresPerCount, 4),
    speed: encodeInteger(state.speedMps / MPS_PER_SPEED_COUNT, 2),
    identifier: encodeText(`BoostedBoard${state.serial}\0`),
    batteryLevel: encodeInteger(state.batteryPct, 1),
    charging: Uint8Array.of(Number(state.isCharging)),
    batteryCapacity: encodeInteger(PACK_CAPACITIES[state.pack], 4),
    batteryFirmware: state.pack === 'Standard' ? Uint8Array.of(1, 6, 3) : Uint8Array.of(2, 5, 1),
    batterySerial: encodeInteger(parseInt(state.batterySerial, 16), 4),
    lights: state.hasLights ? Uint8Array.of(Number(state.lightsOn)) : null,
    firmware: encodeText(state.firmware),
    voltage: state.hasSensors ? encodeInteger(cellVoltageV * 64, 2) : null,
    temperature: state.hasSensors ? encodeInteger(2450, 2) : null,
    ...state.rawValues,
  };
}

export function encodeManufacturerData({ isPairing, firmware }: FakeBoardState): Uint8Array {
  const [major, minor, patch] = firmware.slice(1).split('.').map(Number);
  return Uint8Array.of(isPairing ? 2 : 0, 0, patch, minor, major, 0xff, 0xff, 0xff);
}
