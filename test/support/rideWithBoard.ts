import { flushPromises } from '../../dev/fakes/fakeTime';
import { pairBoard } from '../../dev/pairBoard';
import { createTestApp, type TestApp } from './createTestApp';

export async function createAppWithBoard(boardState = {}, settings = {}) {
  const app = await createTestApp({ settings });
  await app.services.location.requestAccess();
  await pairBoard(app, { mode: 'Expert', ...boardState });
  await flushPromises();
  return app;
}

export async function updateBoard({ fakes }: TestApp, changes) {
  fakes.boardLink.board.update(changes);
  await flushPromises();
}

export async function startRide({ services, fakes }: TestApp) {
  services.recorder.startRide();
  await flushPromises();
  fakes.locationSource.emitStationaryFixes({ durationSec: 3 });
}

export function travelDistance({ fakes }: TestApp, distanceM: number, bearingDeg = 0) {
  fakes.locationSource.emitFixes({ distanceM, speedMps: 10, bearingDeg });
}

/** Ends the ride in progress, saves it and returns its ID. */
export function saveRide({ services: { recorder } }: TestApp) {
  recorder.endRide();
  const rideId = recorder.store.getState().summaryRideId;
  recorder.saveRide(rideId);
  return rideId;
}
