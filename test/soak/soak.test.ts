import { randomLcg } from 'd3-random';

import { flushPromises } from '../../dev/fakes/fakeTime';
import { createAppWithBoard } from '../support/rideWithBoard';
import { STEPS, type SoakContext } from './soakSteps';

const STEP_COUNT = 1200;

const STEP_NAMES = Object.entries(STEPS).flatMap(([name, [weight]]) =>
  Array(weight * 2).fill(name),
);

/** The fingerprint leaves out the columns that Health and "Forget board" change. */
const SNAPSHOT_QUERY = `
  SELECT id, state, start_source,
    json_array(state, name, started_at_ms, ended_at_ms, pauses, duration_sec, moving_sec, distance_m,
      elev_gain_m, max_speed_mps, avg_speed_mps, kcal, mode_usage, thumbnail_path,
      (SELECT json_array(count(*), total(lat + lon + speed_mps), total(time_ms))
        FROM track_points WHERE ride_row_key = row_key))
  FROM rides`;

function readSnapshot({ app }: SoakContext) {
  const rows = app.sqlite.exec(SNAPSHOT_QUERY)[0]?.values ?? [];
  return new Map(
    rows.map(([id, state, source, fingerprint]) => [id, { state, source, fingerprint }]),
  );
}

function listLostOrAlteredRides({ removedRideIds }: SoakContext, before, after) {
  return [...before].flatMap(([id, { state, source, fingerprint }]) => {
    if (removedRideIds.has(id)) return [];
    // The recorder may discard an unsaved ride that it started itself.
    if (!after.has(id)) return state === 'saved' || source !== 'auto' ? `${id} was lost` : [];
    return state === 'saved' && fingerprint !== after.get(id).fingerprint
      ? `${id} was altered`
      : [];
  });
}

/** Runs random steps, then restores the hardware and relaunches. */
async function runSoak(seed: number) {
  const app = await createAppWithBoard();
  await app.services.health.enableLogging();
  const context = {
    app,
    random: randomLcg(seed),
    removedRideIds: new Set(),
    watchRideIds: new Set(),
  };
  const violations = [];
  let snapshot = readSnapshot(context);

  async function runStep(label: string, step) {
    await step(context);
    await flushPromises();
    const previous = snapshot;
    snapshot = readSnapshot(context);
    violations.push(
      ...listLostOrAlteredRides(context, previous, snapshot).map((text) => `${label}: ${text}`),
    );
  }

  for (let index = 0; index < STEP_COUNT; index += 1) {
    const name = STEP_NAMES[Math.floor(context.random() * STEP_NAMES.length)];
    await runStep(`step ${index} (${name})`, STEPS[name][1]);
  }
  await runStep('final relaunch', async () => {
    app.setIsStorageFailing(false);
    await app.relaunch();
    await app.fakes.time.advanceAsync(10_000);
  });
  return { ...context, violations, snapshot };
}

describe.each([1, 2, 3])('after random steps with seed %d', (seed) => {
  let soak;
  let savedRides;
  beforeAll(async () => {
    soak = await runSoak(seed);
    savedRides = soak.app.services.rides.listRidesInStates(['saved']);
  });

  test('the run has saved enough rides to be meaningful', () => {
    expect(savedRides.length).toBeGreaterThan(15);
  });

  test('no ride was lost or altered', () => {
    expect(soak.violations).toEqual([]);
  });

  test('no removed ride came back', () => {
    expect([...soak.removedRideIds].filter((id) => soak.snapshot.has(id))).toEqual([]);
  });

  test('every watch ride arrived', () => {
    const missingIds = [...soak.watchRideIds].filter(
      (id) => !soak.snapshot.has(id) && !soak.removedRideIds.has(id),
    );

    expect(missingIds).toEqual([]);
  });

  test('no fix belongs to two phone rides', () => {
    const duplicates = soak.app.sqlite.exec(`
      SELECT time_ms FROM track_points JOIN rides ON row_key = ride_row_key
      WHERE start_source != 'watch' GROUP BY time_ms HAVING count(*) > 1`);

    expect(duplicates).toEqual([]);
  });

  test('only saved rides reached Health', () => {
    const permittedIds = [...savedRides.map(({ id }) => id), ...soak.removedRideIds];
    const workoutIds = soak.app.fakes.healthSink.getWorkouts().map(({ rideId }) => rideId);

    expect(permittedIds).toEqual(expect.arrayContaining(workoutIds));
  });
});
