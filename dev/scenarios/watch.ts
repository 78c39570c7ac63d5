import { HOUR_MS } from '../../src/device/durations';
import { flushPromises } from '../fakes/fakeTime';
import { generateWatchPayload } from '../generateWatchPayload';
import type { Scenario } from './scenario';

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
