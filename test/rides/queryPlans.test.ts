import { loadRideTrack } from '../../src/rides/detail/rideTrack';
import { buildRide, buildTrackPoints } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';

/** Returns the query plan steps of every statement that `runQueries` prepares. */
async function getPlanSteps(runQueries) {
  const { services, sqlite } = await createTestApp();
  services.rides.insertRide(buildRide(), buildTrackPoints(10));
  const prepare = jest.spyOn(sqlite, 'prepare');
  runQueries(services);
  const statements = new Set(prepare.mock.calls.map(([statement]) => statement));
  return [...statements].flatMap((statement) =>
    sqlite.exec(`EXPLAIN QUERY PLAN ${statement}`)[0].values.map((row) => row.at(-1)),
  );
}

test('History reads only rides, through one index, and sorts nothing', async () => {
  const steps = await getPlanSteps(({ history }) => history.startObserving());

  expect(steps).toHaveLength(4);
  for (const step of steps) {
    expect(step).toMatch(/^SEARCH rides USING (COVERING )?INDEX rides_by_state_and_start /);
  }
});

test('the totals and period distances read the index without the table', async () => {
  const steps = await getPlanSteps(({ history }) => history.startObserving());

  expect(steps.filter((step) => step.includes('COVERING INDEX'))).toHaveLength(2);
});

test('Ride Detail finds the ride and its points through indexes, and sorts nothing', async () => {
  const steps = await getPlanSteps(({ rides }) => loadRideTrack(rides, rides.getRide('ride-1')));

  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH track_points /));
  expect(steps.filter((step) => /^SCAN|TEMP B-TREE/.test(step))).toEqual([]);
});
