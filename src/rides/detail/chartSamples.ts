import type { Coordinate } from '../../geo/geometry';
import { getDurationSec, type Ride, type TrackPoint } from '../ride';

/** The mean of consecutive track points, located at the middle one. */
export interface ChartSample extends Coordinate {
  /** Ride duration at this sample, which excludes pauses. */
  durationSec: number;
  speedMps: number;
  altM: number | null;
}

type RideTimes = Pick<Ride, 'startedAtMs' | 'pauses'>;

/** About one sample for every 2 pt of chart width. */
export const MAX_SAMPLE_COUNT = 160;

// A gap is an interval between samples that exceeds both this duration and this many median intervals.
const MIN_GAP_SEC = 30;
const MIN_GAP_RATIO = 3;

function createSample(ride: RideTimes, points: TrackPoint[]): ChartSample {
  let speedSumMps = 0;
  let altSumM = 0;
  let altCount = 0;
  for (const { speedMps, altM } of points) {
    speedSumMps += speedMps;
    if (altM === null) continue;
    altSumM += altM;
    altCount += 1;
  }
  const { timeMs, lat, lon } = points[Math.floor(points.length / 2)];
  return {
    durationSec: getDurationSec(ride, timeMs),
    lat,
    lon,
    speedMps: speedSumMps / points.length,
    altM: altCount > 0 ? altSumM / altCount : null,
  };
}

/** Reduces a track to at most `MAX_SAMPLE_COUNT` samples. */
export function createChartSamples(ride: RideTimes, points: TrackPoint[]): ChartSample[] {
  const pointsPerSample = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  const samples: ChartSample[] = [];
  for (let index = 0; index < points.length; index += pointsPerSample) {
    samples.push(createSample(ride, points.slice(index, index + pointsPerSample)));
  }
  return samples;
}

/** Splits `samples` wherever the track has no points for much longer than usual. */
export function splitSamplesAtGaps(samples: ChartSample[]): ChartSample[][] {
  const intervalsSec = samples.map(
    (sample, index) => sample.durationSec - samples[Math.max(0, index - 1)].durationSec,
  );
  const sortedSec = [...intervalsSec].sort((first, second) => first - second);
  const medianSec = sortedSec[Math.floor(sortedSec.length / 2)];
  const maxIntervalSec = Math.max(MIN_GAP_SEC, MIN_GAP_RATIO * medianSec);
  const runs: ChartSample[][] = [];
  samples.forEach((sample, index) => {
    if (index === 0 || intervalsSec[index] > maxIntervalSec) runs.push([]);
    runs[runs.length - 1].push(sample);
  });
  return runs;
}

/** `samples` must not be empty. */
export function findNearestSample(samples: ChartSample[], durationSec: number): ChartSample {
  const getOffsetSec = (sample: ChartSample): number => Math.abs(sample.durationSec - durationSec);
  return samples.reduce((nearest, sample) =>
    getOffsetSec(sample) < getOffsetSec(nearest) ? sample : nearest,
  );
}

/** Returns null when no sample has an altitude. */
export function getAltitudeRange(samples: ChartSample[]): { minM: number; maxM: number } | null {
  const altitudesM = samples.flatMap(({ altM }) => altM ?? []);
  if (altitudesM.length === 0) return null;
  return { minM: Math.min(...altitudesM), maxM: Math.max(...altitudesM) };
}
