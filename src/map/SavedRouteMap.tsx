import { type ReactElement, useMemo } from 'react';

import type { Coordinate } from '../geo/geometry';
import type { Pause, TrackPoint } from '../rides/ride';
import { useTheme } from '../ui/theme';
import { MapCanvas } from './MapCanvas';
import { MAP_COLORS, type MapColors } from './mapColors';
import {
  createEndpointLayers,
  createRiderLayers,
  createRouteLayers,
  createSpeedColor,
} from './overlayLayers';
import { createCollection, createDot } from './routeFeatures';
import type { MapPadding, OverlayLayer } from './routeMap.types';
import { buildSavedRoute } from './savedRoute';

interface SavedRouteMapProps {
  /** Must not be empty. The route is rebuilt when the identity of `points` or `pauses` changes. */
  points: TrackPoint[];
  pauses: Pause[];
  /** The position selected in a chart. */
  marker?: Coordinate | null;
  padding: MapPadding;
  isInteractive?: boolean;
}

/** Keeps the route's end points clear of the padding and the attribution. */
const ROUTE_MARGIN = 32;

function createLayers(colors: MapColors): Record<'route' | 'marker', OverlayLayer[]> {
  return {
    route: [
      ...createRouteLayers('route', colors, createSpeedColor(colors)),
      ...createEndpointLayers(colors),
    ],
    marker: createRiderLayers(colors),
  };
}

const LAYERS = { light: createLayers(MAP_COLORS.light), dark: createLayers(MAP_COLORS.dark) };

/** A whole ride, coloured by speed. It fills its parent. */
export function SavedRouteMap({
  points,
  pauses,
  marker,
  padding: { top, right, bottom, left },
  isInteractive = false,
}: SavedRouteMapProps): ReactElement {
  const layers = LAYERS[useTheme().scheme];
  const { features, bounds } = useMemo(() => buildSavedRoute(points, pauses), [points, pauses]);
  const markerData = useMemo(
    () => createCollection(marker ? [createDot(marker, 'rider')] : []),
    [marker],
  );
  const camera = useMemo(() => {
    const padding = {
      top: top + ROUTE_MARGIN,
      right: right + ROUTE_MARGIN,
      bottom: bottom + ROUTE_MARGIN,
      left: left + ROUTE_MARGIN,
    };
    return { bounds, padding, durationMs: 0 };
  }, [bounds, top, right, bottom, left]);

  return (
    <MapCanvas
      label="Map of the route, paler where you rode slowly"
      overlays={[
        { id: 'route', data: features, layers: layers.route },
        { id: 'marker', data: markerData, layers: layers.marker },
      ]}
      camera={camera}
      bottomInset={bottom}
      isInteractive={isInteractive}
    />
  );
}
