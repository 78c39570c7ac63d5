import { type ReactElement, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinate } from '../geo/geometry';
import { useTheme } from '../ui/theme';
import type { LiveRouteState } from './liveRoute';
import { MapCanvas } from './MapCanvas';
import { MAP_COLORS, type MapColors } from './mapColors';
import { createRiderLayers, createRouteLayers } from './overlayLayers';
import { createCollection, createDot, toLonLat } from './routeFeatures';
import type { MapPadding, OverlayLayer } from './routeMap.types';

interface LiveRouteMapProps extends Pick<LiveRouteState, 'body' | 'tail'> {
  position: Coordinate;
  isPositionStale: boolean;
  isFollowing: boolean;
  padding: MapPadding;
  onGesture: () => void;
}

const FOLLOW_ZOOM = 15.3;
/** Shorter than the interval between fixes, so that the renderer rests after each one. */
const FOLLOW_DURATION_MS = 600;

function createLayers(colors: MapColors): Record<'body' | 'tail' | 'rider', OverlayLayer[]> {
  return {
    body: createRouteLayers('body', colors),
    tail: createRouteLayers('tail', colors),
    rider: createRiderLayers(colors),
  };
}

const LAYERS = { light: createLayers(MAP_COLORS.light), dark: createLayers(MAP_COLORS.dark) };

/** The rider and the route so far. It fills its parent. */
export function LiveRouteMap({
  body,
  tail,
  position,
  isPositionStale,
  isFollowing,
  padding,
  onGesture,
}: LiveRouteMapProps): ReactElement {
  const layers = LAYERS[useTheme().scheme];
  const durationMs = useReducedMotion() ? 0 : FOLLOW_DURATION_MS;
  const rider = useMemo(
    () => createCollection([createDot(position, isPositionStale ? 'staleRider' : 'rider')]),
    [position, isPositionStale],
  );
  const camera = useMemo(
    () => ({ center: toLonLat(position), zoom: FOLLOW_ZOOM, padding, durationMs }),
    [position, padding, durationMs],
  );

  return (
    <MapCanvas
      label="Map of your position and route"
      overlays={[
        { id: 'body', data: body, layers: layers.body },
        { id: 'tail', data: tail, layers: layers.tail },
        { id: 'rider', data: rider, layers: layers.rider },
      ]}
      camera={isFollowing ? camera : null}
      bottomInset={padding.bottom}
      isInteractive
      onGesture={onGesture}
    />
  );
}
