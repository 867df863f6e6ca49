import { BIOMETRIC_TYPES } from './biometrics.js';
import { toComparisonKey } from './labs.js';
import { calculateMean, calculateSum } from './numbers.js';

/** The length of each period that the summary covers. Every period ends today. */
export const SUMMARY_DAY_COUNTS = { bloodPressure: 7, exerciseTotal: 7, activity: 28, trends: 365 };

// These two limits keep the printed summary within two pages.
export const MAX_SUMMARY_MEDICATION_COUNT = 36;
const MAX_SUMMARY_LAB_TEST_COUNT = 12;

/** A diastolic reading is shown with its systolic. */
export const SUMMARY_READING_TYPES = BIOMETRIC_TYPES.filter((type) => type !== 'diastolic');
export const SUMMARY_TREND_TYPES = BIOMETRIC_TYPES.filter((type) => type !== 'resting_hr');

/** A reading's source, in words for a clinician. */
export const SOURCE_LABELS = { manual: 'Self-reported', wearable: 'Device', lab: 'Lab result' };

/** Returns the { latest, previous } results of the most recently taken tests. previous may be null. */
export function selectLabTests(newestFirstResults) {
  const testsByKey = new Map();
  for (const result of newestFirstResults) {
    const key = toComparisonKey(result.test);
    if (testsByKey.has(key)) {
      testsByKey.get(key).previous ??= result;
    } else {
      testsByKey.set(key, { latest: result, previous: null });
    }
  }
  return [...testsByKey.values()].slice(0, MAX_SUMMARY_LAB_TEST_COUNT);
}

/** points are the { date, value } of days with data. A day without data does not lower the mean. */
export function summarizePoints(points) {
  const values = points.map(({ value }) => value);
  return { total: calculateSum(values), mean: calculateMean(values), dayCount: values.length };
}
