import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { createRoundedRectangle } from '../outlines';
import { usePalette } from '../palette';
import { Ground, Stroke } from '../scenery';
import { Skateboard } from '../Skateboard';
import { Plane, Prism } from '../solids';

const PHONE = createRoundedRectangle(52, 94, 10);

export function BluetoothScene(): ReactElement {
  const { accent, device, highlight, shadow, success } = usePalette();
  return (
    <>
      <Ground>
        <Rect x={-16} y={-62} width={58} height={16} rx={8} fill={shadow} />
        <Stroke d="M-12 -38Q10 -22 32 -38" stroke={accent.left} strokeWidth={3.5} />
        <Stroke d="M-24 -27Q10 -2 44 -27" stroke={accent.left} strokeWidth={3.5} opacity={0.6} />
        <Stroke d="M-36 -16Q10 18 56 -16" stroke={accent.left} strokeWidth={3.5} opacity={0.3} />
      </Ground>
      <Prism
        facing="left"
        position={[10, -58, 44]}
        scale={0.92}
        outline={PHONE}
        depth={5}
        material={device}
      >
        <Rect x={-26} y={-47} width={52} height={94} rx={10} fill="none" stroke={device.top} />
        <Stroke d="M-5 -41H5" stroke={device.right} strokeWidth={3} />
        <Circle cy={-11} r={18} fill={accent.left} />
        <Stroke d="M-6 -16.5L6 -5.5L0 0V-22L6 -16.5L-6 -5.5" stroke={highlight} strokeWidth={2.4} />
        <Stroke d="M-16 21H16M-16 32H2" stroke={device.right} strokeWidth={4.5} />
        <Stroke d="M-16 21H9" stroke={success} strokeWidth={4.5} />
      </Prism>
      <Plane facing="left" position={[10, -53, 54]} scale={0.92}>
        <Stroke d="M36 -11Q42 0 36 11M-36 -11Q-42 0 -36 11" stroke={accent.left} strokeWidth={3} />
        <Stroke
          d="M45 -18Q55 0 45 18M-45 -18Q-55 0 -45 18"
          stroke={accent.left}
          strokeWidth={3}
          opacity={0.45}
        />
      </Plane>
      <Skateboard position={[0, 44, 0]} scale={0.88} />
    </>
  );
}
