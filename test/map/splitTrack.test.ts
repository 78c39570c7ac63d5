import { splitTrack } from '../../src/rides/splitTrack';
import { buildTrackPoints } from '../support/buildRide';

const getLengths = (segments) => segments.map((segment) => segment.length);

test('an empty track has no segment', () => {
  expect(splitTrack([], [])).toEqual([]);
});

test('a continuous track is one segment', () => {
  expect(getLengths(splitTrack(buildTrackPoints(50), []))).toEqual([50]);
});

test('a pause splits the track, however short it is', () => {
  const points = buildTrackPoints(50);
  const pause = { startedAtMs: points[19].timeMs + 100, endedAtMs: points[19].timeMs + 900 };

  expect(getLengths(splitTrack(points, [pause]))).toEqual([20, 30]);
});

test('a minute of travel without fixes splits the track', () => {
  const points = buildTrackPoints(100).toSpliced(20, 60);

  expect(getLengths(splitTrack(points, []))).toEqual([20, 20]);
});

test('a few missing fixes do not split the track', () => {
  const points = buildTrackPoints(100).toSpliced(20, 12);

  expect(getLengths(splitTrack(points, []))).toEqual([88]);
});

test('a wait without fixes does not split the track', () => {
  const [first, second] = buildTrackPoints(2);
  const points = [first, { ...second, timeMs: first.timeMs + 600_000 }];

  expect(getLengths(splitTrack(points, []))).toEqual([2]);
});
