import type { UnitSystem } from '../../db/enums';
import {
  formatElevation,
  formatSpeed,
  joinMeasurement,
  UNITS,
  type Measurement,
} from '../../format/measurements';
import type { Ride } from '../ride';
import { getAltitudeRange, type ChartSample } from './chartSamples';

/** What one chart plots and says. Values are SI. */
export interface ChartSeries {
  title: string;
  /** Shown beside the title while no sample is selected. */
  caption: string;
  spokenSummary: string;
  domain: [min: number, max: number];
  /** Drawn as a dotted line. */
  referenceValue: number | null;
  color: 'accent' | 'textSecondary';
  height: number;
  getValue(sample: ChartSample): number | null;
  formatValue(value: number | null): Measurement;
}

// These spans keep GPS noise on a slow or level ride from filling the chart.
const MIN_SPEED_SPAN_MPS = 3;
const MIN_ALTITUDE_SPAN_M = 20;

export function createSpeedSeries(
  ride: Ride,
  samples: ChartSample[],
  units: UnitSystem,
): ChartSeries {
  const average = joinMeasurement(formatSpeed(ride.avgSpeedMps, units));
  const maximum = joinMeasurement(formatSpeed(ride.maxSpeedMps, units));
  const speedsMps = samples.map((sample) => sample.speedMps);
  return {
    title: 'Speed',
    caption: `Average ${average}`,
    spokenSummary: `Speed chart. Average ${average}, maximum ${maximum}.`,
    domain: [0, Math.max(MIN_SPEED_SPAN_MPS, ride.avgSpeedMps, ...speedsMps)],
    referenceValue: ride.avgSpeedMps,
    color: 'accent',
    height: 96,
    getValue: (sample) => sample.speedMps,
    formatValue: (speedMps) => formatSpeed(speedMps, units),
  };
}

/** Returns null when no sample has an altitude. */
export function createElevationSeries(
  ride: Ride,
  samples: ChartSample[],
  units: UnitSystem,
): ChartSeries | null {
  const range = getAltitudeRange(samples);
  if (!range) return null;
  const lowest = formatElevation(range.minM, units).value;
  const highest = formatElevation(range.maxM, units).value;
  const extent = `${lowest} to ${highest} ${UNITS[units].height.symbol}`;
  const gain = joinMeasurement(formatElevation(ride.elevGainM, units));
  const spanM = Math.max(MIN_ALTITUDE_SPAN_M, range.maxM - range.minM);
  return {
    title: 'Elevation',
    caption: extent,
    spokenSummary: `Elevation chart. Ranges from ${extent}, with ${gain} of climbing.`,
    // The margin below the lowest altitude keeps the filled area visible there.
    domain: [range.minM - spanM / 5, range.minM + spanM],
    referenceValue: null,
    color: 'textSecondary',
    height: 64,
    getValue: (sample) => sample.altM,
    formatValue: (altM) => formatElevation(altM, units),
  };
}
