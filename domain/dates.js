// A "date" is a calendar date as YYYY-MM-DD. An "instant" is a Date or an ISO 8601 string.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MIN_DATE = '1900-01-01';
const MAX_DATE = '2999-12-31';
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const INSTANT_PATTERN =
  /^(\d{4}-\d\d-\d\d)T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

// Memoized because constructing an Intl.DateTimeFormat costs more than a database round trip.
const dateFormatsByTimeZone = new Map();

function getDateFormat(timeZone) {
  // Intl ignores letter case, so a lower-case key bounds the map by the number of time zones.
  const key = timeZone.toLowerCase();
  if (!dateFormatsByTimeZone.has(key)) {
    // The Swedish short date format is YYYY-MM-DD.
    dateFormatsByTimeZone.set(key, new Intl.DateTimeFormat('sv-SE', { timeZone }));
  }
  return dateFormatsByTimeZone.get(key);
}

function toUtcDate(epochMs) {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function isCalendarDate(text) {
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || text < MIN_DATE || text > MAX_DATE) {
    return false;
  }
  // An impossible day parses as NaN or as a day of the next month.
  return new Date(text).getUTCDate() === Number(text.slice(-2));
}

export function isInstant(text) {
  const match = INSTANT_PATTERN.exec(text);
  return match !== null && isCalendarDate(match[1]);
}

export function isFutureInstant(instant, now) {
  return new Date(instant) - now > MAX_CLOCK_SKEW_MS;
}

export function isFutureDate(date, now, timeZone) {
  return date > toLocalDate(now.getTime() + MAX_CLOCK_SKEW_MS, timeZone);
}

export function isTimeZone(name) {
  if (!/^[a-z][\w/+-]*$/i.test(name)) {
    return false;
  }
  try {
    getDateFormat(name);
    return true;
  } catch {
    return false;
  }
}

/** Returns instant in the stored form: UTC with milliseconds, which sorts as text. */
export function toIsoInstant(instant) {
  return new Date(instant).toISOString();
}

export function addMilliseconds(instant, durationMs) {
  return toIsoInstant(new Date(instant).getTime() + durationMs);
}

export function toLocalDate(instant, timeZone) {
  return getDateFormat(timeZone).format(new Date(instant));
}

export function addDays(date, dayCount) {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the Monday of the week that contains date. */
export function getWeekStartDate(date) {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}
