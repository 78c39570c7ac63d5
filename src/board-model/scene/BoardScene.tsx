import { useFrame, useThree } from '@react-three/fiber';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { Group } from 'three';
import { lerp } from 'three/src/math/MathUtils.js';
import type { StoreApi } from 'zustand/vanilla';

import type { ColorScheme } from '../../ui/tokens';
import { advanceMotion, type BoardMotion } from '../boardMotion';
import { BOARD_SPECIFICATIONS } from '../boardSpecifications';
import type { BoardViewProps } from '../boardView.types';
import { getStationX } from '../deckSurface';
import { Chassis } from './Chassis';
import { Headlights } from './Headlights';
import { DeckShadow, Studio, WheelShadows } from './Stage';

/** Android has a 16-bit depth buffer, so `near` and `far` enclose the scene tightly. */
export const CAMERA = { fov: 18, position: [0, 0, 2600], near: 1800, far: 3400 } as const;

const ROLL_AXIS_HEIGHT_MM = 66;
const TOP_ELEVATION_RAD = 0.42;
const UNDERSIDE_ELEVATION_RAD = 0.62;
const MAX_GROUND_CONTACT_ROLL_RAD = 0.2;

interface BoardSceneProps extends BoardViewProps {
  scheme: ColorScheme;
  motionStore: StoreApi<BoardMotion>;
}

/** Draws each frame, and passes a GL error to the error boundary instead of the global handler. */
function useGuardedRender(): void {
  const [failure, setFailure] = useState<{ error: unknown }>();
  useFrame(({ gl, scene, camera }) => {
    try {
      gl.render(scene, camera);
    } catch (error) {
      setFailure({ error });
    }
  }, 1);
  if (failure) throw failure.error;
}

/** The scale at which the board stays inside the view at every yaw. */
function useFittingScale(lengthMm: number): number {
  const { width, height } = useThree((state) => state.viewport);
  const extentMm = lengthMm + 130;
  return Math.min(width / extentMm, height / (0.62 * extentMm));
}

export function BoardScene(props: BoardSceneProps): ReactElement {
  const { model, lightsOn, isVisible, scheme, motionStore } = props;
  const specification = BOARD_SPECIFICATIONS[model];
  const { shape } = specification;
  const scale = useFittingScale(shape.lengthMm);
  const invalidate = useThree((state) => state.invalidate);
  const turntable = useRef<Group>(null!);
  const board = useRef<Group>(null!);
  const wheelShadows = useRef<Group>(null!);

  useEffect(() => {
    if (!isVisible) return;
    invalidate();
    return motionStore.subscribe(() => invalidate());
  }, [isVisible, motionStore, invalidate]);

  useFrame((_, elapsedSec) => {
    motionStore.setState((motion) => advanceMotion(motion, elapsedSec));
    const { yawRad, rollRad } = motionStore.getState();
    const flipFraction = (1 - Math.cos(rollRad)) / 2;
    const elevationRad = lerp(TOP_ELEVATION_RAD, UNDERSIDE_ELEVATION_RAD, flipFraction);
    turntable.current.rotation.set(elevationRad, yawRad, 0);
    board.current.rotation.x = rollRad;
    // The board lifts while it rolls, so that its wheels stay above the shadow.
    board.current.position.y = 100 * Math.abs(Math.sin(rollRad)) + 30 * flipFraction;
    wheelShadows.current.visible = Math.cos(rollRad) > Math.cos(MAX_GROUND_CONTACT_ROLL_RAD);
  });
  useGuardedRender();

  return (
    <>
      <Studio scheme={scheme} />
      {/* Perspective enlarges the near end, so the visual centre is off the pivot. */}
      <group ref={turntable} scale={scale} position={[-14 * scale, 20 * scale, 0]}>
        <group position-y={-ROLL_AXIS_HEIGHT_MM}>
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
