import type { ReactElement } from 'react';

import { UNDERSIDE_HEIGHT_MM } from '../deckSurface';
import { ALONG_BOARD, Box, Cylinder, FINISHES, SIDES } from './parts';
import { FalloffTexture } from './textures';

const LAMP_RADIUS_MM = 13;
const LAMP_OFFSET_MM = 50;
const GLOWS = [
  { color: '#FFC46B', diameterMm: 130, opacity: 0.55 },
  { color: '#FFFFFF', diameterMm: 62, opacity: 1 },
];

/** Two lamps on a bracket ahead of the front truck, which is at the origin. */
export function Headlights({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <group position={[44, UNDERSIDE_HEIGHT_MM - LAMP_RADIUS_MM - 5, 0]}>
      <Box
        sizeMm={[14, 6, 2 * LAMP_OFFSET_MM]}
        position={[-6, 8, 0]}
        finish={FINISHES.blackMetal}
      />
      {SIDES.map((side) => (
        <group key={side} position-z={side * LAMP_OFFSET_MM}>
          <Cylinder
            radiusMm={LAMP_RADIUS_MM}
            lengthMm={44}
            rotation={ALONG_BOARD}
            finish={FINISHES.blackMetal}
          />
          <mesh position-x={22} scale-x={0.4}>
            <sphereGeometry args={[LAMP_RADIUS_MM - 2, 20, 12]} />
            <meshStandardMaterial
              color="#8A9099"
              roughness={0.2}
              emissive="#FFF6E0"
              emissiveIntensity={isOn ? 1 : 0}
            />
          </mesh>
          {GLOWS.map(({ color, diameterMm, opacity }, index) => (
            <sprite
              key={color}
              visible={isOn}
              position-x={34}
              scale={diameterMm}
              renderOrder={index + 1}
            >
              <spriteMaterial color={color} opacity={opacity} depthWrite={false}>
                <FalloffTexture />
              </spriteMaterial>
            </sprite>
          ))}
        </group>
      ))}
    </group>
  );
}
