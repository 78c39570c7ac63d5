import { MINUTE_MS } from '../../src/device/durations';
import {
  buildFix,
  buildFixes,
  createRecordingApp,
  getOnlyRide,
  getStoredPoints,
  START_TIME_MS,
} from '../recording/recordingSupport';

describe.each([
  { clockState: 'ahead', offsetMs: 5 * MINUTE_MS },
  { clockState: 'behind', offsetMs: -5 * MINUTE_MS },
])('with the system clock 5 min $clockState', ({ offsetMs }) => {
  /** 300 m in 60 s. */
  async function createAppAfterRiding() {
    const context = await createRecordingApp();
    for (const fix of buildFixes(60, 5)) {
      context.time.advance(fix.timeMs - context.time.getNowMs());
      context.gps.emitFix({ ...fix, timeMs: fix.timeMs - offsetMs });
    }
    return context;
  }

  test('records the ride from its start', async () => {
    const { app, recorder } = await createAppAfterRiding();

    recorder.endRide();

    expect(getOnlyRide(app)).toMatchObject({ distanceM: expect.closeTo(300), durationSec: 60 });
  });

  test('shows the speed until the last fix is 5 s old', async () => {
    const { location, time } = await createAppAfterRiding();
    expect(location.store.getState().speedMps).toBe(5);

    time.advance(5000);

    expect(location.store.getState().speedMps).toBeNull();
  });
});

test('does not take a late first batch for a clock offset', async () => {
  const { app, gps, time } = await createRecordingApp();
  time.advance(MINUTE_MS);

  gps.emitBatch(buildFixes(20, 5));

  expect(getStoredPoints(app)[0].timeMs).toBe(START_TIME_MS);
});

test('keeps the timestamps of fixes whose delivery starts to lag during the ride', async () => {
  const { app, recorder, gps, time } = await createRecordingApp();
  gps.emitBatch([buildFix(-2, -10), buildFix(-1, -5), buildFix(0, 0)]);
  time.advance(10_000);

  for (const fix of buildFixes(20, 5).slice(1)) {
    time.advance(1000);
    gps.emitFix(fix);
  }
  recorder.endRide();

  expect(getStoredPoints(app).at(-1).timeMs).toBe(START_TIME_MS + 20_000);
});
