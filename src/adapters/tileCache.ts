import { OfflineManager } from '@maplibre/maplibre-react-native';

import type { TileCache } from '../map/routeMap.types';

/** MapLibre stores every tile that it loads in its ambient cache, and draws from it offline. */
export function createTileCache(): TileCache {
  return { clear: () => OfflineManager.clearAmbientCache() };
}
