import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistance, joinMeasurement } from '../../format/measurements';
import { useSetting } from '../../settings/useSetting';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

const MAX_BAR_HEIGHT = 64;
const EMPTY_BAR_HEIGHT = 3;
/** Keeps a week with one short ride distinct from a week with none. */
const MIN_BAR_HEIGHT = 8;

function getBarHeight(distanceM: number, maxDistanceM: number): number {
  if (distanceM === 0) return EMPTY_BAR_HEIGHT;
  return Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * distanceM) / maxDistanceM);
}

/** `distancesM` is oldest first and ends with the current week. */
export function WeeklyBars({ distancesM }: { distancesM: number[] }): ReactElement {
  const { colors } = useTheme();
  const units = useSetting('units');
  const formatText = (distanceM: number): string =>
    joinMeasurement(formatDistance(distanceM, units));

  const currentIndex = distancesM.length - 1;
  const maxDistanceM = Math.max(...distancesM);
  const period = `Last ${distancesM.length} weeks`;
  const currentWeek = `${formatText(distancesM[currentIndex])} this week`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Weekly distance. ${period}: best week ${formatText(maxDistanceM)}, ${currentWeek}.`}
      style={styles.chart}
    >
      <View style={styles.bars}>
        {distancesM.map((distanceM, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: getBarHeight(distanceM, maxDistanceM),
                backgroundColor: index === currentIndex ? colors.accent : colors.track,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.captions}>
        <Text variant="caption" tone="textSecondary">
          {period}
        </Text>
        <Text variant="captionStrong" tone="accentText">
          {currentWeek}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, height: MAX_BAR_HEIGHT },
  bar: { flex: 1, borderRadius: 6 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
