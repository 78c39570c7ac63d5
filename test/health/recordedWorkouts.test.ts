import { flushPromises } from '../../dev/fakes/fakeTime';
import { returnToForeground } from '../../dev/returnToForeground';
import type { TestApp } from '../support/createTestApp';
import { createLoggingApp, insertAndSaveRide } from './healthSupport';

async function createRidingApp() {
  const app = await createLoggingApp();
  await app.services.location.requestAccess();
  await flushPromises();
  return app;
}

async function startRide({ services }: TestApp) {
  services.recorder.startRide();
  await flushPromises();
}

async function saveEndedRide({ services: { recorder } }: TestApp) {
  recorder.saveRide(recorder.store.getState().summaryRideId);
  await flushPromises();
}

test('a workout leaves out the distance and points of a pause', async () => {
  const app = await createRidingApp();
  const { locationSource, healthSink } = app.fakes;
  await startRide(app);
  locationSource.emitFixes({ distanceM: 500, speedMps: 5 });
  app.services.recorder.pauseRide();
  locationSource.emitFixes({ distanceM: 18_000, speedMps: 18 });
  app.services.recorder.resumeRide();
  locationSource.emitFixes({ distanceM: 500, speedMps: 5 });
  app.services.recorder.endRide();
  await saveEndedRide(app);

  const [workout] = healthSink.getWorkouts();
  expect(workout.distanceM).toBeCloseTo(1000, -2);
  expect(workout.route).toHaveLength(200);
});

test("an auto-ended ride's workout ends at the last movement", async () => {
  const app = await createRidingApp();
  app.services.settings.updateSettings({ autoEnd: true, autoEndMin: 1 });
  await startRide(app);
  app.fakes.locationSource.emitFixes({ distanceM: 500, speedMps: 5 });
  const lastMovementAtMs = app.fakes.time.getNowMs();
  app.fakes.locationSource.emitStationaryFixes({ durationSec: 70 });
  await saveEndedRide(app);

  const [workout] = app.fakes.healthSink.getWorkouts();
  expect(workout.endedAtMs).toBe(lastMovementAtMs);
  expect(workout.route.at(-1).timeMs).toBe(lastMovementAtMs);
});

test('a workout stays in SI with imperial units', async () => {
  const app = await createLoggingApp();
  app.services.settings.updateSettings({ units: 'imperial' });
  await insertAndSaveRide(app);

  expect(app.fakes.healthSink.getWorkouts()).toMatchObject([
    { distanceM: 5000, elevGainM: 30, speed: { maxSpeedMps: 9 } },
  ]);
});

test('a car journey that started a ride gives no workout without confirmation', async () => {
  const app = await createRidingApp();
  app.services.settings.updateSettings({ autoStart: true });
  await flushPromises();
  app.fakes.locationSource.emitFixes({ distanceM: 7500, speedMps: 25 });
  app.fakes.locationSource.emitStationaryFixes({ durationSec: 200 });
  app.fakes.locationSource.emitFixes({ distanceM: 100, speedMps: 5 });
  await returnToForeground(app);

  expect(app.services.rides.listRidesInStates(['ended'])).toHaveLength(1);
  expect(app.fakes.healthSink.getWriteCount()).toBe(0);
});
