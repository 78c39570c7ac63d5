import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatElevation, formatEnergy, formatSpeed } from '../../format/measurements';
import { formatDuration } from '../../format/time';
import { useSetting } from '../../settings/useSetting';
import { Statistic } from '../../ui/Statistic';
import { useIsLargeText } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import type { Ride } from '../ride';
import { BatteryStatistic } from './BatteryStatistic';
import { getBatteryUse } from './batteryUse';

interface RideStatisticsProps {
  ride: Ride;
  hasAltitude: boolean;
}

export function RideStatistics({ ride, hasAltitude }: RideStatisticsProps): ReactElement {
  const units = useSetting('units');
  const cellWidth = useIsLargeText() ? '50%' : '33.3%';
  // An imported ride can have a gain without the altitudes that it came from.
  const elevGainM = hasAltitude || ride.elevGainM > 0 ? ride.elevGainM : null;
  const batteryUse = getBatteryUse(ride);

  const statistics = [
    { label: 'Duration', measurement: formatDuration(ride.durationSec) },
    { label: 'Average', measurement: formatSpeed(ride.avgSpeedMps, units) },
    { label: 'Max', measurement: formatSpeed(ride.maxSpeedMps, units) },
    { label: 'Moving time', measurement: formatDuration(ride.movingSec) },
    { label: 'Elevation gain', measurement: formatElevation(elevGainM, units) },
    { label: 'Calories', measurement: formatEnergy(ride.kcal) },
  ];

  return (
    <View style={styles.grid}>
      {statistics.map((statistic) => (
        <Statistic key={statistic.label} {...statistic} style={{ width: cellWidth }} />
      ))}
      {batteryUse && <BatteryStatistic batteryUse={batteryUse} cellWidth={cellWidth} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginVertical: SPACING.xs },
});
