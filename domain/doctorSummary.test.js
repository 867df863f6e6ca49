import { selectLabTests, summarizePoints } from './doctorSummary.js';

describe('selectLabTests', () => {
  test('keeps the two newest results of a test, whatever its letter case', () => {
    const results = [
      { test: 'ALT', value: 31 },
      { test: 'alt', value: 40 },
      { test: 'ALT', value: 52 },
    ];

    expect(selectLabTests(results)).toEqual([
      { latest: { test: 'ALT', value: 31 }, previous: { test: 'alt', value: 40 } },
    ]);
  });

  test('a frequent test does not displace an older one', () => {
    const results = [...Array(50).fill({ test: 'INR' }), { test: 'HbA1c' }];

    expect(selectLabTests(results).map(({ latest }) => latest.test)).toEqual(['INR', 'HbA1c']);
  });

  test('stops at the twelfth most recent test', () => {
    const results = Array.from({ length: 13 }, (_, index) => ({ test: `Test ${index + 1}` }));

    expect(selectLabTests(results).at(-1).latest.test).toBe('Test 12');
  });
});

describe('summarizePoints', () => {
  test('has no mean without points', () => {
    expect(summarizePoints([])).toEqual({ total: 0, mean: null, dayCount: 0 });
  });

  test('counts a recorded zero as a day with data', () => {
    expect(summarizePoints([{ value: 0 }, { value: 30 }])).toEqual({
      total: 30,
      mean: 15,
      dayCount: 2,
    });
  });
});
