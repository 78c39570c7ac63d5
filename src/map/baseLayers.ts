import type {
  FillLayerSpecification,
  FilterSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';

import type { MapColors } from './mapColors';

export const TILE_SOURCE_ID = 'tiles';

/** Wherever someone can ride, a loaded tile has a feature in one of these layers. */
export const COVERAGE_LAYER_IDS = ['water', 'path', 'minor-road', 'major-road'];

interface RoadStyle {
  id: string;
  classes: string[];
  color: string;
  /** Line widths at zoom levels 11 and 18. */
  widths: [number, number];
}

/** Selects features by the `class` property of the OpenMapTiles schema. */
function createClassFilter(classes: string[]): FilterSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

function createFillLayer(sourceLayer: string, color: string): FillLayerSpecification {
  return {
    id: sourceLayer,
    type: 'fill',
    source: TILE_SOURCE_ID,
    'source-layer': sourceLayer,
    paint: { 'fill-color': color },
  };
}

function createRoadLayer({ id, classes, color, widths }: RoadStyle): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: TILE_SOURCE_ID,
    'source-layer': 'transportation',
    filter: createClassFilter(classes),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.4], ['zoom'], 11, widths[0], 18, widths[1]],
    },
  };
}

function createRoadLayers(colors: MapColors): LineLayerSpecification[] {
  const minorClasses = ['minor', 'service'];
  const majorClasses = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'];
  const roadStyles: RoadStyle[] = [
    { id: 'path', classes: ['path', 'track'], color: colors.path, widths: [0.2, 2] },
    { id: 'minor-road', classes: minorClasses, color: colors.minorRoad, widths: [0.4, 11] },
    { id: 'major-road', classes: majorClasses, color: colors.majorRoad, widths: [1, 18] },
  ];
  return roadStyles.map(createRoadLayer);
}

function createLabelLayer(
  sourceLayer: string,
  colors: MapColors,
  layout: SymbolLayerSpecification['layout'],
): SymbolLayerSpecification {
  return {
    id: sourceLayer,
    type: 'symbol',
    source: TILE_SOURCE_ID,
    'source-layer': sourceLayer,
    layout: { 'text-field': ['get', 'name'], 'text-font': ['Noto Sans Regular'], ...layout },
    paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.2 },
  };
}

/** Land, water, buildings, ways and their names, bottom to top. There are no points of interest. */
export function createBaseLayers(colors: MapColors): LayerSpecification[] {
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
    { ...createFillLayer('landcover', colors.park), filter: createClassFilter(['grass', 'wood']) },
    createFillLayer('water', colors.water),
    {
      id: 'waterway',
      type: 'line',
      source: TILE_SOURCE_ID,
      'source-layer': 'waterway',
      filter: createClassFilter(['river', 'canal']),
      paint: { 'line-color': colors.water, 'line-width': 2 },
    },
    { ...createFillLayer('building', colors.building), minzoom: 13 },
    ...createRoadLayers(colors),
    {
      ...createLabelLayer('transportation_name', colors, {
        'symbol-placement': 'line',
        'text-size': 11,
        'text-padding': 12,
      }),
      minzoom: 14,
    },
    {
      ...createLabelLayer('place', colors, { 'text-size': 12, 'text-padding': 24 }),
      filter: createClassFilter(['city', 'town', 'village']),
      maxzoom: 14,
    },
  ];
}
