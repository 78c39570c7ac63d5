import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../ServicesContext';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { ScanState } from '../boardService.types';
import { BluetoothGate } from './BluetoothGate';
import { PairingSteps } from './PairingSteps';
import { ScanResults } from './ScanResults';
import { useBoardState } from './useBoardState';

const SEARCHING_TEXT = {
  title: 'Searching for your board',
  message: 'It can take 15 seconds to appear.',
};

const STATUS_TEXTS: Record<ScanState['status'], { title: string; message: string }> = {
  idle: SEARCHING_TEXT,
  searching: SEARCHING_TEXT,
  finished: { title: 'No boards found', message: 'Follow the steps below, then try again.' },
  error: {
    title: "Couldn't search",
    message: 'Wait a moment and try again. Some phones also need Location switched on.',
  },
};

/** Opening the screen is the rider's request for Bluetooth. */
function useScanWhileMounted(): void {
  const { board } = useServices();
  const access = useBoardState((state) => state.access);
  useEffect(() => {
    if (access === 'undetermined') void board.requestAccess();
    if (access !== 'granted') return;
    board.startScan();
    return board.stopScan;
  }, [board, access]);
}

function SearchStatus({ status }: { status: ScanState['status'] }): ReactElement {
  const { board } = useServices();
  const text = STATUS_TEXTS[status];
  const isOver = text !== SEARCHING_TEXT;
  useAnnouncement(text.title);
  return (
    <View>
      <EmptyState
        {...text}
        illustration={status === 'error' ? 'error' : 'search'}
        action={isOver ? { label: 'Try again', onPress: board.startScan } : undefined}
      />
    </View>
  );
}

export function ScanScreen(): ReactElement {
  const { board } = useServices();
  const { colors } = useTheme();
  const { status, results, pairing } = useStore(board.scanStore);
  const hasBoards = pairing !== null || results.some(({ kind }) => kind === 'board');
  useScanWhileMounted();

  function renderAction(): ReactElement | null {
    if (status === 'searching') {
      return <ActivityIndicator aria-label="Searching" color={colors.accent} />;
    }
    if (!hasBoards || pairing?.failure === null) return null;
    return <IconButton icon={RefreshCw} label="Scan again" onPress={board.startScan} />;
  }

  return (
    <Screen title="Scan for board" isPushed action={renderAction()}>
      <BluetoothGate>
        {!hasBoards && <SearchStatus status={status} />}
        <ScanResults />
        <PairingSteps />
      </BluetoothGate>
    </Screen>
  );
}
