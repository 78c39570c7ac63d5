import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { createArc, type Outline } from '../outlines';
import { usePalette } from '../palette';
import { Ground, Stroke } from '../scenery';
import { Prism } from '../solids';

const HEART: Outline = [
  [0, 40],
  ...createArc([-19, -11], 23, 138, 230),
  ...createArc([-19, -11], 23, 230, 325),
  ...createArc([19, -11], 23, 215, 310),
  ...createArc([19, -11], 23, 310, 402),
];

export function HealthScene(): ReactElement {
  const { accent, foliage, highlight, road, shadow } = usePalette();
  return (
    <>
      <Ground isRound>
        <Circle r={76} fill="none" stroke={road} strokeWidth={12} />
        <Circle r={57} fill="none" stroke={road} strokeWidth={12} />
        <Stroke d="M0 -76A76 76 0 1 1 -73.4 19.7" stroke={accent.left} strokeWidth={12} />
        <Stroke d="M0 -57A57 57 0 0 1 9.9 56.1" stroke={foliage.top} strokeWidth={12} />
        <Circle cx={-73.4} cy={19.7} r={3.5} fill={highlight} />
        <Circle cx={9.9} cy={56.1} r={3.5} fill={highlight} />
        <Rect x={-28} y={-11} width={56} height={22} rx={11} fill={shadow} />
      </Ground>
      <Prism
        facing="left"
        position={[0, -7, 54]}
        scale={1.12}
        outline={HEART}
        depth={14}
        material={accent}
      >
        <Stroke d="M-30 -2H-15L-8 -15L2 14L10 -7L14 -2H30" stroke={highlight} strokeWidth={4} />
      </Prism>
    </>
  );
}
