import {
  Camera,
  type CameraRef,
  type CameraStop,
  GeoJSONSource,
  Layer,
  Map,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';

import { COVERAGE_LAYER_IDS } from '../map/baseLayers';
import { createMapStyles, MAX_ZOOM, OPEN_FREE_MAP } from '../map/mapStyles';
import type { MapCamera, MapOverlay, RouteMapProps } from '../map/routeMap.types';

const STYLES = createMapStyles(OPEN_FREE_MAP);

function toCameraStop({ durationMs, ...target }: MapCamera): CameraStop {
  // Android rejects an animation whose duration is 0.
  return durationMs > 0 ? { ...target, duration: durationMs, easing: 'ease' } : target;
}

/** Memoized because `GeoJSONSource` serializes `data` on every render. */
const OverlaySource = memo(function OverlaySource({ id, data, layers }: MapOverlay): ReactElement {
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

export function RouteMap(props: RouteMapProps): ReactElement {
  const { scheme, overlays, camera, isInteractive, onGesture, onIdle } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  // The camera is set imperatively: as props, an unchanged stop could not recentre a panned map.
  useEffect(() => {
    if (isStyleLoaded && camera) void cameraRef.current?.setStop(toCameraStop(camera));
  }, [isStyleLoaded, camera]);

  async function reportIdle(): Promise<void> {
    const map = mapRef.current;
    if (!map) return;
    const { center, zoom } = await map.getViewState();
    await onIdle({
      center,
      zoom,
      queryTileCoverage: async () =>
        (await map.queryRenderedFeatures({ layers: COVERAGE_LAYER_IDS })).length > 0,
    });
  }

  return (
    <Map
      ref={mapRef}
      mapStyle={STYLES[scheme]}
      androidView="texture"
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onGesture?.()}
      // Both queries reject if the map unmounts first, and then no answer is needed.
      onDidFinishRenderingMapFully={() => reportIdle().catch(() => undefined)}
    >
      <Camera ref={cameraRef} initialViewState={camera ?? undefined} maxZoom={MAX_ZOOM} />
      {overlays.map((overlay) => (
        <OverlaySource key={overlay.id} {...overlay} />
      ))}
    </Map>
  );
}
