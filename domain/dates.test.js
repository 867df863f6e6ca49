import {
  addDays,
  getWeekStartDate,
  isCalendarDate,
  isFutureInstant,
  isInstant,
  isTimeZone,
  toLocalDate,
} from './dates.js';

test.each([
  ['2024-02-29', true],
  ['1900-01-01', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-01-00', false],
  ['2027-13-01', false],
  ['1899-12-31', false],
  ['8 January 2027', false],
])('isCalendarDate("%s") is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test.each([
  ['2027-01-08T09:00:00.000Z', true],
  ['2027-01-08T09:00+05:30', true],
  ['2027-01-08T09:00:00', false],
  ['2027-02-30T09:00:00Z', false],
  ['2027-01-08T23:59:60Z', false],
])('isInstant("%s") is %s', (text, expected) => {
  expect(isInstant(text)).toBe(expected);
});

test.each([
  ['Europe/London', true],
  ['UTC', true],
  ['Mars/Olympus', false],
  ['+01:00', false],
])('isTimeZone("%s") is %s', (name, expected) => {
  expect(isTimeZone(name)).toBe(expected);
});

test.each([
  ['America/New_York', '2026-08-26'],
  ['Pacific/Auckland', '2026-08-27'],
])('02:00 UTC on 27 August is, in %s, %s', (timeZone, expected) => {
  expect(toLocalDate('2026-08-27T02:00:00Z', timeZone)).toBe(expected);
});

test.each([
  ['2027-01-08T09:05:00.000Z', false],
  ['2027-01-08T09:05:00.001Z', true],
])('at 09:00, isFutureInstant("%s") is %s', (instant, expected) => {
  expect(isFutureInstant(instant, new Date('2027-01-08T09:00:00Z'))).toBe(expected);
});

test('addDays crosses a year boundary', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test.each(['2027-01-04', '2027-01-10'])('the week of %s starts on Monday 4 January', (date) => {
  expect(getWeekStartDate(date)).toBe('2027-01-04');
});
