import 'maplibre-gl/dist/maplibre-gl.css';

import {
  type AddLayerObject,
  type GeoJSONSource,
  Map,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import { COVERAGE_LAYER_IDS, TILE_SOURCE_ID } from '../src/map/baseLayers';
import { createMapStyles, MAX_ZOOM, OPEN_FREE_MAP, type TileService } from '../src/map/mapStyles';
import type { MapCamera, MapOverlay, RouteMapProps } from '../src/map/routeMap.types';

setWorkerUrl('/maplibre-gl-worker.mjs');

function createLocalTileService(tileOrigin: string): TileService {
  return {
    source: {
      type: 'vector',
      tiles: [`${tileOrigin}/innsbruck/{z}/{x}/{y}.pbf`],
      // The browser logs every failed request, so only existing tiles are requested.
      bounds: [11.338, 47.2346, 11.4476, 47.294],
      minzoom: 11,
      maxzoom: 14,
    },
    glyphsUrl: `${tileOrigin}/fonts/{fontstack}/{range}.pbf`,
  };
}

/** The screenshot script waits until no element has `data-loading="true"`. */
function setLoading(map: Map, isLoading: boolean): void {
  map.getContainer().dataset.loading = String(isLoading);
}

function moveCamera(map: Map, camera: MapCamera): void {
  const { padding, durationMs: duration } = camera;
  setLoading(map, true);
  map.resize();
  if ('bounds' in camera) map.fitBounds(camera.bounds, { padding, duration });
  else map.easeTo({ center: camera.center, zoom: camera.zoom, padding, duration });
}

function OverlaySource({ map, id, data, layers }: MapOverlay & { map: Map }): null {
  useEffect(() => {
    setLoading(map, true);
    const source = map.getSource<GeoJSONSource>(id);
    if (source) return void source.setData(data);
    map.addSource(id, { type: 'geojson', data });
    layers.forEach((layer) => map.addLayer({ ...layer, source: id } as AddLayerObject));
  }, [map, id, data, layers]);
  return null;
}

/** Returns the browser's `RouteMap`. A `tileOrigin` of null selects the real tile service. */
export function createPreviewMap(tileOrigin: string | null): ComponentType<RouteMapProps> {
  const styles = createMapStyles(tileOrigin ? createLocalTileService(tileOrigin) : OPEN_FREE_MAP);

  return function PreviewMap(props: RouteMapProps): ReactElement {
    const { scheme, overlays, camera, isInteractive } = props;
    const containerRef = useRef<HTMLDivElement>(null);
    const [loadedMap, setLoadedMap] = useState<Map | null>(null);

    const jumpToCamera = useEffectEvent((map: Map) => {
      if (camera) moveCamera(map, { ...camera, durationMs: 0 });
    });
    const reportGesture = useEffectEvent(() => props.onGesture?.());
    const reportIdle = useEffectEvent(async (map: Map) => {
      await props.onIdle({
        center: map.getCenter().toArray(),
        zoom: map.getZoom(),
        queryTileCoverage: async () =>
          map.queryRenderedFeatures({ layers: COVERAGE_LAYER_IDS }).length > 0,
      });
      // React commits a grid requested by `onIdle` before the second frame.
      requestAnimationFrame(() => requestAnimationFrame(() => setLoading(map, !map.loaded())));
    });

    useEffect(() => {
      const map = new Map({
        container: containerRef.current!,
        style: styles[scheme] as StyleSpecification,
        interactive: isInteractive,
        maxZoom: MAX_ZOOM,
        dragRotate: false,
        attributionControl: false,
      });
      jumpToCamera(map);
      map.once('style.load', () => setLoadedMap(map));
      map.on('movestart', (event) => event.originalEvent && reportGesture());
      map.on('idle', () => reportIdle(map));
      map.on('error', (event) => {
        const isTileError = 'sourceId' in event && event.sourceId === TILE_SOURCE_ID;
        if (!isTileError) console.error(event.error);
      });
      return () => map.remove();
    }, [scheme, isInteractive]);

    useEffect(() => {
      if (loadedMap && camera) moveCamera(loadedMap, camera);
    }, [loadedMap, camera]);

    return (
      <div ref={containerRef} data-loading="true" style={{ position: 'absolute', inset: 0 }}>
        {loadedMap &&
          overlays.map((overlay) => (
            <OverlaySource key={overlay.id} map={loadedMap} {...overlay} />
          ))}
      </div>
    );
  };
}
