import { buildDefaultValues, parsePrivateDish, validateFigure } from './privateDishForm';

test.each([
  ['1,200', 1200],
  ['12,5', 12.5],
  [' 141.1 ', 141.1],
  ['0.125', 0.125],
  ['', null],
])('parses the figure %j as %j', (text, expectedValue) => {
  const formValues = { ...buildDefaultValues('Stew'), sodiumMilligrams: text };

  expect(parsePrivateDish(formValues).sodiumMilligrams).toBe(expectedValue);
});

test.each([
  ['kcalPerServing', '0', true],
  ['kcalPerServing', '5,000', true],
  ['kcalPerServing', '5001', 'Enter a number from 0 to 5,000.'],
  ['kcalPerServing', '', 'Enter a number from 0 to 5,000.'],
  ['proteinGrams', '', true],
  ['proteinGrams', 'lots', 'Enter a number from 0 to 500.'],
])('validating %s %j gives %j', (figureName, text, expectedResult) => {
  expect(validateFigure(figureName, text)).toBe(expectedResult);
});
