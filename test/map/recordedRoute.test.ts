import { flushPromises } from '../../dev/fakes/fakeTime';
import { buildSavedRoute } from '../../src/map/savedRoute';
import { createTestApp } from '../support/createTestApp';
import { getLines, getTotalLengthM } from './mapSupport';

async function startRide() {
  const app = await createTestApp();
  await app.services.location.requestAccess();
  app.services.recorder.startRide();
  await flushPromises();
  return app;
}

function getLiveCollections({ services }) {
  const { body, tail } = services.liveRoute.store.getState();
  return [body, tail];
}

function endAndBuildRoute({ services: { recorder, rides } }) {
  recorder.endRide();
  const rideId = recorder.store.getState().summaryRideId;
  return buildSavedRoute(rides.getTrackPoints(rideId), rides.getRide(rideId).pauses);
}

function getLengthsKm(collections) {
  const getLengthKm = (kind) => getTotalLengthM(getLines(kind, ...collections)) / 1000;
  return { solid: getLengthKm('route'), dashed: getLengthKm('gap') };
}

describe('18 km travelled during a pause', () => {
  const expectedLengthsKm = { solid: expect.closeTo(1, 1), dashed: expect.closeTo(18, 1) };

  async function rideWithPause() {
    const app = await startRide();
    app.fakes.locationSource.emitFixes({ distanceM: 500, speedMps: 5 });
    app.services.recorder.pauseRide();
    app.fakes.locationSource.emitFixes({ distanceM: 18_000, speedMps: 20 });
    app.services.recorder.resumeRide();
    app.fakes.locationSource.emitFixes({ distanceM: 500, speedMps: 5 });
    return app;
  }

  test('are dashed on the live map', async () => {
    const app = await rideWithPause();

    expect(getLengthsKm(getLiveCollections(app))).toEqual(expectedLengthsKm);
  });

  test('are dashed on the live map after a relaunch', async () => {
    const app = await rideWithPause();
    app.fakes.lifecycle.setIsForeground(false);
    await app.relaunch();

    expect(getLengthsKm(getLiveCollections(app))).toEqual(expectedLengthsKm);
  });

  test('are dashed on the map of the stored ride', async () => {
    const { features } = endAndBuildRoute(await rideWithPause());

    expect(getLengthsKm([features])).toEqual(expectedLengthsKm);
  });
});

describe.each([
  ['first', 0],
  ['in the middle', 500],
])('a fix at (0, 0) %s', (_position, distanceBeforeM) => {
  async function rideWithZeroFix() {
    const app = await startRide();
    const { locationSource, time } = app.fakes;
    locationSource.emitFixes({ distanceM: distanceBeforeM, speedMps: 5 });
    time.advance(1000);
    locationSource.emitFix(locationSource.createFix({ lat: 0, lon: 0, speedMps: 5 }));
    locationSource.emitFixes({ distanceM: 1000 - distanceBeforeM, speedMps: 5 });
    return app;
  }

  test('is not on the live map', async () => {
    const app = await rideWithZeroFix();

    expect(getLengthsKm(getLiveCollections(app))).toEqual({
      solid: expect.closeTo(1, 1),
      dashed: 0,
    });
  });

  test('is outside the bounds of the stored ride', async () => {
    const app = await rideWithZeroFix();
    const { lat, lon } = app.fakes.locationSource.createFix();
    const expectedBounds = [lon, lat, lon, lat].map((degrees) => expect.closeTo(degrees, 1));

    expect(endAndBuildRoute(app).bounds).toEqual(expectedBounds);
  });
});
