import type { TileCache } from '../../src/map/routeMap.types';

export interface FakeTileCache extends TileCache {
  getClearCount(): number;
}

export function createFakeTileCache(): FakeTileCache {
  let clearCount = 0;
  return {
    getClearCount: () => clearCount,
    async clear() {
      clearCount += 1;
    },
  };
}
