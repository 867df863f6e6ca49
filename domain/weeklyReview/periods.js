import {
  addDays,
  getWeekStartDate,
  HOUR_MS,
  MINUTE_MS,
  toIsoInstant,
  toLocalDate,
} from '../dates.js';
import { TASK_BONUS_WINDOW_MS } from '../lifestyleScore.js';

export const DAYS_PER_WEEK = 7;

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
// Every UTC offset in use is a multiple of 15 minutes.
const UTC_OFFSET_STEP_MS = 15 * MINUTE_MS;

/** Returns the first instant after date in timeZone, in milliseconds since the epoch. */
function findDayEndMs(date, timeZone) {
  let epochMs = Date.parse(addDays(date, 1)) - MAX_UTC_OFFSET_MS;
  while (toLocalDate(epochMs, timeZone) <= date) {
    epochMs += UTC_OFFSET_STEP_MS;
  }
  return epochMs;
}

function buildPeriod(endDate, now, timeZone) {
  const endMs = findDayEndMs(endDate, timeZone);
  return {
    startDate: getWeekStartDate(endDate),
    endDate,
    endsAt: toIsoInstant(endMs),
    tickedAfter: toIsoInstant(Math.min(endMs, now.getTime()) - TASK_BONUS_WINDOW_MS),
  };
}

/**
 * Returns { current, previous }: the week that contains date, from Monday through Sunday or today,
 * and the same weekdays of the week before. A period's scores use the inputs before its `endsAt`,
 * and its task bonus counts the ticks after its `tickedAfter`.
 */
export function getReviewPeriods(date, now, timeZone) {
  const todayDate = toLocalDate(now, timeZone);
  const sundayDate = addDays(getWeekStartDate(date), DAYS_PER_WEEK - 1);
  const endDate = sundayDate < todayDate ? sundayDate : todayDate;
  return {
    current: buildPeriod(endDate, now, timeZone),
    previous: buildPeriod(addDays(endDate, -DAYS_PER_WEEK), now, timeZone),
  };
}
