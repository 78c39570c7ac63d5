import { memo, type ReactElement } from 'react';

import type { BoardSpecification } from '../boardSpecifications';
import { getStationX } from '../deckSurface';
import { Deck } from './Deck';
import { Drivetrain } from './Drivetrain';
import { Battery, MotorController } from './Enclosures';
import { Truck } from './Truck';

const MOTOR_TILT_RAD = 0.08;

/** The board without its lights. Memoized, because a render rebuilds its geometries. */
export const Chassis = memo(function Chassis(specification: BoardSpecification): ReactElement {
  const { shape, finish, wheel, batteryDepthMm } = specification;
  const [frontAxleX, rearAxleX] = shape.axles.map((station) => getStationX(shape, station));
  return (
    <>
      <Deck shape={shape} finish={finish} />
      <Battery shape={shape} depthMm={batteryDepthMm} />
      <MotorController shape={shape} />
      <group position-x={frontAxleX}>
        <Truck wheel={wheel} />
      </group>
      <group position-x={rearAxleX} rotation-y={Math.PI}>
        <Truck wheel={wheel} />
      </group>
      <group position={[rearAxleX, wheel.diameterMm / 2, 0]} rotation-z={MOTOR_TILT_RAD}>
        <Drivetrain />
      </group>
    </>
  );
});
