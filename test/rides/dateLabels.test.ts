import {
  formatListedDay,
  formatMonthHeading,
  formatReviewDay,
} from '../../src/rides/history/dateLabels';

const TODAY = '2027-06-16';

test.each([
  ['2027-06-16T00:00:00Z', 'Today'],
  ['2027-06-15T23:59:59Z', 'Yesterday'],
  ['2027-06-14T23:59:59Z', 'Mon 14'],
  ['2027-06-17T01:00:00Z', 'Thu 17'],
])('lists a ride at local time %s as "%s"', (localTime, expected) => {
  expect(formatListedDay(new Date(localTime), TODAY)).toBe(expected);
});

test('names the month of a ride to review', () => {
  expect(formatReviewDay(new Date('2027-05-03T08:00:00Z'), TODAY)).toBe('3 May');
});

test.each([
  ['2027-01-01', 'January'],
  ['2026-12-01', 'December 2026'],
])('heads the month of %s with "%s"', (monthStart, expected) => {
  expect(formatMonthHeading(new Date(monthStart), TODAY)).toBe(expected);
});
