import type { TrackPoint } from '../../rides/ride';
import { createAscentCounter } from './ascentCounter';

interface ElevationGain {
  /** `isRidden` is false if the rider stood or paused since the previous point. */
  addPoint(point: TrackPoint, isRidden: boolean): void;
  getGainM(): number;
}

interface AltitudeSample {
  timeSec: number;
  altM: number;
}

const SMOOTHING_POINT_COUNT = 5;
/** Sparser fixes are interpolated, or the moving average would span whole hills. */
const SAMPLE_INTERVAL_SEC = 3;
const MIN_WARM_UP_SEC = 10;
const MAX_WARM_UP_SEC = 60;
/** A 7 % grade at 10 m/s. During warm-up, a faster change is the receiver converging. */
const MAX_SETTLED_CLIMB_RATE_MPS = 0.7;
/** A larger and faster change between two points is a receiver reset, which restarts warm-up. */
const MIN_STEP_M = 10;
const MIN_STEP_RATE_MPS = 2;

function getClimbRateMps(from: AltitudeSample, to: AltitudeSample): number {
  return Math.abs(to.altM - from.altM) / (to.timeSec - from.timeSec);
}

function isAltitudeStep(from: AltitudeSample, to: AltitudeSample): boolean {
  const isLarge = Math.abs(to.altM - from.altM) > MIN_STEP_M;
  return isLarge && getClimbRateMps(from, to) > MIN_STEP_RATE_MPS;
}

function hasSettled(warmUpStart: AltitudeSample, window: AltitudeSample[]): boolean {
  const newest = window[window.length - 1];
  const isSteady = getClimbRateMps(window[0], newest) <= MAX_SETTLED_CLIMB_RATE_MPS;
  return newest.timeSec - warmUpStart.timeSec >= (isSteady ? MIN_WARM_UP_SEC : MAX_WARM_UP_SEC);
}

/** Evenly spaced samples after `from`, ending at `to`. At most one window, for constant work. */
function interpolateSamples(from: AltitudeSample, to: AltitudeSample): AltitudeSample[] {
  const elapsedSec = to.timeSec - from.timeSec;
  const intervalCount = Math.round(elapsedSec / SAMPLE_INTERVAL_SEC);
  const length = Math.min(Math.max(intervalCount, 1), SMOOTHING_POINT_COUNT);
  return Array.from({ length }, (_, index) => ({
    timeSec: from.timeSec + (elapsedSec * (index + 1)) / length,
    altM: from.altM + ((to.altM - from.altM) * (index + 1)) / length,
  }));
}

export function createElevationGain(): ElevationGain {
  const ascentCounter = createAscentCounter();
  let warmUpStart: AltitudeSample | undefined;
  let isSettled = false;
  let window: AltitudeSample[] = [];
  let previousAverageM: number | null = null;

  /** Leaves out the change in altitude until the window is full again. */
  function restartSmoothing(): void {
    window = [];
    previousAverageM = null;
  }

  function addSample(sample: AltitudeSample): void {
    warmUpStart ??= sample;
    window = [...window, sample].slice(-SMOOTHING_POINT_COUNT);
    if (window.length < SMOOTHING_POINT_COUNT) return;
    isSettled ||= hasSettled(warmUpStart, window);
    if (!isSettled) return;
    const averageM = window.reduce((sumM, { altM }) => sumM + altM, 0) / SMOOTHING_POINT_COUNT;
    ascentCounter.addAltitudeChange(averageM - (previousAverageM ?? averageM));
    previousAverageM = averageM;
  }

  function restartWarmUp(): void {
    warmUpStart = undefined;
    isSettled = false;
    restartSmoothing();
  }

  return {
    getGainM: ascentCounter.getAscentM,

    addPoint({ timeMs, altM }, isRidden) {
      if (!isRidden) restartSmoothing();
      if (altM === null) return;
      const sample = { timeSec: timeMs / 1000, altM };
      const previous = window.at(-1);
      if (!previous) return addSample(sample);
      if (isAltitudeStep(previous, sample)) return restartWarmUp();
      interpolateSamples(previous, sample).forEach(addSample);
    },
  };
}
