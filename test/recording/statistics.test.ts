import { buildFix, buildFixes, createNoise, measureRide, START_TIME_MS } from './recordingSupport';

/** 500 m at 5 m/s, then 20 min within 3 m of one location. */
function buildRideWithLongStop() {
  const getNoise = createNoise(7);
  const stop = Array.from({ length: 1200 }, (_, index) =>
    buildFix(101 + index, 500 + 3 * getNoise(), { speedMps: Math.max(0, 0.3 * getNoise()) }),
  );
  return [...buildFixes(100, 5), ...stop];
}

describe('distance and time', () => {
  test('adds no distance while stationary', () => {
    expect(measureRide(buildRideWithLongStop()).distanceM).toBeCloseTo(500, -1);
  });

  test('counts a stop in the duration but not in the moving time', () => {
    expect(measureRide(buildRideWithLongStop())).toMatchObject({
      movingSec: 100,
      durationSec: 1300,
    });
  });

  test('averages the speed over the moving time', () => {
    expect(measureRide(buildRideWithLongStop()).avgSpeedMps).toBeCloseTo(5, 1);
  });

  test.each([0, 100])('ignores a fix at (0, 0) at index %i', (index) => {
    const fixes = buildFixes(200, 5).with(index, buildFix(index, 0, { lat: 0, lon: 0 }));

    expect(Math.abs(measureRide(fixes).distanceM - 1000)).toBeLessThan(10);
  });

  test('adds no distance for an isolated jump', () => {
    const fixes = buildFixes(20, 6).with(10, buildFix(10, 150, { speedMps: 6, accuracyM: 6 }));

    expect(measureRide(fixes).distanceM).toBeCloseTo(120);
  });

  test('adds no distance for a lasting jump at an impossible speed', () => {
    const fixes = [...buildFixes(10, 5), buildFix(11, 555), buildFix(12, 560), buildFix(13, 565)];

    expect(measureRide(fixes).distanceM).toBeCloseTo(60);
  });

  test('counts a signal gap that the rider moved through', () => {
    const fixes = [...buildFixes(10, 5), buildFix(110, 550)];

    expect(measureRide(fixes)).toMatchObject({ distanceM: expect.closeTo(550), movingSec: 110 });
  });

  test('does not count a wait without fixes as moving time', () => {
    const fixes = [...buildFixes(10, 5), buildFix(310, 60)];

    expect(measureRide(fixes).movingSec).toBe(12);
  });

  test('excludes the fixes inside a pause', () => {
    const pause = { startedAtMs: START_TIME_MS + 20_000, endedAtMs: START_TIME_MS + 80_000 };

    expect(measureRide(buildFixes(100, 5), [pause])).toMatchObject({
      distanceM: expect.closeTo(200),
      durationSec: 40,
    });
  });

  test('gives zeros without fixes', () => {
    expect(measureRide([])).toMatchObject({
      distanceM: 0,
      avgSpeedMps: 0,
      maxSpeedMps: 0,
      kcal: 0,
    });
  });
});

describe('maximum speed', () => {
  test('ignores a single-sample spike', () => {
    const fixes = buildFixes(5, 6, (second) => (second === 3 ? { speedMps: 35 } : {}));

    expect(measureRide(fixes).maxSpeedMps).toBe(6);
  });

  test('counts a speed that two consecutive fixes reach', () => {
    const fixes = buildFixes(5, 6, (second) => (second >= 4 ? { speedMps: 9 } : {}));

    expect(measureRide(fixes).maxSpeedMps).toBe(9);
  });
});

