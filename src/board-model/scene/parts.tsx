import type { ReactElement } from 'react';
import { Shape } from 'three/src/extras/core/Shape.js';
import { Vector2 } from 'three/src/math/Vector2.js';

import type { Vector } from '../deckSurface';

export type Profile = readonly (readonly [number, number])[];

interface Finish {
  color: string;
  roughness: number;
  metalness?: number;
}

/** Metalness stays low: without an environment map, a true metal renders black. */
export const FINISHES = {
  shell: { color: '#2A2C30', roughness: 0.55 },
  blackMetal: { color: '#303338', roughness: 0.38, metalness: 0.2 },
  darkMetal: { color: '#62676F', roughness: 0.35, metalness: 0.4 },
  steel: { color: '#C9CDD3', roughness: 0.35, metalness: 0.4 },
  rubber: { color: '#141517', roughness: 0.8 },
  orange: { color: '#FF6A13', roughness: 0.5 },
} satisfies Record<string, Finish>;

/** Rotations that turn a part's y axis along the board's length or across it. */
export const ALONG_BOARD: Vector = [0, 0, -Math.PI / 2];
export const ACROSS_BOARD: Vector = [Math.PI / 2, 0, 0];

/** The signs of z for the left and the right half of the board. */
export const SIDES = [-1, 1];

interface PartProps {
  finish: Finish;
  position?: Vector;
  rotation?: Vector;
}

interface CylinderProps extends PartProps {
  radiusMm: number;
  lengthMm: number;
  sideCount?: number;
}

export function Cylinder(props: CylinderProps): ReactElement {
  const { radiusMm, lengthMm, sideCount = 24, finish, ...placement } = props;
  return (
    <mesh {...placement}>
      <cylinderGeometry args={[radiusMm, radiusMm, lengthMm, sideCount]} />
      <meshStandardMaterial {...finish} />
    </mesh>
  );
}

export function Box({
  sizeMm,
  finish,
  ...placement
}: PartProps & { sizeMm: Vector }): ReactElement {
  return (
    <mesh {...placement}>
      <boxGeometry args={sizeMm} />
      <meshStandardMaterial {...finish} />
    </mesh>
  );
}

function toVectors(profile: Profile): Vector2[] {
  return profile.map(([x, y]) => new Vector2(x, y));
}

/** Revolves a counter-clockwise profile of (radius, height) points about the y axis. */
export function Lathe({
  profile,
  finish,
  ...placement
}: PartProps & { profile: Profile }): ReactElement {
  return (
    <mesh {...placement}>
      <latheGeometry args={[toVectors(profile), 40]} />
      <meshStandardMaterial {...finish} />
    </mesh>
  );
}

interface ExtrusionProps extends PartProps {
  outline: Profile;
  depthMm: number;
  chamferMm: number;
}

/** Extrudes `outline` from z = 0 to `depthMm`, chamfered inside those bounds. */
export function Extrusion(props: ExtrusionProps): ReactElement {
  const { outline, depthMm, chamferMm, finish, ...placement } = props;
  const options = {
    depth: depthMm - 2 * chamferMm,
    bevelSize: chamferMm,
    bevelOffset: -chamferMm,
    bevelThickness: chamferMm,
    bevelSegments: 2,
  };
  return (
    <group {...placement}>
      <mesh position-z={chamferMm}>
        <extrudeGeometry args={[new Shape(toVectors(outline)), options]} />
        <meshStandardMaterial {...finish} />
      </mesh>
    </group>
  );
}

/** Completes an outline that is symmetric about the x axis from its upper half. */
export function mirrorOutline(upperHalf: Profile): Profile {
  return [...upperHalf, ...upperHalf.map(([x, y]) => [x, -y] as const).reverse()];
}
