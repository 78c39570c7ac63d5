import { getFraming } from '../../src/board-model/boardFraming';
import { INITIAL_MOTION } from '../../src/board-model/boardMotion';

const LENGTH_MM = 965;
const NOSE_FIRST = { ...INITIAL_MOTION, yawRad: -Math.PI / 2 };

test('a tall view keeps its scale while the board turns', () => {
  const viewport = { width: 390, height: 300 };

  expect(getFraming(NOSE_FIRST, LENGTH_MM, viewport).scale).toBe(
    getFraming(INITIAL_MOTION, LENGTH_MM, viewport).scale,
  );
});

test('a low view shrinks a board that points at the rider', () => {
  const viewport = { width: 390, height: 130 };

  expect(getFraming(NOSE_FIRST, LENGTH_MM, viewport).scale).toBeLessThan(
    getFraming(INITIAL_MOTION, LENGTH_MM, viewport).scale,
  );
});
