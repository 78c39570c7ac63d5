import { DAY_MS } from '../../src/device/durations';
import type { DevContext } from '../devContext';
import { pairBoard } from '../pairBoard';
import { insertSampleRide } from '../sampleRides';
import type { Scenario } from './scenario';

const RIDE_INTERVAL_DAYS = 24;

/** Pairs the board and stores rides in which its pack slowly loses capacity. */
async function pairAgedBoard(context: DevContext, rideCount: number): Promise<void> {
  const { services } = context;
  await pairBoard(context, { mode: 'Pro' });
  const board = services.board.store.getState().board;
  for (let index = 0; index < rideCount; index += 1) {
    insertSampleRide(services, {
      startedAtMs: services.clock.getNowMs() - (1 + index * RIDE_INTERVAL_DAYS) * DAY_MS,
      durationSec: 120,
      batterySerial: board?.batterySerial,
      modeUsage: [
        { mode: 'Pro', distanceM: 3200 + 70 * index + 90 * (index % 3), batteryUsedPct: 25 },
      ],
    });
  }
}

async function startRoundTrip(context: DevContext, batteryPct: number): Promise<void> {
  const { services, fakes, rider } = context;
  await pairBoard(context, { mode: 'Pro' });
  await services.location.requestAccess();
  services.settings.updateSettings({ roundTrip: true });
  services.recorder.startRide();
  rider.startMoving();
  await fakes.time.advanceAsync(335_000);
  fakes.boardLink.board.update({ batteryPct });
  await fakes.time.advanceAsync(1000);
}

export const rangeScenarios: Scenario[] = [
  { name: 'range-learned', path: '/', prepare: (context) => pairAgedBoard(context, 12) },
  {
    name: 'range-battery-health',
    path: '/diagnostics',
    prepare: (context) => pairAgedBoard(context, 12),
    scrollTo: 'Battery health',
  },
  {
    name: 'range-battery-health-too-few-rides',
    path: '/diagnostics',
    prepare: (context) => pairAgedBoard(context, 1),
    scrollTo: 'Battery health',
  },
  { name: 'range-round-trip', path: '/ride', prepare: (context) => startRoundTrip(context, 70) },
  { name: 'range-head-back', path: '/ride', prepare: (context) => startRoundTrip(context, 10) },
  { name: 'range-too-far', path: '/ride', prepare: (context) => startRoundTrip(context, 4) },
  {
    name: 'range-alerts-denied',
    path: '/settings',
    prepare({ services, fakes }) {
      fakes.notifier.setAccess('denied');
      services.settings.updateSettings({ chargedAlert: true, chargedAlertPct: 80 });
    },
    scrollTo: 'Charge level',
  },
];
