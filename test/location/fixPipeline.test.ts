import { createFixPipeline } from '../../src/location/fixPipeline';
import type { Fix } from '../../src/location/locationSource';
import { buildFix, buildFixes, createNoise, START_TIME_MS } from '../recording/recordingSupport';

function filterFixes(fixes: Fix[]) {
  const pipeline = createFixPipeline();
  return fixes.flatMap((fix) => pipeline.addFix(fix));
}

function getAcceptedSeconds(fixes: Fix[]) {
  return filterFixes(fixes).map(({ timeMs }) => (timeMs - START_TIME_MS) / 1000);
}

function getSpeeds(fixes: Fix[]) {
  return filterFixes(fixes).map(({ speedMps }) => speedMps);
}

describe('validation', () => {
  test.each([
    ['an accuracy over 30 m', { accuracyM: 30.1 }],
    ['a negative accuracy', { accuracyM: -1 }],
    ['an accuracy of NaN', { accuracyM: NaN }],
    ['the position (0, 0)', { lat: 0, lon: 0 }],
    ['a latitude of NaN', { lat: NaN }],
    ['a latitude beyond the pole', { lat: 91 }],
    ['an infinite longitude', { lon: Infinity }],
    ['a time of NaN', { timeMs: NaN }],
  ])('drops fixes with %s', (_, changes) => {
    expect(filterFixes(buildFixes(5, 5, () => changes))).toEqual([]);
  });

  test.each([30, null])('accepts an accuracy of %s', (accuracyM) => {
    expect(filterFixes(buildFixes(5, 5, () => ({ accuracyM })))).toHaveLength(6);
  });

  test('replaces an altitude of NaN with null', () => {
    expect(filterFixes(buildFixes(2, 5, () => ({ altM: NaN })))[0].altM).toBeNull();
  });

  test('rounds a fractional timestamp', () => {
    const fixes = buildFixes(2, 5).map((fix) => ({ ...fix, timeMs: fix.timeMs + 0.25 }));

    expect(getAcceptedSeconds(fixes)).toEqual([0, 1, 2]);
  });
});

describe('order', () => {
  test('drops a fix that is not newer than the last accepted one', () => {
    const fixes = buildFixes(4, 5);

    expect(getAcceptedSeconds([...fixes, fixes[4], fixes[2]])).toEqual([0, 1, 2, 3, 4]);
  });

  test('keeps held fixes when they are delivered again', () => {
    const [first, second, third] = buildFixes(2, 5);

    expect(getAcceptedSeconds([first, second, first, second, third])).toEqual([0, 1, 2]);
  });

  test('continues after one fix with a timestamp far in the future', () => {
    const fixes = buildFixes(5, 5).with(3, buildFix(86_400, 15));

    expect(getAcceptedSeconds(fixes)).toEqual([0, 1, 2, 4, 5]);
  });
});

describe('jumps', () => {
  test('drops an isolated jump', () => {
    const fixes = buildFixes(6, 5).with(4, buildFix(4, 110));

    expect(getAcceptedSeconds(fixes)).toEqual([0, 1, 2, 3, 5, 6]);
  });

  test('drops a jump that comes with a spike in the reported speed', () => {
    const fixes = buildFixes(6, 5).with(4, buildFix(4, 60, { speedMps: 40 }));

    expect(getAcceptedSeconds(fixes)).toEqual([0, 1, 2, 3, 5, 6]);
  });

  test('drops a jump that lasts two fixes', () => {
    const fixes = buildFixes(6, 5).with(3, buildFix(3, 215)).with(4, buildFix(4, 220));

    expect(getAcceptedSeconds(fixes)).toEqual([0, 1, 2, 5, 6]);
  });

  test('drops a bad first fix and keeps the good ones after it', () => {
    const fixes = buildFixes(4, 5).with(0, buildFix(0, 60));

    expect(getAcceptedSeconds(fixes)).toEqual([1, 2, 3, 4]);
  });

  test('follows a jump that three fixes agree on', () => {
    const fixes = [...buildFixes(2, 5), buildFix(3, 515), buildFix(4, 520), buildFix(5, 525)];

    expect(getAcceptedSeconds(fixes)).toEqual([0, 1, 2, 3, 4, 5]);
  });

  test('accepts a steady 25 m/s without reported speeds', () => {
    expect(filterFixes(buildFixes(20, 25, () => ({ speedMps: null })))).toHaveLength(21);
  });
});

describe('speed', () => {
  test('keeps a reported speed', () => {
    expect(getSpeeds(buildFixes(2, 5, () => ({ speedMps: 4.5 })))).toEqual([4.5, 4.5, 4.5]);
  });

  test.each([null, -1, 0, NaN])('derives a speed of %s while the position advances', (speedMps) => {
    expect(getSpeeds(buildFixes(10, 5, () => ({ speedMps }))).at(-1)).toBeCloseTo(5);
  });

  test('derives a walking pace from fixes with a wide accuracy radius', () => {
    const fixes = buildFixes(60, 1.4, () => ({ speedMps: null, accuracyM: 20 }));

    expect(getSpeeds(fixes).at(-1)).toBeCloseTo(1.4);
  });

  test('treats displacement within the accuracy radius as stationary', () => {
    const getNoise = createNoise(1);
    const fixes = Array.from({ length: 120 }, (_, second) =>
      buildFix(second, 3 * getNoise(), { speedMps: null }),
    );

    expect(new Set(getSpeeds(fixes))).toEqual(new Set([0]));
  });

  test('does not derive speed from the jitter that follows a stop', () => {
    const stop = [50, 50, 50, 50, 53, 47, 53].map((northM, index) =>
      buildFix(11 + index, northM, { speedMps: null }),
    );

    expect(getSpeeds([...buildFixes(10, 5), ...stop]).slice(-3)).toEqual([0, 0, 0]);
  });

  test('derives a 0 between two reported speeds while the position advances', () => {
    const fixes = buildFixes(10, 5, (second) => (second === 6 ? { speedMps: 0 } : {}));

    expect(getSpeeds(fixes)[6]).toBeCloseTo(5);
  });

  test('accepts a reported 0 directly after a stop', () => {
    const fixes = [...buildFixes(10, 5), buildFix(11, 52, { speedMps: 0 })];

    expect(getSpeeds(fixes).at(-1)).toBe(0);
  });

  test('does not derive speed from a confirmed jump', () => {
    const fixes = Array.from({ length: 20 }, (_, second) =>
      buildFix(second, second * 5 + (second < 10 ? 0 : 40), { speedMps: null }),
    );

    expect(Math.max(...getSpeeds(fixes))).toBeCloseTo(5);
  });
});
