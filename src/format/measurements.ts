import type { UnitSystem } from '../db/enums';

/** A formatted figure. Screens set `value` large and `unit` small. */
export interface Measurement {
  value: string;
  unit: string;
}

export const UNKNOWN_VALUE = '—';

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;

interface Unit {
  symbol: string;
  /** The size of one unit in SI. */
  siValue: number;
}

export const UNITS: Record<UnitSystem, Record<'distance' | 'speed' | 'height' | 'mass', Unit>> = {
  metric: {
    distance: { symbol: 'km', siValue: 1000 },
    speed: { symbol: 'km/h', siValue: 1000 / 3600 },
    height: { symbol: 'm', siValue: 1 },
    mass: { symbol: 'kg', siValue: 1 },
  },
  imperial: {
    distance: { symbol: 'mi', siValue: METRES_PER_MILE },
    speed: { symbol: 'mph', siValue: METRES_PER_MILE / 3600 },
    height: { symbol: 'ft', siValue: METRES_PER_FOOT },
    mass: { symbol: 'lb', siValue: 0.45359237 },
  },
};

type DecimalCount = 0 | 1 | 2;

// Constructing an Intl formatter is slow on Hermes, so each is created once.
const NUMBER_FORMATS = [0, 1, 2].map(
  (count) =>
    new Intl.NumberFormat('en-US', { minimumFractionDigits: count, maximumFractionDigits: count }),
);

export function formatNumber(value: number, decimalCount: DecimalCount = 0): string {
  // Adding 0 turns the negative zero of a small negative value into zero.
  return NUMBER_FORMATS[decimalCount].format(Number(value.toFixed(decimalCount)) + 0);
}

function formatInUnit(siValue: number | null, unit: Unit, decimalCount: DecimalCount): Measurement {
  const value =
    siValue === null ? UNKNOWN_VALUE : formatNumber(siValue / unit.siValue, decimalCount);
  return { value, unit: unit.symbol };
}

/** One decimal below 100 km or mi, and none above. */
export function formatDistance(distanceM: number | null, units: UnitSystem): Measurement {
  const unit = UNITS[units].distance;
  return formatInUnit(distanceM, unit, (distanceM ?? 0) / unit.siValue < 99.95 ? 1 : 0);
}

/** Two decimals below 10 km or mi, so that the figure visibly advances during a ride. */
export function formatLiveDistance(distanceM: number, units: UnitSystem): Measurement {
  const unit = UNITS[units].distance;
  return formatInUnit(distanceM, unit, distanceM / unit.siValue < 9.995 ? 2 : 1);
}

/** Rounded once, to 0.5 in the rider's unit. */
export function formatRange(rangeM: number | null, units: UnitSystem): Measurement {
  const unit = UNITS[units].distance;
  const stepM = unit.siValue / 2;
  return formatInUnit(rangeM === null ? null : Math.round(rangeM / stepM) * stepM, unit, 1);
}

export function formatSpeed(speedMps: number | null, units: UnitSystem): Measurement {
  return formatInUnit(speedMps, UNITS[units].speed, 1);
}

export function formatLiveSpeed(speedMps: number | null, units: UnitSystem): Measurement {
  return formatInUnit(speedMps, UNITS[units].speed, 0);
}

export function formatElevation(heightM: number | null, units: UnitSystem): Measurement {
  return formatInUnit(heightM, UNITS[units].height, 0);
}

export function formatWeight(weightKg: number, units: UnitSystem): Measurement {
  return formatInUnit(weightKg, UNITS[units].mass, 0);
}

export function formatEnergy(kcal: number): Measurement {
  return { value: formatNumber(kcal), unit: 'kcal' };
}

export function formatPercent(percent: number | null): Measurement {
  return percent === null
    ? { value: UNKNOWN_VALUE, unit: '' }
    : { value: formatNumber(percent), unit: '%' };
}

/** "4.2 km" */
export function joinMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`.trim();
}

/** "1 ride", "1,204 rides" */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
