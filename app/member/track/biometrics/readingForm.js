import {
  BIOMETRIC_DEFINITIONS,
  getBiometricUnit,
  isValidBloodPressure,
  isWithinLimits,
} from '../../../../domain/biometrics';
import { parseDecimal } from '../../../../domain/numbers';
import {
  formatDisplayValue,
  toDisplayLimits,
  toDisplayValue,
  toStoredValue,
} from '../../../../domain/units';
import { findUrgentAdvice } from '../../../../domain/urgentReadings';

function toFieldText(type, storedValue, units) {
  return String(toDisplayValue(storedValue, getBiometricUnit(type, units)));
}

/** storedReading is the reading being corrected, or undefined for a new reading of type. */
export function buildDefaultValues({ storedReading, type, units, now }) {
  if (!storedReading) {
    return { type, units, value: '', diastolic: '', measuredAt: now.toISOString() };
  }
  return {
    type: storedReading.type,
    units,
    value: toFieldText(storedReading.type, storedReading.value, units),
    diastolic: storedReading.diastolic
      ? toFieldText('diastolic', storedReading.diastolic.value, units)
      : '',
    measuredAt: storedReading.measuredAt,
  };
}

export function validateNumber(text) {
  return parseDecimal(text) !== null || 'Enter a number.';
}

export function validateOptionalNumber(text) {
  return text.trim() === '' || validateNumber(text);
}

/** Converts form values that were typed in unit to { type, value, diastolic, measuredAt }. */
export function parseReading(formValues, unit, storedReading) {
  const { type, measuredAt } = formValues;
  const enteredValue = parseDecimal(formValues.value);
  // Correcting only the date must not replace the stored value with its rounded display.
  const isUnchanged = storedReading && toDisplayValue(storedReading.value, unit) === enteredValue;
  const diastolicValue = type === 'systolic' ? parseDecimal(formValues.diastolic) : null;
  return {
    type,
    measuredAt,
    value: isUnchanged ? storedReading.value : toStoredValue(enteredValue, unit),
    diastolic: diastolicValue === null ? null : { value: diastolicValue },
  };
}

export function describeLimits(type, unit) {
  const { min, max } = toDisplayLimits(BIOMETRIC_DEFINITIONS[type].limits, unit);
  return `Enter a value from ${min} to ${formatDisplayValue(max, unit)}.`;
}

/** Returns { fieldName, message } for the first rule that reading breaks, or null. */
export function findReadingError({ type, value, diastolic }, unit) {
  if (!isWithinLimits(type, value)) {
    return { fieldName: 'value', message: describeLimits(type, unit) };
  }
  if (diastolic && !isWithinLimits('diastolic', diastolic.value)) {
    return { fieldName: 'diastolic', message: describeLimits('diastolic', unit) };
  }
  if (diastolic && !isValidBloodPressure(value, diastolic.value)) {
    return {
      fieldName: 'diastolic',
      message: 'The bottom number must be lower than the top number.',
    };
  }
  return null;
}

/** Transposed blood pressure numbers are judged in their proper order: 80/120 is not urgent. */
export function findAdviceForEntry(reading) {
  const { value, diastolic } = reading;
  const isTransposed = diastolic && !isValidBloodPressure(value, diastolic.value);
  return findUrgentAdvice(
    isTransposed ? { ...reading, value: diastolic.value, diastolic: { value } } : reading,
  );
}
