import { getComparisonValue } from './biometrics.js';
import { DAY_MS } from './dates.js';
import { URGENT_THRESHOLDS } from './thresholds.js';

const MAX_ALERT_READING_AGE_MS = DAY_MS;

export const URGENT_ADVICE = {
  highBloodPressure: {
    alertKind: 'high_blood_pressure',
    title: 'Very high blood pressure',
    rangeText: 'Top number 180 or more, or bottom 120 or more',
    steps: [
      'Call emergency services now if you have chest or back pain, breathlessness, numbness, weakness, or trouble seeing or speaking.',
      'Otherwise, rest for a couple of minutes and measure again.',
      'If it is still this high, contact your doctor or nurse promptly.',
    ],
  },
  lowGlucose: {
    alertKind: 'low_glucose',
    title: 'Low glucose',
    rangeText: 'Under 3.9 mmol/L (70 mg/dL)',
    steps: [
      'Take 15 g of fast sugar now, such as half a cup of juice.',
      'Check again in 15 minutes, and repeat if it is still low.',
    ],
  },
  veryLowGlucose: {
    alertKind: 'low_glucose',
    title: 'Very low glucose',
    rangeText: 'Under 3.0 mmol/L (54 mg/dL)',
    steps: [
      'Treat it at once: take 15 g of fast sugar, such as half a cup of juice.',
      'Check again in 15 minutes.',
      'Call emergency services if it does not recover, or if you cannot swallow.',
    ],
  },
  highGlucose: {
    alertKind: 'high_glucose',
    title: 'High glucose',
    rangeText: '13.9 mmol/L (250 mg/dL) or more',
    steps: ['Contact your doctor or nurse today.'],
  },
  veryHighGlucose: {
    alertKind: 'high_glucose',
    title: 'Very high glucose',
    rangeText: '16.7 mmol/L (300 mg/dL) or more',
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

function isUrgentPressure(reading) {
  return getComparisonValue(reading) >= URGENT_THRESHOLDS[reading.type];
}

/** Returns the URGENT_ADVICE entry for reading and its `diastolic` pair, or null when not urgent. */
export function findUrgentAdvice(reading) {
  const { type, diastolic } = reading;
  if (type === 'systolic' || type === 'diastolic') {
    const pressures = diastolic
      ? [reading, { type: 'diastolic', value: diastolic.value }]
      : [reading];
    return pressures.some(isUrgentPressure) ? URGENT_ADVICE.highBloodPressure : null;
  }
  return type === 'glucose_mmol' ? findGlucoseAdvice(getComparisonValue(reading)) : null;
}

export function isRecentEnoughForAlert(reading, now) {
  return now - new Date(reading.measuredAt) < MAX_ALERT_READING_AGE_MS;
}
