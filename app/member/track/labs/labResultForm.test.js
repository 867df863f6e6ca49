import { buildDefaultValues, validateLabValue } from './labResultForm';

test.each(['5,4', ' 0,005 ', '250 000', '4,500,000', '10000000'])(
  'accepts the value %j',
  (text) => {
    expect(validateLabValue(text)).toBe(true);
  },
);

test.each([
  ['1,025', 'The comma can be read two ways. Enter 1025 or 1.025.'],
  ['<5', 'Enter a number, without signs or letters.'],
  ['10000001', 'Enter a value up to 10,000,000.'],
])('refuses the value %j with its cause', (text, expectedMessage) => {
  expect(validateLabValue(text)).toBe(expectedMessage);
});

test('a stored result is corrected in its own unit, not the preferred one', () => {
  const storedResult = { test: 'HbA1c', value: 42, unit: 'mmol/mol' };

  expect(buildDefaultValues({ storedResult, units: { hba1c: '%' } })).toMatchObject({
    value: '42',
    units: { hba1c: 'mmol/mol' },
  });
});
