import type { ReactElement } from 'react';
import { CubicBezierCurve3 } from 'three/src/extras/curves/CubicBezierCurve3.js';
import { Vector3 } from 'three/src/math/Vector3.js';

import { ACROSS_BOARD, Cylinder, Extrusion, FINISHES, mirrorOutline, SIDES } from './parts';

const MOTOR_OFFSET_MM = 66;
const BELT_COVER_DEPTH_MM = 18;
// prettier-ignore
const BELT_COVER = mirrorOutline([
  [-32, 6], [-27, 19], [-16, 29], [0, 33], [68, 26], [81, 21], [89, 12], [92, 4],
]);

function createCablePath(side: number): CubicBezierCurve3 {
  return new CubicBezierCurve3(
    new Vector3(MOTOR_OFFSET_MM, 0, 66 * side),
    new Vector3(MOTOR_OFFSET_MM + 50, 0, 70 * side),
    new Vector3(MOTOR_OFFSET_MM + 50, 20, 44 * side),
    new Vector3(MOTOR_OFFSET_MM + 46, 46, 40 * side),
  );
}

/** Two motors ahead of the rear axle, which is at the origin, with belt covers and cables. */
export function Drivetrain(): ReactElement[] {
  return SIDES.map((side) => (
    <group key={side}>
      <group position={[MOTOR_OFFSET_MM, 0, 0]} rotation={ACROSS_BOARD}>
        <Cylinder
          radiusMm={25}
          lengthMm={46}
          position={[0, 36 * side, 0]}
          finish={FINISHES.darkMetal}
        />
        <Cylinder
          radiusMm={25.6}
          lengthMm={4}
          position={[0, 54 * side, 0]}
          finish={FINISHES.steel}
        />
        <Cylinder
          radiusMm={22}
          lengthMm={66}
          position={[0, 41 * side, 0]}
          finish={FINISHES.rubber}
        />
      </group>
      <Extrusion
        outline={BELT_COVER}
        depthMm={BELT_COVER_DEPTH_MM}
        chamferMm={3}
        position={[0, 0, 81 * side - BELT_COVER_DEPTH_MM / 2]}
        finish={FINISHES.shell}
      />
      <mesh>
        <tubeGeometry args={[createCablePath(side), 12, 4, 8]} />
        <meshStandardMaterial {...FINISHES.rubber} />
      </mesh>
    </group>
  ));
}
