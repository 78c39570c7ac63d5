import { MAX_PAYLOAD_BYTES, parseWatchPayload } from '../../src/watch-sync/watchPayload';
import { createTestApp } from '../support/createTestApp';
import { buildPayload, deliverFile, listRideIds, sendRide } from './watchSupport';

const payload = buildPayload({ durationSec: 10 });

function encodeWithChanges(changes) {
  return JSON.stringify({ ...payload, ...changes });
}

/** Each interval is in seconds since the start. */
function encodeWithPauses(...intervals) {
  const pauses = intervals.map(([startSec, endSec]) => ({
    startedAtMs: payload.startedAtMs + startSec * 1000,
    endedAtMs: payload.startedAtMs + endSec * 1000,
  }));
  return encodeWithChanges({ pauses });
}

test.each([
  ['an empty file', ''],
  ['truncated JSON', encodeWithChanges({}).slice(0, -20)],
  ['a value that is not an object', 'null'],
  ['a missing version', encodeWithChanges({ version: undefined })],
  ['an ID that is not a UUID', encodeWithChanges({ id: '../ride' })],
  ['an end before the start', encodeWithChanges({ endedAtMs: payload.startedAtMs - 1 })],
  ['an end beyond the range of dates', encodeWithChanges({ endedAtMs: 9e15 })],
  ['a fix without a position', encodeWithChanges({ fixes: [{ timeMs: 1 }] })],
  ['a negative pause', encodeWithPauses([2, 1])],
  ['a pause before the start', encodeWithPauses([-60, 5])],
  ['a pause after the end', encodeWithPauses([5, 60])],
  ['overlapping pauses', encodeWithPauses([1, 9], [2, 8])],
])('rejects %s', (_, text) => {
  expect(parseWatchPayload(text)).toEqual({ rejection: 'invalid' });
});

test('accepts adjacent pauses that reach the start and the end', () => {
  expect(parseWatchPayload(encodeWithPauses([0, 5], [5, 10]))).toHaveProperty('payload');
});

test('tells a newer version from a damaged file', () => {
  expect(parseWatchPayload('{"version":2}')).toEqual({ rejection: 'newerVersion' });
});

test('an invalid ride is reported and not acknowledged', async () => {
  const app = await createTestApp();
  await sendRide(app, { ...payload, endedAtMs: 0 });

  expect(app.services.watchSync.store.getState().failure).toBe('invalid');
  expect(app.fakes.watchLink.getUnacknowledgedRideIds()).toEqual([payload.id]);
});

test('an invalid file does not block the ride after it', async () => {
  const app = await createTestApp();
  app.fakes.watchLink.deliverFile('{');
  await sendRide(app, payload);

  expect(listRideIds(app)).toEqual([payload.id]);
  expect(app.fakes.watchLink.listInboxFiles()).toEqual([]);
});

test('a file above the size limit is refused without being read', async () => {
  const app = await createTestApp();
  app.fakes.watchLink.suspendCall('readInboxFile');
  await deliverFile(app, ' '.repeat(MAX_PAYLOAD_BYTES + 1));

  expect(app.services.watchSync.store.getState().failure).toBe('tooLarge');
});

test('an implausible fix is dropped and the ride is kept', async () => {
  const app = await createTestApp();
  const fixes = payload.fixes.map((fix, index) => (index === 5 ? { ...fix, lat: 999 } : fix));
  await sendRide(app, { ...payload, fixes });

  expect(app.services.rides.getTrackPoints(payload.id)).toHaveLength(9);
});
