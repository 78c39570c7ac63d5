import { lerp } from 'three/src/math/MathUtils.js';

import type { BoardMotion } from './boardMotion';

interface Size {
  width: number;
  height: number;
}

interface Framing {
  /** The angle from which the camera looks down on the board. */
  elevationRad: number;
  scale: number;
}

const TOP_ELEVATION_RAD = 0.42;
const UNDERSIDE_ELEVATION_RAD = 0.58;
const TRACK_WIDTH_MM = 300;
const BOARD_HEIGHT_MM = 120;
/** Room for perspective, the shadow and the glow of the headlights. */
const MARGIN_MM: Size = { width: 130, height: 100 };

/** Fits the board's bounding box into `viewport`, so a low view shrinks it only while it turns. */
export function getFraming(
  { yawRad, rollRad }: BoardMotion,
  lengthMm: number,
  viewport: Size,
): Framing {
  const elevationRad = lerp(
    TOP_ELEVATION_RAD,
    UNDERSIDE_ELEVATION_RAD,
    (1 - Math.cos(rollRad)) / 2,
  );
  const depthMm =
    lengthMm * Math.abs(Math.sin(yawRad)) + TRACK_WIDTH_MM * Math.abs(Math.cos(yawRad));
  const heightMm = lerp(BOARD_HEIGHT_MM, TRACK_WIDTH_MM, Math.abs(Math.sin(rollRad)));
  const projectedHeightMm = depthMm * Math.sin(elevationRad) + heightMm * Math.cos(elevationRad);
  const scale = Math.min(
    viewport.width / (lengthMm + MARGIN_MM.width),
    viewport.height / (projectedHeightMm + MARGIN_MM.height),
  );
  return { elevationRad, scale };
}
