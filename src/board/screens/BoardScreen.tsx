import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { BATTERY_TYPE_LABELS, getBoardName } from '../boardLabels';
import { BatterySummary } from './BatterySummary';
import { BluetoothGate } from './BluetoothGate';
import { BoardNotices } from './BoardNotices';
import { BoardStage } from './BoardStage';
import { BoardTiles } from './BoardTiles';
import { CommandFailureNotice } from './CommandFailureNotice';
import { ConnectionCard } from './ConnectionCard';
import { ConnectionStatus } from './ConnectionStatus';
import { ModeSelector } from './ModeSelector';
import { useBoardState } from './useBoardState';

function UnpairedScreen(): ReactElement {
  return (
    <Screen title="Board">
      <BluetoothGate>
        <EmptyState
          illustration="board"
          title="Connect your board"
          message="See battery and range, and set the mode and lights of a V2, Dual+, Plus, Stealth or Mini."
          action={{ label: 'Scan for board', onPress: () => router.push('/scan') }}
        />
      </BluetoothGate>
    </Screen>
  );
}

export function BoardScreen(): ReactElement {
  const board = useBoardState((state) => state.board);
  if (!board) return <UnpairedScreen />;
  return (
    <>
      <Screen
        title={getBoardName(board)}
        subtitle={<ConnectionStatus detail={BATTERY_TYPE_LABELS[board.batteryType]} />}
        action={
          <IconButton
            icon={Activity}
            label="Diagnostics"
            onPress={() => router.push('/diagnostics')}
          />
        }
      >
        <ConnectionCard />
        <BoardNotices />
        <BoardStage model={board.model} />
        <BatterySummary />
        <ModeSelector />
        <BoardTiles odometerKm={board.odometerKm} />
      </Screen>
      <CommandFailureNotice />
    </>
  );
}
