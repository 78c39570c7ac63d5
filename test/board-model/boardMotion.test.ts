import fc from 'fast-check';

import {
  advanceMotion,
  type BoardMotion,
  dragBoard,
  flipBoard,
  INITIAL_MOTION,
  isUndersideUp,
  releaseBoard,
} from '../../src/board-model/boardMotion';

const NO_VELOCITY = { x: 0, y: 0 };

function advanceFrames(motion: BoardMotion, durationSec: number, frameRateHz = 60) {
  let current = motion;
  for (let frame = 0; frame < durationSec * frameRateHz; frame++) {
    current = advanceMotion(current, 1 / frameRateHz);
  }
  return current;
}

test('an untouched board is at rest', () => {
  expect(advanceMotion(INITIAL_MOTION, 1 / 60)).toBe(INITIAL_MOTION);
});

test('a held board does not move', () => {
  const held = dragBoard(INITIAL_MOTION, { x: 40, y: 40 });

  expect(advanceMotion(held, 1 / 60)).toBe(held);
});

test('a released board keeps turning in the direction of the drag', () => {
  const released = releaseBoard(INITIAL_MOTION, { x: -400, y: 0 });

  expect(advanceFrames(released, 1).yawRad).toBeLessThan(INITIAL_MOTION.yawRad - 1);
});

test('a new drag stops the inertia', () => {
  const spinning = releaseBoard(INITIAL_MOTION, { x: 400, y: 0 });

  expect(dragBoard(spinning, { x: 1, y: 0 }).yawVelocityRadPerSec).toBe(0);
});

test('any drag comes to rest within 3 s, level on its top or its underside', () => {
  const component = fc.integer({ min: -20_000, max: 20_000 });
  const vector = fc.record({ x: component, y: component });
  const property = fc.property(vector, vector, (change, velocity) => {
    const motion = advanceFrames(releaseBoard(dragBoard(INITIAL_MOTION, change), velocity), 3);

    expect(advanceMotion(motion, 1 / 60)).toBe(motion);
    expect(Math.sin(motion.rollRad)).toBeCloseTo(0);
  });

  fc.assert(property, { seed: 1, numRuns: 100 });
});

test('the resting yaw does not depend on the frame rate', () => {
  const released = releaseBoard(INITIAL_MOTION, { x: 600, y: 0 });

  expect(advanceFrames(released, 3, 120).yawRad).toBeCloseTo(advanceFrames(released, 3, 30).yawRad);
});

test('the first frame after a long rest does not skip the animation', () => {
  const motion = advanceMotion(flipBoard(INITIAL_MOTION), 60);

  expect(Math.abs(motion.rollRad)).toBeLessThan(Math.PI / 2);
});

test('a short vertical drag returns to the top', () => {
  const motion = releaseBoard(dragBoard(INITIAL_MOTION, { x: 0, y: 60 }), NO_VELOCITY);

  expect(isUndersideUp(motion)).toBe(false);
});

test('a vertical drag past a quarter turn settles on the underside', () => {
  const motion = releaseBoard(dragBoard(INITIAL_MOTION, { x: 0, y: 160 }), NO_VELOCITY);

  expect(isUndersideUp(motion)).toBe(true);
});

test('a vertical drag rolls the opposite way when the board faces backwards', () => {
  const backwards = { ...INITIAL_MOTION, yawRad: INITIAL_MOTION.yawRad + Math.PI };
  const change = { x: 0, y: 50 };

  expect(dragBoard(backwards, change).rollRad).toBe(-dragBoard(INITIAL_MOTION, change).rollRad);
});

test('a second flip returns to the top', () => {
  expect(isUndersideUp(flipBoard(flipBoard(INITIAL_MOTION)))).toBe(false);
});
