import { toBasicsChanges, toBasicsFormValues, validateBirthDate } from './basicsForm';
import { parseCentimetres, parseFeetAndInches, validateHeight } from './heightFieldValue';

const AGE_MESSAGE = 'Fourfold is for ages 18 to 110. Check the year.';
const DATE_MESSAGE = 'That date does not exist. Check the day and month.';
const FEET_FORMAT_MESSAGE = 'Enter your height as whole feet, and inches below 12.';
const FEET_LIMITS_MESSAGE = 'Enter a height from 3 ft 3.4 in to 8 ft 2.4 in.';

test.each([
  ['5', '3', '1968', true],
  ['5 ', '03', '1968', true],
  ['29', '2', '1968', true],
  ['29', '2', '1969', DATE_MESSAGE],
  ['3', '25', '1968', DATE_MESSAGE],
  ['8', '1', '2009', true],
  ['9', '1', '2009', AGE_MESSAGE],
  ['9', '1', '1916', true],
  ['8', '1', '1916', AGE_MESSAGE],
  ['5', '3', '68', 'Enter all four digits of the year, such as 1965.'],
  ['5', '', '1968', 'Enter the day, month and year you were born.'],
])('on 8 January 2027, the birth date %p %p %p validates as %p', (day, month, year, expected) => {
  expect(validateBirthDate({ day, month, year }, '2027-01-08')).toBe(expected);
});

test.each([
  [' 175,5', true],
  ['1.75', 'Enter a height from 100 cm to 250 cm.'],
  ['', 'Enter your height as a number.'],
])('a height of %p cm validates as %p', (text, expected) => {
  expect(validateHeight(parseCentimetres(text), { units: { height: 'cm' } })).toBe(expected);
});

test.each([
  ['6', '', true],
  ['3', '3,4', true],
  ['3', '3.3', FEET_LIMITS_MESSAGE],
  ['8', '2.4', true],
  ['8', '2.5', FEET_LIMITS_MESSAGE],
  ['5.9', '', FEET_FORMAT_MESSAGE],
  ['5', '12', FEET_FORMAT_MESSAGE],
])('a height of %p feet %p inches validates as %p', (feet, inches, expected) => {
  const height = parseFeetAndInches(feet, inches);

  expect(validateHeight(height, { units: { height: 'in' } })).toBe(expected);
});

test('a height typed in centimetres also fills feet and inches', () => {
  expect(parseCentimetres('160')).toEqual({
    heightCm: 160,
    centimetres: '160',
    feet: '5',
    inches: '3',
  });
});

describe('toBasicsChanges', () => {
  const formValues = toBasicsFormValues({
    displayName: 'Ada',
    birthDate: '1968-03-05',
    sex: 'female',
    heightCm: 160,
    units: { height: 'in' },
  });

  test('keeps an unedited height exact, although its display is rounded', () => {
    expect(toBasicsChanges(formValues).heightCm).toBe(160);
  });

  test('removes a blank name', () => {
    expect(toBasicsChanges({ ...formValues, displayName: ' ' }).displayName).toBeNull();
  });
});
