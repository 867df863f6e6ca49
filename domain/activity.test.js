import { sumActivityTotals } from './activity.js';

test.each([
  [[{ exerciseMinutes: 20 }, { exerciseMinutes: 15 }], { exerciseMinutes: 35 }],
  [[{ exerciseMinutes: 20, steps: null }, { steps: 900 }], { exerciseMinutes: 20, steps: 900 }],
  [[null, { exerciseMinutes: 0, steps: null }], { exerciseMinutes: 0 }],
])('sumActivityTotals(%j) returns %j', (entries, expectedTotals) => {
  expect(sumActivityTotals(entries)).toEqual(expectedTotals);
});
