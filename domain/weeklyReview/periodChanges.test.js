import { getReportableChange } from './periodChanges.js';

test.each([
  ['checkInCount', -1, '2027-01-08', null],
  ['mealDayCount', -1, '2027-01-08', null],
  ['checkInCount', -2, '2027-01-08', -2],
  ['checkInCount', -1, '2027-01-03', -1],
  ['sleep', -1, '2027-01-08', -1],
])('on 2027-01-08, a %s change of %i up to %s is %s', (metric, change, endDate, expected) => {
  const review = { changes: { [metric]: change }, current: { endDate } };

  expect(getReportableChange(review, metric, '2027-01-08')).toBe(expected);
});
