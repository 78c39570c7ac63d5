import { flushPromises } from '../../dev/fakes/fakeTime';
import { MINUTE_MS } from '../../src/device/durations';
import { createLoggingApp } from '../health/healthSupport';
import { buildRide } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';
import { saveRide, startRide, travelDistance } from '../support/rideWithBoard';
import { buildPayload, sendRide, START_TIME_MS } from './watchSupport';

const TO_REVIEW = { state: 'ended', discardReason: 'duplicate' };
const SAVED = { state: 'saved', discardReason: null };

function insertRide({ services }, startMin, endMin, changes = {}) {
  const startedAtMs = START_TIME_MS + startMin * MINUTE_MS;
  const endedAtMs = START_TIME_MS + endMin * MINUTE_MS;
  services.rides.insertRide(
    buildRide({ id: `ride-${startMin}`, startedAtMs, endedAtMs, ...changes }),
    [],
  );
}

/** Sends a watch ride of 20 min and returns it as stored. */
async function importRide(app, startedAtMs = START_TIME_MS) {
  const { id } = await sendRide(app, buildPayload({ startedAtMs, durationSec: 1200 }));
  return app.services.rides.getRide(id);
}

/** Records 20 min on the phone, leaves the ride in progress and returns its start time. */
async function recordOnPhone(app) {
  await app.services.location.requestAccess();
  const startedAtMs = app.fakes.time.getNowMs();
  await startRide(app);
  travelDistance(app, 12_000);
  return startedAtMs;
}

test('the same 20 min on phone and watch give one workout', async () => {
  const app = await createLoggingApp();
  const startedAtMs = await recordOnPhone(app);
  saveRide(app);

  expect(await importRide(app, startedAtMs)).toMatchObject(TO_REVIEW);
  expect(app.fakes.healthSink.getWorkouts()).toHaveLength(1);
});

test('a phone ride in progress counts up to the present', async () => {
  const app = await createTestApp();
  insertRide(app, -1, -1, { state: 'recording' });

  expect(await importRide(app)).toMatchObject(TO_REVIEW);
});

test('an undecided phone ride counts', async () => {
  const app = await createTestApp();
  insertRide(app, 0, 20, { state: 'ended' });

  expect(await importRide(app)).toMatchObject(TO_REVIEW);
});

test('the overlaps of several phone rides add up', async () => {
  const app = await createTestApp();
  insertRide(app, 0, 6);
  insertRide(app, 14, 20);

  expect(await importRide(app)).toMatchObject(TO_REVIEW);
});

test('an overlap of exactly half is not a duplicate', async () => {
  const app = await createTestApp();
  insertRide(app, 10, 60);

  expect(await importRide(app)).toMatchObject(SAVED);
});

test('another watch ride is not compared', async () => {
  const app = await createTestApp();
  insertRide(app, 0, 20, { startSource: 'watch' });

  expect(await importRide(app)).toMatchObject(SAVED);
});

test('a duplicate stays under review across a relaunch and the next ride', async () => {
  const app = await createTestApp();
  insertRide(app, 0, 20);
  const { id } = await importRide(app);
  await app.relaunch();
  expect(app.services.recorder.store.getState().summaryRideId).toBeNull();
  await app.services.location.requestAccess();
  await startRide(app);

  expect(app.services.rides.getRide(id)).toMatchObject(TO_REVIEW);
});

test('a duplicate that the rider saves gets its workout', async () => {
  const app = await createLoggingApp();
  insertRide(app, 0, 20);
  const { id } = await importRide(app);
  app.services.recorder.saveRide(id);
  await flushPromises();

  expect(app.services.rides.getRide(id).healthStatus).toBe('synced');
});
