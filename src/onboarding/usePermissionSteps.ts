import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import Zap from 'lucide-react-native/icons/zap';
import { useStore } from 'zustand';

import { useServices } from '../ServicesContext';
import { useSetting } from '../settings/useSetting';
import { BLUETOOTH_OUTCOMES, getHealthOutcomes, LOCATION_OUTCOMES } from './permissionOutcomes';
import type { PermissionStep } from './permissionStep';

function useBluetoothStep(): PermissionStep {
  const { board, systemUi } = useServices();
  const access = useStore(board.store, (state) => state.access);
  return {
    name: 'Bluetooth',
    illustration: 'bluetooth',
    title: 'Meet your board',
    message: 'Connect over Bluetooth to see battery and range, and to set mode and lights.',
    note: {
      icon: Zap,
      text: 'Works with Boosted V2, V2 Dual+, Plus, Stealth, Mini S and Mini X.',
    },
    requestLabel: 'Allow Bluetooth',
    outcome: BLUETOOTH_OUTCOMES[access],
    skippedMessage: 'Camber will ask when you pair your board.',
    requestAccess: board.requestAccess,
    openSettings: systemUi.openSettings,
  };
}

function useLocationStep(): PermissionStep {
  const { location, systemUi } = useServices();
  const access = useStore(location.store, (state) => state.access);
  return {
    name: 'Location',
    illustration: 'location',
    title: 'Map every ride',
    message:
      'Precise location draws your route and measures speed and distance, even with the screen locked.',
    note: {
      icon: Lock,
      text: 'Your rides stay on this phone, outside cloud backups. To move to a new phone, export them in Settings.',
    },
    requestLabel: 'Allow location',
    outcome: LOCATION_OUTCOMES[access],
    skippedMessage: 'Camber will ask before your first ride.',
    requestAccess: location.requestAccess,
    openSettings: systemUi.openSettings,
  };
}

function useHealthStep(): PermissionStep {
  const { health } = useServices();
  const access = useStore(health.store, (state) => state.access);
  const isLoggingOn = useSetting('healthOn');
  // A permission from before "Delete all data" outlasts the setting, so the rider chooses again.
  const isDecided = isLoggingOn || access === 'unavailable';
  return {
    name: health.storeName,
    illustration: 'health',
    title: 'Make it count',
    message: `Save rides to ${health.storeName} as skating workouts, with distance, calories and route.`,
    note: {
      icon: HeartPulse,
      text: 'Only rides you choose to save are added, and you can switch this off at any time.',
    },
    requestLabel: `Allow ${health.storeName}`,
    outcome: isDecided ? getHealthOutcomes(health.storeName)[access] : null,
    skippedMessage: 'You can switch it on in the Settings tab.',
    requestAccess: health.enableLogging,
    openSettings: health.openSettings,
  };
}

export function usePermissionSteps(): PermissionStep[] {
  return [useBluetoothStep(), useLocationStep(), useHealthStep()];
}
