import Check from 'lucide-react-native/icons/check';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Ride } from '../rides/ride';
import { useServices } from '../ServicesContext';
import { useSetting } from '../settings/useSetting';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { useShowToast } from '../ui/toast';
import { SPACING } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useIsLargeText } from '../ui/windowSize';
import { describeHealthStatus } from './describeHealthStatus';

const ICONS = {
  synced: { Icon: HeartPulse, tone: 'success' },
  pending: { Icon: HeartPulse, tone: 'textSecondary' },
  warning: { Icon: TriangleAlert, tone: 'warning' },
  off: { Icon: HeartOff, tone: 'textSecondary' },
} as const;

export function HealthStatusCard({ ride }: { ride: Ride }): ReactElement | null {
  const { health } = useServices();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const showToast = useShowToast();
  const access = useStore(health.store, (state) => state.access);
  const isLoggingOn = useSetting('healthOn');
  const { storeName } = health;
  const status = describeHealthStatus(ride, { storeName, access, isLoggingOn });
  const { Icon, tone } = ICONS[status.kind];
  useAnnouncement(status.kind === 'warning' ? status.title : null);

  function retryWorkout(): void {
    health.retryWorkout(ride.id).catch(() => {
      showToast({ title: `Couldn't save to ${storeName}`, message: 'Try again in a moment.' });
    });
  }

  // Nothing reaches the health store before Save.
  if (ride.state !== 'saved') return null;
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        {!isLargeText && <Icon size={22} color={colors[tone]} />}
        <View style={styles.text}>
          <Text variant="bodyStrong" tone={isLargeText ? tone : 'text'}>
            {status.title}
          </Text>
          {status.message && (
            <Text variant="caption" tone="textSecondary">
              {status.message}
            </Text>
          )}
        </View>
        {status.kind === 'pending' && <ActivityIndicator color={colors.textSecondary} />}
        {status.kind === 'synced' && !status.message && <Check size={18} color={colors.success} />}
      </View>
      {status.writeLabel && (
        <View style={styles.actions}>
          {status.hasSettingsLink && (
            <ActionButton label={`Open ${storeName}`} onPress={health.openSettings} />
          )}
          <ActionButton label={status.writeLabel} onPress={retryWorkout} />
        </View>
      )}
    </Card>
  );
}

function ActionButton(props: { label: string; onPress: () => void }): ReactElement {
  return <Button {...props} variant="secondary" isCompact style={styles.action} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
