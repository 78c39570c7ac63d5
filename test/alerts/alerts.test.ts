import { flushPromises } from '../../dev/fakes/fakeTime';
import { createTestApp } from '../support/createTestApp';
import {
  createAppWithBoard,
  saveRide,
  startRide,
  travelDistance,
  updateBoard,
} from '../support/rideWithBoard';
import { listAlertTitles, reportBatteryLevels } from './alertSupport';

describe('return range', () => {
  async function createAppFarFromStart(settings) {
    const app = await createAppWithBoard({ batteryPct: 20, mode: 'Pro' }, settings);
    await startRide(app);
    travelDistance(app, 3400);
    return app;
  }

  test('names the mode that makes it back', async () => {
    const app = await createAppFarFromStart({ roundTrip: true });

    expect(app.fakes.notifier.shownAlerts[0].message).toBe(
      "It's about 3.3 km. Expert will make it.",
    );
  });

  test('alerts once while the percentage fluctuates', async () => {
    const app = await createAppFarFromStart({ roundTrip: true });
    await reportBatteryLevels(app, [25, 19, 24, 18]);

    expect(listAlertTitles(app)).toEqual(['Time to head back']);
  });

  test('does not alert again after a reconnection', async () => {
    const app = await createAppFarFromStart({ roundTrip: true });
    await updateBoard(app, { isPoweredOn: false });
    await updateBoard(app, { isPoweredOn: true });

    expect(listAlertTitles(app)).toEqual(['Time to head back']);
  });

  test('does not alert again after a relaunch', async () => {
    const app = await createAppFarFromStart({ roundTrip: true });
    await app.relaunch();
    travelDistance(app, 100);

    expect(listAlertTitles(app)).toEqual(['Time to head back']);
  });

  test('does not alert again when an ended ride is resumed', async () => {
    const app = await createAppFarFromStart({ roundTrip: true });
    app.services.recorder.endRide();
    app.services.recorder.resumeEndedRide();
    travelDistance(app, 100);

    expect(listAlertTitles(app)).toEqual(['Time to head back']);
  });

  test('alerts again after the margin has recovered', async () => {
    const app = await createAppFarFromStart({ roundTrip: true, lowBatteryAlert: false });
    await reportBatteryLevels(app, [80, 19]);

    expect(listAlertTitles(app)).toEqual(['Time to head back', 'Time to head back']);
  });

  test('alerts once while the rider crosses the walking distance repeatedly', async () => {
    const app = await createAppWithBoard({ batteryPct: 1 }, { roundTrip: true });
    await startRide(app);
    travelDistance(app, 350);
    travelDistance(app, 150, 180);
    travelDistance(app, 150);

    expect(listAlertTitles(app)).toHaveLength(1);
  });

  test('does not alert with Round trip off', async () => {
    expect(listAlertTitles(await createAppFarFromStart({}))).toEqual([]);
  });

  test('clears the warning when the ride ends', async () => {
    const app = await createAppFarFromStart({ roundTrip: true });
    saveRide(app);

    expect(app.services.roundTrip.store.getState().warning).toBeNull();
  });
});

describe('ride ended', () => {
  async function createMovingRide() {
    const app = await createAppWithBoard({}, { autoEnd: true, autoEndMin: 1 });
    await startRide(app);
    travelDistance(app, 1000);
    return app;
  }

  test('alerts when a ride ends automatically', async () => {
    const app = await createMovingRide();
    app.fakes.locationSource.emitStationaryFixes({ durationSec: 70 });

    expect(listAlertTitles(app)).toEqual(['Ride ended']);
  });

  test('does not alert when the rider ends a ride', async () => {
    const app = await createMovingRide();
    app.services.recorder.endRide();

    expect(listAlertTitles(app)).toEqual([]);
  });
});

describe('notification permission', () => {
  test('is not requested before an alert could fire', async () => {
    expect((await createTestApp()).fakes.notifier.getRequestCount()).toBe(0);
  });

  test('is requested once when a board connects', async () => {
    expect((await createAppWithBoard()).fakes.notifier.getRequestCount()).toBe(1);
  });

  test('is read again on return to the app', async () => {
    const app = await createAppWithBoard();
    app.fakes.lifecycle.setIsForeground(false);
    app.fakes.notifier.setAccess('denied');
    app.fakes.lifecycle.setIsForeground(true);
    await flushPromises();

    expect(app.services.alerts.store.getState().access).toBe('denied');
  });
});
