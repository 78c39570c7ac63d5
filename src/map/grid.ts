import type { FeatureCollection } from 'geojson';

import { createCollection, createLine } from './routeFeatures';
import type { LonLat, MapViewport } from './routeMap.types';

/** The address of a Web Mercator tile, which is 512 to 1,024 points wide on screen. */
interface TileAddress {
  x: number;
  y: number;
  zoom: number;
}

const CELLS_PER_TILE = 16;
const CELLS_PER_MAJOR_LINE = 4;
/** The grid extends this far beyond the central tile, which covers the largest phone. */
const MARGIN_TILE_COUNT = 2;

export function getCentralTile({ center: [lon, lat], zoom }: MapViewport): TileAddress {
  const tileZoom = Math.floor(zoom);
  const tileCount = 2 ** tileZoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: Math.floor(((lon + 180) / 360) * tileCount),
    y: Math.floor(((1 - mercatorY / Math.PI) / 2) * tileCount),
    zoom: tileZoom,
  };
}

function getLon(tileX: number, zoom: number): number {
  return (tileX / 2 ** zoom) * 360 - 180;
}

function getLat(tileY: number, zoom: number): number {
  return (Math.atan(Math.sinh(Math.PI * (1 - (2 * tileY) / 2 ** zoom))) * 180) / Math.PI;
}

/** Returns square cells around `tile`. They are fixed to the ground, so they move with the route. */
export function createGrid({ x, y, zoom }: TileAddress): FeatureCollection {
  const cellCount = (2 * MARGIN_TILE_COUNT + 1) * CELLS_PER_TILE;
  const offsets = Array.from(
    { length: cellCount + 1 },
    (_, index) => index / CELLS_PER_TILE - MARGIN_TILE_COUNT,
  );
  const lons = offsets.map((offset) => getLon(x + offset, zoom));
  const lats = offsets.map((offset) => getLat(y + offset, zoom));
  const [west, east, north, south] = [lons[0], lons[cellCount], lats[0], lats[cellCount]];

  return createCollection(
    offsets.flatMap((_, index) => {
      const kind = index % CELLS_PER_MAJOR_LINE === 0 ? 'majorGrid' : 'minorGrid';
      const meridian = [north, south].map((lat): LonLat => [lons[index], lat]);
      const parallel = [west, east].map((lon): LonLat => [lon, lats[index]]);
      return [createLine(meridian, { kind }), createLine(parallel, { kind })];
    }),
  );
}
