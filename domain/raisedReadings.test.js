import { isRaisedReading } from './raisedReadings.js';

test.each([
  ['hba1c_pct', 5.6, false],
  ['hba1c_pct', 5.7, true],
  ['hba1c_pct', 6.5, true],
  ['glucose_mmol', 5.5, false],
  ['glucose_mmol', 5.6, true],
  ['glucose_mmol', 7, true],
  ['weight_kg', 80, false],
])('isRaisedReading of %s %d is %s', (type, value, expected) => {
  expect(isRaisedReading({ type, value })).toBe(expected);
});

test('an urgent glucose reading does not count as raised', () => {
  expect(isRaisedReading({ type: 'glucose_mmol', value: 13.9 })).toBe(false);
});
