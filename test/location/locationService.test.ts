import { flushPromises } from '../../dev/fakes/fakeTime';
import { createIdleApp, createRecordingApp } from '../recording/recordingSupport';
import { createTestApp } from '../support/createTestApp';

describe('access', () => {
  test('publishes the answer to a permission request', async () => {
    const { services, fakes } = await createTestApp();
    fakes.locationSource.setRequestResult('approximate');

    await services.location.requestAccess();

    expect(services.location.store.getState().access).toBe('approximate');
  });

  test('reads the permission again at a return to the foreground', async () => {
    const { location, lifecycle, gps } = await createIdleApp();
    lifecycle.setIsForeground(false);
    gps.setAccess('servicesOff');

    lifecycle.setIsForeground(true);
    await flushPromises();

    expect(location.store.getState().access).toBe('servicesOff');
  });

  test('starts GPS for a running ride once access is granted', async () => {
    const { services, fakes } = await createTestApp();
    services.recorder.startRide();
    expect(fakes.locationSource.isRunning()).toBe(false);

    await services.location.requestAccess();

    expect(fakes.locationSource.isRunning()).toBe(true);
  });
});

describe('speed and signal', () => {
  test('shows the first fix at once', async () => {
    const { location, gps } = await createRecordingApp();

    gps.emitFix(gps.createFix({ speedMps: 3 }));

    expect(location.store.getState()).toMatchObject({ signal: 'good', speedMps: 3 });
  });

  test('caps the displayed speed at 20 m/s', async () => {
    const { location, gps } = await createRecordingApp();

    gps.emitFixes({ distanceM: 100, speedMps: 25 });

    expect(location.store.getState().speedMps).toBe(20);
  });

  test('clears the speed once the last fix is 5 s old', async () => {
    const { location, gps, time } = await createRecordingApp();
    gps.emitFixes({ distanceM: 30, speedMps: 3 });
    time.advance(4999);
    expect(location.store.getState().speedMps).toBe(3);

    time.advance(1);

    expect(location.store.getState()).toMatchObject({ signal: 'lost', speedMps: null });
  });

  test('reports a lost signal while only inaccurate fixes arrive', async () => {
    const { location, gps } = await createRecordingApp();
    gps.emitFixes({ distanceM: 30, speedMps: 3 });

    gps.emitFixes({ distanceM: 30, speedMps: 3, fixChanges: { accuracyM: 65 } });

    expect(location.store.getState().signal).toBe('lost');
  });

  test('keeps waiting after a cached fix', async () => {
    const { location, gps, time } = await createRecordingApp();

    gps.emitFix(gps.createFix({ timeMs: time.getNowMs() - 60_000, speedMps: 8 }));

    expect(location.store.getState()).toMatchObject({ signal: 'waiting', speedMps: null });
  });

  test('does not move the position to a jump', async () => {
    const { location, gps, time } = await createRecordingApp();
    gps.emitFixes({ distanceM: 50, speedMps: 5 });
    const { position } = location.store.getState();
    time.advance(1000);

    gps.emitFix(gps.createFix({ lat: 38 }));

    expect(location.store.getState().position).toBe(position);
  });
});

describe('locating', () => {
  test('publishes the position of the first fix', async () => {
    const { location, gps } = await createIdleApp();
    location.locateRider();

    gps.emitFix(gps.createFix({ lat: 47, lon: 11 }));

    expect(location.store.getState().position).toEqual({ lat: 47, lon: 11 });
  });

  test('stops GPS at the first fix', async () => {
    const { app, location, gps } = await createIdleApp();
    location.locateRider();

    gps.emitFix(gps.createFix());

    expect([gps.isRunning(), app.getTimerCount()]).toEqual([false, 0]);
  });

  test('stops GPS after 30 s without a fix', async () => {
    const { location, gps, time } = await createIdleApp();
    location.locateRider();
    expect(gps.isRunning()).toBe(true);

    time.advance(30_000);

    expect(gps.isRunning()).toBe(false);
  });

  test('stops GPS in the background', async () => {
    const { location, lifecycle, gps } = await createIdleApp();
    location.locateRider();

    lifecycle.setIsForeground(false);

    expect(gps.isRunning()).toBe(false);
  });

  test('leaves GPS running for a ride', async () => {
    const { location, gps } = await createRecordingApp();
    location.locateRider();

    gps.emitFix(gps.createFix());

    expect(gps.isRunning()).toBe(true);
  });
});

describe('starting updates', () => {
  async function createAppWithFailedStart() {
    const context = await createIdleApp();
    context.gps.setStartFailure(true);
    context.recorder.startRide();
    await flushPromises();
    context.gps.setStartFailure(false);
    return context;
  }

  test('retries a failed start', async () => {
    const { gps, time } = await createAppWithFailedStart();

    time.advance(1000);

    expect(gps.isRunning()).toBe(true);
  });

  test('postpones the retry until the foreground', async () => {
    const { lifecycle, gps, time } = await createAppWithFailedStart();
    lifecycle.setIsForeground(false);
    time.advance(60_000);
    expect(gps.isRunning()).toBe(false);

    lifecycle.setIsForeground(true);

    expect(gps.isRunning()).toBe(true);
  });

  test('stops updates that a killed process left registered', async () => {
    const { app, location, gps } = await createIdleApp();
    location.locateRider();

    await app.relaunch();

    expect(gps.isRunning()).toBe(false);
  });
});
