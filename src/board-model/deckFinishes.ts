/** A line across the deck: its stations (0 at the nose, 1 at the tail) at the two rails. */
export type Seam = readonly [leftStation: number, rightStation: number];

/** A colour that runs from the previous panel, or from the nose, to the seam `end`. */
export interface Panel {
  color: string;
  end: Seam;
}

export interface DeckFinish {
  top: readonly Panel[];
  underside: readonly Panel[];
  edgeColor: string;
}

const TAIL: Seam = [1, 1];

const GRIP = '#31353B';
const LIGHT_GRIP = '#50565F';
const BAMBOO = '#C8924F';
const PALE_EDGE = '#D9CDB8';
const CHARCOAL = '#3B3F46';
const SLATE = '#566070';

function createTwoToneGrip(lineColor: string): Panel[] {
  return [
    { color: LIGHT_GRIP, end: [0.24, 0.39] },
    { color: lineColor, end: [0.246, 0.396] },
    { color: GRIP, end: TAIL },
  ];
}

export const V2_FINISH: DeckFinish = {
  top: [{ color: GRIP, end: TAIL }],
  underside: [
    { color: BAMBOO, end: [0.46, 0.6] },
    { color: '#A68558', end: [0.62, 0.6] },
    { color: '#80715C', end: [0.62, 0.76] },
    { color: '#A68558', end: [0.82, 0.76] },
    { color: BAMBOO, end: TAIL },
  ],
  edgeColor: '#E0AE68',
};

export const PLUS_FINISH: DeckFinish = {
  top: createTwoToneGrip('#FF6A13'),
  underside: [
    { color: CHARCOAL, end: [0.48, 0.63] },
    { color: '#FF6A13', end: [0.488, 0.638] },
    { color: BAMBOO, end: TAIL },
  ],
  edgeColor: '#E3BE84',
};

export const STEALTH_FINISH: DeckFinish = {
  top: createTwoToneGrip('#8A9099'),
  underside: [
    { color: CHARCOAL, end: [0.3, 0.45] },
    { color: '#535861', end: [0.56, 0.45] },
    { color: '#2F3238', end: [0.56, 0.68] },
    { color: '#474C54', end: [0.8, 0.68] },
    { color: CHARCOAL, end: TAIL },
  ],
  edgeColor: PALE_EDGE,
};

export const MINI_FINISH: DeckFinish = {
  top: createTwoToneGrip('#8A9099'),
  underside: [
    { color: SLATE, end: [0.64, 0.72] },
    { color: '#F2EFE8', end: [0.655, 0.735] },
    { color: BAMBOO, end: [0.93, 0.93] },
    { color: '#F2EFE8', end: [0.938, 0.938] },
    { color: '#1D1F22', end: TAIL },
  ],
  edgeColor: PALE_EDGE,
};
