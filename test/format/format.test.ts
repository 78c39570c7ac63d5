import {
  formatDistance,
  formatElevation,
  formatLiveDistance,
  formatRange,
  formatSpeed,
  joinMeasurement,
} from '../../src/format/measurements';
import { formatDuration, formatShortDuration, formatTimeOfDay } from '../../src/format/time';

test.each([
  ['3.1 mi', formatDistance(5000, 'imperial')],
  ['100 km', formatDistance(99_960, 'metric')],
  ['1,284 km', formatDistance(1_284_000, 'metric')],
  ['2.41 km', formatLiveDistance(2410, 'metric')],
  ['10.0 km', formatLiveDistance(9996, 'metric')],
  ['20.1 mph', formatSpeed(9, 'imperial')],
  ['— km/h', formatSpeed(null, 'metric')],
  ['98 ft', formatElevation(30, 'imperial')],
  ['0 m', formatElevation(-0.2, 'metric')],
])('formats %s', (expected, measurement) => {
  expect(joinMeasurement(measurement)).toBe(expected);
});

test('rounds a range after converting it', () => {
  // Rounding to 10.0 km first would give 6.0 mi.
  expect(formatRange(10_200, 'imperial').value).toBe('6.5');
});

test.each([
  [432, '7:12'],
  [4032, '1:07:12'],
])('formats %d s as the timer %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [45, '45 s'],
  [3590, '1 h 0 min'],
  [166_800, '46 h 20 min'],
  [4_000_000, '1,111 h'],
])('shortens %d s to %s', (durationSec, expected) => {
  expect(formatShortDuration(durationSec)).toBe(expected);
});

test('formats midnight on a 12-hour clock', () => {
  expect(formatTimeOfDay(new Date('2027-06-16T00:05:00Z'), false)).toBe('12:05 AM');
});
