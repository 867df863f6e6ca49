import { getComparisonValue } from './biometrics.js';
import { DAY_MS } from './dates.js';
import { URGENT_THRESHOLDS } from './thresholds.js';

const MAX_ALERT_READING_AGE_MS = DAY_MS;

export const URGENT_ADVICE = {
  highBloodPressure: {
    alertKind: 'high_blood_pressure',
    title: 'Very high blood pressure',
    steps: [
      'Call emergency services now if you have chest or back pain, breathlessness, numbness, weakness, or trouble seeing or speaking.',
      'Otherwise, rest for a couple of minutes and measure again.',
      'If it is still this high, contact your doctor or nurse promptly.',
    ],
  },
  lowGlucose: {
    alertKind: 'low_glucose',
    title: 'Low glucose',
    steps: [
      'Take 15 g of fast sugar now, such as half a cup of juice.',
      'Check again in 15 minutes, and repeat if it is still low.',
    ],
  },
  veryLowGlucose: {
    alertKind: 'low_glucose',
    title: 'Very low glucose',
    steps: [
      'Treat it at once: take 15 g of fast sugar, such as half a cup of juice.',
      'Check again in 15 minutes.',
      'Call emergency services if it does not recover, or if you cannot swallow.',
    ],
  },
  highGlucose: {
    alertKind: 'high_glucose',
    title: 'High glucose',
    steps: ['Contact your doctor or nurse today.'],
  },
  veryHighGlucose: {
    alertKind: 'high_glucose',
    title: 'Very high glucose',
    steps: [
      'Get emergency care if it stays this high, or if you are vomiting, breathing hard or your breath smells fruity.',
      'Otherwise, contact your doctor or nurse today.',
    ],
  },
};

function findGlucoseAdvice(glucose) {
  if (glucose < URGENT_THRESHOLDS.veryLowGlucose) return URGENT_ADVICE.veryLowGlucose;
  if (glucose < URGENT_THRESHOLDS.lowGlucose) return URGENT_ADVICE.lowGlucose;
  if (glucose >= URGENT_THRESHOLDS.veryHighGlucose) return URGENT_ADVICE.veryHighGlucose;
  if (glucose >= URGENT_THRESHOLDS.highGlucose) return URGENT_ADVICE.highGlucose;
  return null;
}

/** Returns the URGENT_ADVICE entry for reading, or null when it is not urgent. */
export function findUrgentAdvice(reading) {
  const value = getComparisonValue(reading);
  if (reading.type === 'systolic' || reading.type === 'diastolic') {
    return value >= URGENT_THRESHOLDS[reading.type] ? URGENT_ADVICE.highBloodPressure : null;
  }
  return reading.type === 'glucose_mmol' ? findGlucoseAdvice(value) : null;
}

export function isRecentEnoughForAlert(reading, now) {
  return now - new Date(reading.measuredAt) < MAX_ALERT_READING_AGE_MS;
}
