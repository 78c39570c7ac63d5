import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistance, formatNumber } from '../../format/measurements';
import { getDurationParts } from '../../format/time';
import { useSetting } from '../../settings/useSetting';
import { Card } from '../../ui/Card';
import { Statistic } from '../../ui/Statistic';
import { SPACING } from '../../ui/tokens';
import { useIsNarrowScreen } from '../../ui/windowSize';
import type { HistorySnapshot } from './rideHistory';
import { WeeklyBars } from './WeeklyBars';

type TotalsCardProps = Pick<HistorySnapshot, 'totals' | 'weeklyDistancesM'>;

export function TotalsCard({ totals, weeklyDistancesM }: TotalsCardProps): ReactElement {
  const units = useSetting('units');
  const size = useIsNarrowScreen() ? 30 : 36;
  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        <Statistic
          label={totals.rideCount === 1 ? 'Ride' : 'Rides'}
          size={size}
          measurement={formatNumber(totals.rideCount)}
        />
        <Statistic
          label="Distance"
          size={size}
          measurement={formatDistance(totals.distanceM, units)}
        />
        <Statistic label="Time" size={size} measurement={getDurationParts(totals.durationSec)} />
      </View>
      <WeeklyBars distancesM={weeklyDistancesM} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});
