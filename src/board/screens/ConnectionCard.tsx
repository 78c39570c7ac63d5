import { router } from 'expo-router';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsLargeText } from '../../ui/windowSize';
import { BLUETOOTH_MESSAGES } from './bluetoothMessages';
import { useBoardState } from './useBoardState';

interface StatusCardProps {
  title: string;
  message: string;
  /** Beside the text. */
  accessory?: ReactNode;
  /** Below the text. */
  children?: ReactNode;
}

function StatusCard({ title, message, accessory, children }: StatusCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.stack : styles.row}>
        <View style={!isLargeText && styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" tone="textSecondary">
            {message}
          </Text>
        </View>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

function UnreachableCard(): ReactElement {
  const { board } = useServices();
  return (
    <StatusCard
      title="Can't reach your board"
      message="Switch it on, and disconnect it from your watch or any other phone."
    >
      <View style={styles.buttons}>
        <Button label="Try again" isCompact onPress={board.connect} style={styles.button} />
        <Button
          label="Pair again"
          variant="secondary"
          isCompact
          onPress={() => router.push('/scan')}
          style={styles.button}
        />
      </View>
    </StatusCard>
  );
}

/** Says why the paired board is not connected, and what to do. */
export function ConnectionCard(): ReactElement | null {
  const { board, systemUi } = useServices();
  const { colors } = useTheme();
  const { access, connection, isUnreachable } = useBoardState(
    ({ access, connection, isUnreachable }) => ({ access, connection, isUnreachable }),
  );
  const problem = BLUETOOTH_MESSAGES[access];
  const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;

  if (connection === 'connected') return null;
  if (problem) {
    const action = { label: 'Open Settings', onPress: () => systemUi.openSettings() };
    return (
      <Notice
        icon={BluetoothOff}
        title={problem.title}
        message={problem.message}
        action={problem.isFixableInSettings ? action : undefined}
      />
    );
  }
  if (connection === 'connecting') {
    const message = 'Switch it on. Camber looks for 2 minutes.';
    return <StatusCard title="Looking for your board" message={message} accessory={spinner} />;
  }
  if (connection === 'lost') {
    const message = 'Camber keeps trying for 2 minutes.';
    return <StatusCard title="Connection lost" message={message} accessory={spinner} />;
  }
  if (isUnreachable) return <UnreachableCard />;
  return (
    <StatusCard
      title="Not connected"
      message="Showing last known values."
      accessory={<Button label="Connect" isCompact onPress={board.connect} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stack: { gap: SPACING.md },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
