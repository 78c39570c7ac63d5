import fc from 'fast-check';

import { MINUTE_MS } from '../../src/device/durations';
import type { Fix } from '../../src/location/locationSource';
import {
  buildFix,
  createRecordingApp,
  getOnlyRide,
  getStoredPoints,
  measureRide,
} from './recordingSupport';

const PARAMETERS = { seed: 2027, numRuns: 20 };

function createWeightedArbitrary<Value>(usual: Value, ...unusual: Value[]) {
  return fc.oneof(
    { weight: 6, arbitrary: fc.constant(usual) },
    { weight: 1, arbitrary: fc.constantFrom(...unusual) },
  );
}

const stepArbitrary = fc.record({
  intervalSec: createWeightedArbitrary(1, 2, 5, 40),
  speedMps: fc.integer({ min: 0, max: 12 }),
  climbM: fc.integer({ min: -1, max: 1 }),
  jumpM: createWeightedArbitrary(0, 90, -300),
  shiftM: createWeightedArbitrary(0, 200),
  changes: createWeightedArbitrary<Partial<Fix>>(
    {},
    { speedMps: null },
    { speedMps: -1 },
    { altM: null },
    { accuracyM: 80 },
    { lat: 0, lon: 0 },
  ),
});

/** Rides with stops, gaps, isolated jumps, lasting shifts and invalid fields. */
const fixesArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 90 }).map((steps) => {
  let [second, northM, altM] = [0, 0, 600];
  return steps.map(({ intervalSec, speedMps, climbM, jumpM, shiftM, changes }) => {
    second += intervalSec;
    northM += speedMps * intervalSec + shiftM;
    altM += climbM;
    return buildFix(second, northM + jumpM, { speedMps, altM, ...changes });
  });
});

const batchesArbitrary = fc.array(
  fc.record({ size: fc.integer({ min: 1, max: 40 }), repeatCount: fc.nat(15) }),
  { minLength: 1 },
);

async function recordBatches(batches: Fix[][]) {
  const context = await createRecordingApp();
  for (const batch of batches) {
    context.time.advance(batch[batch.length - 1].timeMs - context.time.getNowMs());
    context.gps.emitBatch(batch);
  }
  return context;
}

async function recordWholeRide(batches: Fix[][]) {
  const { app, recorder } = await recordBatches(batches);
  recorder.endRide();
  return { ride: getOnlyRide(app), points: getStoredPoints(app) };
}

const toSingleBatches = (fixes: Fix[]) => fixes.map((fix) => [fix]);

test('the ride does not depend on how fixes are batched or repeated', async () => {
  const property = fc.asyncProperty(fixesArbitrary, batchesArbitrary, async (fixes, shapes) => {
    const batches: Fix[][] = [];
    for (let index = 0; index < fixes.length;) {
      const { size, repeatCount } = shapes[batches.length % shapes.length];
      batches.push(fixes.slice(Math.max(0, index - repeatCount), index + size));
      index += size;
    }

    expect(await recordWholeRide(batches)).toEqual(await recordWholeRide(toSingleBatches(fixes)));
  });

  await fc.assert(property, PARAMETERS);
});

test('a crash after any fix loses fewer than 10 points', async () => {
  const property = fc.asyncProperty(fixesArbitrary, async (fixes) => {
    const { app, recorder, gps, time } = await createRecordingApp();
    const storedCounts = fixes.map((fix) => {
      time.advance(fix.timeMs - time.getNowMs());
      gps.emitFix(fix);
      return getStoredPoints(app).length;
    });
    recorder.endRide();
    const allPoints = getStoredPoints(app);

    const lostCounts = fixes.map(
      (fix, index) =>
        allPoints.filter(({ timeMs }) => timeMs <= fix.timeMs).length - storedCounts[index],
    );
    expect(Math.max(...lostCounts)).toBeLessThan(10);
  });

  await fc.assert(property, PARAMETERS);
});

test('recovery keeps every stored point up to the last movement', async () => {
  const property = fc.asyncProperty(fixesArbitrary, async (fixes) => {
    const { app } = await recordBatches(toSingleBatches(fixes));
    const storedPoints = getStoredPoints(app);
    const movingCount = storedPoints.findLastIndex(({ speedMps }) => speedMps >= 0.5) + 1;

    await app.relaunch(30 * MINUTE_MS);

    expect(getStoredPoints(app).slice(0, movingCount)).toEqual(storedPoints.slice(0, movingCount));
  });

  await fc.assert(property, PARAMETERS);
});

test('fixes recorded elsewhere give the figures of a live ride', async () => {
  const property = fc.asyncProperty(fixesArbitrary, async (fixes) => {
    const { ride } = await recordWholeRide(toSingleBatches(fixes));

    expect({ ...measureRide(fixes), id: ride.id, startSource: 'manual' }).toEqual(ride);
  });

  await fc.assert(property, PARAMETERS);
});

test('arbitrary field values give finite, non-negative figures', () => {
  const field = fc.option(fc.double(), { nil: null });
  const changesArbitrary = fc.record(
    { lat: fc.double(), lon: fc.double(), altM: field, speedMps: field, accuracyM: field },
    { requiredKeys: [] },
  );
  const property = fc.property(
    fixesArbitrary,
    fc.infiniteStream(fc.oneof(fc.constant({}), changesArbitrary)),
    (fixes, changes) => {
      const ride = measureRide(fixes.map((fix) => ({ ...fix, ...changes.next().value })));
      const { distanceM, movingSec, elevGainM, maxSpeedMps, avgSpeedMps, kcal } = ride;

      const figures = [distanceM, movingSec, elevGainM, maxSpeedMps, avgSpeedMps, kcal];
      expect(figures.filter((figure) => !(figure >= 0 && figure < Infinity))).toEqual([]);
    },
  );

  fc.assert(property, { ...PARAMETERS, numRuns: 200 });
});
