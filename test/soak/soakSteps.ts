import { generateWatchPayload } from '../../dev/generateWatchPayload';
import { RIDE_MODES } from '../../src/db/enums';
import type { TestApp } from '../support/createTestApp';

export interface SoakContext {
  app: TestApp;
  /** A seeded random number in [0, 1). */
  random: () => number;
  /** Rides that the rider deleted or discarded. */
  removedRideIds: Set<string>;
  watchRideIds: Set<string>;
}

type Step = (context: SoakContext) => unknown;

function pickItem<Item>({ random }: SoakContext, items: readonly Item[]) {
  return items[Math.floor(random() * items.length)];
}

/** Screens report a failed write and carry on. Any other error fails the test. */
function tryWrite(write: () => void) {
  try {
    write();
  } catch (error) {
    if (!/readonly/.test(`${error} ${error.cause}`)) throw error;
  }
}

function withRide(state, action: (context: SoakContext, rideId: string) => void): Step {
  return (context) => {
    const ride = pickItem(context, context.app.services.rides.listRidesInStates([state]));
    if (ride) tryWrite(() => action(context, ride.id));
  };
}

/** Each step with its relative frequency. */
export const STEPS: Record<string, [weight: number, run: Step]> = {
  move: [
    20,
    ({ app, random }) =>
      app.fakes.locationSource.emitFixes({
        distanceM: 20 + random() * 300,
        speedMps: 3 + random() * 6,
        bearingDeg: random() * 360,
      }),
  ],
  stop: [
    6,
    ({ app, random }) =>
      app.fakes.locationSource.emitStationaryFixes({ durationSec: Math.ceil(random() * 90) }),
  ],
  emitInvalidFix: [
    2,
    (context) => {
      const { locationSource } = context.app.fakes;
      const changes = pickItem(context, [
        { lat: 0, lon: 0 },
        { accuracyM: 80 },
        { timeMs: 0 },
        { lat: NaN },
      ]);
      locationSource.emitFix(locationSource.createFix(changes));
    },
  ],
  loseSignal: [3, ({ app, random }) => app.fakes.time.advanceAsync(Math.round(random() * 400_000))],
  suspendTimers: [1, ({ app, random }) => app.fakes.time.skip(Math.round(random() * 400_000))],

  pressStart: [8, ({ app }) => app.services.recorder.startRide()],
  pressPause: [2, ({ app }) => app.services.recorder.pauseRide()],
  pressResume: [4, ({ app }) => app.services.recorder.resumeRide()],
  pressEnd: [4, ({ app }) => app.services.recorder.endRide()],
  resumeEndedRide: [2, ({ app }) => app.services.recorder.resumeEndedRide()],
  dismissSummary: [1, ({ app }) => app.services.recorder.dismissSummary()],
  save: [6, withRide('ended', ({ app }, rideId) => app.services.recorder.saveRide(rideId))],
  discard: [
    1,
    withRide('ended', ({ app, removedRideIds }, rideId) => {
      app.services.recorder.discardRide(rideId);
      removedRideIds.add(rideId);
    }),
  ],
  delete: [
    1,
    withRide('saved', ({ app, removedRideIds }, rideId) => {
      app.services.rides.deleteRide(rideId);
      removedRideIds.add(rideId);
    }),
  ],
  changeSettings: [
    2,
    ({ app, random }) =>
      tryWrite(() =>
        app.services.settings.updateSettings({
          autoStart: random() < 0.5,
          autoEnd: random() < 0.7,
          autoEndMin: Math.ceil(random() * 3),
          riderWeightKg: 50 + Math.round(random() * 50),
        }),
      ),
  ],

  toggleBoardPower: [
    3,
    ({ app, random }) => app.fakes.boardLink.board.update({ isPoweredOn: random() < 0.7 }),
  ],
  changeBoardReadings: [
    3,
    ({ app, random }) =>
      app.fakes.boardLink.board.update({
        speedMps: random() < 0.3 ? 5 : 0,
        batteryPct: random() * 100,
      }),
  ],
  setMode: [1, (context) => context.app.services.board.setMode(pickItem(context, RIDE_MODES))],
  forgetBoard: [0.5, ({ app }) => tryWrite(app.services.board.forgetBoard)],
  pairBoard: [
    1,
    ({ app }) =>
      void app.services.board.pairBoard(app.fakes.boardLink.board.store.getState().bleId),
  ],

  changeLocationAccess: [
    1,
    ({ app, random }) => app.fakes.locationSource.setAccess(random() < 0.8 ? 'granted' : 'denied'),
  ],
  changeBluetoothAccess: [
    1,
    ({ app, random }) => app.fakes.boardLink.setAccess(random() < 0.8 ? 'granted' : 'off'),
  ],
  changeHealth: [
    1,
    (context) => {
      context.app.fakes.healthSink.setAccess(
        pickItem(context, ['granted', 'partial', 'denied'] as const),
      );
      context.app.fakes.healthSink.setIsFailing(context.random() < 0.2);
    },
  ],
  changeForeground: [4, ({ app, random }) => app.fakes.lifecycle.setIsForeground(random() < 0.6)],
  changeStorage: [4, ({ app, random }) => app.setIsStorageFailing(random() < 0.25)],
  relaunch: [3, ({ app, random }) => app.relaunch(random() < 0.6 ? 5000 : 1_800_000)],

  sendWatchRide: [
    1,
    ({ app, random, watchRideIds }) => {
      const startedAtMs = app.fakes.time.getNowMs() - 200_000 - Math.round(random() * 100_000);
      const payload = generateWatchPayload({ startedAtMs, durationSec: 120, utcOffsetMin: 0 });
      app.fakes.watchLink.setDropsAcknowledgements(random() < 0.5);
      app.fakes.watchLink.sendRide(payload);
      watchRideIds.add(payload.id);
    },
  ],
  resendWatchRides: [1, ({ app }) => app.fakes.watchLink.resendRides()],
};
