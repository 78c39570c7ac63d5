import { memo, type ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import Svg from 'react-native-svg';

import { BluetoothScene } from './illustrations/scenes/BluetoothScene';
import { BoardScene } from './illustrations/scenes/BoardScene';
import { ErrorScene } from './illustrations/scenes/ErrorScene';
import { HealthScene } from './illustrations/scenes/HealthScene';
import { LocationScene } from './illustrations/scenes/LocationScene';
import { MapScene } from './illustrations/scenes/MapScene';
import { RidesScene } from './illustrations/scenes/RidesScene';
import { SearchScene } from './illustrations/scenes/SearchScene';

const SCENES = {
  board: BoardScene,
  bluetooth: BluetoothScene,
  search: SearchScene,
  location: LocationScene,
  health: HealthScene,
  rides: RidesScene,
  map: MapScene,
  error: ErrorScene,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  height?: DimensionValue;
}

/** A decorative isometric scene, centred in its parent's width and scaled down to fit it. */
export const Illustration = memo(function Illustration({
  name,
  height = 160,
}: IllustrationProps): ReactElement {
  const Scene = SCENES[name];
  return (
    <View aria-hidden style={{ alignSelf: 'stretch', height }}>
      <Svg width="100%" height="100%" viewBox="-132 -122 264 198">
        <Scene />
      </Svg>
    </View>
  );
});
