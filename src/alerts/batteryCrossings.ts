export interface BatteryReading {
  batteryPct: number;
  isCharging: boolean;
}

/** Returns true for the one reading that crosses a level. The first reading never does. */
type CrossingDetector = (reading: BatteryReading) => boolean;

/** More than a pack recovers when the load comes off. */
const LOW_BATTERY_HYSTERESIS_PCT = 10;
const CHARGED_HYSTERESIS_PCT = 5;

export function createLowBatteryDetector(levelPct: number): CrossingDetector {
  let isArmed: boolean | undefined;
  return ({ batteryPct, isCharging }) => {
    isArmed ??= batteryPct > levelPct;
    if (batteryPct > levelPct + (isCharging ? 0 : LOW_BATTERY_HYSTERESIS_PCT)) isArmed = true;
    const hasCrossed = isArmed && !isCharging && batteryPct <= levelPct;
    if (hasCrossed) isArmed = false;
    return hasCrossed;
  };
}

export function createChargedDetector(levelPct: number): CrossingDetector {
  let isArmed: boolean | undefined;
  let wasCharging = false;
  return ({ batteryPct, isCharging }) => {
    isArmed ??= batteryPct < levelPct;
    if (batteryPct <= levelPct - CHARGED_HYSTERESIS_PCT) isArmed = true;
    // A full pack can report the end of charging just before its last percent.
    const hasCrossed = isArmed && (isCharging || wasCharging) && batteryPct >= levelPct;
    if (batteryPct >= levelPct) isArmed = false;
    wasCharging = isCharging;
    return hasCrossed;
  };
}
