import { offsetCoordinate } from '../../dev/offsetCoordinate';
import { getReturnDistanceM, getReturnWarning } from '../../src/range/returnRange';

const START = { lat: 47, lon: 11 };
/** 4,000 m of range in Hyper, 5,000 m in Expert and 5,750 m in Beginner. */
const BOARD = { baseRangeM: 20_000, batteryPct: 25, mode: 'Hyper' as const };

test('lengthens the straight line by the detour factor', () => {
  expect(getReturnDistanceM(START, offsetCoordinate(START, 1000, 0), 5000)).toBeCloseTo(1300);
});

test('never expects a longer way back than the distance ridden', () => {
  expect(getReturnDistanceM(START, offsetCoordinate(START, 1000, 0), 1100)).toBe(1100);
});

test('does not warn while the margin is sufficient', () => {
  expect(getReturnWarning({ ...BOARD, returnDistanceM: 3300 }, false)).toBeNull();
});

test.each([
  [3400, 'Pro'],
  [4100, 'Expert'],
  [5500, 'Beginner'],
  [5800, null],
])('advises for a return of %d m the mode %s', (returnDistanceM, expectedMode) => {
  expect(getReturnWarning({ ...BOARD, returnDistanceM }, false).advisedMode).toBe(expectedMode);
});

test('does not warn within walking distance of the start', () => {
  expect(getReturnWarning({ ...BOARD, batteryPct: 0, returnDistanceM: 200 }, false)).toBeNull();
});
