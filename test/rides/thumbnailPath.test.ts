import { offsetCoordinate } from '../../dev/offsetCoordinate';
import { createThumbnailPath, getThumbnailEnd } from '../../src/rides/thumbnailPath';
import { buildTrackPoints } from '../support/buildRide';

const ORIGIN = { lat: 60, lon: 10 };

function buildTrack(coordinates) {
  return buildTrackPoints(coordinates.length).map((point, index) => ({
    ...point,
    ...coordinates[index],
  }));
}

test('is empty for a ride without points', () => {
  expect(createThumbnailPath([], [])).toBe('');
});

test('reduces a straight northward ride to one centred line that points up', () => {
  expect(createThumbnailPath(buildTrackPoints(500), [])).toBe('M50 100L50 0');
});

test('keeps the proportions of the route at a high latitude', () => {
  const points = buildTrack([
    ORIGIN,
    offsetCoordinate(ORIGIN, 0, 1000),
    offsetCoordinate(ORIGIN, 500, 1000),
  ]);

  expect(createThumbnailPath(points, [])).toBe('M0 75L100 75L100 25');
});

test('draws no line across a pause', () => {
  const track = buildTrackPoints(101);
  const points = [...track.slice(0, 21), ...track.slice(30)];
  const pauses = [{ startedAtMs: track[20].timeMs, endedAtMs: track[30].timeMs }];

  expect(createThumbnailPath(points, pauses)).toBe('M50 100L50 80M50 70L50 0');
});

test('keeps a route across the antimeridian contiguous', () => {
  const points = buildTrack([
    { lat: 0, lon: 179.99 },
    { lat: 0, lon: -179.99 },
  ]);

  expect(createThumbnailPath(points, [])).toBe('M0 50L100 50');
});

test('does not magnify the GPS noise of a stationary ride', () => {
  const points = buildTrack([ORIGIN, offsetCoordinate(ORIGIN, 2, 0)]);

  expect(createThumbnailPath(points, [])).toBe('M50 52L50 48');
});

test('has at most 80 vertices for 100 laps of a circuit', () => {
  const laps = Array.from({ length: 6000 }, (_, index) => {
    const angle = (index / 60) * 2 * Math.PI;
    return offsetCoordinate(ORIGIN, 50 * Math.sin(angle), 50 * Math.cos(angle));
  });

  const vertices = createThumbnailPath(buildTrack(laps), []).match(/[ML]/g);

  expect(vertices.length).toBeLessThanOrEqual(80);
});

test('locates the end of the route', () => {
  expect(getThumbnailEnd('M0 75L100 75L100 25')).toEqual({ x: 100, y: 25 });
});
