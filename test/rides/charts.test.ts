import { createChartGeometry } from '../../src/rides/detail/chartGeometry';
import {
  createChartSamples,
  findNearestSample,
  MAX_SAMPLE_COUNT,
} from '../../src/rides/detail/chartSamples';
import { createElevationSeries, createSpeedSeries } from '../../src/rides/detail/chartSeries';
import { buildRide, buildTrackPoints } from '../support/buildRide';

const ride = buildRide();

/** Returns the samples of a track whose points each have the changes of `getChanges(index)`. */
function buildSamples(pointCount, getChanges = (_index) => ({})) {
  const points = buildTrackPoints(pointCount);
  return createChartSamples(
    ride,
    points.map((point, index) => ({ ...point, ...getChanges(index) })),
  );
}

describe('samples', () => {
  test.each([161, 1800, 18_001])('of %d points stay within the limit', (pointCount) => {
    expect(buildSamples(pointCount).length).toBeLessThanOrEqual(MAX_SAMPLE_COUNT);
  });

  test('are empty for a ride without points', () => {
    expect(buildSamples(0)).toEqual([]);
  });

  test('have the mean speed of their points', () => {
    const samples = buildSamples(2 * MAX_SAMPLE_COUNT, (index) => ({ speedMps: index }));

    expect(samples.slice(0, 2).map((sample) => sample.speedMps)).toEqual([0.5, 2.5]);
  });

  test('leave a missing altitude out of the mean', () => {
    const samples = buildSamples(2 * MAX_SAMPLE_COUNT, (index) => ({ altM: index ? 600 : null }));

    expect(samples[0].altM).toBe(600);
  });

  test('exclude a pause from the time axis', () => {
    const track = buildTrackPoints(64);
    const points = [track[0], track[1], track[62], track[63]];
    const pauses = [{ startedAtMs: track[1].timeMs, endedAtMs: track[61].timeMs }];

    const samples = createChartSamples({ ...ride, pauses }, points);

    expect(samples.map((sample) => sample.durationSec)).toEqual([0, 1, 2, 3]);
  });

  test.each([
    [-5, 0],
    [4.4, 4],
    [4.6, 5],
    [99, 9],
  ])('nearest to %d s is the one at %d s', (durationSec, expectedSec) => {
    expect(findNearestSample(buildSamples(10), durationSec).durationSec).toBe(expectedSec);
  });
});

describe('series', () => {
  test('summarise speed in the chosen units', () => {
    expect(createSpeedSeries(ride, buildSamples(10), 'imperial').spokenSummary).toBe(
      'Speed chart. Average 11.2 mph, maximum 20.1 mph.',
    );
  });

  test('summarise elevation in the chosen units', () => {
    const samples = buildSamples(31, (index) => ({ altM: 600 + index }));

    expect(createElevationSeries(ride, samples, 'imperial').spokenSummary).toBe(
      'Elevation chart. Ranges from 1,969 to 2,067 ft, with 98 ft of climbing.',
    );
  });

  test('omit elevation for a ride without altitude', () => {
    const samples = buildSamples(10, () => ({ altM: null }));

    expect(createElevationSeries(ride, samples, 'metric')).toBeNull();
  });
});

describe('geometry', () => {
  test('does not magnify the altitude noise of a level ride', () => {
    const samples = buildSamples(10, (index) => ({ altM: 600 + (index % 2) }));
    const series = createElevationSeries(ride, samples, 'metric');

    const { yScale } = createChartGeometry(series, samples, { durationSec: 9, width: 300 });

    expect(yScale(600) - yScale(601)).toBeLessThan(series.height / 10);
  });

  function countSubpaths(points) {
    const samples = createChartSamples(ride, points);
    const series = createSpeedSeries(ride, samples, 'metric');
    const { linePath } = createChartGeometry(series, samples, { durationSec: 1000, width: 300 });
    return linePath.match(/M/g).length;
  }

  test('draws no line across a signal gap', () => {
    const track = buildTrackPoints(1000);

    expect(countSubpaths([...track.slice(0, 400), ...track.slice(600)])).toBe(2);
  });

  test('draws one line for a track with one point a minute', () => {
    expect(countSubpaths(buildTrackPoints(1000).filter((_, index) => index % 60 === 0))).toBe(1);
  });

  test('is finite for a ride with no duration and no movement', () => {
    const samples = buildSamples(3, () => ({ speedMps: 0 }));
    const series = createSpeedSeries(buildRide({ avgSpeedMps: 0 }), samples, 'metric');

    const { linePath } = createChartGeometry(series, samples, { durationSec: 0, width: 300 });

    expect(linePath).toMatch(/^M[\d.,LC]+$/);
  });
});
