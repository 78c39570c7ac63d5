import type { BatteryType, BoardModel, RideMode } from '../db/enums';

const BASE_RANGE_M: Record<BatteryType, number> = {
  Standard: 11_000,
  Extended: 22_000,
  Plus: 22_000,
};

const MINI_FACTOR = 0.6;

export const MODE_FACTORS: Record<RideMode, number> = {
  Beginner: 1.15,
  Eco: 1.1,
  Expert: 1,
  Pro: 0.9,
  Hyper: 0.8,
};

export function getRatedBaseRangeM(batteryType: BatteryType, model: BoardModel | null): number {
  const isMini = model === 'MiniS' || model === 'MiniX';
  return BASE_RANGE_M[batteryType] * (isMini ? MINI_FACTOR : 1);
}

export function getRangeM(baseRangeM: number, batteryPct: number, mode: RideMode): number {
  return (batteryPct / 100) * baseRangeM * MODE_FACTORS[mode];
}

/** Returns null unless the estimate, the battery level and the mode are all known. */
export function getRemainingRangeM(
  estimate: { baseRangeM: number } | null,
  { batteryPct, mode }: { batteryPct: number | null; mode: RideMode | null },
): number | null {
  if (!estimate || batteryPct === null || mode === null) return null;
  return getRangeM(estimate.baseRangeM, batteryPct, mode);
}
