import type { Advertisement } from './boardLink';
import { decodeManufacturerData, type ManufacturerData } from './protocol/manufacturerData';
import { BOARD_SERVICE_UUID, REMOTE_SERVICE_UUID } from './protocol/uuids';

export type SignalLevel = 1 | 2 | 3 | 4;

export interface ScanResult extends ManufacturerData {
  bleId: string;
  name: string | null;
  kind: 'board' | 'remote' | 'unsupported';
  signalLevel: SignalLevel;
}

function getSignalLevel(rssiDbm: number | null): SignalLevel | null {
  // iOS reports 127 when it has no measurement.
  if (rssiDbm === null || rssiDbm >= 0) return null;
  if (rssiDbm >= -60) return 4;
  if (rssiDbm >= -72) return 3;
  return rssiDbm >= -84 ? 2 : 1;
}

/** The name is editable by the owner, so only the service identifies a peripheral. */
function getPeripheralKind(serviceUuids: string[]): ScanResult['kind'] {
  if (serviceUuids.includes(BOARD_SERVICE_UUID)) return 'board';
  return serviceUuids.includes(REMOTE_SERVICE_UUID) ? 'remote' : 'unsupported';
}

/** One packet holds only some of the fields. The others keep their `previous` values. */
export function mergeAdvertisement(
  advertisement: Advertisement,
  previous: ScanResult | undefined,
): ScanResult {
  const { isPairing, firmware, serial } = decodeManufacturerData(advertisement.manufacturerData);
  return {
    bleId: advertisement.bleId,
    name: advertisement.name || (previous?.name ?? null),
    kind: previous?.kind ?? getPeripheralKind(advertisement.serviceUuids),
    signalLevel: getSignalLevel(advertisement.rssiDbm) ?? previous?.signalLevel ?? 1,
    isPairing: isPairing ?? previous?.isPairing ?? null,
    firmware: firmware ?? previous?.firmware ?? null,
    serial: serial ?? previous?.serial ?? null,
  };
}
