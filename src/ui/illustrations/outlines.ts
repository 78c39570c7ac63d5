import type { Point } from './projection';

/** A closed polygon, clockwise on screen. */
export type Outline = readonly Point[];

const SEGMENTS_PER_ARC = 10;

export function createArc(center: Point, radius: number, fromDeg: number, toDeg: number): Point[] {
  return Array.from({ length: SEGMENTS_PER_ARC + 1 }, (_, index) => {
    const angleRad = ((fromDeg + ((toDeg - fromDeg) * index) / SEGMENTS_PER_ARC) * Math.PI) / 180;
    return [center[0] + radius * Math.cos(angleRad), center[1] + radius * Math.sin(angleRad)];
  });
}

/** Centred on the origin. */
export function createRoundedRectangle(width: number, height: number, radius: number): Outline {
  const x = width / 2 - radius;
  const y = height / 2 - radius;
  return [
    ...createArc([x, y], radius, 0, 90),
    ...createArc([-x, y], radius, 90, 180),
    ...createArc([-x, -y], radius, 180, 270),
    ...createArc([x, -y], radius, 270, 360),
  ];
}

export function createCircle(radius: number): Outline {
  return createRoundedRectangle(2 * radius, 2 * radius, radius);
}
