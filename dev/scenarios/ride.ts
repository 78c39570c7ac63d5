import { MINUTE_MS } from '../../src/device/durations';
import type { LocationAccess } from '../../src/location/locationService.types';
import type { DevContext } from '../devContext';
import { pairBoard } from '../pairBoard';
import { changeLocationAccess } from '../simulator/controls/rider';
import type { Scenario } from './scenario';

const RIDE_DURATION_SEC = 335;

/** The idle screen asks for a fix when it opens, and time stands still in a scenario. */
function answerLocateRequests(context: DevContext): void {
  context.services.location.store.subscribe(({ signal }, previous) => {
    if (signal === 'waiting' && previous.signal === 'off') void advanceSeconds(context, 1);
  });
}

function createScenario(name: string, prepare?: Scenario['prepare'], presses?: string[]): Scenario {
  return {
    name,
    path: '/ride',
    presses,
    async prepare(context) {
      await prepare?.(context);
      answerLocateRequests(context);
    },
  };
}

function createAccessScenario(name: string, access: LocationAccess): Scenario {
  return createScenario(name, (context) => changeLocationAccess(context, access));
}

function advanceSeconds({ fakes }: DevContext, durationSec: number): Promise<void> {
  return fakes.time.advanceAsync(durationSec * 1000);
}

async function recordRide(context: DevContext, durationSec = RIDE_DURATION_SEC): Promise<void> {
  await context.services.location.requestAccess();
  context.services.recorder.startRide();
  context.rider.startMoving();
  await advanceSeconds(context, durationSec);
}

async function recordRideWithBoard(context: DevContext): Promise<void> {
  await pairBoard(context, { batteryPct: 74, mode: 'Pro' });
  await recordRide(context);
}

async function startMonitoring(context: DevContext): Promise<void> {
  await context.services.location.requestAccess();
  context.services.settings.updateSettings({ autoStart: true });
  await advanceSeconds(context, 5);
}

/** Travels outside the tile bounds, in place of the simulated rider. */
function emitDistantFixes(
  { fakes, rider }: DevContext,
  legLengthM: number,
  speedMps: number,
): void {
  rider.setHasSignal(false);
  for (const bearingDeg of [20, 75, 10, 320]) {
    fakes.locationSource.emitFixes({ distanceM: legLengthM, speedMps, bearingDeg });
  }
}

async function endRide(context: DevContext, durationSec: number): Promise<void> {
  await recordRide(context, durationSec);
  context.services.recorder.endRide();
}

const screenScenarios = [
  createScenario('ride-first-visit'),
  createAccessScenario('ride-location-denied', 'denied'),
  createAccessScenario('ride-location-approximate', 'approximate'),
  createAccessScenario('ride-location-services-off', 'servicesOff'),
  createScenario('ride-waiting-for-gps', async (context) => {
    context.rider.setHasSignal(false);
    await context.services.location.requestAccess();
  }),
  createScenario('ride-ready', async (context) => {
    await pairBoard(context);
    await context.services.location.requestAccess();
  }),
  createScenario('ride-monitoring', startMonitoring),
  createScenario('ride-recording', async (context) => {
    context.services.settings.updateSettings({ autoStart: true });
    await recordRideWithBoard(context);
  }),
  createScenario('ride-paused', async (context) => {
    await recordRideWithBoard(context);
    context.services.recorder.pauseRide();
    context.rider.stopMoving();
    await advanceSeconds(context, 10);
  }),
  createScenario('ride-signal-lost', async (context) => {
    await recordRideWithBoard(context);
    context.rider.setHasSignal(false);
    await advanceSeconds(context, 10);
  }),
  createScenario('ride-signal-regained', async (context) => {
    await recordRide(context);
    context.rider.setHasSignal(false);
    await advanceSeconds(context, 22);
    context.rider.setHasSignal(true);
    await advanceSeconds(context, 8);
  }),
  createScenario('ride-board-lost', async (context) => {
    await recordRideWithBoard(context);
    context.fakes.boardLink.board.stop();
    await advanceSeconds(context, 3);
  }),
  createScenario('ride-offline-grid', async (context) => {
    await recordRide(context, 0);
    emitDistantFixes(context, 110, 7);
  }),
  createScenario('ride-storage-failure', async (context) => {
    await recordRideWithBoard(context);
    context.setIsStorageFailing(true);
    await advanceSeconds(context, 15);
  }),
];

const summaryScenarios = [
  createScenario('summary-normal', (context) => endRide(context, 560)),
  createScenario('summary-discard-confirmation', (context) => endRide(context, 560), ['Discard']),
  createScenario('summary-short', (context) => endRide(context, 14)),
  createScenario('summary-auto-ended', async (context) => {
    context.services.settings.updateSettings({ autoEnd: true });
    await recordRide(context);
    context.rider.stopMoving();
    await advanceSeconds(context, 200);
  }),
  createScenario('summary-recovered', async (context) => {
    await recordRide(context);
    await context.relaunch(30 * MINUTE_MS);
  }),
  createScenario('summary-vehicle', async (context) => {
    context.rider.setHasSignal(false);
    await startMonitoring(context);
    emitDistantFixes(context, 1900, 25);
    context.services.recorder.endRide();
  }),
];

export const rideScenarios: Scenario[] = [...screenScenarios, ...summaryScenarios];
