import { toLonLat } from '../../src/map/routeFeatures';
import { buildSavedRoute, MAX_SAVED_VERTEX_COUNT } from '../../src/map/savedRoute';
import { buildTrackPoints } from '../support/buildRide';
import { buildAntimeridianTrack, generateTrack, getLines, getTotalLengthM } from './mapSupport';

test('a ride of ten hours has a bounded number of vertices', () => {
  const { features } = buildSavedRoute(generateTrack(10 * 3600), []);

  expect(getLines('route', features).flat().length).toBeLessThanOrEqual(MAX_SAVED_VERTEX_COUNT);
});

test('the lines cover the whole track', () => {
  const { features } = buildSavedRoute(buildTrackPoints(1002), []);

  expect(getTotalLengthM(getLines('route', features))).toBeCloseTo(5005, 0);
});

test('lines carry their share of the top speed, with the slowest drawn last', () => {
  const points = buildTrackPoints(100).map((point, index) => ({
    ...point,
    speedMps: index < 50 ? 2 : 8,
  }));
  const ratios = buildSavedRoute(points, [])
    .features.features.filter(({ properties }) => properties.kind === 'route')
    .map(({ properties }) => properties.speedRatio);

  expect([ratios[0], ratios.at(-1)]).toEqual([1, 0.25]);
});

test('dots mark the first and the last point', () => {
  const points = buildTrackPoints(100);
  const dots = buildSavedRoute(points, []).features.features.filter(
    ({ geometry }) => geometry.type === 'Point',
  );

  expect(dots).toMatchObject([
    { properties: { kind: 'start' }, geometry: { coordinates: toLonLat(points[0]) } },
    { properties: { kind: 'end' }, geometry: { coordinates: toLonLat(points[99]) } },
  ]);
});

test('a single point has bounds with an area', () => {
  const [west, south, east, north] = buildSavedRoute(buildTrackPoints(1), []).bounds;

  expect([east - west, north - south]).toEqual([
    expect.closeTo(0.002, 6),
    expect.closeTo(0.002, 6),
  ]);
});

test('a route across the 180° meridian has bounds around itself only', () => {
  const [west, , east] = buildSavedRoute(buildAntimeridianTrack(), []).bounds;

  expect([west, east]).toEqual([expect.closeTo(179.999, 6), expect.closeTo(180.001, 6)]);
});
