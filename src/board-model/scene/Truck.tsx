import type { ReactElement } from 'react';

import type { WheelSpecification } from '../boardSpecifications';
import { DECK_THICKNESS_MM, UNDERSIDE_HEIGHT_MM } from '../deckSurface';
import { ACROSS_BOARD, Box, Cylinder, Extrusion, FINISHES, mirrorOutline, SIDES } from './parts';
import { Wheel, WHEEL_OFFSET_MM } from './Wheel';

// prettier-ignore
const HANGER = mirrorOutline([[-11, 88], [8, 88], [20, 40], [42, 20], [58, 9]]);
// prettier-ignore
const KINGPIN_BOSS = [[-34, 0], [32, 0], [32, -8], [8, -30], [-22, -24], [-34, -10]] as const;
const HANGER_ANGLE_RAD = (2 * Math.PI) / 3;
const BOLT_POSITIONS = SIDES.flatMap((side) => [
  [-27, 21 * side],
  [27, 21 * side],
]);

function Baseplate(): ReactElement {
  return (
    <group position-y={UNDERSIDE_HEIGHT_MM}>
      <Box sizeMm={[80, 8, 60]} position={[0, -3, 0]} finish={FINISHES.rubber} />
      <Box sizeMm={[76, 5, 56]} position={[0, -9, 0]} finish={FINISHES.blackMetal} />
      <Extrusion
        outline={KINGPIN_BOSS}
        depthMm={28}
        chamferMm={3}
        position={[0, -8, -14]}
        finish={FINISHES.blackMetal}
      />
      {BOLT_POSITIONS.map(([x, z]) => (
        <Cylinder
          key={`${x} ${z}`}
          radiusMm={4}
          lengthMm={DECK_THICKNESS_MM + 17}
          sideCount={12}
          position={[x, -1.5, z]}
          finish={FINISHES.steel}
        />
      ))}
    </group>
  );
}

/** The hanger, bushings and kingpin, with the axle at the origin and the pivot along x. */
function Hanger(): ReactElement {
  return (
    <>
      <Extrusion
        outline={HANGER}
        depthMm={20}
        chamferMm={5}
        position={[0, 10, 0]}
        rotation={ACROSS_BOARD}
        finish={FINISHES.blackMetal}
      />
      <group position-x={28}>
        <Cylinder radiusMm={12} lengthMm={46} finish={FINISHES.orange} />
        <Cylinder radiusMm={13.5} lengthMm={2} position={[0, -24, 0]} finish={FINISHES.steel} />
        <Cylinder
          radiusMm={7}
          lengthMm={8}
          sideCount={6}
          position={[0, -29, 0]}
          finish={FINISHES.steel}
        />
      </group>
    </>
  );
}

/** A reverse-kingpin truck with its wheels. The kingpin faces positive x. */
export function Truck({ wheel }: { wheel: WheelSpecification }): ReactElement {
  return (
    <>
      <Baseplate />
      <group position-y={wheel.diameterMm / 2}>
        <group rotation-z={HANGER_ANGLE_RAD}>
          <Hanger />
        </group>
        <Cylinder
          radiusMm={6}
          lengthMm={2 * WHEEL_OFFSET_MM}
          rotation={ACROSS_BOARD}
          finish={FINISHES.steel}
        />
        {SIDES.map((side) => (
          <group key={side} position-z={side * WHEEL_OFFSET_MM} rotation-x={(side * Math.PI) / 2}>
            <Wheel wheel={wheel} />
          </group>
        ))}
      </group>
    </>
  );
}
