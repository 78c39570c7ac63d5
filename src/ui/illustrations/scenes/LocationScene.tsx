import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { createArc, type Outline } from '../outlines';
import { usePalette } from '../palette';
import { Block, Ground, RouteMarker, Stroke, Tree } from '../scenery';
import { Prism } from '../solids';

const PIN: Outline = [
  [0, 0],
  ...createArc([0, -42], 22, 148, 270),
  ...createArc([0, -42], 22, 270, 392),
];

export function LocationScene(): ReactElement {
  const { accent, highlight, road } = usePalette();
  return (
    <>
      <Ground>
        <Stroke
          d="M-80 -26H80M-80 30H80M-28 -80V80M28 -80V80"
          stroke={road}
          strokeWidth={14}
          strokeLinecap="butt"
        />
        <Circle cx={28} cy={-26} r={24} fill={accent.left} opacity={0.16} />
        <Circle cx={28} cy={-26} r={13} fill={accent.left} opacity={0.3} />
        <Stroke
          d="M-28 66V40Q-28 30 -18 30H18Q28 30 28 20V-26"
          stroke={accent.left}
          strokeWidth={6}
        />
        <RouteMarker center={[-28, 66]} />
      </Ground>
      <Block position={[-56, -54, 0]} size={[26, 26, 52]} />
      <Block position={[-56, 2, 0]} size={[28, 28, 34]} />
      <Block position={[-2, 0, 0]} size={[26, 26, 9]} />
      <Tree position={[-58, 56, 0]} scale={0.8} />
      <Tree position={[60, -54, 0]} scale={0.7} />
      <Block position={[57, 2, 0]} size={[28, 28, 7]} />
      <Block position={[0, 58, 0]} size={[28, 26, 5]} />
      <Tree position={[60, 54, 0]} scale={0.62} />
      <Prism facing="left" position={[28, -30, 3]} outline={PIN} depth={7} material={accent}>
        <Circle cy={-42} r={9} fill={highlight} />
      </Prism>
    </>
  );
}
