import fc from 'fast-check';

import { RIDE_MODES } from '../../src/db/enums';
import { createRangeSample, estimateRange } from '../../src/range/learnedRange';
import { createModeUsageTracker } from '../../src/range/modeUsageTracker';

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
    const samples = [...buildSamples(5, 10_000), ...buildSamples(5, 20_000)];

    expect(estimateRange(samples, RATED_RANGE_M).baseRangeM).toBeLessThan(13_500);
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

describe('createModeUsageTracker', () => {
  function trackUsage(samples) {
    const tracker = createModeUsageTracker();
    for (const sample of samples) {
      tracker.addSample(
        sample && { distanceM: sample[0], batteryPct: sample[1], mode: sample[2] ?? 'Eco' },
      );
    }
    return tracker.getUsage();
  }

  test('assigns each stretch to the mode that it was ridden in', () => {
    expect(
      trackUsage([
        [0, 90],
        [1000, 85, 'Pro'],
        [3000, 73, 'Pro'],
      ]),
    ).toEqual([
      { mode: 'Eco', distanceM: 1000, batteryUsedPct: 5 },
      { mode: 'Pro', distanceM: 2000, batteryUsedPct: 12 },
    ]);
  });

  test('cancels a sag with its recovery', () => {
    expect(
      trackUsage([
        [0, 90],
        [500, 82],
        [1000, 86],
      ])[0].batteryUsedPct,
    ).toBe(4);
  });

  test('leaves out an interrupted stretch', () => {
    expect(trackUsage([[0, 90], [1000, 85], null, [4000, 60], [5000, 55]])).toEqual([
      { mode: 'Eco', distanceM: 2000, batteryUsedPct: 10 },
    ]);
  });
});
