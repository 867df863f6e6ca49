import fc from 'fast-check';

import {
  formatStoredValue,
  getUnit,
  toDisplayLimits,
  toDisplayValue,
  toStoredValue,
  UNITS_BY_MEASURE,
} from './units.js';

test('a value typed in any unit is shown again unchanged', () => {
  const units = Object.values(UNITS_BY_MEASURE).flat();

  fc.assert(
    fc.property(fc.constantFrom(...units), fc.integer({ min: 1, max: 7000 }), (unit, digits) => {
      const typedValue = digits / 10 ** unit.decimalCount;
      expect(toDisplayValue(toStoredValue(typedValue, unit), unit)).toBe(typedValue);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['weight', 'lb', 80, '176.4 lb'],
  ['glucose', 'mg/dL', 5.5, '99 mg/dL'],
  ['hba1c', 'mmol/mol', 6.5, '48 mmol/mol'],
  ['hba1c', '%', 5.7, '5.7%'],
  ['ldl', 'mg/dL', 3, '116 mg/dL'],
])('%s in %s shows stored %d as "%s"', (measure, symbol, storedValue, expected) => {
  expect(formatStoredValue(storedValue, getUnit(measure, { [measure]: symbol }))).toBe(expected);
});

test('converted limits round inward', () => {
  expect(toDisplayLimits({ min: 30, max: 300 }, getUnit('weight', { weight: 'lb' }))).toEqual({
    min: 66.2,
    max: 661.3,
  });
});
