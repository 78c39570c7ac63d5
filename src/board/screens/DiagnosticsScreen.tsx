import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatOdometer } from '../../format/boardValues';
import { BatteryHealthCard } from '../../range/BatteryHealthCard';
import { useServices } from '../../ServicesContext';
import { useSetting } from '../../settings/useSetting';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Statistic } from '../../ui/Statistic';
import { SPACING } from '../../ui/tokens';
import { useIsNarrowScreen } from '../../ui/windowSize';
import { getBoardName } from '../boardLabels';
import { BoardActions } from './BoardActions';
import { BoardNotices } from './BoardNotices';
import { ConnectionStatus } from './ConnectionStatus';
import { BatterySection, BoardSection } from './DiagnosticsSections';
import { useBoardState } from './useBoardState';

function ConnectionButton(): ReactElement | null {
  const { board } = useServices();
  const isDisconnected = useBoardState(({ connection }) => connection === 'disconnected');
  const hasAccess = useBoardState(({ access }) => access === 'granted');
  if (!hasAccess) return null;
  return isDisconnected ? (
    <Button label="Connect" isCompact onPress={board.connect} />
  ) : (
    <Button label="Disconnect" variant="secondary" isCompact onPress={board.disconnect} />
  );
}

export function DiagnosticsScreen(): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const board = useBoardState((state) => state.board);
  const units = useSetting('units');

  if (!board) {
    return (
      <Screen title="Diagnostics" isPushed>
        <EmptyState
          illustration="board"
          title="No board paired"
          message="Pair a board to see its mileage, firmware and battery health."
          action={{ label: 'Scan for board', onPress: () => router.replace('/scan') }}
        />
      </Screen>
    );
  }

  return (
    <Screen title="Diagnostics" isPushed>
      <Card style={styles.summary}>
        <ConnectionStatus detail={getBoardName(board)} />
        <View style={styles.mileage}>
          <Statistic
            label="Total mileage"
            measurement={formatOdometer(board.odometerKm, units)}
            size={isNarrow ? 36 : 56}
          />
          <ConnectionButton />
        </View>
      </Card>
      <BoardNotices />
      <BoardSection board={board} />
      <BatterySection board={board} />
      <BatteryHealthCard />
      <BoardActions boardName={getBoardName(board)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  mileage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});
