import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { Outline } from './outlines';
import type { Material } from './palette';
import {
  type Facing,
  getPlaneTransform,
  type Point,
  type Position,
  projectPlanePoint,
  projectPosition,
  toPolygonPath,
} from './projection';

const ORIGIN: Position = [0, 0, 0];

/** The faces that a prism's edges along the u axis and along the v axis extrude into. */
const SIDE_FACINGS: Record<Facing, readonly [Facing, Facing]> = {
  top: ['left', 'right'],
  left: ['top', 'right'],
  right: ['top', 'left'],
};

interface PlacementProps {
  position?: Position;
  scale?: number;
  children?: ReactNode;
}

/** Moves its children to `position`. There is no depth test: draw a scene from back to front. */
export function Placement({
  position = ORIGIN,
  scale = 1,
  children,
}: PlacementProps): ReactElement {
  const [x, y] = projectPosition(position);
  return <G transform={`translate(${x} ${y}) scale(${scale})`}>{children}</G>;
}

interface PlaneProps extends PlacementProps {
  facing?: Facing;
}

/** Maps flat artwork onto a plane of the scene. */
export function Plane({ facing = 'top', children, ...placement }: PlaneProps): ReactElement {
  return (
    <Placement {...placement}>
      <G transform={getPlaneTransform(facing, 0)}>{children}</G>
    </Placement>
  );
}

function isClockwise([first, second, third]: Point[]): boolean {
  return (
    (second[0] - first[0]) * (third[1] - first[1]) > (second[1] - first[1]) * (third[0] - first[0])
  );
}

/** The visible side faces as one path for each of the two `SIDE_FACINGS`. */
function getSidePaths(outline: Outline, facing: Facing, depth: number): [string, string] {
  const paths: [string, string] = ['', ''];
  outline.forEach((start, index) => {
    const end = outline[(index + 1) % outline.length];
    const face = [
      projectPlanePoint(facing, start, 0),
      projectPlanePoint(facing, end, 0),
      projectPlanePoint(facing, end, depth),
      projectPlanePoint(facing, start, depth),
    ];
    const isAlongU = Math.abs(end[0] - start[0]) > Math.abs(end[1] - start[1]);
    if (isClockwise(face)) paths[isAlongU ? 0 : 1] += toPolygonPath(face);
  });
  return paths;
}

interface PrismProps extends PlaneProps {
  outline: Outline;
  depth: number;
  material: Material;
}

/** Extrudes `outline` by `depth` towards the viewer. Children are drawn on the front face. */
export function Prism(props: PrismProps): ReactElement {
  const { outline, depth, material, facing = 'top', position, scale, children } = props;
  return (
    <Placement position={position} scale={scale}>
      {getSidePaths(outline, facing, depth).map((path, index) => {
        const color = material[SIDE_FACINGS[facing][index]];
        // The stroke covers the antialiasing seams between adjacent faces.
        return <Path key={index} d={path} fill={color} stroke={color} strokeWidth={0.5} />;
      })}
      <G transform={getPlaneTransform(facing, depth)}>
        <Path d={toPolygonPath(outline)} fill={material[facing]} />
        {children}
      </G>
    </Placement>
  );
}
