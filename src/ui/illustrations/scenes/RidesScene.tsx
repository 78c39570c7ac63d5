import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { usePalette } from '../palette';
import { Ground, Mountain, RouteMarker, Stroke, Tree } from '../scenery';
import { Plane } from '../solids';

const ROUTE = 'M-54 58H30C66 58 66 18 30 18H14C-16 18 -16 -18 14 -18H30C50 -18 56 -32 56 -52';

export function RidesScene(): ReactElement {
  const { accent, device, highlight, road } = usePalette();
  return (
    <>
      <Ground>
        <Stroke d={ROUTE} stroke={road} strokeWidth={19} />
        <Stroke d={ROUTE} stroke={accent.left} strokeWidth={5.5} />
        <RouteMarker center={[-54, 58]} />
      </Ground>
      <Mountain position={[-46, -46, 0]} scale={1.2} />
      <Mountain position={[-2, -56, 0]} scale={0.72} />
      <Mountain position={[-54, -2, 0]} scale={0.8} />
      <Tree position={[-60, 32, 0]} scale={0.75} />
      <Tree position={[-26, 30, 0]} scale={0.55} />
      <Tree position={[68, 6, 0]} scale={0.62} />
      <Plane facing="left" position={[56, -52, 0]}>
        <Path d="M0 -54H28V-33H0Z" fill={highlight} />
        <Path
          d="M0 -54h7v7h-7zM14 -54h7v7h-7zM7 -47h7v7h-7zM21 -47h7v7h-7zM0 -40h7v7h-7zM14 -40h7v7h-7z"
          fill={accent.left}
        />
        <Stroke d="M0 0V-56" stroke={device.top} strokeWidth={2.6} />
      </Plane>
    </>
  );
}
