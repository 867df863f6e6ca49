import { formatHeight, fromFeetAndInches, isAllowedHeight } from './height.js';

test.each([
  [99.9, false],
  [100, true],
  [250, true],
  [250.1, false],
])('isAllowedHeight(%d) is %s', (heightCm, isAllowed) => {
  expect(isAllowedHeight(heightCm)).toBe(isAllowed);
});

test('5 feet 9 inches is 175.26 cm', () => {
  expect(fromFeetAndInches(5, 9)).toBeCloseTo(175.26, 6);
});

test.each([
  [175.26, {}, '175.3 cm'],
  [175.26, { height: 'in' }, '5 ft 9 in'],
  [175, { height: 'in' }, '5 ft 8.9 in'],
  [182.8, { height: 'in' }, '6 ft 0 in'],
])('formats %d cm with units %j as %s', (heightCm, units, expectedText) => {
  expect(formatHeight(heightCm, units)).toBe(expectedText);
});
