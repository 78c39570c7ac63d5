import { readFileSync } from 'node:fs';

import { buildLockScreenContent } from '../../src/live-activity/lockScreenContent';

const moduleSource = readFileSync('modules/ride-native/ios/RideActivityAttributes.swift', 'utf8');
const widgetSource = readFileSync('targets/widget/RideActivityAttributes.swift', 'utf8');

test('the module and the widget declare identical attributes', () => {
  expect(widgetSource).toBe(moduleSource);
});

test('the Swift content state has the keys that TypeScript sends', () => {
  const content = buildLockScreenContent(
    {
      recorder: { phase: 'idle', ride: null, distanceM: 0, isMonitoring: true },
      location: { signal: 'good', speedMps: 0 },
      board: { connection: 'disconnected', batteryPct: null, mode: null },
      units: 'metric',
    },
    0,
  );
  const storedProperties = [...moduleSource.matchAll(/^ +var (\w+): [\w?]+$/gm)];

  expect(storedProperties.map(([, name]) => name)).toEqual(Object.keys(content));
});
