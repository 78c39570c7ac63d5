import type { ReactElement } from 'react';

import type { WheelSpecification } from '../boardSpecifications';
import { Cylinder, FINISHES, Lathe, type Profile } from './parts';

/** The distance from the board's centre line to the middle of a wheel. */
export const WHEEL_OFFSET_MM = 121;

const HALF_WIDTH_MM = 29;
const CORE_RADIUS_MM = 22;

/** Square lips and dished faces. Close pairs of points keep the tread's normals flat. */
function createTyreProfile(radiusMm: number): Profile {
  const outerHalf: Profile = [
    [radiusMm, HALF_WIDTH_MM - 4],
    [radiusMm, HALF_WIDTH_MM - 3],
    [radiusMm - 0.8, HALF_WIDTH_MM - 0.8],
    [radiusMm - 3, HALF_WIDTH_MM],
    [radiusMm - 7, HALF_WIDTH_MM],
    [CORE_RADIUS_MM + 3, HALF_WIDTH_MM - 4],
    [CORE_RADIUS_MM - 1, HALF_WIDTH_MM - 9],
  ];
  return [...outerHalf.map(([radius, y]) => [radius, -y] as const).reverse(), ...outerHalf];
}

/** A wheel about the y axis, with its axle nut towards positive y. */
export function Wheel({ wheel }: { wheel: WheelSpecification }): ReactElement {
  return (
    <>
      <Lathe
        profile={createTyreProfile(wheel.diameterMm / 2)}
        finish={{ color: wheel.color, roughness: 0.42 }}
      />
      <Cylinder
        radiusMm={CORE_RADIUS_MM}
        lengthMm={44}
        finish={{ color: wheel.coreColor, roughness: 0.5 }}
      />
      <Cylinder radiusMm={11} lengthMm={46} finish={FINISHES.darkMetal} />
      <Cylinder
        radiusMm={7}
        lengthMm={8}
        sideCount={6}
        position={[0, 26, 0]}
        finish={FINISHES.steel}
      />
    </>
  );
}
