import { BOARD_SPECIFICATIONS } from '../../src/board-model/boardSpecifications';
import {
  createEdgeSurface,
  createPanelSurface,
  getUndersideY,
  type Surface,
} from '../../src/board-model/deckSurface';
import { BOARD_MODELS } from '../../src/db/enums';

const SAMPLE_FRACTIONS = Array.from({ length: 41 }, (_, index) => index / 40);

function sampleSurface(surface: Surface) {
  return SAMPLE_FRACTIONS.flatMap((u) => [0, 0.5, 1].map((v) => surface(u, v)));
}

function getExtent(values: number[]) {
  return Math.max(...values) - Math.min(...values);
}

test.each([
  { model: 'V2', lengthMm: 965, widthMm: 216 },
  { model: 'Stealth', lengthMm: 965, widthMm: 232 },
  { model: 'MiniX', lengthMm: 749, widthMm: 246 },
] as const)('the $model deck measures $lengthMm by $widthMm mm', ({ model, lengthMm, widthMm }) => {
  const { shape } = BOARD_SPECIFICATIONS[model];

  const points = sampleSurface(createPanelSurface(shape, [0, 0], [1, 1], 0));

  expect(getExtent(points.map(([x]) => x))).toBeCloseTo(lengthMm);
  expect(getExtent(points.map(([, , z]) => z))).toBeCloseTo(widthMm, -1);
});

test.each(BOARD_MODELS)('the edge of the %s deck has only finite coordinates', (model) => {
  const points = sampleSurface(createEdgeSurface(BOARD_SPECIFICATIONS[model].shape, 0, 1));

  expect(points.flat().every(Number.isFinite)).toBe(true);
});

test('a longboard is cambered between its axles', () => {
  const { shape } = BOARD_SPECIFICATIONS.Plus;

  expect(getUndersideY(shape, 0.5) - getUndersideY(shape, shape.axles[0])).toBeCloseTo(15);
});

test('a Mini has a kick tail', () => {
  const { shape } = BOARD_SPECIFICATIONS.MiniS;

  expect(getUndersideY(shape, 1) - getUndersideY(shape, 0)).toBeGreaterThan(25);
});
