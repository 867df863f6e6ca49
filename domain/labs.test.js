import { formatLabValue, getLabReadingInstant } from './labs.js';

const NOW = new Date('2027-01-08T09:00:00.000Z');

test.each([
  ['2026-08-26', 'America/New_York', '2026-08-26T16:00:00.000Z'],
  ['2026-08-26', 'Asia/Kathmandu', '2026-08-26T06:15:00.000Z'],
  ['2026-08-26', 'Pacific/Kiritimati', '2026-08-25T22:00:00.000Z'],
  ['2026-03-29', 'Europe/London', '2026-03-29T11:00:00.000Z'],
  ['2011-04-02', 'Pacific/Apia', '2011-04-02T23:00:00.000Z'],
])('a result of %s in %s is measured at local noon', (takenAt, timeZone, expectedInstant) => {
  expect(getLabReadingInstant(takenAt, timeZone, NOW)).toBe(expectedInstant);
});

test("today's result is measured now when noon has not come", () => {
  expect(getLabReadingInstant('2027-01-08', 'UTC', NOW)).toBe('2027-01-08T09:00:00.000Z');
});

test.each([
  [{ test: 'HbA1c', value: 6.1, unit: '%' }, {}, '6.1%'],
  [{ test: 'HbA1c', value: 6.5, unit: '%' }, { hba1c: 'mmol/mol' }, '48 mmol/mol'],
  [{ test: 'LDL cholesterol', value: 116, unit: 'mg/dL' }, {}, '3 mmol/L'],
  [{ test: 'Glucose', value: 5.55, unit: 'mmol/L' }, {}, '5.55 mmol/L'],
  [{ test: 'HDL cholesterol', value: 1.2, unit: 'mmol/L' }, { ldl: 'mg/dL' }, '1.2 mmol/L'],
  [{ test: 'INR', value: 1.125, unit: null }, {}, '1.125'],
])('formats %j for units %j as %s', (labResult, units, expectedText) => {
  expect(formatLabValue(labResult, units)).toBe(expectedText);
});
