import { useThree } from '@react-three/fiber';
import type { ReactElement } from 'react';

import type { ColorScheme } from '../../ui/tokens';
import type { DeckShape } from '../boardSpecifications';
import { getStationX, type Vector } from '../deckSurface';
import { SIDES } from './parts';
import { FalloffTexture } from './textures';
import { WHEEL_OFFSET_MM } from './Wheel';

const STAGE_OPACITIES = {
  dark: { backdrop: 0.13, deckShadow: 0.8, wheelShadow: 1 },
  light: { backdrop: 0.9, deckShadow: 0.38, wheelShadow: 0.7 },
};

interface SpotProps {
  color: string;
  opacity: number;
  position: Vector;
  sizeMm: [width: number, height: number];
  renderOrder: number;
}

/** A soft ellipse in the xy plane. Spots write no depth, so `renderOrder` stacks them. */
function Spot({ color, opacity, sizeMm, ...mesh }: SpotProps): ReactElement {
  return (
    <mesh {...mesh} scale={[...sizeMm, 1]}>
      <planeGeometry />
      <meshBasicMaterial color={color} opacity={opacity} transparent depthWrite={false}>
        <FalloffTexture />
      </meshBasicMaterial>
    </mesh>
  );
}

/** Studio lights and a backdrop, fixed relative to the camera. */
export function Studio({ scheme }: { scheme: ColorScheme }): ReactElement {
  const { width, height } = useThree((state) => state.viewport);
  return (
    <>
      <hemisphereLight args={['#FFFFFF', '#8C8F96', 1.35]} />
      <directionalLight position={[-0.5, 1, 0.9]} intensity={1.9} />
      <directionalLight position={[1, 0.1, 0.6]} intensity={0.8} color="#FFF3E6" />
      <directionalLight position={[0.9, 0.45, -1]} intensity={0.9} color="#DCE8FF" />
      <Spot
        color="#FFFFFF"
        opacity={STAGE_OPACITIES[scheme].backdrop}
        position={[0, 0, -780]}
        sizeMm={[1.3 * width, 1.3 * height]}
        renderOrder={-2}
      />
    </>
  );
}

interface ShadowProps {
  shape: DeckShape;
  scheme: ColorScheme;
}

const FLAT: Vector = [-Math.PI / 2, 0, 0];

export function DeckShadow({ shape, scheme }: ShadowProps): ReactElement {
  return (
    <group rotation={FLAT}>
      <Spot
        color="#000000"
        opacity={STAGE_OPACITIES[scheme].deckShadow}
        position={[0, 0, 0]}
        sizeMm={[1.4 * shape.lengthMm, 520]}
        renderOrder={-1}
      />
    </group>
  );
}

export function WheelShadows({ shape, scheme }: ShadowProps): ReactElement {
  return (
    <group rotation={FLAT}>
      {shape.axles.flatMap((station) =>
        SIDES.map((side) => (
          <Spot
            key={`${station} ${side}`}
            color="#000000"
            opacity={STAGE_OPACITIES[scheme].wheelShadow}
            position={[getStationX(shape, station), side * WHEEL_OFFSET_MM, 0]}
            sizeMm={[130, 135]}
            renderOrder={-1}
          />
        )),
      )}
    </group>
  );
}
