import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { formatPercent, joinMeasurement } from '../../format/measurements';
import { Statistic } from '../../ui/Statistic';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import type { BatteryUse } from './batteryUse';

interface BatteryStatisticProps {
  batteryUse: BatteryUse;
  /** The width of a cell in the statistics grid. */
  cellWidth: DimensionValue;
  size: 24 | 30;
}

/** The battery used, beside a bar of what remained and what the ride took. */
export function BatteryStatistic({
  batteryUse,
  cellWidth,
  size,
}: BatteryStatisticProps): ReactElement {
  const { colors } = useTheme();
  const { startPct, endPct, usedPct } = batteryUse;
  const [start, end] = [startPct, endPct].map(formatPercent).map(joinMeasurement);
  return (
    <View style={styles.row}>
      <Statistic
        label="Battery used"
        measurement={formatPercent(usedPct)}
        size={size}
        style={{ width: cellWidth }}
      />
      <View style={styles.levels}>
        <View style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
          <View style={{ width: `${endPct}%`, backgroundColor: colors.success }} />
          <View style={[styles.used, { width: `${usedPct}%`, backgroundColor: colors.success }]} />
        </View>
        <Text variant="label" tone="textSecondary">
          {start} to {end}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: SPACING.sm,
  },
  levels: { flex: 1, minWidth: '40%', gap: SPACING.sm },
  bar: { flexDirection: 'row', height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
  used: { opacity: 0.3 },
});
