import type { UnitSystem } from '../db/enums';
import { UNITS } from '../format/measurements';

const MIN_WEIGHT_KG = 20;
const MAX_WEIGHT_KG = 250;

/** The limits as whole numbers in the rider's unit. */
function getWeightLimits(units: UnitSystem): { min: number; max: number } {
  const { siValue } = UNITS[units].mass;
  return { min: Math.round(MIN_WEIGHT_KG / siValue), max: Math.round(MAX_WEIGHT_KG / siValue) };
}

/** Returns the message for the rider, or null if `text` is a weight in `units`. */
export function validateWeight(text: string, units: UnitSystem): string | null {
  const { min, max } = getWeightLimits(units);
  const isValid = /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  return isValid ? null : `Enter a whole number from ${min} to ${max} ${UNITS[units].mass.symbol}.`;
}

export function parseWeightKg(text: string, units: UnitSystem): number {
  return Number(text) * UNITS[units].mass.siValue;
}
