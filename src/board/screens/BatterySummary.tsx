import BatteryLow from 'lucide-react-native/icons/battery-low';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatPercent } from '../../format/measurements';
import { describeRangeEstimate } from '../../range/describeRangeEstimate';
import { useServices } from '../../ServicesContext';
import { ProgressBar } from '../../ui/ProgressBar';
import { Statistic } from '../../ui/Statistic';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useIsNarrowScreen } from '../../ui/windowSize';
import { getBatteryTone } from '../batteryTone';
import { useBatteryDisplay } from './useBatteryDisplay';
import { useBoardState } from './useBoardState';

function ChargeStatus({ batteryPct }: { batteryPct: number }): ReactElement | null {
  const { colors } = useTheme();
  const isCharging = useBoardState((state) => state.isCharging);
  const tone = isCharging ? 'success' : getBatteryTone(batteryPct);
  if (!isCharging && tone === 'success') return null;
  const Icon = isCharging ? Zap : BatteryLow;
  const chargingLabel = batteryPct < 100 ? 'Charging' : 'Fully charged';
  return (
    <View style={styles.chargeStatus}>
      <Icon size={14} strokeWidth={2.4} color={colors[tone]} />
      <Text variant="footnote" tone={tone}>
        {isCharging ? chargingLabel : 'Low battery'}
      </Text>
    </View>
  );
}

export function BatterySummary(): ReactElement {
  const estimate = useStore(useServices().range.store, (state) => state.estimate);
  const { isConnected, batteryPct, mode, formatModeRange } = useBatteryDisplay();
  const size = useIsNarrowScreen() ? 56 : 72;
  const tone = isConnected ? 'text' : 'textSecondary';
  return (
    <View style={styles.summary}>
      <View style={styles.values}>
        <Statistic
          label={isConnected ? 'Battery' : 'Last known'}
          measurement={formatPercent(batteryPct)}
          size={size}
          tone={tone}
          style={styles.value}
        />
        <Statistic
          label={mode ? `Range in ${mode}` : 'Range'}
          measurement={formatModeRange(mode)}
          size={size}
          tone={tone}
          align="right"
          style={styles.value}
        />
      </View>
      {batteryPct !== null && (
        <ProgressBar
          label="Battery level"
          percent={batteryPct}
          color={isConnected ? getBatteryTone(batteryPct) : 'textSecondary'}
        />
      )}
      <View style={styles.notes}>
        {isConnected && batteryPct !== null && <ChargeStatus batteryPct={batteryPct} />}
        {estimate && (
          <Text variant="footnote" tone="textSecondary" style={styles.estimate}>
            {describeRangeEstimate(estimate)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  values: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.lg,
    marginBottom: SPACING.xs,
  },
  value: { flexShrink: 1 },
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  chargeStatus: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  estimate: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
