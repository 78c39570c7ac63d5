import type {
  CircleLayerSpecification,
  FilterSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-react-native';

import type { MapColors } from './mapColors';
import type { DotKind, LineKind } from './routeFeatures';
import type { OverlayLayer } from './routeMap.types';

type LineColor = NonNullable<LineLayerSpecification['paint']>['line-color'];

const ROUTE_WIDTH = 5;

function createKindFilter(kind: LineKind | DotKind): FilterSpecification {
  return ['==', ['get', 'kind'], kind];
}

export function createGridLayers(colors: MapColors): OverlayLayer[] {
  return (['minorGrid', 'majorGrid'] as const).map((kind) => ({
    id: kind,
    type: 'line',
    filter: createKindFilter(kind),
    paint: { 'line-color': colors[kind], 'line-width': 1 },
  }));
}

/** Maps the `speedRatio` property, from 0 to 1, to a colour. */
export function createSpeedColor({ slowRoute, route, fastRoute }: MapColors): LineColor {
  return [
    'interpolate',
    ['linear'],
    ['get', 'speedRatio'],
    0.2,
    slowRoute,
    0.75,
    route,
    1,
    fastRoute,
  ];
}

/** Solid in `lineColor` where the route is known, and dashed across gaps. */
export function createRouteLayers(
  overlayId: string,
  colors: MapColors,
  lineColor: LineColor = colors.route,
): OverlayLayer[] {
  return [
    {
      id: `${overlayId}-gap`,
      type: 'line',
      filter: createKindFilter('gap'),
      paint: { 'line-color': colors.route, 'line-width': 3, 'line-dasharray': [1.5, 1.5] },
    },
    {
      id: `${overlayId}-casing`,
      type: 'line',
      filter: createKindFilter('route'),
      // A round cap would notch the route of the overlay below, where the two parts meet.
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colors.routeCasing, 'line-width': ROUTE_WIDTH + 3 },
    },
    {
      id: `${overlayId}-line`,
      type: 'line',
      filter: createKindFilter('route'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': lineColor, 'line-width': ROUTE_WIDTH },
    },
  ];
}

function createDotLayer(kind: DotKind, paint: CircleLayerSpecification['paint']): OverlayLayer {
  return { id: `${kind}-dot`, type: 'circle', filter: createKindFilter(kind), paint };
}

function createDotPaint(
  fillColor: string,
  strokeColor: string,
  radius: number,
): CircleLayerSpecification['paint'] {
  return {
    'circle-color': fillColor,
    'circle-radius': radius,
    'circle-stroke-color': strokeColor,
    'circle-stroke-width': 3,
  };
}

/** A hollow dot at the start and a filled one at the end. */
export function createEndpointLayers({ route, dotOutline }: MapColors): OverlayLayer[] {
  return [
    createDotLayer('start', createDotPaint(dotOutline, route, 4)),
    createDotLayer('end', createDotPaint(route, dotOutline, 5)),
  ];
}

/** The rider's position: with a halo while current, and grey while it is only the last known one. */
export function createRiderLayers({ route, label, dotOutline }: MapColors): OverlayLayer[] {
  const haloPaint = { 'circle-color': route, 'circle-opacity': 0.22, 'circle-radius': 24 };
  return [
    { ...createDotLayer('rider', haloPaint), id: 'rider-halo' },
    createDotLayer('rider', createDotPaint(route, dotOutline, 8)),
    createDotLayer('staleRider', createDotPaint(label, dotOutline, 8)),
  ];
}
