import { ACTIVITY_FIELDS, isValidActivityValue } from './activity.js';

function pickValidTotals(day, fields) {
  const validFields = fields.filter((field) => isValidActivityValue(field, day[field]));
  return Object.fromEntries(validFields.map((field) => [field, day[field]]));
}

/**
 * Returns the days of a HealthSource that are worth storing, without their invalid totals. Health
 * Connect reports missing data as 0, so a field that is 0 on every day, and a day whose fields are
 * all 0, are left out and overwrite nothing.
 */
export function selectStorableDays(days) {
  const fieldsWithData = ACTIVITY_FIELDS.filter((field) => days.some((day) => day[field] > 0));
  return days
    .map((day) => ({ date: day.date, ...pickValidTotals(day, fieldsWithData) }))
    .filter((day) => fieldsWithData.some((field) => day[field] > 0));
}
