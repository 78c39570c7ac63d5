import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '../palette';
import { Ground, Stroke } from '../scenery';
import { Skateboard } from '../Skateboard';

const RING_RADII = [28, 54, 80];
const SWEEP_ROTATIONS_DEG = [0, 18, 36, 54];

export function SearchScene(): ReactElement {
  const { accent, device, highlight, marking, water } = usePalette();
  return (
    <>
      <Ground isRound>
        {RING_RADII.map((radius) => (
          <Circle key={radius} r={radius} fill="none" stroke={marking} strokeWidth={1.2} />
        ))}
        {SWEEP_ROTATIONS_DEG.map((rotationDeg) => (
          <G key={rotationDeg} transform={`rotate(${58 + rotationDeg})`}>
            <Path
              d="M0 0H80A80 80 0 0 1 76.1 24.7Z"
              fill={accent.left}
              opacity={0.1 + rotationDeg / 130}
            />
          </G>
        ))}
        <Circle cx={-44} cy={67} r={4} fill={marking} />
        <Circle cx={46} cy={-65} r={4} fill={marking} />
      </Ground>
      <Skateboard scale={0.8} />
      <G transform="translate(42 -66)">
        <Stroke d="M20 20L31 31" stroke={device.top} strokeWidth={5} />
        <Stroke d="M31 31L47 47" stroke={accent.left} strokeWidth={10} />
        <Circle r={28} fill={water} stroke={device.top} strokeWidth={5} />
        <Stroke d="M-12 10V6M-4 10V1" stroke={accent.left} strokeWidth={5} />
        <Stroke d="M4 10V-5M12 10V-11" stroke={highlight} strokeWidth={5} />
      </G>
    </>
  );
}
