import type {
  StyleSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-react-native';

import type { ColorScheme } from '../ui/tokens';
import { createBaseLayers, TILE_SOURCE_ID } from './baseLayers';
import { MAP_COLORS } from './mapColors';

/** A server of vector tiles in the OpenMapTiles schema. */
export interface TileService {
  source: VectorSourceSpecification;
  glyphsUrl: string;
}

export const OPEN_FREE_MAP: TileService = {
  source: {
    type: 'vector',
    // The URL in the service's TileJSON changes weekly, which would orphan every cached tile.
    tiles: ['https://tiles.openfreemap.org/planet/latest/{z}/{x}/{y}.pbf'],
    maxzoom: 14,
  },
  glyphsUrl: 'https://tiles.openfreemap.org/fonts/{fontstack}/{range}.pbf',
};

export const MAX_ZOOM = 18;

/** The styles have an inline source and no sprite, so they load without a network. */
export function createMapStyles(tileService: TileService): Record<ColorScheme, StyleSpecification> {
  function createStyle(scheme: ColorScheme): StyleSpecification {
    return {
      version: 8,
      glyphs: tileService.glyphsUrl,
      sources: { [TILE_SOURCE_ID]: tileService.source },
      layers: createBaseLayers(MAP_COLORS[scheme]),
    };
  }

  return { light: createStyle('light'), dark: createStyle('dark') };
}
