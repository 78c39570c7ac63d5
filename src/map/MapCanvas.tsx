import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../ServicesContext';
import { useTheme } from '../ui/theme';
import { MapAttribution } from './MapAttribution';
import { MAP_COLORS } from './mapColors';
import { createGridLayers } from './overlayLayers';
import { EMPTY_COLLECTION } from './routeFeatures';
import type { RouteMapProps } from './routeMap.types';
import { useOfflineGrid } from './useOfflineGrid';

interface MapCanvasProps extends Omit<RouteMapProps, 'scheme' | 'onIdle'> {
  /** What a screen reader says for the map. */
  label: string;
  /** The height that other views cover at the bottom. The attribution sits above it. */
  bottomInset: number;
}

/** The themed map with its offline grid and attribution. It fills its parent. */
export function MapCanvas({
  label,
  bottomInset,
  overlays,
  ...props
}: MapCanvasProps): ReactElement {
  const { RouteMap } = useServices();
  const { scheme } = useTheme();
  const { grid, handleIdle } = useOfflineGrid();
  const gridLayers = useMemo(() => createGridLayers(MAP_COLORS[scheme]), [scheme]);
  const gridOverlay = { id: 'grid', data: grid ?? EMPTY_COLLECTION, layers: gridLayers };

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: MAP_COLORS[scheme].land }]}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.map, !props.isInteractive && styles.inert]}
      >
        <RouteMap
          key={scheme}
          scheme={scheme}
          overlays={[gridOverlay, ...overlays]}
          onIdle={handleIdle}
          {...props}
        />
      </View>
      <MapAttribution hasTiles={grid === null} bottom={bottomInset} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
