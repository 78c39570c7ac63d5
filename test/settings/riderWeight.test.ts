import { parseWeightKg, validateWeight } from '../../src/settings/riderWeight';

test.each([
  ['20', 'metric'],
  ['250', 'metric'],
  ['44', 'imperial'],
  ['551', 'imperial'],
])('accepts the limit %s in %s units', (text, units) => {
  expect(validateWeight(text, units)).toBeNull();
});

test.each(['', '19', '251', '72,5', '-80', '1e2', 'abc'])(
  'rejects "%s" and states the range',
  (text) => {
    expect(validateWeight(text, 'metric')).toBe('Enter a whole number from 20 to 250 kg.');
  },
);

test('converts pounds to kilograms', () => {
  expect(parseWeightKg('180', 'imperial')).toBeCloseTo(81.65);
});
