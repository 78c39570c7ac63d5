import type { BluetoothAccess } from '../boardService.types';

interface BluetoothMessage {
  title: string;
  message: string;
  isFixableInSettings: boolean;
}

/** Present for each access state that prevents a connection. */
export const BLUETOOTH_MESSAGES: Partial<Record<BluetoothAccess, BluetoothMessage>> = {
  denied: {
    title: 'Bluetooth access is off',
    message: 'Camber needs Bluetooth to reach your board. You can still record rides without it.',
    isFixableInSettings: true,
  },
  off: {
    title: 'Bluetooth is off',
    message: 'Turn Bluetooth on to reach your board. You can still record rides without it.',
    isFixableInSettings: true,
  },
  unsupported: {
    title: 'Bluetooth is unavailable',
    message: "This phone can't connect to a board. You can still record rides.",
    isFixableInSettings: false,
  },
};
