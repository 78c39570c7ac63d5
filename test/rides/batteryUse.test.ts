import { getBatteryUsedPct } from '../../src/rides/detail/batteryUse';

test('is the drop in battery level', () => {
  expect(getBatteryUsedPct({ startBatteryPct: 93, endBatteryPct: 74 })).toBe(19);
});

test('is unknown without an end level', () => {
  expect(getBatteryUsedPct({ startBatteryPct: 93, endBatteryPct: null })).toBeNull();
});

test('is unknown when the level rose during the ride', () => {
  expect(getBatteryUsedPct({ startBatteryPct: 20, endBatteryPct: 85 })).toBeNull();
});
