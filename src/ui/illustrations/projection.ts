/** Scene axes: x runs to the lower right, y to the lower left and z up. */
export type Position = readonly [x: number, y: number, z: number];

export type Point = readonly [x: number, y: number];

/** The direction that a plane faces on screen. */
export type Facing = 'top' | 'left' | 'right';

const RUN = 0.87;
const RISE = 0.44;

/** The screen vectors of each plane's two axes and of its normal. */
const PLANE_AXES: Record<Facing, Record<'u' | 'v' | 'normal', Point>> = {
  top: { u: [RUN, RISE], v: [-RUN, RISE], normal: [0, -1] },
  left: { u: [RUN, RISE], v: [0, 1], normal: [-RUN, RISE] },
  right: { u: [RUN, -RISE], v: [0, 1], normal: [RUN, RISE] },
};

export function projectPosition([x, y, z]: Position): Point {
  return [(x - y) * RUN, (x + y) * RISE - z];
}

/** Projects a point of a plane through the origin, moved by `offset` along the plane's normal. */
export function projectPlanePoint(facing: Facing, [x, y]: Point, offset: number): Point {
  const { u, v, normal } = PLANE_AXES[facing];
  return [x * u[0] + y * v[0] + offset * normal[0], x * u[1] + y * v[1] + offset * normal[1]];
}

/** The SVG transform that maps flat artwork onto the plane at `offset` along its normal. */
export function getPlaneTransform(facing: Facing, offset: number): string {
  const { u, v } = PLANE_AXES[facing];
  return `matrix(${[...u, ...v, ...projectPlanePoint(facing, [0, 0], offset)].join(' ')})`;
}

export function toPolygonPath(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`;
}
