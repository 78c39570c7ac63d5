import type { BoardModel } from '../db/enums';
import {
  type DeckFinish,
  MINI_FINISH,
  PLUS_FINISH,
  STEALTH_FINISH,
  V2_FINISH,
} from './deckFinishes';

/** A position along the deck, from 0 at the nose to 1 at the tail. */
export type Station = number;

export type StationRange = readonly [start: Station, end: Station];

export interface DeckShape {
  lengthMm: number;
  /** Full width at each station, before the nose and tail are rounded. */
  widthsMm: readonly (readonly [Station, number])[];
  tipRadiusMm: number;
  /** Rise of the middle above the axles. */
  camberMm: number;
  /** Rise of the rails above the centre line. */
  concaveMm: number;
  kickTailStart: Station | null;
  axles: StationRange;
  battery: StationRange;
  controller: StationRange;
}

export interface WheelSpecification {
  diameterMm: number;
  color: string;
  colorName: string;
  coreColor: string;
}

export interface BoardSpecification {
  shape: DeckShape;
  finish: DeckFinish;
  wheel: WheelSpecification;
  batteryDepthMm: number;
}

/** Completes a symmetric outline from the widths between the nose and the middle. */
function mirrorWidths(widthsMm: DeckShape['widthsMm']): DeckShape['widthsMm'] {
  const rearWidthsMm = widthsMm
    .slice(0, -1)
    .map(([station, widthMm]) => [1 - station, widthMm] as const);
  return [...widthsMm, ...rearWidthsMm.reverse()];
}

const LONGBOARD: DeckShape = {
  lengthMm: 965,
  // prettier-ignore
  widthsMm: mirrorWidths([
    [0, 88], [0.04, 94], [0.08, 105], [0.12, 140], [0.17, 205], [0.21, 227], [0.26, 232],
    [0.32, 232], [0.5, 232],
  ]),
  tipRadiusMm: 36,
  camberMm: 15,
  concaveMm: 3,
  kickTailStart: null,
  axles: [0.075, 0.925],
  battery: [0.135, 0.4],
  controller: [0.68, 0.85],
};

const WAISTED_LONGBOARD: DeckShape = {
  ...LONGBOARD,
  // prettier-ignore
  widthsMm: mirrorWidths([
    [0, 88], [0.04, 94], [0.08, 105], [0.12, 140], [0.17, 198], [0.21, 215], [0.26, 216],
    [0.38, 202], [0.5, 195],
  ]),
};

const MINI: DeckShape = {
  lengthMm: 749,
  // prettier-ignore
  widthsMm: [[0, 160], [0.08, 192], [0.2, 230], [0.35, 246], [0.55, 236], [0.77, 205], [1, 178]],
  tipRadiusMm: 52,
  camberMm: 0,
  concaveMm: 9,
  kickTailStart: 0.83,
  axles: [0.09, 0.77],
  battery: [0.15, 0.45],
  controller: [0.455, 0.65],
};

const ORANGE_WHEEL = { color: '#FF6A13', colorName: 'orange', coreColor: '#17181A' };
const GREY_WHEEL = { color: '#70757A', colorName: 'grey', coreColor: '#17181A' };

const STANDARD_BATTERY_DEPTH_MM = 36;
const EXTENDED_BATTERY_DEPTH_MM = 44;

const V2: BoardSpecification = {
  shape: WAISTED_LONGBOARD,
  finish: V2_FINISH,
  wheel: { ...ORANGE_WHEEL, diameterMm: 80, coreColor: '#7DBB42' },
  batteryDepthMm: STANDARD_BATTERY_DEPTH_MM,
};

export const BOARD_SPECIFICATIONS: Record<BoardModel, BoardSpecification> = {
  V2,
  V2DualPlus: V2,
  Plus: {
    shape: LONGBOARD,
    finish: PLUS_FINISH,
    wheel: { ...ORANGE_WHEEL, diameterMm: 85 },
    batteryDepthMm: EXTENDED_BATTERY_DEPTH_MM,
  },
  Stealth: {
    shape: LONGBOARD,
    finish: STEALTH_FINISH,
    wheel: { ...GREY_WHEEL, diameterMm: 85 },
    batteryDepthMm: EXTENDED_BATTERY_DEPTH_MM,
  },
  MiniS: {
    shape: MINI,
    finish: MINI_FINISH,
    wheel: { ...ORANGE_WHEEL, diameterMm: 80 },
    batteryDepthMm: STANDARD_BATTERY_DEPTH_MM,
  },
  MiniX: {
    shape: MINI,
    finish: MINI_FINISH,
    wheel: { ...GREY_WHEEL, diameterMm: 80 },
    batteryDepthMm: EXTENDED_BATTERY_DEPTH_MM,
  },
};
