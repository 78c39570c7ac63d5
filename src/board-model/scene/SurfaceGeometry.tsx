import type { ReactElement } from 'react';

import type { Surface } from '../deckSurface';

interface SurfaceGeometryProps {
  surface: Surface;
  uSegmentCount: number;
  vSegmentCount: number;
}

/** Tessellates `surface`. Its texture coordinates are its x and z coordinates. */
export function SurfaceGeometry(props: SurfaceGeometryProps): ReactElement {
  const { surface, uSegmentCount, vSegmentCount } = props;
  const positions: number[] = [];
  const textureCoordinates: number[] = [];
  const indices: number[] = [];

  for (let row = 0; row <= uSegmentCount; row++) {
    for (let column = 0; column <= vSegmentCount; column++) {
      const [x, y, z] = surface(row / uSegmentCount, column / vSegmentCount);
      positions.push(x, y, z);
      textureCoordinates.push(x, z);
      if (row === uSegmentCount || column === vSegmentCount) continue;
      const index = row * (vSegmentCount + 1) + column;
      const nextRowIndex = index + vSegmentCount + 1;
      indices.push(index, nextRowIndex, index + 1, index + 1, nextRowIndex, nextRowIndex + 1);
    }
  }

  return (
    <bufferGeometry ref={(geometry) => geometry?.computeVertexNormals()}>
      <bufferAttribute attach="attributes-position" args={[new Float32Array(positions), 3]} />
      <bufferAttribute attach="attributes-uv" args={[new Float32Array(textureCoordinates), 2]} />
      <bufferAttribute attach="index" args={[new Uint16Array(indices), 1]} />
    </bufferGeometry>
  );
}
