import type { TrackPoint } from '../../rides/ride';

export interface ElevationGain {
  /** `distanceM` is the horizontal distance from the previous point. */
  addPoint(point: TrackPoint, distanceM: number): void;
  /** Excludes the altitude change between the previous point and the next. */
  interrupt(): void;
  getGainM(): number;
}

const SMOOTHING_POINT_COUNT = 5;
const HYSTERESIS_M = 2;

export function createElevationGain(): ElevationGain {
  let window: number[] = [];
  let referenceM: number | null = null;
  let gainM = 0;

  return {
    getGainM: () => gainM,

    interrupt() {
      window = [];
      referenceM = null;
    },

    addPoint({ altM }) {
      if (altM === null) return;
      window.push(altM);
      if (window.length > SMOOTHING_POINT_COUNT) window.shift();
      if (window.length < SMOOTHING_POINT_COUNT) return;
      const smoothedM = window.reduce((sum, value) => sum + value) / SMOOTHING_POINT_COUNT;
      referenceM ??= smoothedM;
      if (Math.abs(smoothedM - referenceM) <= HYSTERESIS_M) return;
      gainM += Math.max(0, smoothedM - referenceM);
      referenceM = smoothedM;
    },
  };
}
