import { calculateSum } from './numbers.js';

export const ACTIVITY_SOURCES = ['health_connect', 'healthkit', 'manual'];
export const ACTIVITY_LIMITS = {
  exerciseMinutes: { min: 0, max: 1_440 },
  steps: { min: 0, max: 200_000 },
};
export const ACTIVITY_FIELDS = Object.keys(ACTIVITY_LIMITS);
export const MAX_DAYS_PER_REQUEST = 366;

export function isValidActivityValue(field, value) {
  const { min, max } = ACTIVITY_LIMITS[field];
  return Number.isInteger(value) && value >= min && value <= max;
}

function findHighestValue(records, field) {
  const values = records.map((record) => record[field]).filter((value) => value !== null);
  return values.length === 0 ? null : Math.max(...values);
}

/**
 * Merges the sources' records into one day per date, in the order of records. A day is its first
 * record with the highest value of each of ACTIVITY_FIELDS, and with all of that date's `records`.
 */
export function mergeActivityRecords(records) {
  const dates = [...new Set(records.map((record) => record.date))];
  return dates.map((date) => {
    const dateRecords = records.filter((record) => record.date === date);
    return {
      ...dateRecords[0],
      exerciseMinutes: findHighestValue(dateRecords, 'exerciseMinutes'),
      steps: findHighestValue(dateRecords, 'steps'),
      records: dateRecords,
    };
  });
}

/** day is a result of mergeActivityRecords, or null for a date without records. */
export function findManualRecord(day) {
  return day?.records.find((record) => record.source === 'manual') ?? null;
}

export function listSyncedRecords(day) {
  return day?.records.filter((record) => record.source !== 'manual') ?? [];
}

/** Sums each of ACTIVITY_FIELDS over entries, and omits a field for which no entry has a value. */
export function sumActivityTotals(entries) {
  const totals = {};
  for (const field of ACTIVITY_FIELDS) {
    const values = entries.map((entry) => entry?.[field]).filter(Number.isInteger);
    if (values.length > 0) {
      totals[field] = calculateSum(values);
    }
  }
  return totals;
}
