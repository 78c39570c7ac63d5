import type { UnitSystem } from '../db/enums';
import { formatDistance, formatNumber, type Measurement } from './measurements';

export function formatOdometer(odometerKm: number | null, units: UnitSystem): Measurement {
  return formatDistance(odometerKm === null ? null : odometerKm * 1000, units);
}

export function formatTemperature(temperatureC: number, units: UnitSystem): string {
  return units === 'metric'
    ? `${formatNumber(temperatureC)} °C`
    : `${formatNumber(temperatureC * 1.8 + 32)} °F`;
}

export function formatVoltage(voltageV: number): string {
  return `${formatNumber(voltageV, 2)} V`;
}
