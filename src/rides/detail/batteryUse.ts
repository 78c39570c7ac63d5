import type { Ride } from '../ride';

export interface BatteryUse {
  startPct: number;
  endPct: number;
  usedPct: number;
}

/** Returns null without both levels, or when the level rose through charging or a pack swap. */
export function getBatteryUse(
  ride: Pick<Ride, 'startBatteryPct' | 'endBatteryPct'>,
): BatteryUse | null {
  const { startBatteryPct: startPct, endBatteryPct: endPct } = ride;
  if (startPct === null || endPct === null || endPct > startPct) return null;
  return { startPct, endPct, usedPct: startPct - endPct };
}
