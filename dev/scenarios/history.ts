import { HOUR_MS } from '../../src/device/durations';
import { insertSampleRide, insertSampleRides } from '../sampleRides';
import type { Scenario } from './scenario';

export const historyScenarios: Scenario[] = [
  { name: 'history-empty', path: '/history' },
  {
    name: 'history-one-ride',
    path: '/history',
    prepare: ({ services }) => void insertSampleRide(services),
  },
  {
    name: 'history-rides',
    path: '/history',
    prepare: ({ services }) => insertSampleRides(services, 48),
  },
  {
    name: 'history-to-review',
    path: '/history',
    prepare({ services }) {
      const nowMs = services.clock.getNowMs();
      insertSampleRides(services, 48);
      insertSampleRide(services, {
        state: 'ended',
        startSource: 'auto',
        startedAtMs: nowMs - 15 * HOUR_MS,
        durationSec: 410,
      });
      insertSampleRide(services, {
        state: 'ended',
        startSource: 'watch',
        discardReason: 'duplicate',
        startedAtMs: nowMs - 49 * HOUR_MS,
      });
    },
  },
  {
    name: 'history-discard-confirmation',
    path: '/history',
    prepare: ({ services }) => void insertSampleRide(services, { state: 'ended' }),
    presses: ['Discard'],
  },
  {
    name: 'history-thousands',
    path: '/history',
    prepare({ services }) {
      services.settings.updateSettings({ units: 'imperial' });
      insertSampleRides(services, 5000);
    },
  },
];
