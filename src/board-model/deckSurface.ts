import { CubicInterpolant } from 'three/src/math/interpolants/CubicInterpolant.js';
import { lerp } from 'three/src/math/MathUtils.js';

import type { DeckShape, Station } from './boardSpecifications';
import type { Seam } from './deckFinishes';

/** Millimetres: x towards the nose, y up from the ground and z towards the right rail. */
export type Vector = [x: number, y: number, z: number];

/** Maps the unit square to a surface. */
export type Surface = (u: number, v: number) => Vector;

export const DECK_THICKNESS_MM = 12;
export const UNDERSIDE_HEIGHT_MM = 108;

const KICK_TAIL_SLOPE = Math.tan((15 * Math.PI) / 180);
const KICK_TAIL_BEND_MM = 20;
/** How far the rounded edge extends beyond the flat faces. */
const EDGE_BULGE_MM = 4;

export function getStationX(shape: DeckShape, station: Station): number {
  return (0.5 - station) * shape.lengthMm;
}

/** The height of the underside on the centre line. */
export function getUndersideY(shape: DeckShape, station: Station): number {
  const [frontAxle, rearAxle] = shape.axles;
  const wheelbaseFraction = Math.min(
    Math.max((station - frontAxle) / (rearAxle - frontAxle), 0),
    1,
  );
  const camberMm = shape.camberMm * Math.sin(Math.PI * wheelbaseFraction) ** 2;
  const tailMm = Math.max(station - (shape.kickTailStart ?? 1), 0) * shape.lengthMm;
  const kickMm = KICK_TAIL_SLOPE * (Math.hypot(tailMm, KICK_TAIL_BEND_MM) - KICK_TAIL_BEND_MM);
  return UNDERSIDE_HEIGHT_MM + camberMm + kickMm;
}

/** Returns the underside's point at a station and a lateral position from -1 (left) to 1. */
function createUndersideSampler(shape: DeckShape): (station: Station, lateral: number) => Vector {
  const widthsMm = shape.widthsMm.map(([, widthMm]) => widthMm);
  const maxHalfWidthMm = Math.max(...widthsMm) / 2;
  const stations = shape.widthsMm.map(([station]) => station);
  const widthCurve = new CubicInterpolant(
    Float32Array.from(stations),
    Float32Array.from(widthsMm),
    1,
  );

  return (station, lateral) => {
    const distanceToTipMm = Math.max(Math.min(station, 1 - station), 0) * shape.lengthMm;
    const tipFraction = Math.max(1 - distanceToTipMm / shape.tipRadiusMm, 0);
    const z = (lateral * widthCurve.evaluate(station)[0] * Math.sqrt(1 - tipFraction ** 2)) / 2;
    const y = getUndersideY(shape, station) + shape.concaveMm * (z / maxHalfWidthMm) ** 2;
    return [getStationX(shape, station), y, z];
  };
}

/** Concentrates evenly spaced samples at both ends, where the outline curves most. */
function easeSample(fraction: number): number {
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}

/** The deck between two seams, `heightMm` above the underside. */
export function createPanelSurface(
  shape: DeckShape,
  start: Seam,
  end: Seam,
  heightMm: number,
): Surface {
  const sampleUnderside = createUndersideSampler(shape);
  return (u, v) => {
    const station = lerp(lerp(...start, v), lerp(...end, v), easeSample(u));
    const [x, y, z] = sampleUnderside(station, 2 * v - 1);
    return [x, y + heightMm, z];
  };
}

/** One ply of the rounded edge, all around the deck, between two fractions of its thickness. */
export function createEdgeSurface(shape: DeckShape, bottom: number, top: number): Surface {
  const sampleUnderside = createUndersideSampler(shape);
  return (u, v) => {
    const [x, y, z] = sampleUnderside(easeSample(2 * u), u < 0.5 ? 1 : -1);
    const heightFraction = lerp(bottom, top, v);
    const bulgeMm = EDGE_BULGE_MM * Math.sin(Math.PI * heightFraction);
    const direction = 2 * Math.PI * u;
    return [
      x + bulgeMm * Math.cos(direction) ** 9,
      y + DECK_THICKNESS_MM * heightFraction,
      z + bulgeMm * Math.cbrt(Math.sin(direction)),
    ];
  };
}
