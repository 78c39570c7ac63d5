import { getElapsedSec } from '../../location/validFix';
import type { TrackPoint } from '../../rides/ride';

interface ElevationGain {
  /** `isRidden` is false if the rider stood or paused since the previous point. */
  addPoint(point: TrackPoint, isRidden: boolean): void;
  getGainM(): number;
}

type AltitudePoint = TrackPoint & { altM: number };

const SMOOTHING_POINT_COUNT = 5;
const HYSTERESIS_M = 2;
const MIN_WARM_UP_SEC = 10;
const MAX_WARM_UP_SEC = 60;
/** A 7 % grade at 10 m/s. During warm-up, a faster change is the receiver converging. */
const MAX_SETTLED_CLIMB_RATE_MPS = 0.7;
/** A larger and faster change between two points is a receiver reset, which restarts warm-up. */
const MIN_STEP_M = 10;
const MIN_STEP_RATE_MPS = 2;

function hasAltitude(point: TrackPoint): point is AltitudePoint {
  return point.altM !== null;
}

function getClimbRateMps(from: AltitudePoint, to: AltitudePoint): number {
  return Math.abs(to.altM - from.altM) / getElapsedSec(from, to);
}

function isAltitudeStep(from: AltitudePoint, to: AltitudePoint): boolean {
  const isLarge = Math.abs(to.altM - from.altM) > MIN_STEP_M;
  return isLarge && getClimbRateMps(from, to) > MIN_STEP_RATE_MPS;
}

function hasSettled(warmUpStart: AltitudePoint, window: AltitudePoint[]): boolean {
  const newest = window[window.length - 1];
  const elapsedSec = getElapsedSec(warmUpStart, newest);
  const isSteady = getClimbRateMps(window[0], newest) <= MAX_SETTLED_CLIMB_RATE_MPS;
  return elapsedSec >= (isSteady ? MIN_WARM_UP_SEC : MAX_WARM_UP_SEC);
}

export function createElevationGain(): ElevationGain {
  let warmUpStart: AltitudePoint | undefined;
  let isSettled = false;
  let window: AltitudePoint[] = [];
  let referenceM: number | null = null;
  let gainM = 0;

  function restartSmoothing(): void {
    window = [];
    referenceM = null;
  }

  function addSmoothedAltitude(altitudeM: number): void {
    referenceM ??= altitudeM;
    if (Math.abs(altitudeM - referenceM) <= HYSTERESIS_M) return;
    gainM += Math.max(0, altitudeM - referenceM);
    referenceM = altitudeM;
  }

  return {
    getGainM: () => gainM,

    addPoint(point, isRidden) {
      if (!isRidden) restartSmoothing();
      if (!hasAltitude(point)) return;
      const previous = window.at(-1);
      if (!warmUpStart || (previous && isAltitudeStep(previous, point))) {
        warmUpStart = point;
        isSettled = false;
        restartSmoothing();
      }
      window = [...window, point].slice(-SMOOTHING_POINT_COUNT);
      if (window.length < SMOOTHING_POINT_COUNT) return;
      isSettled ||= hasSettled(warmUpStart, window);
      const sumM = window.reduce((sum, { altM }) => sum + altM, 0);
      if (isSettled) addSmoothedAltitude(sumM / SMOOTHING_POINT_COUNT);
    },
  };
}
