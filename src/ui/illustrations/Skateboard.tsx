import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { createCircle, createRoundedRectangle, type Outline } from './outlines';
import { usePalette } from './palette';
import type { Point, Position } from './projection';
import { Placement, Plane, Prism } from './solids';

const AXLE_POSITIONS_X = [-59, 59];
const WHEEL_RADIUS = 9;
const WHEEL = createCircle(WHEEL_RADIUS);
const AXLE = createRoundedRectangle(5, 34, 1);
const ENCLOSURE = createRoundedRectangle(62, 30, 6);

// prettier-ignore
const DECK_QUARTER: Point[] = [
  [73, 0], [72.6, 2.6], [71.3, 5], [69.2, 6.8], [66, 7.8], [60, 8.4], [56, 9.6], [52.5, 12],
  [49, 15], [45.5, 17.4], [41.5, 18.8], [36, 19.2], [18, 18.6], [0, 18.2],
];
const DECK_HALF = [...DECK_QUARTER, ...DECK_QUARTER.map(([x, y]): Point => [-x, y]).reverse()];
const DECK: Outline = [...DECK_HALF, ...DECK_HALF.map(([x, y]): Point => [-x, -y])];

export function Wheel({ position }: { position: Position }): ReactElement {
  const { accent, device, highlight } = usePalette();
  return (
    <Prism facing="left" position={position} outline={WHEEL} depth={11} material={accent}>
      <Circle r={4.6} fill={device.left} />
      <Circle r={1.6} fill={highlight} />
    </Prism>
  );
}

/** A longboard along the x axis, with its nose to the lower right. */
export function Skateboard(placement: { position?: Position; scale?: number }): ReactElement {
  const { accent, deck, device, shadow } = usePalette();
  const hardware = { top: device.left, left: device.left, right: device.left };
  return (
    <Placement {...placement}>
      <Plane>
        <Rect x={-70} y={-25} width={146} height={54} rx={18} fill={shadow} />
      </Plane>
      {AXLE_POSITIONS_X.map((x) => (
        <G key={x}>
          <Wheel position={[x, -27, WHEEL_RADIUS]} />
          <Prism position={[x, 1, 7]} outline={AXLE} depth={9} material={hardware} />
          <Wheel position={[x, 16, WHEEL_RADIUS]} />
        </G>
      ))}
      <Prism position={[8, 2, 13]} outline={ENCLOSURE} depth={8} material={hardware} />
      <Prism position={[0, 0, 21]} outline={DECK} depth={3} material={deck}>
        <Path d="M14 18.4L32 -19H35.5L17.5 18.6Z" fill={accent.left} />
        <Path
          d="M-66 -3h0M-66 3h0M-59 -3h0M-59 3h0M66 -3h0M66 3h0M59 -3h0M59 3h0"
          stroke={deck.left}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      </Prism>
    </Placement>
  );
}
