import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { createCircle } from '../outlines';
import { usePalette } from '../palette';
import { Ground, Mountain, RouteMarker, Stroke, Tree } from '../scenery';
import { Prism } from '../solids';

const COMPASS = createCircle(30);
const GRID = 'M-48 -80V80M-16 -80V80M16 -80V80M48 -80V80M-80 -48H80M-80 -16H80M-80 16H80M-80 48H80';

export function MapScene(): ReactElement {
  const { accent, device, highlight, marking, road, shadow, water } = usePalette();
  return (
    <>
      <Ground>
        <Stroke d={GRID} stroke={road} strokeWidth={1.5} strokeLinecap="butt" />
        <Path
          d="M80 4C50 6 52 34 38 48S14 62 12 80H34C38 66 52 68 62 52S66 28 80 26Z"
          fill={water}
        />
        <Stroke
          d="M-52 56C-20 60 4 46 0 24S20 -4 34 -10"
          stroke={accent.left}
          strokeWidth={5}
          strokeDasharray="7 11"
        />
        <RouteMarker center={[-52, 56]} />
        <Circle cx={42} cy={-46} r={16} fill={shadow} />
      </Ground>
      <Mountain position={[-50, -46, 0]} />
      <Mountain position={[-54, -6, 0]} scale={0.66} />
      <Tree position={[-58, 28, 0]} scale={0.7} />
      <Tree position={[-14, -52, 0]} scale={0.7} />
      <Prism facing="left" position={[42, -50, 42]} outline={COMPASS} depth={7} material={accent}>
        <Circle r={24.5} fill={highlight} />
        <Stroke d="M0 -21v3M0 21v-3M-21 0h3M21 0h-3" stroke={marking} strokeWidth={2} />
        <Path d="M5 -18L-6 -1.7L6 1.7Z" fill={accent.left} />
        <Path d="M-5 18L-6 -1.7L6 1.7Z" fill={device.left} />
      </Prism>
    </>
  );
}
