import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatElevation, formatLiveDistance, formatSpeed } from '../../../format/measurements';
import { formatDuration } from '../../../format/time';
import { SavedRouteMap } from '../../../map/SavedRouteMap';
import { capSpeeds, type Ride } from '../../../rides/ride';
import { useServices } from '../../../ServicesContext';
import { useSetting } from '../../../settings/useSetting';
import { Statistic } from '../../../ui/Statistic';
import { RADII, SPACING } from '../../../ui/tokens';
import { useIsLargeText, useIsShortScreen } from '../../../ui/windowSize';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function SummaryMap({ ride }: { ride: Ride }): ReactElement | null {
  const { rides } = useServices();
  const points = useMemo(
    () => capSpeeds(rides.getTrackPoints(ride.id), ride.maxSpeedMps),
    [rides, ride],
  );
  if (points.length === 0) return null;
  return (
    <View style={styles.map}>
      <SavedRouteMap points={points} pauses={ride.pauses} padding={NO_PADDING} />
    </View>
  );
}

export function SummaryFigures({ ride }: { ride: Ride }): ReactElement {
  const units = useSetting('units');
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const lastAlignment = isLargeText ? 'left' : 'right';
  const size = isShortScreen ? 36 : 56;
  return (
    <>
      {!isShortScreen && !isLargeText && <SummaryMap ride={ride} />}
      <View style={styles.row}>
        <Statistic
          label="Distance"
          measurement={formatLiveDistance(ride.distanceM, units)}
          size={size}
        />
        <Statistic
          label="Duration"
          measurement={formatDuration(ride.durationSec)}
          size={size}
          align={lastAlignment}
        />
      </View>
      <View style={styles.row}>
        <Statistic label="Average" measurement={formatSpeed(ride.avgSpeedMps, units)} />
        <Statistic label="Max" measurement={formatSpeed(ride.maxSpeedMps, units)} />
        <Statistic
          label="Elevation gain"
          measurement={formatElevation(ride.elevGainM, units)}
          align={lastAlignment}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: RADII.card, overflow: 'hidden' },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
});
