import { getBatteryUse } from '../../src/rides/detail/batteryUse';

test('is the drop in battery level', () => {
  expect(getBatteryUse({ startBatteryPct: 93, endBatteryPct: 74 }).usedPct).toBe(19);
});

test('is unknown without an end level', () => {
  expect(getBatteryUse({ startBatteryPct: 93, endBatteryPct: null })).toBeNull();
});

test('is unknown when the level rose during the ride', () => {
  expect(getBatteryUse({ startBatteryPct: 20, endBatteryPct: 85 })).toBeNull();
});
