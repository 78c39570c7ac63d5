export interface BatteryReading {
  batteryPct: number;
  isCharging: boolean;
}

/** Null before the first reading of a pack, which arms a level and never crosses it. */
export type ArmedState = boolean | null;

interface Crossing {
  hasCrossed: boolean;
  isArmed: boolean;
}

/** More than a pack recovers when the load comes off. */
const LOW_BATTERY_HYSTERESIS_PCT = 10;
const CHARGED_HYSTERESIS_PCT = 5;

export function detectLowBattery(
  levelPct: number,
  wasArmed: ArmedState,
  { batteryPct, isCharging }: BatteryReading,
): Crossing {
  if (batteryPct <= levelPct)
    return { hasCrossed: wasArmed === true && !isCharging, isArmed: false };
  const hasRecovered = isCharging || batteryPct > levelPct + LOW_BATTERY_HYSTERESIS_PCT;
  return { hasCrossed: false, isArmed: wasArmed !== false || hasRecovered };
}

export function detectCharged(
  levelPct: number,
  wasArmed: ArmedState,
  { batteryPct, isCharging }: BatteryReading,
): Crossing {
  if (batteryPct >= levelPct)
    return { hasCrossed: wasArmed === true && isCharging, isArmed: false };
  const hasDrained = batteryPct <= levelPct - CHARGED_HYSTERESIS_PCT;
  return { hasCrossed: false, isArmed: wasArmed !== false || hasDrained };
}
