import type { ReactElement } from 'react';
import { LinearFilter, LinearMipmapLinearFilter, RepeatWrapping } from 'three/src/constants.js';
import { seededRandom, smootherstep } from 'three/src/math/MathUtils.js';

const TEXTURE_SIZE = 64;

/** Opaque grey RGBA pixels. `getLevel` maps coordinates from -1 to 1 to a level from 0 to 1. */
function createPixels(getLevel: (x: number, y: number) => number): Uint8Array {
  const pixels = new Uint8Array(TEXTURE_SIZE * TEXTURE_SIZE * 4).fill(255);
  for (let index = 0; index < TEXTURE_SIZE * TEXTURE_SIZE; index++) {
    const x = (2 * (index % TEXTURE_SIZE)) / (TEXTURE_SIZE - 1) - 1;
    const y = (2 * Math.floor(index / TEXTURE_SIZE)) / (TEXTURE_SIZE - 1) - 1;
    pixels.fill(Math.round(255 * getLevel(x, y)), index * 4, index * 4 + 3);
  }
  return pixels;
}

const FALLOFF_PIXELS = createPixels((x, y) => 1 - smootherstep(Math.hypot(x, y), 0, 1));
const NOISE_PIXELS = createPixels(() => 0.6 + 0.4 * seededRandom());

/** Fades its material from opaque at the centre to transparent at the edge. */
export function FalloffTexture(): ReactElement {
  return (
    <dataTexture
      attach="alphaMap"
      args={[FALLOFF_PIXELS, TEXTURE_SIZE, TEXTURE_SIZE]}
      magFilter={LinearFilter}
      minFilter={LinearFilter}
      needsUpdate
    />
  );
}

/** Grain for a surface whose texture coordinates are in millimetres. */
export function GrainTexture(props: { lengthMm: number; widthMm: number }): ReactElement {
  return (
    <dataTexture
      attach="map"
      args={[NOISE_PIXELS, TEXTURE_SIZE, TEXTURE_SIZE]}
      repeat={[1 / (TEXTURE_SIZE * props.lengthMm), 1 / (TEXTURE_SIZE * props.widthMm)]}
      wrapS={RepeatWrapping}
      wrapT={RepeatWrapping}
      magFilter={LinearFilter}
      minFilter={LinearMipmapLinearFilter}
      generateMipmaps
      needsUpdate
    />
  );
}
