import { replayTrack, trackSchema } from '../../scripts/support/replayTrack';
import { DAY_MS } from '../../src/device/durations';
import { createTestApp } from '../support/createTestApp';
import { buildFix, buildFixes, START_TIME_MS } from './recordingSupport';

const points = buildFixes(100, 5).map(({ timeMs, lat, lon }) => ({ t: timeMs, lat, lon }));

async function replayRawTrack(track: unknown, settings = {}) {
  const app = await createTestApp({ startTimeMs: START_TIME_MS, settings });
  return replayTrack(app, trackSchema.parse(track));
}

test('saves one ride from the first point to the last', async () => {
  expect(await replayRawTrack({ points })).toMatchObject([
    { state: 'saved', startedAtMs: START_TIME_MS, endedAtMs: START_TIME_MS + 100_000 },
  ]);
});

test('pauses at the manual pauses', async () => {
  const manualPauses = [{ startTimeMs: START_TIME_MS + 20_000, endTimeMs: START_TIME_MS + 50_000 }];

  expect(await replayRawTrack({ points, manualPauses })).toMatchObject([{ durationSec: 70 }]);
});

test('saves a ride that ended automatically before the last point', async () => {
  const { timeMs, lat, lon } = buildFix(700, 510);

  const rides = await replayRawTrack(
    { points: [...points, { t: timeMs, lat, lon }] },
    { autoEnd: true },
  );

  expect(rides).toMatchObject([{ endReason: 'inactivity', endedAtMs: START_TIME_MS + 100_000 }]);
});

test('does not advance the clock to one timestamp in the future', async () => {
  const track = { points: points.with(50, { ...points[50], t: START_TIME_MS + DAY_MS }) };

  expect(await replayRawTrack(track, { autoEnd: true })).toMatchObject([{ durationSec: 100 }]);
});
