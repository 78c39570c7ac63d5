import type { Ride } from '../ride';

/** Returns null without both readings, or when the level rose through charging or a pack swap. */
export function getBatteryUsedPct(
  ride: Pick<Ride, 'startBatteryPct' | 'endBatteryPct'>,
): number | null {
  if (ride.startBatteryPct === null || ride.endBatteryPct === null) return null;
  const usedPct = ride.startBatteryPct - ride.endBatteryPct;
  return usedPct >= 0 ? usedPct : null;
}
