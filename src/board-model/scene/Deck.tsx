import type { ReactElement, ReactNode } from 'react';
import { DoubleSide } from 'three/src/constants.js';

import type { DeckShape } from '../boardSpecifications';
import type { DeckFinish, Panel, Seam } from '../deckFinishes';
import { createEdgeSurface, createPanelSurface, DECK_THICKNESS_MM } from '../deckSurface';
import { SurfaceGeometry } from './SurfaceGeometry';
import { GrainTexture } from './textures';

const NOSE: Seam = [0, 0];
const CORE_PLY_COLOR = '#6B4A26';

interface FaceProps {
  shape: DeckShape;
  panels: readonly Panel[];
  heightMm: number;
  roughness: number;
  /** The texture of every panel. */
  children: ReactNode;
}

function Face({ shape, panels, heightMm, roughness, children }: FaceProps): ReactElement[] {
  return panels.map(({ color, end }, index) => (
    <mesh key={index}>
      <SurfaceGeometry
        surface={createPanelSurface(shape, panels[index - 1]?.end ?? NOSE, end, heightMm)}
        uSegmentCount={64}
        vSegmentCount={6}
      />
      <meshStandardMaterial color={color} roughness={roughness} side={DoubleSide}>
        {children}
      </meshStandardMaterial>
    </mesh>
  ));
}

export function Deck({ shape, finish }: { shape: DeckShape; finish: DeckFinish }): ReactElement {
  const plies = [
    { bottom: 0, top: 0.36, color: finish.edgeColor },
    { bottom: 0.36, top: 0.48, color: CORE_PLY_COLOR },
    { bottom: 0.48, top: 1, color: finish.edgeColor },
  ];
  return (
    <>
      <Face shape={shape} panels={finish.top} heightMm={DECK_THICKNESS_MM} roughness={0.85}>
        <GrainTexture lengthMm={2} widthMm={2} />
      </Face>
      <Face shape={shape} panels={finish.underside} heightMm={0} roughness={0.5}>
        <GrainTexture lengthMm={120} widthMm={2} />
      </Face>
      {plies.map(({ bottom, top, color }) => (
        <mesh key={bottom}>
          <SurfaceGeometry
            surface={createEdgeSurface(shape, bottom, top)}
            uSegmentCount={192}
            vSegmentCount={2}
          />
          <meshStandardMaterial color={color} roughness={0.55} side={DoubleSide} />
        </mesh>
      ))}
    </>
  );
}
