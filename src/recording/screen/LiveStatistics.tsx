import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatElevation,
  formatLiveDistance,
  formatLiveSpeed,
  type Measurement,
  UNITS,
  UNKNOWN_VALUE,
} from '../../format/measurements';
import { formatDuration } from '../../format/time';
import { useServices } from '../../ServicesContext';
import { useSetting } from '../../settings/useSetting';
import { Statistic, Value } from '../../ui/Statistic';
import { SPACING } from '../../ui/tokens';
import { useIsShortScreen } from '../../ui/windowSize';
import { BatteryTile } from './BatteryTile';
import { SpeedGauge } from './SpeedGauge';
import { useLiveDurationSec } from './useLiveDurationSec';
import { useVisibleStore } from '../../shell/useVisibleStore';

// Each tile selects its formatted text, so it renders only when that text changes.

function SpeedTile(): ReactElement {
  const { location } = useServices();
  const units = useSetting('units');
  const value = useVisibleStore(
    location.store,
    (state) => formatLiveSpeed(state.speedMps, units).value,
  );
  const isKnown = value !== UNKNOWN_VALUE;
  const measurement: Measurement = { value, unit: UNITS[units].speed.symbol };
  return (
    <View accessible aria-label={`Speed, ${isKnown ? `${value} ${measurement.unit}` : 'unknown'}`}>
      <Value
        measurement={measurement}
        size={useIsShortScreen() ? 72 : 104}
        tone={isKnown ? 'text' : 'textSecondary'}
      />
    </View>
  );
}

function DistanceTile(): ReactElement {
  const { recorder } = useServices();
  const units = useSetting('units');
  const value = useVisibleStore(
    recorder.store,
    (state) => formatLiveDistance(state.distanceM, units).value,
  );
  const measurement = { value, unit: UNITS[units].distance.symbol };
  return <Statistic label="Distance" measurement={measurement} size={useTileSize()} />;
}

function DurationTile(): ReactElement {
  const duration = formatDuration(useLiveDurationSec());
  return <Statistic label="Duration" measurement={duration} size={useTileSize()} />;
}

function ElevationTile(): ReactElement {
  const { recorder } = useServices();
  const units = useSetting('units');
  const value = useVisibleStore(
    recorder.store,
    (state) => formatElevation(state.elevGainM, units).value,
  );
  const measurement = { value, unit: UNITS[units].height.symbol };
  return <Statistic label="Elevation gain" measurement={measurement} size={useTileSize()} />;
}

function useTileSize(): 30 | 36 {
  return useIsShortScreen() ? 30 : 36;
}

export function LiveStatistics(): ReactElement {
  return (
    <>
      <View style={styles.headline}>
        <SpeedTile />
        <BatteryTile />
      </View>
      <SpeedGauge />
      <View style={styles.tiles}>
        <DistanceTile />
        <DurationTile />
        <ElevationTile />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
  },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
