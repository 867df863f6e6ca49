import { getReviewPeriods } from './periods.js';

const FRIDAY_MORNING = new Date('2027-01-08T09:00:00Z');

test('compares a part week with the same weekdays of the week before', () => {
  expect(getReviewPeriods('2027-01-08', FRIDAY_MORNING, 'UTC')).toMatchObject({
    current: { startDate: '2027-01-04', endDate: '2027-01-08' },
    previous: { startDate: '2026-12-28', endDate: '2027-01-01' },
  });
});

test('compares a finished week with the whole week before', () => {
  expect(getReviewPeriods('2027-01-03', FRIDAY_MORNING, 'UTC')).toMatchObject({
    current: { startDate: '2026-12-28', endDate: '2027-01-03' },
    previous: { startDate: '2026-12-21', endDate: '2026-12-27' },
  });
});

test('reviews this week for a future date', () => {
  expect(getReviewPeriods('2027-02-01', FRIDAY_MORNING, 'UTC').current).toMatchObject({
    startDate: '2027-01-04',
    endDate: '2027-01-08',
  });
});

test("ends the week on the member's today", () => {
  const { current } = getReviewPeriods('2027-01-04', FRIDAY_MORNING, 'Pacific/Honolulu');

  expect(current.endDate).toBe('2027-01-07');
});

test.each([
  ['UTC', '2026-11-02T00:00:00.000Z'],
  ['Pacific/Kiritimati', '2026-11-01T10:00:00.000Z'],
  ['Asia/Kathmandu', '2026-11-01T18:15:00.000Z'],
  // Daylight saving time ends on this Sunday.
  ['America/New_York', '2026-11-02T05:00:00.000Z'],
])('a week ends at local midnight in %s', (timeZone, expectedInstant) => {
  const { current } = getReviewPeriods('2026-11-01', FRIDAY_MORNING, timeZone);

  expect(current.endsAt).toBe(expectedInstant);
});

test("this week's task bonus counts back from now, as the current score does", () => {
  const { current } = getReviewPeriods('2027-01-08', FRIDAY_MORNING, 'UTC');

  expect(current.tickedAfter).toBe('2027-01-01T09:00:00.000Z');
});
