import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatDistance } from '../../format/measurements';
import { SavedRouteMap } from '../../map/SavedRouteMap';
import { useServices } from '../../ServicesContext';
import { useSetting } from '../../settings/useSetting';
import { EmptyState } from '../../ui/EmptyState';
import { GlassSurface } from '../../ui/GlassSurface';
import { Screen } from '../../ui/Screen';
import { Value } from '../../ui/Statistic';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/tokens';
import type { Ride } from '../ride';
import { MapToolbar, useMapToolbarInset } from './MapToolbar';
import { RideNotFound } from './RideNotFound';
import { loadRideTrack } from './rideTrack';
import { SpeedLegend } from './SpeedLegend';
import { useFinishedRide } from './useFinishedRide';

function RideMap({ ride }: { ride: Ride }): ReactElement {
  const { rides } = useServices();
  const units = useSetting('units');
  const top = useMapToolbarInset();
  const panelBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  const [panelHeight, setPanelHeight] = useState(0);
  const [{ points, pauses }] = useState(() => loadRideTrack(rides, ride));

  if (points.length === 0) {
    return (
      <Screen title={ride.name} isPushed>
        <EmptyState illustration="map" title="No route" message="This ride has no GPS positions." />
      </Screen>
    );
  }
  return (
    <View style={styles.screen}>
      <SavedRouteMap
        points={points}
        pauses={pauses}
        padding={{ top, right: 0, bottom: panelBottom + panelHeight, left: 0 }}
        isInteractive
      />
      <MapToolbar />
      <GlassSurface
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        style={[styles.panel, { bottom: panelBottom }]}
      >
        <View style={styles.heading}>
          <Text role="heading" variant="subheading" numberOfLines={2} style={styles.name}>
            {ride.name}
          </Text>
          <Value measurement={formatDistance(ride.distanceM, units)} size={36} />
        </View>
        <SpeedLegend />
      </GlassSurface>
    </View>
  );
}

export function RideMapScreen(): ReactElement {
  const ride = useFinishedRide();
  return ride ? <RideMap key={ride.id} ride={ride} /> : <RideNotFound />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.panel,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
