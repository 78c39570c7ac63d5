import type { ReactElement, ReactNode } from 'react';
import { Circle, Ellipse, Path, type PathProps } from 'react-native-svg';

import { createCircle, createRoundedRectangle } from './outlines';
import { usePalette } from './palette';
import type { Point, Position } from './projection';
import { Placement, Prism } from './solids';

const SQUARE_GROUND = createRoundedRectangle(160, 160, 22);
const ROUND_GROUND = createCircle(92);
const GROUND_DEPTH = 8;

/** The slab under every scene. Children are drawn on its surface, at z = 0. */
export function Ground(props: { isRound?: boolean; children?: ReactNode }): ReactElement {
  return (
    <Prism
      position={[0, 0, -GROUND_DEPTH]}
      outline={props.isRound ? ROUND_GROUND : SQUARE_GROUND}
      depth={GROUND_DEPTH}
      material={usePalette().ground}
    >
      {props.children}
    </Prism>
  );
}

/** An unfilled path with round caps and joins. */
export function Stroke(props: PathProps): ReactElement {
  return <Path fill="none" strokeLinecap="round" strokeLinejoin="round" {...props} />;
}

/** A two-lane road along the x axis, across the square ground. */
export function Road(): ReactElement {
  const { road, marking } = usePalette();
  return (
    <>
      <Path d="M-80 -34H80V54H-80Z" fill={road} />
      <Stroke d="M-72 44H72M-72 -25H72" stroke={marking} strokeWidth={2} strokeDasharray="12 10" />
    </>
  );
}

export function RouteMarker({ center: [x, y] }: { center: Point }): ReactElement {
  const { accent, highlight } = usePalette();
  return <Circle cx={x} cy={y} r={6} fill={accent.left} stroke={highlight} strokeWidth={3} />;
}

export function Tree(placement: { position: Position; scale?: number }): ReactElement {
  const { foliage, deck, shadow } = usePalette();
  return (
    <Placement {...placement}>
      <Ellipse cx={2} rx={10} ry={4.5} fill={shadow} />
      <Stroke d="M0 0V-9" stroke={deck.right} strokeWidth={2.4} />
      <Path
        d="M0 -38C6 -38 10 -24 10 -17A10 10 0 0 1 -10 -17C-10 -24 -6 -38 0 -38Z"
        fill={foliage.top}
      />
      <Path
        d="M0 -38C6 -38 10 -24 10 -17A10 10 0 0 1 0 -7C4 -14 4 -28 0 -38Z"
        fill={foliage.right}
      />
    </Placement>
  );
}

export function Mountain(placement: { position: Position; scale?: number }): ReactElement {
  const { block, highlight, shadow } = usePalette();
  return (
    <Placement {...placement}>
      <Path d="M0 -52L-38 0L2 18Z" fill={block.left} />
      <Path d="M0 -52L38 0L2 18Z" fill={block.right} />
      <Path d="M0 -52L-13 -34L-6 -36L1 -27L6 -36L13 -34Z" fill={highlight} />
      <Path d="M0 -52L1 -27L6 -36L13 -34Z" fill={shadow} />
    </Placement>
  );
}

interface BlockProps {
  position: Position;
  size: Position;
  isAccented?: boolean;
}

export function Block({ position, size: [x, y, z], isAccented }: BlockProps): ReactElement {
  const { block, accent } = usePalette();
  return (
    <Prism
      position={position}
      outline={createRoundedRectangle(x, y, 3)}
      depth={z}
      material={isAccented ? accent : block}
    />
  );
}
