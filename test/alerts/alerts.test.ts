import { flushPromises } from '../../dev/fakes/fakeTime';
import { createTestApp } from '../support/createTestApp';
import {
  createAppWithBoard,
  saveRide,
  startRide,
  travel,
  updateBoard,
} from '../support/rideWithBoard';

async function reportBatteryLevels(app, levelsPct) {
  for (const batteryPct of levelsPct) await updateBoard(app, { batteryPct });
}

function getTitles({ fakes }) {
  return fakes.notifier.shownAlerts.map(({ title }) => title);
}

describe('low battery', () => {
  test('alerts once at each level while the percentage fluctuates', async () => {
    const app = await createAppWithBoard({ batteryPct: 25 });
    await reportBatteryLevels(app, [20, 24, 19, 22, 15, 10, 14, 9, 11, 5]);

    expect(getTitles(app)).toEqual(['Battery at 20 %', 'Battery at 10 %']);
  });

  test('alerts once for a drop past both levels', async () => {
    const app = await createAppWithBoard({ batteryPct: 25 });
    await reportBatteryLevels(app, [9, 8]);

    expect(getTitles(app)).toEqual(['Battery at 9 %']);
  });

  test('alerts again after a charge', async () => {
    const app = await createAppWithBoard({ batteryPct: 21 });
    await reportBatteryLevels(app, [20]);
    await updateBoard(app, { isCharging: true, batteryPct: 24 });
    await updateBoard(app, { isCharging: false });
    await reportBatteryLevels(app, [19]);

    expect(getTitles(app)).toEqual(['Battery at 20 %', 'Battery at 19 %']);
  });

  test('does not alert for a board that connects below the level', async () => {
    expect(getTitles(await createAppWithBoard({ batteryPct: 15 }))).toEqual([]);
  });

  test('alerts for a level that was crossed while the board was lost', async () => {
    const app = await createAppWithBoard({ batteryPct: 22 });
    await updateBoard(app, { isPoweredOn: false });
    await updateBoard(app, { isPoweredOn: true, batteryPct: 18 });
    await app.fakes.time.advanceAsync(6000);

    expect(getTitles(app)).toEqual(['Battery at 18 %']);
  });

  test('plays a haptic when notifications are denied', async () => {
    const app = await createAppWithBoard({ batteryPct: 21 });
    app.fakes.notifier.setAccess('denied');
    await reportBatteryLevels(app, [20]);

    expect(app.fakes.haptics.playedKinds.at(-1)).toBe('warning');
  });

  test('does not alert when switched off', async () => {
    const app = await createAppWithBoard(
      { batteryPct: 21 },
      { lowBatteryAlert: false, autoEnd: true },
    );
    await reportBatteryLevels(app, [20]);

    expect(getTitles(app)).toEqual([]);
  });
});

describe('charged', () => {
  const settings = { chargedAlert: true, chargedAlertPct: 80 };

  test('alerts once at the chosen level', async () => {
    const app = await createAppWithBoard({ batteryPct: 78, isCharging: true }, settings);
    await reportBatteryLevels(app, [79, 80, 79, 80, 81]);

    expect(getTitles(app)).toEqual(['Charged to 80 %']);
  });

  test('does not alert when braking raises the level', async () => {
    const app = await createAppWithBoard({ batteryPct: 78 }, settings);
    await reportBatteryLevels(app, [80]);

    expect(getTitles(app)).toEqual([]);
  });
});

describe('return range', () => {
  async function rideAway(settings) {
    const app = await createAppWithBoard({ batteryPct: 20, mode: 'Pro' }, settings);
    await startRide(app);
    travel(app, 3400);
    return app;
  }

  test('names the mode that makes it back', async () => {
    const app = await rideAway({ roundTrip: true });

    expect(app.fakes.notifier.shownAlerts[0].message).toBe(
      "It's about 3.3 km. Expert will make it.",
    );
  });

  test('alerts once while the percentage fluctuates', async () => {
    const app = await rideAway({ roundTrip: true });
    await reportBatteryLevels(app, [25, 19, 24, 18]);

    expect(getTitles(app)).toEqual(['Time to head back']);
  });

  test('does not alert with Round trip off', async () => {
    expect(getTitles(await rideAway({}))).toEqual([]);
  });

  test('clears the warning when the ride ends', async () => {
    const app = await rideAway({ roundTrip: true });
    saveRide(app);

    expect(app.services.roundTrip.store.getState().warning).toBeNull();
  });
});

describe('ride ended', () => {
  async function createMovingRide() {
    const app = await createAppWithBoard({}, { autoEnd: true, autoEndMin: 1 });
    await startRide(app);
    travel(app, 1000);
    return app;
  }

  test('alerts when a ride ends automatically', async () => {
    const app = await createMovingRide();
    app.fakes.locationSource.emitStationaryFixes({ durationSec: 70 });

    expect(getTitles(app)).toEqual(['Ride ended']);
  });

  test('does not alert when the rider ends a ride', async () => {
    const app = await createMovingRide();
    app.services.recorder.endRide();

    expect(getTitles(app)).toEqual([]);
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
