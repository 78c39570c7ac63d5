import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatElevation, formatEnergy, formatSpeed } from '../../format/measurements';
import { formatDuration } from '../../format/time';
import { useSetting } from '../../settings/useSetting';
import { Statistic } from '../../ui/Statistic';
import { SPACING } from '../../ui/tokens';
import { useIsNarrowScreen } from '../../ui/windowSize';
import type { Ride } from '../ride';
import { BatteryStatistic } from './BatteryStatistic';
import { getBatteryUse } from './batteryUse';

interface RideStatisticsProps {
  ride: Ride;
  hasAltitude: boolean;
}

/** Returns the narrowest cell that fits "5:00:00" at a window width divided by the font scale. */
function getCellWidth(scaledWindowWidth: number): `${number}%` {
  if (scaledWindowWidth >= 310) return '33.3%';
  return scaledWindowWidth >= 180 ? '50%' : '100%';
}

export function RideStatistics({ ride, hasAltitude }: RideStatisticsProps): ReactElement {
  const units = useSetting('units');
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = getCellWidth(width / fontScale);
  const size = useIsNarrowScreen() ? 24 : 30;
  // An imported ride can have a gain without the altitudes that it came from.
  const elevGainM = hasAltitude || ride.elevGainM > 0 ? ride.elevGainM : null;
  const batteryUse = getBatteryUse(ride);

  const statistics = [
    { label: 'Duration', measurement: formatDuration(ride.durationSec) },
    { label: 'Average', measurement: formatSpeed(ride.avgSpeedMps, units) },
    { label: 'Max', measurement: formatSpeed(ride.maxSpeedMps, units) },
    { label: 'Moving time', measurement: formatDuration(ride.movingSec) },
    { label: 'Calories', measurement: formatEnergy(ride.kcal) },
    { label: 'Elevation gain', measurement: formatElevation(elevGainM, units) },
  ];

  return (
    <View style={styles.grid}>
      {statistics.map((statistic) => (
        <Statistic key={statistic.label} {...statistic} size={size} style={{ width: cellWidth }} />
      ))}
      {batteryUse && <BatteryStatistic batteryUse={batteryUse} cellWidth={cellWidth} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginVertical: SPACING.xs },
});
