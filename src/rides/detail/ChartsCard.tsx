import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatDuration } from '../../format/time';
import { useSetting } from '../../settings/useSetting';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import type { Ride } from '../ride';
import type { ChartSample } from './chartSamples';
import { createElevationSeries, createSpeedSeries } from './chartSeries';
import { RideChart } from './RideChart';
import type { SampleSelection } from './sampleSelection';

interface ChartsCardProps {
  ride: Ride;
  samples: ChartSample[];
  selection: SampleSelection;
}

/** The screen margin and the card padding, on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.lg;

export function ChartsCard({ ride, samples, selection }: ChartsCardProps): ReactElement {
  const units = useSetting('units');
  const width = useWindowDimensions().width - HORIZONTAL_INSET;
  const { durationSec } = ride;
  const chartProps = { samples, selection, durationSec, width };
  const elevationSeries = createElevationSeries(ride, samples, units);

  return (
    <Card style={styles.card}>
      <View style={styles.charts}>
        <RideChart series={createSpeedSeries(ride, samples, units)} {...chartProps} />
        {elevationSeries && <RideChart series={elevationSeries} {...chartProps} />}
      </View>
      <View aria-hidden style={styles.timeAxis}>
        {[0, 0.5, 1].map((fraction) => (
          <Text key={fraction} variant="footnote" tone="textSecondary" maxScale={1.5}>
            {formatDuration(durationSec * fraction)}
          </Text>
        ))}
      </View>
      {!elevationSeries && (
        <Text variant="caption" tone="textSecondary">
          No altitude was recorded for this ride.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  charts: { gap: SPACING.lg },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
