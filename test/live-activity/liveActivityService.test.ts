import { flushPromises } from '../../dev/fakes/fakeTime';
import { pairBoard } from '../../dev/pairBoard';
import { HOUR_MS } from '../../src/device/durations';
import type { Settings } from '../../src/settings/settingsService';
import { createTestApp, type TestApp } from '../support/createTestApp';

async function createLocatedApp(settings: Partial<Settings> = {}) {
  const app = await createTestApp({ settings });
  await app.services.location.requestAccess();
  await flushPromises();
  return app;
}

async function startRide({ services }: TestApp) {
  services.recorder.startRide();
  await flushPromises();
}

/** Rides at 7.5 m/s, letting each update finish before the next fix. */
async function emitMovingFixes({ fakes }: TestApp, durationSec: number) {
  for (let second = 0; second < durationSec; second += 1) {
    fakes.locationSource.emitFixes({ distanceM: 7.5, speedMps: 7.5 });
    await flushPromises();
  }
}

async function getContent({ fakes }: TestApp) {
  await flushPromises();
  return fakes.lockScreenDisplay.getContent();
}

test('mirrors the speed, distance, duration and battery of a ride', async () => {
  const app = await createLocatedApp();
  await pairBoard(app, { batteryPct: 74, mode: 'Pro' });
  const startedAtMs = app.fakes.time.getNowMs();
  await startRide(app);
  await emitMovingFixes(app, 125);

  expect(await getContent(app)).toEqual({
    phase: 'recording',
    status: 'Recording · Pro',
    speed: '27',
    speedUnit: 'km/h',
    distance: '0.92',
    distanceUnit: 'km',
    duration: '2:05',
    timerStartMs: startedAtMs,
    battery: '74',
    batteryTone: 'success',
    summary: '27 km/h · 0.92 km · 2 min · 74 % battery',
    staleAtMs: startedAtMs + 125_000 + 90_000,
  });
});

test("uses the rider's units", async () => {
  const app = await createLocatedApp({ units: 'imperial' });
  await startRide(app);
  await emitMovingFixes(app, 125);

  expect((await getContent(app)).summary).toBe('17 mph · 0.57 mi · 2 min');
});

test('updates every 5 s, not at every fix', async () => {
  const app = await createLocatedApp();
  await startRide(app);
  const initialCount = app.fakes.lockScreenDisplay.getUpdateCount();
  await emitMovingFixes(app, 60);

  expect(app.fakes.lockScreenDisplay.getUpdateCount() - initialCount).toBe(12);
});

test('updates on fixes alone while timers are suspended', async () => {
  const app = await createLocatedApp();
  await startRide(app);
  app.fakes.time.skip(60_000);
  app.fakes.locationSource.emitFix(app.fakes.locationSource.createFix());

  expect((await getContent(app)).duration).toBe('1:00');
});

test('shows a pause at once and stops the timer', async () => {
  const app = await createLocatedApp();
  await startRide(app);
  await emitMovingFixes(app, 12);
  app.services.recorder.pauseRide();

  expect(await getContent(app)).toMatchObject({
    phase: 'paused',
    speed: '—',
    duration: '0:12',
    timerStartMs: null,
  });
});

test('leaves a pause out of the timer', async () => {
  const app = await createLocatedApp();
  const startedAtMs = app.fakes.time.getNowMs();
  await startRide(app);
  app.services.recorder.pauseRide();
  await app.fakes.time.advanceAsync(60_000);
  app.services.recorder.resumeRide();

  expect((await getContent(app)).timerStartMs).toBe(startedAtMs + 60_000);
});

test('stays fresh through a long pause', async () => {
  const app = await createLocatedApp();
  await startRide(app);
  app.services.recorder.pauseRide();
  await app.fakes.time.advanceAsync(600_000);

  expect((await getContent(app)).staleAtMs).toBeGreaterThan(app.fakes.time.getNowMs());
});

test('shows a lost board at once, without a battery level', async () => {
  const app = await createLocatedApp();
  await pairBoard(app);
  await startRide(app);
  app.fakes.boardLink.board.stop();

  expect(await getContent(app)).toMatchObject({
    status: 'Recording · Board connection lost',
    battery: '—',
    batteryTone: null,
  });
});

test('shows a lost GPS signal instead of the last speed', async () => {
  const app = await createLocatedApp();
  await startRide(app);
  await emitMovingFixes(app, 10);
  await app.fakes.time.advanceAsync(30_000);

  expect(await getContent(app)).toMatchObject({ status: 'Recording · No GPS signal', speed: '—' });
});

test('shows that auto-start is monitoring', async () => {
  const app = await createLocatedApp({ autoStart: true });

  expect(await getContent(app)).toMatchObject({
    phase: 'monitoring',
    status: 'Ready to ride',
    summary: 'Recording starts when you ride off',
  });
});

test('ends with the ride', async () => {
  const app = await createLocatedApp();
  await startRide(app);
  await emitMovingFixes(app, 10);
  app.services.recorder.endRide();

  expect(await getContent(app)).toBeNull();
});

test('ends the activity of a killed process at launch', async () => {
  const app = await createLocatedApp();
  await startRide(app);
  await emitMovingFixes(app, 20);
  await app.relaunch(HOUR_MS);

  expect(await getContent(app)).toBeNull();
});

test('retries a refused start on return to the foreground', async () => {
  const app = await createLocatedApp();
  app.fakes.lockScreenDisplay.setIsFailing(true);
  await startRide(app);
  app.fakes.lifecycle.setIsForeground(false);
  expect(await getContent(app)).toBeNull();

  app.fakes.lockScreenDisplay.setIsFailing(false);
  app.fakes.lifecycle.setIsForeground(true);

  expect((await getContent(app)).phase).toBe('recording');
});

test('does not affect recording when it fails', async () => {
  const app = await createLocatedApp();
  app.fakes.lockScreenDisplay.setIsFailing(true);
  await startRide(app);
  await emitMovingFixes(app, 41);

  expect(app.services.recorder.store.getState().distanceM).toBeCloseTo(300, -1);
});

test('sends the end only after a slow update has finished', async () => {
  const calls: string[] = [];
  let finishUpdate = () => {};
  const lockScreenDisplay = {
    showContent: () => {
      calls.push('show');
      return new Promise<void>((resolve) => (finishUpdate = resolve));
    },
    hideContent: async () => void calls.push('hide'),
  };
  const app = await createTestApp({ device: { lockScreenDisplay } });
  await startRide(app);
  app.services.recorder.endRide();
  await flushPromises();
  expect(calls.at(-1)).toBe('show');

  finishUpdate();
  await flushPromises();

  expect(calls.at(-1)).toBe('hide');
});
