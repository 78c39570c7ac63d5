import { createModeUsageTracker } from '../../src/range/modeUsageTracker';

function buildSample(distanceM, batteryPct, mode = 'Eco') {
  return { distanceM, batteryPct, mode };
}

function trackUsage(...samples) {
  const tracker = createModeUsageTracker();
  samples.forEach(tracker.addSample);
  return tracker.getUsage();
}

const START = [buildSample(0, 90), buildSample(10, 90)];

test('assigns each interval to the mode that it was ridden in', () => {
  expect(trackUsage(...START, buildSample(1000, 85, 'Pro'), buildSample(3000, 73, 'Pro'))).toEqual([
    { mode: 'Eco', distanceM: 1000, batteryUsedPct: 5 },
    { mode: 'Pro', distanceM: 2000, batteryUsedPct: 12 },
  ]);
});

test('assigns the first interval to a mode chosen before setting off', () => {
  const [usage] = trackUsage(
    buildSample(0, 90),
    buildSample(0, 90, 'Pro'),
    buildSample(10, 90, 'Pro'),
  );

  expect(usage.mode).toBe('Pro');
});

test('cancels a sag with its recovery', () => {
  const [usage] = trackUsage(...START, buildSample(500, 82), buildSample(1000, 86));

  expect(usage.batteryUsedPct).toBe(4);
});

test('measures from the recovered level when the first sample was under load', () => {
  const [usage] = trackUsage(...START, buildSample(20, 96), buildSample(1000, 86));

  expect(usage.batteryUsedPct).toBe(10);
});

test('leaves out an interruption', () => {
  const afterInterruption = [buildSample(4000, 60), buildSample(4010, 60), buildSample(5000, 55)];

  expect(trackUsage(...START, buildSample(1000, 85), null, ...afterInterruption)).toEqual([
    { mode: 'Eco', distanceM: 2000, batteryUsedPct: 10 },
  ]);
});

test('leaves out a signal gap that began before the first sample', () => {
  const signalGap = [buildSample(0, 90), buildSample(0, 88), buildSample(2000, 88)];

  expect(trackUsage(...signalGap, buildSample(3000, 83))).toEqual([
    { mode: 'Eco', distanceM: 1000, batteryUsedPct: 5 },
  ]);
});
