import moment from 'moment';

// moment reads YYYY-MM-DD as local midnight, so formatting a calendar date never shifts it.

/** Returns the calendar date of instant on the phone. */
export function toDeviceDate(instant) {
  return moment(instant).format('YYYY-MM-DD');
}

/** "8 Jan", with the year when it differs from todayDate's. */
export function formatShortDate(date, todayDate) {
  return moment(date).format(moment(date).isSame(todayDate, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "Today", "Yesterday" or "Fri 1 Jan". */
export function formatDay(date, todayDate) {
  const daysAgo = moment(todayDate).diff(date, 'days');
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return `${moment(date).format('ddd')} ${formatShortDate(date, todayDate)}`;
}

/** "7:12 am". */
export function formatTime(instant) {
  return moment(instant).format('h:mm a');
}

/** "Today, 7:12 am". An entry passes its stored localDate, which travel does not change. */
export function formatDayAndTime(instant, todayDate, localDate = toDeviceDate(instant)) {
  return `${formatDay(localDate, todayDate)}, ${formatTime(instant)}`;
}
