import { useFrame, useThree } from '@react-three/fiber';
import { type ReactElement, useEffect, useRef } from 'react';
import type { Group } from 'three';
import type { StoreApi } from 'zustand/vanilla';

import type { ColorScheme } from '../../ui/tokens';
import { getFraming } from '../boardFraming';
import { advanceMotion, type BoardMotion } from '../boardMotion';
import { BOARD_SPECIFICATIONS } from '../boardSpecifications';
import type { BoardViewProps } from '../boardView.types';
import { getStationX } from '../deckSurface';
import { Chassis } from './Chassis';
import { Headlights } from './Headlights';
import { DeckShadow, Studio, WheelShadows } from './Stage';
import { useGuardedRender } from './useGuardedRender';

/** Android has a 16-bit depth buffer, so `near` and `far` enclose the scene tightly. */
export const CAMERA = { fov: 18, position: [0, 0, 2600], near: 1800, far: 3400 } as const;

const ROLL_AXIS_HEIGHT_MM = 66;
/** The ground drops by up to this much during a roll, to stay below the wheels. */
const ROLL_CLEARANCE_MM = 90;
const MAX_WHEEL_SHADOW_ROLL_RAD = 0.2;

interface BoardSceneProps extends BoardViewProps {
  scheme: ColorScheme;
  motionStore: StoreApi<BoardMotion>;
  onRenderError(error: Error): void;
}

export function BoardScene(props: BoardSceneProps): ReactElement {
  const { model, lightsOn, isVisible, scheme, motionStore, onRenderError } = props;
  const specification = BOARD_SPECIFICATIONS[model];
  const { shape } = specification;
  const invalidate = useThree((state) => state.invalidate);
  const turntable = useRef<Group>(null!);
  const board = useRef<Group>(null!);
  const ground = useRef<Group>(null!);
  const wheelShadows = useRef<Group>(null!);

  useEffect(() => {
    if (!isVisible) return;
    invalidate();
    return motionStore.subscribe(() => invalidate());
  }, [isVisible, motionStore, invalidate]);

  useFrame(({ viewport }, elapsedSec) => {
    const motion = advanceMotion(motionStore.getState(), elapsedSec);
    motionStore.setState(motion);
    const { elevationRad, scale } = getFraming(motion, shape.lengthMm, viewport);
    turntable.current.rotation.set(elevationRad, motion.yawRad, 0);
    turntable.current.scale.setScalar(scale);
    board.current.rotation.x = motion.rollRad;
    ground.current.position.y =
      -ROLL_AXIS_HEIGHT_MM - ROLL_CLEARANCE_MM * Math.abs(Math.sin(motion.rollRad));
    wheelShadows.current.visible = Math.cos(motion.rollRad) > Math.cos(MAX_WHEEL_SHADOW_ROLL_RAD);
  });
  useGuardedRender(onRenderError);

  return (
    <>
      <Studio scheme={scheme} />
      {/* Perspective enlarges the near end, so the visual centre is off the pivot. */}
      <group ref={turntable} position={[-12, 42, 0]}>
        <group ref={ground}>
          <DeckShadow shape={shape} scheme={scheme} />
          <group ref={wheelShadows}>
            <WheelShadows shape={shape} scheme={scheme} />
          </group>
        </group>
        <group ref={board}>
          <group position-y={-ROLL_AXIS_HEIGHT_MM}>
            <Chassis key={model} {...specification} />
            <group position-x={getStationX(shape, shape.axles[0])}>
              <Headlights isOn={lightsOn} />
            </group>
          </group>
        </group>
      </group>
    </>
  );
}
