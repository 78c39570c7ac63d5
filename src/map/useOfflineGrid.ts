import type { FeatureCollection } from 'geojson';
import { useRef, useState } from 'react';

import { createGrid, getCentralTile } from './grid';
import type { MapIdleEvent } from './routeMap.types';

interface OfflineGrid {
  /** Null while the visible area has tiles. */
  grid: FeatureCollection | null;
  handleIdle(event: MapIdleEvent): Promise<void>;
}

/** The tile schema has no land polygon that could hide a grid, so the grid is drawn on demand. */
export function useOfflineGrid(): OfflineGrid {
  const [grid, setGrid] = useState<FeatureCollection | null>(null);
  const lastResult = useRef({ tileKey: '', hasTiles: false });

  async function handleIdle(event: MapIdleEvent): Promise<void> {
    const tile = getCentralTile(event);
    const tileKey = `${tile.zoom}/${tile.x}/${tile.y}`;
    const isSameTile = tileKey === lastResult.current.tileKey;
    // The map is idle after every fix, and the query returns every visible road.
    if (isSameTile && lastResult.current.hasTiles) return;

    const hasTiles = await event.queryTileCoverage();
    lastResult.current = { tileKey, hasTiles };
    if (hasTiles) setGrid(null);
    else if (!isSameTile) setGrid(createGrid(tile));
  }

  return { grid, handleIdle };
}
