import type {
  CircleLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';

import type { ColorScheme } from '../ui/tokens';

export type LonLat = [lon: number, lat: number];

export type MapBounds = [west: number, south: number, east: number, north: number];

/** The margins of the map, in points, that other views cover. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewport {
  center: LonLat;
  zoom: number;
}

export type MapCamera = (MapViewport | { bounds: MapBounds }) & {
  padding: MapPadding;
  durationMs: number;
};

export type OverlayLayer =
  Omit<LineLayerSpecification, 'source'> | Omit<CircleLayerSpecification, 'source'>;

/** A GeoJSON source with its layers. `data` is sent to the renderer only when its identity changes. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: OverlayLayer[];
}

export interface MapIdleEvent extends MapViewport {
  /** Resolves to whether any visible tile has data. */
  queryTileCoverage(): Promise<boolean>;
}

/** The view fills its parent. `scheme`, `isInteractive` and the overlays' layers are fixed at mount. */
export interface RouteMapProps {
  scheme: ColorScheme;
  /** Bottom to top. */
  overlays: MapOverlay[];
  /** The map moves whenever this changes. Null leaves it where the rider put it. */
  camera: MapCamera | null;
  isInteractive: boolean;
  /** The rider began to pan or zoom. */
  onGesture?(): void;
  /** Every visible tile has loaded or failed. */
  onIdle(event: MapIdleEvent): Promise<void>;
}

export interface TileCache {
  clear(): Promise<void>;
}
