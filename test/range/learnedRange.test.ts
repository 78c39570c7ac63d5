import fc from 'fast-check';

import { RIDE_MODES } from '../../src/db/enums';
import { createRangeSample, estimateRange } from '../../src/range/learnedRange';

const RATED_RANGE_M = 22_000;

function buildSamples(count, rangeM) {
  return Array(count).fill({ normalizedDistanceM: rangeM / 5, batteryUsedPct: 20 });
}

describe('estimateRange', () => {
  test('uses the table below three samples', () => {
    expect(estimateRange(buildSamples(2, 12_000), RATED_RANGE_M)).toEqual({
      baseRangeM: RATED_RANGE_M,
      rideCount: 0,
    });
  });

  test('uses the measured range from three samples', () => {
    expect(estimateRange(buildSamples(3, 12_000), RATED_RANGE_M).baseRangeM).toBeCloseTo(12_000);
  });

  test('weighs recent samples more', () => {
    const samples = [...buildSamples(5, 10_000), ...buildSamples(5, 14_000)];

    expect(estimateRange(samples, RATED_RANGE_M).baseRangeM).toBeLessThan(11_500);
  });

  test('ignores a ride that implies far more range than the others', () => {
    const samples = [...buildSamples(1, 40_000), ...buildSamples(4, 12_000)];

    expect(estimateRange(samples, RATED_RANGE_M).baseRangeM).toBeCloseTo(12_000);
  });

  test('is positive and finite for any battery use', () => {
    const usage = fc.record({
      mode: fc.constantFrom(...RIDE_MODES),
      distanceM: fc.integer({ min: 0, max: 50_000 }),
      batteryUsedPct: fc.integer({ min: -100, max: 100 }),
    });
    fc.assert(
      fc.property(fc.array(fc.array(usage, { maxLength: 3 }), { size: 'large' }), (rides) => {
        const samples = rides.flatMap((ride) => createRangeSample(ride, 'Extended') ?? []);
        const { baseRangeM } = estimateRange(samples, RATED_RANGE_M);
        expect(baseRangeM).toBeGreaterThan(0);
        expect(baseRangeM).toBeLessThanOrEqual(2 * RATED_RANGE_M);
      }),
      { seed: 1 },
    );
  });
});

describe('createRangeSample', () => {
  test('normalises each distance by its mode factor', () => {
    const sample = createRangeSample(
      [
        { mode: 'Hyper', distanceM: 800, batteryUsedPct: 5 },
        { mode: 'Beginner', distanceM: 1150, batteryUsedPct: 5 },
      ],
      'Extended',
    );

    expect(sample.normalizedDistanceM).toBeCloseTo(2000);
  });

  test.each([4, 0, -8])('ignores a ride that used %d %%', (batteryUsedPct) => {
    expect(
      createRangeSample([{ mode: 'Pro', distanceM: 900, batteryUsedPct }], 'Extended'),
    ).toBeNull();
  });

  test('ignores a ride that implies more than twice the rated range', () => {
    expect(
      createRangeSample([{ mode: 'Pro', distanceM: 30_000, batteryUsedPct: 6 }], 'Extended'),
    ).toBeNull();
  });
});
