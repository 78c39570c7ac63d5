import fc from 'fast-check';

import * as codec from '../../src/board/protocol/codec';
import { isKnownFirmware } from '../../src/board/protocol/firmware';
import { decodeManufacturerData } from '../../src/board/protocol/manufacturerData';
import { mergeAdvertisement } from '../../src/board/scanResult';
import { BOARD_MODELS } from '../../src/db/enums';
import fixtures from '../fixtures/board-codec.json';
import { parseHex } from './parseHex';

const DECODERS = {
  model: codec.decodeModel,
  modeCount: codec.decodeModeCount,
  mode: codec.decodeMode,
  odometerM: codec.decodeOdometerM,
  speedMps: codec.decodeSpeedMps,
  serial: codec.decodeSerial,
  firmware: codec.decodeFirmware,
  batteryPct: codec.decodeBatteryPct,
  isCharging: codec.decodeIsCharging,
  batteryType: codec.decodeBatteryType,
  batterySerial: codec.decodeBatterySerial,
  batteryFirmware: codec.decodeBatteryFirmware,
  lightsOn: codec.decodeLightsOn,
  cellVoltageV: codec.decodeCellVoltageV,
  temperatureC: codec.decodeTemperatureC,
  manufacturerData: decodeManufacturerData,
};

describe.each(Object.entries(DECODERS))('%s', (name, decodeValue) => {
  test.each(fixtures[name])('decodes $hex to $expected', ({ hex, model, expected }) => {
    expect(decodeValue(parseHex(hex), model)).toEqual(
      typeof expected === 'number' ? expect.closeTo(expected, 4) : expected,
    );
  });

  test('returns a value or null for arbitrary bytes', () => {
    const bytesArbitrary = fc.oneof(
      fc.uint8Array({ maxLength: 8 }),
      fc.uint8Array({ maxLength: 512, size: 'max' }),
    );
    fc.assert(
      fc.property(bytesArbitrary, fc.constantFrom(...BOARD_MODELS, null), (bytes, model) => {
        expect([undefined, NaN, Infinity]).not.toContainEqual(decodeValue(bytes, model));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

test('decodes a value that starts at an offset in its buffer', () => {
  expect(codec.decodeSpeedMps(parseHex('FFFFC00D').subarray(2))).toBeCloseTo(4.4704);
});

test.each(fixtures.knownFirmware)('$firmware is known: $expected', ({ firmware, expected }) => {
  expect(isKnownFirmware(firmware)).toBe(expected);
});

test.each(fixtures.encodeMode)('encodes $mode as $expected', ({ mode, expected }) => {
  expect(codec.encodeMode(mode)).toEqual(parseHex(expected));
});

test.each(fixtures.encodeLights)(
  'encodes lights $lightsOn as $expected',
  ({ lightsOn, expected }) => {
    expect(codec.encodeLights(lightsOn)).toEqual(parseHex(expected));
  },
);

describe('captured advertisements', () => {
  const AD_TYPES = { serviceUuid: 0x06, name: 0x09, manufacturerData: 0xff };

  /** Splits a packet into length-prefixed AD structures, as the OS does. */
  function parsePacket(hex: string) {
    const bytes = Buffer.from(parseHex(hex));
    const fields = {};
    for (let offset = 0; offset < bytes.length; offset += bytes[offset] + 1) {
      fields[bytes[offset + 1]] ??= bytes.subarray(offset + 2, offset + 1 + bytes[offset]);
    }
    const uuidHex = Buffer.from(fields[AD_TYPES.serviceUuid]).reverse().toString('hex');
    return {
      bleId: 'peripheral',
      rssiDbm: -50,
      name: fields[AD_TYPES.name]?.toString() ?? null,
      serviceUuids: [uuidHex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')],
      manufacturerData: fields[AD_TYPES.manufacturerData],
    };
  }

  const BOARD_PACKET = parsePacket(
    '020106 1106183C48E00BBA1299E5111FC6865AC57D 09FF0200020501FFFFFF',
  );

  test('identifies a board in pairing mode', () => {
    expect(mergeAdvertisement(BOARD_PACKET, undefined)).toMatchObject({
      kind: 'board',
      isPairing: true,
      firmware: 'v1.5.2',
    });
  });

  test('adds the serial of a scan response to the fields of the advertisement', () => {
    const scanResponse = { ...BOARD_PACKET, manufacturerData: parseHex('012A0AA169FFFF') };

    const result = mergeAdvertisement(scanResponse, mergeAdvertisement(BOARD_PACKET, undefined));

    expect(result).toMatchObject({ isPairing: true, firmware: 'v1.5.2', serial: '69A10A2A' });
  });

  test('identifies a remote', () => {
    const packet = parsePacket(
      '020106 1106667C5017555E228DE61156002C77C4F4 09FF0000030302FFFFFF 08FF00C611AF99FFFF' +
        '1309426F6F73746564526D743939414631314336 0000',
    );

    expect(mergeAdvertisement(packet, undefined)).toMatchObject({
      kind: 'remote',
      name: 'BoostedRmt99AF11C6',
      isPairing: false,
      firmware: 'v2.3.3',
    });
  });
});
