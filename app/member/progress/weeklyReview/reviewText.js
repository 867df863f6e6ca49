import moment from 'moment';

import { calculateSum } from '../../../../domain/numbers';
import { WEEKLY_EXERCISE_TARGET_MINUTES } from '../../../../domain/thresholds';
import { formatShortDate } from '../../../../src/utils/dateFormat';
import { formatCount, formatNumber } from '../../../../src/utils/textFormat';

// The first parameter of each describe function is a review's `current` or `previous` period.

const MISSING_TEXT = 'Nothing recorded';

/** "Mon 4 Jan to Fri 8 Jan". */
export function formatPeriod({ startDate, endDate }, todayDate) {
  const formatDate = (date) => `${moment(date).format('ddd')} ${formatShortDate(date, todayDate)}`;
  return startDate === endDate
    ? formatDate(startDate)
    : `${formatDate(startDate)} to ${formatDate(endDate)}`;
}

/** "Up 2 days" or "Down 1 day". */
export function formatCountChange(change, noun) {
  return `${change > 0 ? 'Up' : 'Down'} ${formatCount(Math.abs(change), noun)}`;
}

export function describeExercise({ dailyValues: { exerciseMinutes } }) {
  if (exerciseMinutes.length === 0) {
    return MISSING_TEXT;
  }
  const totalText = formatNumber(calculateSum(exerciseMinutes));
  return `${totalText} of ${WEEKLY_EXERCISE_TARGET_MINUTES} min, over ${formatCount(exerciseMinutes.length, 'day')}`;
}

function formatDayCount(count, dayCount) {
  return count === 0 ? MISSING_TEXT : `${count} of ${formatCount(dayCount, 'day')}`;
}

export function describeMealDays({ mealDayCount, dayCount }) {
  return formatDayCount(mealDayCount, dayCount);
}

export function describeCheckInDays({ checkInCount, dayCount }) {
  return formatDayCount(checkInCount, dayCount);
}

export function describeTasks({ taskCount }) {
  return taskCount === 0 ? MISSING_TEXT : `${taskCount} done`;
}

/** "Good on 3 days, poor on 1". */
export function describeAnswerCounts({ dailyValues }, question) {
  const answers = dailyValues[question.id];
  if (answers.length === 0) {
    return MISSING_TEXT;
  }
  const [first, ...others] = question.options
    .map(({ value, label }) => ({
      label,
      dayCount: answers.filter((answer) => answer === value).length,
    }))
    .filter(({ dayCount }) => dayCount > 0)
    .reverse();
  return [
    `${first.label} on ${formatCount(first.dayCount, 'day')}`,
    ...others.map(({ label, dayCount }) => `${label.toLowerCase()} on ${dayCount}`),
  ].join(', ');
}
