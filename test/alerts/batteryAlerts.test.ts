import { flushPromises } from '../../dev/fakes/fakeTime';
import { createAppWithBoard, startRide, updateBoard } from '../support/rideWithBoard';
import { listAlertTitles, reportBatteryLevels } from './alertSupport';

describe('low battery', () => {
  test('alerts once at each level while the percentage fluctuates', async () => {
    const app = await createAppWithBoard({ batteryPct: 25 });
    await reportBatteryLevels(app, [20, 24, 19, 22, 15, 10, 14, 9, 11, 5]);

    expect(listAlertTitles(app)).toEqual(['Battery at 20 %', 'Battery at 10 %']);
  });

  test('alerts once for a drop past both levels', async () => {
    const app = await createAppWithBoard({ batteryPct: 25 });
    await reportBatteryLevels(app, [9, 8]);

    expect(listAlertTitles(app)).toEqual(['Battery at 9 %']);
  });

  test('alerts again after a charge', async () => {
    const app = await createAppWithBoard({ batteryPct: 21 });
    await reportBatteryLevels(app, [20]);
    await updateBoard(app, { isCharging: true, batteryPct: 24 });
    await updateBoard(app, { isCharging: false });
    await reportBatteryLevels(app, [19]);

    expect(listAlertTitles(app)).toEqual(['Battery at 20 %', 'Battery at 19 %']);
  });

  test('does not alert for a board that connects below the level', async () => {
    expect(listAlertTitles(await createAppWithBoard({ batteryPct: 15 }))).toEqual([]);
  });

  test('alerts for a level that was crossed while the board was lost', async () => {
    const app = await createAppWithBoard({ batteryPct: 22 });
    await updateBoard(app, { isPoweredOn: false });
    await updateBoard(app, { isPoweredOn: true, batteryPct: 18 });
    await app.fakes.time.advanceAsync(6000);

    expect(listAlertTitles(app)).toEqual(['Battery at 18 %']);
  });

  test('does not alert again after a reconnection', async () => {
    const app = await createAppWithBoard({ batteryPct: 21 });
    await reportBatteryLevels(app, [20]);
    await updateBoard(app, { isPoweredOn: false });
    await updateBoard(app, { isPoweredOn: true, batteryPct: 23 });
    await reportBatteryLevels(app, [19]);

    expect(listAlertTitles(app)).toEqual(['Battery at 20 %']);
  });

  test('does not alert again after a relaunch during a ride', async () => {
    const app = await createAppWithBoard({ batteryPct: 21 });
    await startRide(app);
    await reportBatteryLevels(app, [20, 23]);
    await app.relaunch();
    await reportBatteryLevels(app, [23, 19]);

    expect(listAlertTitles(app)).toEqual(['Battery at 20 %']);
  });

  test('alerts for a level that was crossed between a crash and the resumed ride', async () => {
    const app = await createAppWithBoard({ batteryPct: 22 });
    await startRide(app);
    app.fakes.boardLink.killProcess();
    await reportBatteryLevels(app, [18]);
    await app.relaunch();
    await flushPromises();

    expect(listAlertTitles(app)).toEqual(['Battery at 18 %']);
  });

  test('alerts once while storage fails', async () => {
    const app = await createAppWithBoard({ batteryPct: 21 });
    await startRide(app);
    app.setIsStorageFailing(true);
    await reportBatteryLevels(app, [20, 23, 19]);

    expect(listAlertTitles(app)).toEqual(['Battery at 20 %']);
  });

  test('alerts again for another pack', async () => {
    const app = await createAppWithBoard({ batteryPct: 21 });
    await reportBatteryLevels(app, [20]);
    await updateBoard(app, { isPoweredOn: false });
    await updateBoard(app, { isPoweredOn: true, batterySerial: 'AAAAAAAA', batteryPct: 23 });
    await reportBatteryLevels(app, [19]);

    expect(listAlertTitles(app)).toEqual(['Battery at 20 %', 'Battery at 19 %']);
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

    expect(listAlertTitles(app)).toEqual([]);
  });
});

describe('charged', () => {
  const settings = { chargedAlert: true, chargedAlertPct: 80 };

  test('alerts once at the chosen level', async () => {
    const app = await createAppWithBoard({ batteryPct: 78, isCharging: true }, settings);
    await reportBatteryLevels(app, [79, 80, 79, 80, 81]);

    expect(listAlertTitles(app)).toEqual(['Charged to 80 %']);
  });

  test('alerts at a level that was chosen one point below it', async () => {
    const app = await createAppWithBoard({ batteryPct: 84, isCharging: true }, settings);
    app.services.settings.updateSettings({ chargedAlertPct: 85 });
    await reportBatteryLevels(app, [85]);

    expect(listAlertTitles(app)).toEqual(['Charged to 85 %']);
  });

  test('does not alert when braking raises the level', async () => {
    const app = await createAppWithBoard({ batteryPct: 78 }, settings);
    await reportBatteryLevels(app, [80]);

    expect(listAlertTitles(app)).toEqual([]);
  });
});
