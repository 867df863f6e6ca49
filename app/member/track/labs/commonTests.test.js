import { suggestUnit } from './commonTests';

test.each([
  ['ALT', 'mg/dL', 'U/L'],
  ['Triglycerides', 'mg/dL', 'mg/dL'],
  ['Triglycerides', 'U/L', ''],
  ['Another test', 'g/L', 'g/L'],
])('choosing %s with unit %j suggests %j', (test, currentUnit, expectedUnit) => {
  expect(suggestUnit(test, currentUnit)).toBe(expectedUnit);
});
