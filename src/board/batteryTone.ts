export const LOW_BATTERY_PCT = 20;
export const CRITICAL_BATTERY_PCT = 10;

export function getBatteryTone(batteryPct: number): 'success' | 'warning' | 'danger' {
  if (batteryPct <= CRITICAL_BATTERY_PCT) return 'danger';
  return batteryPct <= LOW_BATTERY_PCT ? 'warning' : 'success';
}
