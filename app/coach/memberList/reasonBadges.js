import moment from 'moment';

import { BIOMETRIC_DEFINITIONS, formatReading } from '../../../domain/biometrics';
import { formatShortDate, formatTime } from '../../../src/utils/dateFormat';
import { formatCount } from '../../../src/utils/textFormat';

const STYLES_BY_REASON = {
  alerts: { icon: 'alert-circle', tone: 'danger' },
  unread: { icon: 'chatbubble', tone: 'accent' },
  labs: { icon: 'flask', tone: 'primary' },
  inactive: { icon: 'time', tone: 'warning' },
};

function formatStartTime(instant, now) {
  if (moment(instant).isSame(now, 'day')) return formatTime(instant);
  if (moment(instant).add(1, 'day').isSame(now, 'day')) return 'yesterday';
  return formatShortDate(instant, now);
}

function describeAlert({ readings: [latestReading] }, units, now) {
  const age = moment(latestReading.measuredAt).from(now, true);
  const { label } = BIOMETRIC_DEFINITIONS[latestReading.type];
  return `${label} ${formatReading(latestReading, units)}, ${age} ago`;
}

function listLabels(reason, member, now) {
  if (reason === 'alerts') {
    return member.openAlerts.map((alert) => describeAlert(alert, member.units, now));
  }
  if (reason === 'unread') {
    const countText = formatCount(member.unreadMessageCount, 'unread message');
    return [`${countText}, since ${formatStartTime(member.unreadSince, now)}`];
  }
  if (reason === 'labs') {
    return [`${formatCount(member.unreviewedLabCount, 'lab report')} to review`];
  }
  return [`Nothing logged for ${moment(now).diff(member.inactiveSince, 'days')} days`];
}

/** Returns the props of a Badge for each reason why member, an item of the list, needs the coach. */
export function listReasonBadges(member, now) {
  return member.reasons.flatMap((reason) =>
    listLabels(reason, member, now).map((label) => ({ label, ...STYLES_BY_REASON[reason] })),
  );
}