describe('elevation gain', () => {
  function measureGainM(durationSec: number, getAltitudeM: (second: number) => number | null) {
    const fixes = buildFixes(durationSec, 5, (second) => ({ altM: getAltitudeM(second) }));
    return measureRide(fixes).elevGainM;
  }

  test('ignores noise of 1.5 m on level ground', () => {
    const getNoise = createNoise(3);

    expect(measureGainM(600, () => 600 + 1.5 * getNoise())).toBeLessThanOrEqual(3);
  });

  test.each([5, 10])('measures 1,000 m at a 5 percent grade at %i m/s', (speedMps) => {
    const fixes = buildFixes(1000 / speedMps, speedMps, (second) => ({
      altM: 600 + second * speedMps * 0.05,
    }));

    const { elevGainM } = measureRide(fixes);

    expect(elevGainM).toBeGreaterThanOrEqual(40);
    expect(elevGainM).toBeLessThanOrEqual(50);
  });

  test('ignores noise of 1.5 m that wanders slowly', () => {
    expect(measureGainM(600, (second) => 600 + 1.5 * Math.cos(second / 3))).toBe(0);
  });

  test('measures rolling hills from one fix per 12 s', () => {
    // Five hills of 10 m, one every 2 min.
    const fixes = buildFixes(600, 5, (second) => ({
      altM: 605 - 5 * Math.cos((second * Math.PI) / 60),
    })).filter((_, second) => second % 12 === 0);

    expect(measureRide(fixes).elevGainM).toBeGreaterThan(38);
  });

  test('measures a climb whose stretches between stops are each below the threshold', () => {
    // 2,000 m at a 1 % grade, with a stop of 2 s after every 150 m.
    const fixes = Array.from({ length: 428 }, (_, second) => {
      const northM = Math.floor(second / 32) * 150 + Math.min(second % 32, 30) * 5;
      const speedMps = second % 32 === 0 || second % 32 === 31 ? 0 : 5;
      return buildFix(second, northM, { speedMps, altM: 600 + northM * 0.01 });
    });

    expect(measureRide(fixes).elevGainM).toBeGreaterThan(15);
  });

  test('ignores a descent', () => {
    expect(measureGainM(200, (second) => 600 - second * 0.25)).toBe(0);
  });

  test('ignores the drift of a receiver that is warming up', () => {
    expect(measureGainM(120, (second) => 600 + (67 * Math.min(second, 25)) / 25)).toBe(0);
  });

  test('ignores a sudden step in altitude', () => {
    expect(measureGainM(120, (second) => (second < 60 ? 600 : 640))).toBe(0);
  });

  test('ignores drift while stationary', () => {
    const stop = Array.from({ length: 100 }, (_, index) =>
      buildFix(61 + index, 300, { speedMps: 0, altM: 600 + index * 0.2 }),
    );

    expect(measureRide([...buildFixes(60, 5), ...stop]).elevGainM).toBe(0);
  });

  test('ignores a climb during a pause', () => {
    const fixes = buildFixes(300, 5, (second) => ({ altM: second < 150 ? 600 : 700 }));
    const pause = { startedAtMs: START_TIME_MS + 100_000, endedAtMs: START_TIME_MS + 200_000 };

    expect(measureRide(fixes, [pause]).elevGainM).toBe(0);
  });

  test('measures a climb when every other fix lacks an altitude', () => {
    const gainM = measureGainM(200, (second) => (second % 2 ? null : 600 + second * 0.25));

    expect(gainM).toBeGreaterThan(40);
  });
});

describe('calories', () => {
  test.each([
    { speedMps: 5, riderWeightKg: 75, expectedKcal: 37.5 },
    { speedMps: 3, riderWeightKg: 75, expectedKcal: 31.25 },
    { speedMps: 5, riderWeightKg: 100, expectedKcal: 50 },
  ])(
    'gives $expectedKcal kcal for 10 min at $speedMps m/s and $riderWeightKg kg',
    ({ speedMps, riderWeightKg, expectedKcal }) => {
      expect(measureRide(buildFixes(600, speedMps), [], riderWeightKg).kcal).toBe(expectedKcal);
    },
  );

  test('counts only moving time', () => {
    expect(measureRide(buildRideWithLongStop()).kcal).toBe(6.25);
  });
});
