import { getComparisonValue } from './biometrics.js';
import { RAISED_THRESHOLDS } from './thresholds.js';
import { findUrgentAdvice } from './urgentReadings.js';

/** True for HbA1c or glucose in the prediabetes or diabetes range, unless the reading is urgent. */
export function isRaisedReading(reading) {
  const threshold = RAISED_THRESHOLDS[reading.type];
  if (threshold === undefined || findUrgentAdvice(reading)) {
    return false;
  }
  return getComparisonValue(reading) >= threshold;
}
