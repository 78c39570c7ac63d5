import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusDot } from '../../ui/Pill';
import { Text, type Tone } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import type { BoardConnection } from '../boardService.types';
import { useBoardState } from './useBoardState';

const STATUSES: Record<BoardConnection, { label: string; tone: Tone }> = {
  connected: { label: 'Connected', tone: 'success' },
  connecting: { label: 'Connecting', tone: 'warning' },
  lost: { label: 'Reconnecting', tone: 'warning' },
  scanning: { label: 'Searching', tone: 'warning' },
  disconnected: { label: 'Disconnected', tone: 'textSecondary' },
};

export function ConnectionStatus({ detail }: { detail?: string }): ReactElement {
  const { label, tone } = useBoardState(
    ({ access, connection }) => STATUSES[access === 'granted' ? connection : 'disconnected'],
  );
  return (
    <View style={styles.status}>
      <StatusDot tone={tone} />
      <Text aria-live="polite" variant="caption" tone="textSecondary" style={styles.text}>
        {detail ? `${label} · ${detail}` : label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
