import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LiveRouteMap } from '../../map/LiveRouteMap';
import type { MapPadding } from '../../map/routeMap.types';
import { useServices } from '../../ServicesContext';
import { Illustration } from '../../ui/Illustration';
import { useVisibleStore } from '../../shell/useVisibleStore';

interface RideBackdropProps {
  padding: MapPadding;
  isFollowing: boolean;
  onGesture: () => void;
}

const MAX_ILLUSTRATION_HEIGHT = 240;

/** The live map, or an illustration until there is a position to centre it on. */
export function RideBackdrop(props: RideBackdropProps): ReactElement {
  const { liveRoute, location } = useServices();
  const { body, tail, lastPoint } = useVisibleStore(liveRoute.store, (state) => state);
  const position = useVisibleStore(location.store, (state) => state.position) ?? lastPoint;
  const isStale = useVisibleStore(
    location.store,
    ({ signal }) => signal === 'lost' || signal === 'waiting',
  );
  const windowHeight = useWindowDimensions().height;

  if (position) {
    return (
      <LiveRouteMap
        body={body}
        tail={tail}
        position={position}
        isPositionStale={isStale}
        {...props}
      />
    );
  }
  const freeHeight = Math.max(0, windowHeight - props.padding.top - props.padding.bottom);
  return (
    <View style={[styles.placeholder, props.padding]}>
      <Illustration name="map" height={Math.min(MAX_ILLUSTRATION_HEIGHT, freeHeight * 0.75)} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', justifyContent: 'center' },
});
