import { selectStorableDays } from './wearableDays.js';

test('leaves out a field that is 0 on every day', () => {
  const days = [{ date: '2027-01-08', exerciseMinutes: 0, steps: 900 }];

  expect(selectStorableDays(days)).toEqual([{ date: '2027-01-08', steps: 900 }]);
});

test('keeps a 0 in a field that has data on another day', () => {
  const days = [
    { date: '2027-01-07', exerciseMinutes: 30, steps: 5000 },
    { date: '2027-01-08', exerciseMinutes: 0, steps: 900 },
  ];

  expect(selectStorableDays(days)[1].exerciseMinutes).toBe(0);
});

test('leaves out days without data', () => {
  const days = [
    { date: '2027-01-06' },
    { date: '2027-01-07', steps: 0 },
    { date: '2027-01-08', steps: 900 },
  ];

  expect(selectStorableDays(days)).toEqual([{ date: '2027-01-08', steps: 900 }]);
});

test('keeps the minutes of a day whose steps exceed the limit', () => {
  const days = [{ date: '2027-01-08', exerciseMinutes: 30, steps: 200001 }];

  expect(selectStorableDays(days)).toEqual([{ date: '2027-01-08', exerciseMinutes: 30 }]);
});
