import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { createRoundedRectangle } from '../outlines';
import { usePalette } from '../palette';
import type { Position } from '../projection';
import { Block, Ground, Road, Tree } from '../scenery';
import { Wheel } from '../Skateboard';
import { Placement, Prism } from '../solids';

const CONE_BASE = createRoundedRectangle(26, 26, 4);
const BARRIER = createRoundedRectangle(84, 20, 2);
const STRIPES =
  'M-38 10l12 -20h11l-12 20zM-16 10l12 -20h11l-12 20zM6 10l12 -20h11l-12 20zM28 10l12 -20h2v15l-3 5z';

function Cone(placement: { position: Position; scale?: number }): ReactElement {
  const { accent, highlight, shadow } = usePalette();
  return (
    <Placement {...placement}>
      <Prism outline={CONE_BASE} depth={3} material={accent} />
      <G transform="translate(0 -3)">
        <Path d="M-3 -40A3 2 0 0 1 3 -40L12 0A12 6 0 0 1 -12 0Z" fill={accent.left} />
        <Path d="M-5.7 -28Q0 -24 5.7 -28L8.4 -16Q0 -10 -8.4 -16Z" fill={highlight} />
        <Path d="M1 -41.8Q2.6 -41.4 3 -40L12 0A12 6 0 0 1 4 5.7Z" fill={shadow} />
      </G>
    </Placement>
  );
}

export function ErrorScene(): ReactElement {
  const { accent, highlight, shadow } = usePalette();
  const barrierMaterial = { ...accent, right: highlight, left: accent.right };
  return (
    <>
      <Ground>
        <Road />
        <Circle cx={60} cy={0} r={11} fill={shadow} />
      </Ground>
      <Tree position={[-54, -58, 0]} scale={1.2} />
      <Tree position={[-18, -60, 0]} scale={0.9} />
      <Tree position={[48, -58, 0]} scale={0.75} />
      <Block position={[-38, -20, 0]} size={[7, 7, 54]} />
      <Block position={[-38, 40, 0]} size={[7, 7, 54]} />
      <Prism
        facing="right"
        position={[-34, 10, 38]}
        outline={BARRIER}
        depth={3}
        material={barrierMaterial}
      >
        <Path d={STRIPES} fill={accent.left} />
      </Prism>
      <Cone position={[14, -14, 0]} scale={0.9} />
      <Cone position={[22, 36, 0]} />
      <Wheel position={[58, -6, 9]} />
    </>
  );
}
