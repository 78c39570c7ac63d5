import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { formatRange, joinMeasurement } from '../format/measurements';
import { formatMonth } from '../format/time';
import { useSetting } from '../settings/useSetting';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import type { BatteryHealth } from './rangeService.types';

const PLOT_HEIGHT = 96;
const EMPTY_BAR_HEIGHT = 4;

/** One bar a month, under a dashed line at the rated range. */
export function MonthlyRangeChart({ health }: { health: BatteryHealth }): ReactElement {
  const { colors } = useTheme();
  const units = useSetting('units');
  const { months, ratedRangeM } = health;
  const measuredMonths = months.filter(({ rangeM }) => rangeM !== null);
  const maxRangeM = Math.max(ratedRangeM, ...months.map(({ rangeM }) => rangeM ?? 0));
  const ratedY = 1 + PLOT_HEIGHT * (1 - ratedRangeM / maxRangeM);
  const summary = measuredMonths
    .map(
      ({ month, rangeM }) => `${formatMonth(month)} ${joinMeasurement(formatRange(rangeM, units))}`,
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={`Full-charge range by month. ${summary}`}>
      <View style={styles.row}>
        {months.map((entry) => (
          <View key={entry.month.getTime()} style={styles.column}>
            <View style={styles.barSlot}>
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max(
                      EMPTY_BAR_HEIGHT,
                      (PLOT_HEIGHT * (entry.rangeM ?? 0)) / maxRangeM,
                    ),
                    backgroundColor: entry === measuredMonths.at(-1) ? colors.accent : colors.track,
                  },
                ]}
              />
            </View>
            <Text variant="footnote" tone="textSecondary" maxScale={1.3} style={styles.month}>
              {formatMonth(entry.month)[0]}
            </Text>
          </View>
        ))}
      </View>
      <Svg width="100%" height={PLOT_HEIGHT} style={styles.ratedLine}>
        <Line
          x1="0"
          x2="100%"
          y1={ratedY}
          y2={ratedY}
          stroke={colors.textSecondary}
          strokeDasharray="3 4"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, gap: SPACING.xs },
  barSlot: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: 6 },
  month: { textAlign: 'center' },
  ratedLine: { position: 'absolute' },
});
