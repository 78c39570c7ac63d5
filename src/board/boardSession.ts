import type { BoardModel } from '../db/enums';
import type { Board, BoardReadings } from './boardService.types';
import { NO_READINGS } from './boardStore';
import type { GattClient } from './gattClient';
import * as codec from './protocol/codec';
import type { CharacteristicName, WritableName } from './protocol/uuids';

export type BoardIdentity = Pick<
  Board,
  'model' | 'serial' | 'firmware' | 'batteryType' | 'batterySerial'
>;

/** An identified board on an open connection. */
export interface BoardSession {
  identity: BoardIdentity;
  getReadings(): BoardReadings;
  /** Reads the characteristic again and reports the result. Rejects if the read fails. */
  refreshReading(name: ReadingName): Promise<void>;
  /** Calls `shouldWrite` at the last moment, and for a mode after reading the speed again. */
  writeValue(name: WritableName, value: Uint8Array, shouldWrite: () => boolean): Promise<void>;
}

type ReadingDecoder = (bytes: Uint8Array, model: BoardModel | null) => Partial<BoardReadings>;

const READING_DECODERS = {
  batteryLevel: (bytes) => ({ batteryPct: codec.decodeBatteryPct(bytes) }),
  charging: (bytes) => ({ isCharging: codec.decodeIsCharging(bytes) }),
  modeCount: (bytes) => ({ modeCount: codec.decodeModeCount(bytes) }),
  mode: (bytes) => ({ mode: codec.decodeMode(bytes) }),
  lights: (bytes) => ({ lightsOn: codec.decodeLightsOn(bytes) }),
  speed: (bytes) => ({ speedMps: codec.decodeSpeedMps(bytes) }),
  batteryFirmware: (bytes) => ({ batteryFirmware: codec.decodeBatteryFirmware(bytes) }),
  voltage: (bytes) => ({ cellVoltageV: codec.decodeCellVoltageV(bytes) }),
  temperature: (bytes) => ({ temperatureC: codec.decodeTemperatureC(bytes) }),
  odometer: (bytes, model) => {
    const odometerM = codec.decodeOdometerM(bytes, model);
    return { odometerKm: odometerM === null ? null : odometerM / 1000 };
  },
} satisfies Partial<Record<CharacteristicName, ReadingDecoder>>;

type ReadingName = keyof typeof READING_DECODERS;

/** Long enough for the rider to answer the system's pairing prompt. */
const BONDING_TIMEOUT_MS = 45_000;

/** The first read starts bonding. Android can fail that read although bonding succeeds. */
function readWithBonding(client: GattClient, name: CharacteristicName): Promise<Uint8Array> {
  const readValue = (): Promise<Uint8Array> => client.readValue(name, BONDING_TIMEOUT_MS);
  return readValue().catch(readValue).catch(readValue);
}

/** Tries twice, because an unknown battery serial replaces the learned range with the rated one. */
function readOptionalValue(client: GattClient, name: CharacteristicName): Promise<Uint8Array> {
  const readValue = (): Promise<Uint8Array> => client.readValue(name);
  return readValue()
    .catch(readValue)
    .catch(() => new Uint8Array());
}

async function readIdentity(client: GattClient, model: BoardModel | null): Promise<BoardIdentity> {
  return {
    model,
    serial: codec.decodeSerial(await readOptionalValue(client, 'identifier')),
    firmware: codec.decodeFirmware(await readOptionalValue(client, 'firmware')),
    batteryType: codec.decodeBatteryType(await readOptionalValue(client, 'batteryCapacity'), model),
    batterySerial: codec.decodeBatterySerial(await readOptionalValue(client, 'batterySerial')),
  };
}

/**
 * Identifies the board on the open `client`, then reads and subscribes to every reading.
 * `onReadings` receives each decoded value, changed or not. Rejects if bonding fails.
 */
export async function startBoardSession(
  client: GattClient,
  onReadings: (changes: Partial<BoardReadings>) => void,
): Promise<BoardSession | 'unsupported'> {
  const model = codec.decodeModel(await readWithBonding(client, 'model'));
  if (model === 'unsupported') return 'unsupported';

  const identity = await readIdentity(client, model);
  const readings: BoardReadings = {
    ...NO_READINGS,
    modeSupport: client.getSupport('mode'),
    lightsSupport: client.getSupport('lights'),
  };

  function reportValue(name: ReadingName, bytes: Uint8Array): void {
    const changes = READING_DECODERS[name](bytes, identity.model);
    Object.assign(readings, changes);
    onReadings(changes);
  }

  /** Subscribing before the read leaves no interval in which a change is missed. */
  async function monitorReading(name: ReadingName): Promise<void> {
    let hasNotified = false;
    client.subscribeToValue(name, (bytes) => {
      hasNotified = true;
      reportValue(name, bytes);
    });
    const bytes = await readOptionalValue(client, name);
    // A failed subscription reports unknown. The read would replace that with a value that goes stale.
    if (!hasNotified) reportValue(name, bytes);
  }

  for (const name of Object.keys(READING_DECODERS) as ReadingName[]) await monitorReading(name);

  return {
    identity,
    getReadings: () => readings,
    refreshReading: async (name) => reportValue(name, await client.readValue(name)),
    writeValue: (name, value, shouldWrite) =>
      client.writeValue(name, value, async (readValue) => {
        // A missed notification must not let a mode change through at speed.
        if (name === 'mode') reportValue('speed', await readValue('speed'));
        return shouldWrite();
      }),
  };
}
