import { randomLcg, randomUniform } from 'd3-random';

import { offsetCoordinate } from '../../dev/offsetCoordinate';
import type {} from '../../src/device/durations';
import type { Fix } from '../../src/location/locationSource';
import { buildRideFromFixes } from '../../src/recording/buildRideFromFixes';
import type { Pause } from '../../src/rides/ride';
import { createTestApp, type TestApp } from '../support/createTestApp';

export const START_TIME_MS = Date.parse('2027-06-16T08:00:00Z');

const ORIGIN = { lat: 47.26, lon: 11.39 };

type AppOptions = Parameters<typeof createTestApp>[0];

/** An idle app with location access. `recorder` is that of the first launch. */
export async function createIdleApp(options?: AppOptions) {
  const app = await createTestApp({ startTimeMs: START_TIME_MS, ...options });
  await app.services.location.requestAccess();
  return { app, ...app.services, ...app.fakes, gps: app.fakes.locationSource };
}

export async function createRecordingApp(options?: AppOptions) {
  const context = await createIdleApp(options);
  context.recorder.startRide();
  return context;
}

export function listRides({ services }: TestApp) {
  return services.rides.listRidesInStates(['recording', 'paused', 'ended', 'saved']);
}

export function getOnlyRide(app: TestApp) {
  const rides = listRides(app);
  expect(rides).toHaveLength(1);
  return rides[0];
}

export function getStoredPoints(app: TestApp) {
  return app.services.rides.getTrackPoints(getOnlyRide(app).id);
}

/** A fix `northM` from the origin, `second` seconds after the start, at 5 m/s. */
export function buildFix(second: number, northM: number, changes: Partial<Fix> = {}): Fix {
  return {
    timeMs: START_TIME_MS + second * 1000,
    ...offsetCoordinate(ORIGIN, northM, 0),
    altM: 600,
    speedMps: 5,
    accuracyM: 5,
    ...changes,
  };
}

/** Fixes at 1 Hz from second 0 to `durationSec`, heading north. */
export function buildFixes(
  durationSec: number,
  speedMps: number,
  getChanges: (second: number) => Partial<Fix> = () => ({}),
) {
  return Array.from({ length: durationSec + 1 }, (_, second) =>
    buildFix(second, second * speedMps, { speedMps, ...getChanges(second) }),
  );
}

/** Reproducible noise from -1 to 1. */
export function createNoise(seed: number) {
  return randomUniform.source(randomLcg(seed))(-1, 1);
}

export function measureRide(fixes: Fix[], pauses: Pause[] = [], riderWeightKg = 75) {
  return buildRideFromFixes({
    id: 'ride-1',
    startSource: 'watch',
    startedAtMs: START_TIME_MS,
    endedAtMs: fixes.at(-1)?.timeMs ?? START_TIME_MS,
    utcOffsetMin: 0,
    pauses,
    fixes,
    riderWeightKg,
  }).ride;
}
