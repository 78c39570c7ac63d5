import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { SavedRouteMap } from '../../map/SavedRouteMap';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { getRidePath } from '../ridePath';
import { ExportButton } from './ExportButton';
import { MapToolbar, useMapToolbarInset } from './MapToolbar';
import type { RideTrack } from './rideTrack';
import type { SampleSelection } from './sampleSelection';

interface RoutePreviewProps {
  rideId: string;
  track: RideTrack;
  selection: SampleSelection;
}

/** The panel below overlaps the preview by this much, so that the map fills its corners. */
const PANEL_OVERLAP = RADII.panel;
const WINDOW_HEIGHT_FRACTION = 0.4;

function MarkedRouteMap({ track, selection }: Omit<RoutePreviewProps, 'rideId'>): ReactElement {
  const marker = useStore(selection, (state) => state.sample);
  const top = useMapToolbarInset();
  const padding = useMemo(() => ({ top, right: 0, bottom: PANEL_OVERLAP, left: 0 }), [top]);
  return (
    <SavedRouteMap points={track.points} pauses={track.pauses} marker={marker} padding={padding} />
  );
}

function MissingRoute(): ReactElement {
  const { colors } = useTheme();
  const paddingTop = useMapToolbarInset();
  return (
    <View style={[styles.missingRoute, { paddingTop, backgroundColor: colors.surfaceRaised }]}>
      <MapPinOff size={28} color={colors.textSecondary} />
      <Text variant="bodyStrong" tone="textSecondary" maxScale={1.4}>
        No route was recorded
      </Text>
    </View>
  );
}

/** The top of Ride Detail. It does not scroll, so the marker stays visible while scrubbing. */
export function RoutePreview({ rideId, track, selection }: RoutePreviewProps): ReactElement {
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION) + PANEL_OVERLAP;
  const hasRoute = track.points.length > 0;
  const openMap = (): void => router.navigate(`${getRidePath(rideId)}/map`);

  return (
    <View style={styles.preview}>
      {hasRoute ? (
        <Pressable accessible={false} focusable={false} onPress={openMap} style={{ height }}>
          <MarkedRouteMap track={track} selection={selection} />
        </Pressable>
      ) : (
        <MissingRoute />
      )}
      <MapToolbar>
        {hasRoute && (
          <IconButton icon={Maximize} label="Full-screen map" fill="glass" onPress={openMap} />
        )}
        <ExportButton rideId={rideId} hasRoute={hasRoute} />
      </MapToolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { marginBottom: -PANEL_OVERLAP },
  missingRoute: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: PANEL_OVERLAP + SPACING.xxl,
  },
});
