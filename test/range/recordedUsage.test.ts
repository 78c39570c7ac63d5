import { flushPromises } from '../../dev/fakes/fakeTime';
import { offsetCoordinate } from '../../dev/offsetCoordinate';
import { createRangeSample, getFullChargeRangeM } from '../../src/range/learnedRange';
import {
  createAppWithBoard,
  saveRide,
  startRide,
  travelDistance,
  updateBoard,
} from '../support/rideWithBoard';

/** Rides 1,500 m on 10 % of the pack, which is a full-charge range of 15 km. */
async function rideLeg(app) {
  travelDistance(app, 1500);
  const { batteryPct } = app.fakes.boardLink.board.store.getState();
  await updateBoard(app, { batteryPct: batteryPct - 10 });
}

/** Moves the rider 1,000 m in 100 s without a fix. */
function travelWithoutSignal({ fakes }) {
  fakes.locationSource.setPosition(offsetCoordinate(fakes.locationSource.createFix(), 1000, 0));
  fakes.time.skip(100_000);
}

const INTERRUPTIONS = {
  'a charge': async (app) => {
    await updateBoard(app, { isCharging: true });
    await updateBoard(app, { batteryPct: 95 });
    await updateBoard(app, { isCharging: false });
  },
  'a pause': async (app) => {
    app.services.recorder.pauseRide();
    travelDistance(app, 1000);
    await updateBoard(app, { batteryPct: 50 });
    app.services.recorder.resumeRide();
  },
  'a disconnection': async (app) => {
    await updateBoard(app, { isPoweredOn: false });
    travelDistance(app, 1000);
    await updateBoard(app, { isPoweredOn: true, batteryPct: 50 });
    await app.fakes.time.advanceAsync(5000);
  },
  'a swap to another pack': async (app) => {
    await updateBoard(app, { isPoweredOn: false });
    await updateBoard(app, { isPoweredOn: true, batterySerial: 'AAAAAAAA', batteryPct: 100 });
    travelDistance(app, 1000);
  },
  'a signal gap': async (app) => {
    travelWithoutSignal(app);
    await updateBoard(app, { batteryPct: 73 });
  },
  'a disconnection that ends during a signal gap': async (app) => {
    await updateBoard(app, { isPoweredOn: false });
    travelWithoutSignal(app);
    await updateBoard(app, { isPoweredOn: true, batteryPct: 73 });
    await app.fakes.time.advanceAsync(5000);
  },
  'a crash': async (app) => {
    travelDistance(app, 100);
    app.fakes.boardLink.killProcess();
    travelWithoutSignal(app);
    await updateBoard(app, { batteryPct: 73 });
    await app.relaunch();
    await flushPromises();
  },
};

test.each(Object.keys(INTERRUPTIONS))('measures the true range of a ride with %s', async (name) => {
  const app = await createAppWithBoard({ batteryPct: 90 });
  await startRide(app);
  await rideLeg(app);
  await INTERRUPTIONS[name](app);
  await rideLeg(app);

  const { modeUsage } = app.services.rides.getRide(saveRide(app));

  const rangeM = getFullChargeRangeM([createRangeSample(modeUsage, 'Extended')]);
  expect(Math.abs(rangeM - 15_000)).toBeLessThan(750);
});
