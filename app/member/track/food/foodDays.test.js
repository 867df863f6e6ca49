import { groupEntriesByDay } from './foodDays';

const TODAY_DATE = '2027-01-08';

test('gives no days without entries', () => {
  expect(groupEntriesByDay([], TODAY_DATE)).toEqual([]);
});

test("takes a partly loaded day's total from dayKcal", () => {
  const entries = [{ localDate: '2027-01-08', kcal: 400, dayKcal: 1800 }];

  expect(groupEntriesByDay(entries, TODAY_DATE)).toEqual([
    { date: '2027-01-08', kcal: 1800, entries },
  ]);
});

test('starts with 0 kcal today when the newest entry is from yesterday', () => {
  const entries = [{ localDate: '2027-01-07', dayKcal: 600 }];

  expect(groupEntriesByDay(entries, TODAY_DATE)).toMatchObject([
    { date: '2027-01-08', kcal: 0 },
    { date: '2027-01-07', kcal: 600 },
  ]);
});

test('lists each day once when travel interleaves their entries', () => {
  const entries = [
    { id: 'third', localDate: '2027-01-07' },
    { id: 'second', localDate: '2027-01-08' },
    { id: 'first', localDate: '2027-01-07' },
  ];

  expect(groupEntriesByDay(entries, TODAY_DATE)).toMatchObject([
    { date: '2027-01-08', entries: [{ id: 'second' }] },
    { date: '2027-01-07', entries: [{ id: 'third' }, { id: 'first' }] },
  ]);
});
