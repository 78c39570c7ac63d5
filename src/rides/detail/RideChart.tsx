import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { joinMeasurement } from '../../format/measurements';
import { formatDuration } from '../../format/time';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { createChartGeometry, type ChartGeometry } from './chartGeometry';
import { ChartPlot } from './ChartPlot';
import { findNearestSample, type ChartSample } from './chartSamples';
import type { ChartSeries } from './chartSeries';
import type { SampleSelection } from './sampleSelection';

interface SelectionProps {
  series: ChartSeries;
  selection: SampleSelection;
}

interface RideChartProps extends SelectionProps {
  samples: ChartSample[];
  durationSec: number;
  width: number;
}

const DOT_SIZE = 12;

function Readout({ series, selection }: SelectionProps): ReactElement {
  const sample = useStore(selection, (state) => state.sample);
  if (!sample) {
    return (
      <Text variant="caption" tone="textSecondary">
        {series.caption}
      </Text>
    );
  }
  const value = joinMeasurement(series.formatValue(series.getValue(sample)));
  return (
    <Text variant="captionStrong" numberOfLines={1} style={styles.readout}>
      {value} at {formatDuration(sample.durationSec)}
    </Text>
  );
}

function Cursor(props: SelectionProps & { geometry: ChartGeometry }): ReactElement | null {
  const { series, selection, geometry } = props;
  const { colors } = useTheme();
  const sample = useStore(selection, (state) => state.sample);
  if (!sample) return null;
  const value = series.getValue(sample);
  const dotColors = { backgroundColor: colors[series.color], borderColor: colors.text };
  return (
    <View
      style={[
        styles.cursor,
        { left: geometry.xScale(sample.durationSec), backgroundColor: colors.textSecondary },
      ]}
    >
      {value !== null && <View style={[styles.dot, dotColors, { top: geometry.yScale(value) }]} />}
    </View>
  );
}

/** One series over the ride's duration. Touching it selects the nearest sample. */
export function RideChart(props: RideChartProps): ReactElement {
  const { series, selection, samples, durationSec, width } = props;
  const geometry = useMemo(
    () => createChartGeometry(series, samples, { durationSec, width }),
    [series, samples, durationSec, width],
  );

  function selectSample({ x }: { x: number }): void {
    selection.setState({ sample: findNearestSample(samples, geometry.xScale.invert(x)) });
  }

  const gesture = usePanGesture({
    testID: `${series.title} chart`,
    runOnJS: true,
    // A vertical drag scrolls the screen instead.
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onBegin: selectSample,
    onUpdate: selectSample,
    onFinalize: () => selection.setState({ sample: null }),
  });

  return (
    <View accessible role="img" aria-label={series.spokenSummary} style={styles.chart}>
      <View style={styles.header}>
        <Text variant="bodyStrong">{series.title}</Text>
        <Readout series={series} selection={selection} />
      </View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <ChartPlot series={series} geometry={geometry} width={width} />
          <Cursor series={series} selection={selection} geometry={geometry} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  readout: { fontVariant: ['tabular-nums'] },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
});
