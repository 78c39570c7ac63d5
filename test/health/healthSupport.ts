import type { FakeHealthAccess } from '../../dev/fakes/fakeHealthSink';
import { flushPromises } from '../../dev/fakes/fakeTime';
import { buildWorkout } from '../../src/health/workout';
import type { WorkoutPart } from '../../src/db/enums';
import type { Ride, TrackPoint } from '../../src/rides/ride';
import { buildRide, buildTrackPoints } from '../support/buildRide';
import { createTestApp, type TestApp } from '../support/createTestApp';

export async function createLoggingApp(access: FakeHealthAccess = 'granted') {
  const app = await createTestApp();
  app.fakes.healthSink.setAccess(access);
  await app.services.health.enableLogging();
  await flushPromises();
  return app;
}

/** Saves an ended ride as the summary sheet does. */
export async function insertAndSaveRide({ services }: TestApp, changes: Partial<Ride> = {}) {
  const ride = buildRide({ state: 'ended', ...changes });
  services.rides.insertRide(ride, buildTrackPoints(3));
  services.recorder.saveRide(ride.id);
  await flushPromises();
}

export function getRide({ services }: TestApp, rideId = 'ride-1') {
  return services.rides.getRide(rideId);
}

export async function retryWorkout({ services }: TestApp) {
  await services.health.retryWorkout('ride-1');
  await flushPromises();
}

export const START_TIME = '2027-06-15T08:00:00.000Z';
export const END_TIME = '2027-06-15T08:16:40.000Z';
export const WRITTEN_AT_MS = Date.parse('2027-06-15T09:00:00Z');

/** A ride that was left paused and resumed days later. */
export const FIVE_DAY_RIDE = { endedAtMs: Date.parse('2027-06-20T08:00:00Z') };

export const POINTS: TrackPoint[] = [
  { timeMs: Date.parse(START_TIME), lat: 47.26, lon: 11.39, altM: 620, speedMps: 4, accuracyM: 5 },
  { timeMs: Date.parse(END_TIME), lat: 47.3, lon: 11.4, altM: 650, speedMps: 9, accuracyM: 8 },
];

interface WorkoutOptions {
  changes?: Partial<Ride>;
  points?: TrackPoint[];
  deniedParts?: WorkoutPart[];
}

/** The workout of `buildRide()`, where sea level is 48 m above the ellipsoid. */
export function buildTestWorkout({
  changes,
  points = POINTS,
  deniedParts = [],
}: WorkoutOptions = {}) {
  return buildWorkout(
    buildRide({ geoidHeightM: 48, ...changes }),
    points,
    deniedParts,
    WRITTEN_AT_MS,
  );
}
