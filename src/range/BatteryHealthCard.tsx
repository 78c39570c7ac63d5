import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatPercent, formatRange } from '../format/measurements';
import { useServices } from '../ServicesContext';
import { useSetting } from '../settings/useSetting';
import { ListSection } from '../ui/ListSection';
import { ProgressBar } from '../ui/ProgressBar';
import { Statistic } from '../ui/Statistic';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { describeRangeEstimate } from './describeRangeEstimate';
import { MIN_BATTERY_USED_PCT, MIN_SAMPLE_COUNT } from './learnedRange';
import { MonthlyRangeChart } from './MonthlyRangeChart';
import type { BatteryHealth, RangeEstimate } from './rangeService.types';

function LearningProgress({ health }: { health: BatteryHealth }): ReactElement {
  const sampleCount = Math.min(health.sampleCount, MIN_SAMPLE_COUNT - 1);
  return (
    <>
      <View>
        <Text variant="bodyStrong">Not enough rides yet</Text>
        <Text variant="caption" tone="textSecondary">
          Camber measures this battery once you have saved {MIN_SAMPLE_COUNT} rides that each use{' '}
          {MIN_BATTERY_USED_PCT} % or more with the board connected.
        </Text>
      </View>
      <View style={styles.progress}>
        <ProgressBar label="Rides measured" percent={(100 * sampleCount) / MIN_SAMPLE_COUNT} />
        <Text variant="label" tone="textSecondary">
          {sampleCount} of {MIN_SAMPLE_COUNT} rides
        </Text>
      </View>
    </>
  );
}

function MeasuredHealth(props: { health: BatteryHealth; estimate: RangeEstimate }): ReactElement {
  const { health, estimate } = props;
  const units = useSetting('units');
  const ratingPct = (100 * estimate.baseRangeM) / health.ratedRangeM;
  return (
    <>
      <View style={styles.statistics}>
        <Statistic label="Full charge" measurement={formatRange(estimate.baseRangeM, units)} />
        <Statistic label="Rated" measurement={formatRange(health.ratedRangeM, units)} />
        <Statistic label="Of rated" measurement={formatPercent(ratingPct)} />
      </View>
      <MonthlyRangeChart health={health} />
      <Text variant="caption" tone="textSecondary">
        {describeRangeEstimate(estimate)}, as if ridden in Expert. The dashed line is the rated
        range.
      </Text>
    </>
  );
}

export function BatteryHealthCard(): ReactElement | null {
  const { range } = useServices();
  const estimate = useStore(range.store, (state) => state.estimate);
  const health = useMemo(() => estimate && range.getBatteryHealth(), [range, estimate]);
  if (!estimate || !health) return null;
  return (
    <ListSection title="Battery health">
      <View style={styles.content}>
        {estimate.rideCount > 0 ? (
          <MeasuredHealth health={health} estimate={estimate} />
        ) : (
          <LearningProgress health={health} />
        )}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  progress: { gap: SPACING.sm },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});
