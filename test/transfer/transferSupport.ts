import { buildTrackPoints } from '../support/buildRide';
import { createTestApp } from '../support/createTestApp';

/** A file entry with only the basic ride fields. */
export function buildEntry(rideChanges = {}, points = buildTrackPoints(3)) {
  return {
    ride: {
      id: 'ride-1',
      boardId: null,
      name: 'River loop',
      notes: '',
      startedAt: '2027-06-15T08:00:00Z',
      endedAt: '2027-06-15T08:16:40Z',
      movingSec: 950,
      distanceM: 5000,
      elevGainM: 30,
      maxSpeedMps: 9,
      avgSpeedMps: 5.26,
      kcal: 59,
      startSource: 'manual',
      startBatteryPct: 90,
      endBatteryPct: 68,
      healthStatus: 'off',
      healthWorkoutId: null,
      ...rideChanges,
    },
    points: points.map(({ timeMs, accuracyM, ...point }) => ({
      t: new Date(timeMs).toISOString(),
      ...point,
    })),
  };
}

/** Imports text or bytes as they are, and anything else as JSON. Returns the result. */
export async function importFile({ services, fakes }, content) {
  const isRaw = typeof content === 'string' || ArrayBuffer.isView(content);
  fakes.fileSystem.setPickedFile(isRaw ? content : JSON.stringify(content));
  await services.transfer.importRides();
  return services.transfer.store.getState().result;
}

/** Imports `content` into a new app. */
export async function createAppWithImport(content) {
  const app = await createTestApp();
  const result = await importFile(app, content);
  return { ...app, result };
}

export async function exportRide({ services, fakes }, rideId, format) {
  await services.transfer.exportRide(rideId, format);
  return fakes.fileSystem.sharedFiles.at(-1);
}

export async function exportAllRides({ services, fakes }) {
  await services.transfer.exportAllRides();
  return fakes.fileSystem.sharedFiles.at(-1);
}

export function listSavedRideIds({ services }) {
  return services.rides.listRidesInStates(['saved']).map((ride) => ride.id);
}
