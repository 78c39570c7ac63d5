import type { BluetoothAccess } from '../board/boardService.types';
import type { HealthAccess } from '../health/healthService';
import type { LocationAccess } from '../location/locationService.types';
import type { PermissionOutcome } from './permissionStep';

type Outcomes<Access extends string> = Record<Access, PermissionOutcome | null>;

export const BLUETOOTH_OUTCOMES: Outcomes<BluetoothAccess> = {
  undetermined: null,
  granted: {
    kind: 'granted',
    title: 'Bluetooth is allowed',
    message: 'You can pair your board in a moment.',
  },
  denied: {
    kind: 'blocked',
    title: "Bluetooth isn't allowed",
    message: "Camber can't find your board until you allow it in Settings. Rides still record.",
  },
  off: {
    kind: 'blocked',
    title: 'Bluetooth is switched off',
    message: "Turn it on in your phone's settings so Camber can find your board.",
  },
  unsupported: {
    kind: 'unavailable',
    title: "This phone can't connect to a board",
    message: 'It has no Bluetooth Low Energy. Rides still record.',
  },
};

export const LOCATION_OUTCOMES: Outcomes<LocationAccess> = {
  undetermined: null,
  granted: {
    kind: 'granted',
    title: 'Location is allowed',
    message: 'Press Start on the Ride tab when you set off.',
  },
  denied: {
    kind: 'blocked',
    title: "Location isn't allowed",
    message: "Camber can't record rides until you allow it in Settings. Board controls still work.",
  },
  approximate: {
    kind: 'blocked',
    title: 'Location is only approximate',
    message: 'That is too rough to follow your route. Turn on precise location in Settings.',
  },
  servicesOff: {
    kind: 'blocked',
    title: 'Location is switched off',
    message: "Turn it on in your phone's settings so Camber can record rides.",
  },
};

export function getHealthOutcomes(storeName: string): Outcomes<HealthAccess> {
  return {
    undetermined: null,
    granted: {
      kind: 'granted',
      title: `${storeName} is allowed`,
      message: 'Each ride you save becomes a workout.',
    },
    partial: {
      kind: 'granted',
      title: `${storeName} is partly allowed`,
      message: 'Your workouts will include only the details you chose.',
    },
    denied: {
      kind: 'blocked',
      title: `${storeName} isn't allowed`,
      message: `Rides won't become workouts until you allow Camber in ${storeName}. They still save here.`,
    },
    unavailable: {
      kind: 'unavailable',
      title: `${storeName} isn't available on this phone`,
      message: 'Your rides still save in Camber.',
    },
  };
}
