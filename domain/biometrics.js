import { roundTo } from './numbers.js';
import {
  formatStoredValue,
  getUnit,
  toDisplayValue,
  toStoredValue,
  UNITS_BY_MEASURE,
} from './units.js';

const MAX_EXPECTED_WEIGHT_CHANGE_RATIO = 0.1;

/** limits are in the stored unit. Thresholds are compared at comparisonDecimalCount decimals. */
export const BIOMETRIC_DEFINITIONS = {
  weight_kg: {
    label: 'Weight',
    measure: 'weight',
    limits: { min: 30, max: 300 },
    comparisonDecimalCount: 9,
  },
  systolic: {
    label: 'Blood pressure',
    measure: 'bloodPressure',
    limits: { min: 70, max: 250 },
    comparisonDecimalCount: 1,
  },
  diastolic: {
    label: 'Diastolic blood pressure',
    measure: 'bloodPressure',
    limits: { min: 40, max: 150 },
    comparisonDecimalCount: 1,
  },
  waist_cm: {
    label: 'Waist',
    measure: 'waist',
    limits: { min: 40, max: 250 },
    comparisonDecimalCount: 1,
  },
  glucose_mmol: {
    label: 'Glucose',
    measure: 'glucose',
    limits: { min: 2, max: 30 },
    comparisonDecimalCount: 1,
  },
  hba1c_pct: {
    label: 'HbA1c',
    measure: 'hba1c',
    limits: { min: 3, max: 20 },
    comparisonDecimalCount: 2,
  },
  ldl_mmol: {
    label: 'LDL cholesterol',
    measure: 'ldl',
    limits: { min: 0.1, max: 20 },
    comparisonDecimalCount: 2,
  },
  resting_hr: {
    label: 'Resting heart rate',
    measure: 'heartRate',
    limits: { min: 25, max: 220 },
    comparisonDecimalCount: 0,
  },
};
export const BIOMETRIC_TYPES = Object.keys(BIOMETRIC_DEFINITIONS);
export const MAX_READINGS_PER_REQUEST = 200;

export function getBiometricUnit(type, units) {
  return getUnit(BIOMETRIC_DEFINITIONS[type].measure, units);
}

export function isWithinLimits(type, storedValue) {
  const { min, max } = BIOMETRIC_DEFINITIONS[type].limits;
  return storedValue >= min && storedValue <= max;
}

/** Rounds so that equivalent thresholds agree across units: LDL 116 mg/dL compares as 3.00. */
export function getComparisonValue({ type, value }) {
  return roundTo(value, BIOMETRIC_DEFINITIONS[type].comparisonDecimalCount);
}

/** Returns the unit of type in which enteredValue is within limits, or undefined. */
export function findAcceptingUnit(type, enteredValue) {
  const availableUnits = UNITS_BY_MEASURE[BIOMETRIC_DEFINITIONS[type].measure];
  return availableUnits.find((unit) => isWithinLimits(type, toStoredValue(enteredValue, unit)));
}

export function isValidBloodPressure(systolic, diastolic) {
  return diastolic < systolic;
}

export function isUnexpectedWeightChange(previousWeightKg, weightKg) {
  const changeRatio = Math.abs(weightKg - previousWeightKg) / previousWeightKg;
  return roundTo(changeRatio, 9) > MAX_EXPECTED_WEIGHT_CHANGE_RATIO;
}

/** "80.5 kg", or "135/85 mmHg" for a systolic reading with its `diastolic` pair. */
export function formatReading({ type, value, diastolic }, units) {
  const unit = getBiometricUnit(type, units);
  return diastolic
    ? `${toDisplayValue(value, unit)}/${formatStoredValue(diastolic.value, unit)}`
    : formatStoredValue(value, unit);
}
