import { flushPromises } from '../fakes/fakeTime';
import { generateWatchPayload } from '../generateWatchPayload';
import type { Scenario } from './scenario';

const HOUR_MS = 3_600_000;

export const watchScenarios: Scenario[] = [
  {
    name: 'history-watch-sync-failure',
    path: '/history',
    async prepare({ fakes }) {
      const startedAtMs = Math.round(fakes.time.getNowMs()) - HOUR_MS;
      fakes.watchLink.sendRide(generateWatchPayload({ startedAtMs }));
      fakes.watchLink.deliverFile('{"version":2}');
      await flushPromises();
    },
  },
];
