import type { ReactNode } from 'react';

import { useServices } from '../../ServicesContext';
import { EmptyState } from '../../ui/EmptyState';
import { BLUETOOTH_MESSAGES } from './bluetoothMessages';
import { useBoardState } from './useBoardState';

/** Shows `children` unless Bluetooth is unusable, and then explains why. */
export function BluetoothGate({ children }: { children: ReactNode }): ReactNode {
  const { systemUi } = useServices();
  const problem = useBoardState(({ access }) => BLUETOOTH_MESSAGES[access]);
  if (!problem) return children;
  const action = { label: 'Open Settings', onPress: () => systemUi.openSettings() };
  return (
    <EmptyState
      illustration="bluetooth"
      title={problem.title}
      message={problem.message}
      action={problem.isFixableInSettings ? action : undefined}
    />
  );
}
