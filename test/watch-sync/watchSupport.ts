import { flushPromises } from '../../dev/fakes/fakeTime';
import { generateWatchPayload } from '../../dev/generateWatchPayload';
import type {} from '../../src/device/durations';
import type { WatchPayload } from '../../src/watch-sync/watchPayload';
import type { TestApp } from '../support/createTestApp';

export const START_TIME_MS = Date.parse('2027-06-15T08:00:00Z');

export function buildPayload({ startedAtMs = START_TIME_MS, durationSec = 120 } = {}) {
  return generateWatchPayload({ startedAtMs, durationSec });
}

export async function sendRide({ fakes }: TestApp, payload: WatchPayload = buildPayload()) {
  fakes.watchLink.sendRide(payload);
  await flushPromises();
  return payload;
}

export async function resendRides({ fakes }: TestApp) {
  fakes.watchLink.resendRides();
  await flushPromises();
}

export async function deliverFile({ fakes }: TestApp, text: string) {
  fakes.watchLink.deliverFile(text);
  await flushPromises();
}

export function listRideIds({ services }: TestApp) {
  return services.rides.listRidesInStates(['saved', 'ended']).map(({ id }) => id);
}
