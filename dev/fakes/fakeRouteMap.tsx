import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RouteMapProps } from '../../src/map/routeMap.types';

/** Draws nothing. Tests read and call the props of the element with the test ID `route-map`. */
export function FakeRouteMap(props: RouteMapProps): ReactElement {
  return <View testID="route-map" {...props} />;
}
