import type { ReactElement, ReactNode } from 'react';

import type { DeckShape, StationRange } from '../boardSpecifications';
import { getStationX, getUndersideY } from '../deckSurface';
import {
  ACROSS_BOARD,
  Box,
  Cylinder,
  Extrusion,
  FINISHES,
  mirrorOutline,
  type Profile,
  SIDES,
} from './parts';

/** Half outlines from rear to front: x as a fraction of the length, and half the width in mm. */
// prettier-ignore
const BATTERY_OUTLINE: Profile = [[-0.5, 62], [-0.4, 90], [0.14, 92], [0.42, 62], [0.5, 40]];
// prettier-ignore
const CONTROLLER_OUTLINE: Profile = [[-0.5, 48], [-0.32, 72], [0.38, 75], [0.5, 58]];

const CONTROLLER_DEPTH_MM = 33;
/** Hides the shell's upper chamfer inside the deck. */
const EMBEDDED_DEPTH_MM = 8;
const HEAT_SINK_FIN_POSITIONS_Z = [-36, -24, -12, 0, 12, 24, 36];
const CHARGE_LED_POSITIONS_Z = [-20, -10, 0, 10, 20];

interface ShellProps {
  shape: DeckShape;
  range: StationRange;
  outline: Profile;
  depthMm: number;
  /** Details, positioned from the centre of the shell's outer face. */
  children: ReactNode;
}

function Shell({
  shape,
  range: [start, end],
  outline,
  depthMm,
  children,
}: ShellProps): ReactElement {
  const lengthMm = (end - start) * shape.lengthMm;
  const [frontY, rearY] = [getUndersideY(shape, start), getUndersideY(shape, end)];
  return (
    <group
      position={[getStationX(shape, (start + end) / 2), (frontY + rearY) / 2, 0]}
      rotation-z={Math.atan2(frontY - rearY, lengthMm)}
    >
      <Extrusion
        outline={mirrorOutline(outline.map(([x, halfWidthMm]) => [x * lengthMm, halfWidthMm]))}
        depthMm={depthMm + EMBEDDED_DEPTH_MM}
        chamferMm={13}
        position={[0, EMBEDDED_DEPTH_MM, 0]}
        rotation={ACROSS_BOARD}
        finish={FINISHES.shell}
      />
      <group position-y={-depthMm}>{children}</group>
    </group>
  );
}

export function Battery({ shape, depthMm }: { shape: DeckShape; depthMm: number }): ReactElement {
  return (
    <Shell shape={shape} range={shape.battery} outline={BATTERY_OUTLINE} depthMm={depthMm}>
      <Cylinder radiusMm={14} lengthMm={3} position={[62, 0, 26]} finish={FINISHES.rubber} />
      <Cylinder radiusMm={11} lengthMm={8} position={[62, 0, 26]} finish={FINISHES.orange} />
      <Cylinder radiusMm={9} lengthMm={4} position={[62, 0, -26]} finish={FINISHES.darkMetal} />
      {CHARGE_LED_POSITIONS_Z.map((z) => (
        <Box key={z} sizeMm={[9, 3, 5]} position={[28, 0, z]} finish={FINISHES.steel} />
      ))}
      {SIDES.map((side) => (
        <Box
          key={side}
          sizeMm={[110, 5, 9]}
          position={[-32, 0, 54 * side]}
          finish={FINISHES.rubber}
        />
      ))}
    </Shell>
  );
}

export function MotorController({ shape }: { shape: DeckShape }): ReactElement {
  return (
    <Shell
      shape={shape}
      range={shape.controller}
      outline={CONTROLLER_OUTLINE}
      depthMm={CONTROLLER_DEPTH_MM}
    >
      <Box sizeMm={[98, 3, 88]} position={[4, 0, 0]} finish={FINISHES.rubber} />
      {HEAT_SINK_FIN_POSITIONS_Z.map((z) => (
        <Box key={z} sizeMm={[90, 10, 5]} position={[4, 0, z]} finish={FINISHES.darkMetal} />
      ))}
    </Shell>
  );
}
