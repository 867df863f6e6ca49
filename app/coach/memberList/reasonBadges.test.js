import { listReasonBadges } from './reasonBadges';

const NOW = new Date('2027-01-08T09:00:00Z');

function listLabels(member) {
  return listReasonBadges(member, NOW).map((badge) => badge.label);
}

test("an alert gives its latest reading in the member's unit", () => {
  const readings = [{ type: 'glucose_mmol', value: 3, measuredAt: '2027-01-08T07:00:00Z' }];
  const member = { reasons: ['alerts'], openAlerts: [{ readings }], units: { glucose: 'mg/dL' } };

  expect(listLabels(member)).toEqual(['Glucose 54 mg/dL, 2 hours ago']);
});

test.each([
  ['2027-01-08T07:30:00Z', '2 unread messages, since 7:30 am'],
  ['2027-01-07T23:00:00Z', '2 unread messages, since yesterday'],
  ['2027-01-06T23:00:00Z', '2 unread messages, since 6 Jan'],
])('messages unread since %s read "%s"', (unreadSince, expectedLabel) => {
  const member = { reasons: ['unread'], unreadMessageCount: 2, unreadSince };

  expect(listLabels(member)).toEqual([expectedLabel]);
});

test('each of several reasons has its own badge', () => {
  const member = {
    reasons: ['labs', 'inactive'],
    unreviewedLabCount: 1,
    inactiveSince: '2026-12-23T08:00:00Z',
  };

  expect(listLabels(member)).toEqual(['1 lab report to review', 'Nothing logged for 16 days']);
});
