import { calculateMean, ceilTo, floorTo, parseDecimal, parseInteger, roundTo } from './numbers.js';

test.each([
  ['5,7', 5.7],
  ['5.7', 5.7],
  [' 80 ', 80],
  ['80.', 80],
  [',5', 0.5],
])('parseDecimal reads "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', 'abc', '-5', '1e3', '5,7,1', '1,234.5', '8 0'])(
  'parseDecimal rejects "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test.each([
  ['8000', 8000],
  ['8,000', 8000],
  ['8.000', 8000],
  [' 12 500 ', 12500],
])('parseInteger reads "%s" as %d', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

test.each(['', '8.5', '80,00', '-1', 'ten'])('parseInteger rejects "%s"', (text) => {
  expect(parseInteger(text)).toBeNull();
});

test('roundTo rounds a half up despite binary error', () => {
  expect(roundTo(1.005, 2)).toBe(1.01);
});

test('floorTo ignores binary error below a boundary', () => {
  expect(floorTo(6.1 - 5.9, 1)).toBe(0.2);
});

test('ceilTo ignores binary error above a boundary', () => {
  expect(ceilTo(0.1 + 0.2, 1)).toBe(0.3);
});

test('calculateMean of no values is null', () => {
  expect(calculateMean([])).toBeNull();
});
