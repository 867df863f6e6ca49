import { ACTIVITY_LIMITS, isValidActivityValue } from '../../../../domain/activity';
import { parseInteger } from '../../../../domain/numbers';
import { formatNumber } from '../../../../src/utils/textFormat';

const UNIT_NAMES_BY_FIELD = { exerciseMinutes: 'minutes', steps: 'steps' };

/** storedRecord is the manual record being corrected, or null. */
export function buildDefaultValues(storedRecord, date) {
  return {
    date,
    exerciseMinutes: String(storedRecord?.exerciseMinutes ?? ''),
    steps: String(storedRecord?.steps ?? ''),
  };
}

/** Returns true or a message. baseRecord is the manual record that the entry adds to, or null. */
export function validateTotal(field, formValues, baseRecord) {
  const text = formValues[field].trim();
  if (text === '') {
    const isFormEmpty = field === 'exerciseMinutes' && formValues.steps.trim() === '';
    return !isFormEmpty || 'Enter your minutes, your steps, or both.';
  }
  const value = parseInteger(text);
  if (value === null) {
    return 'Enter a whole number.';
  }
  return (
    isValidActivityValue(field, value + (baseRecord?.[field] ?? 0)) ||
    `One day can have up to ${formatNumber(ACTIVITY_LIMITS[field].max)} ${UNIT_NAMES_BY_FIELD[field]}.`
  );
}

/** An empty field becomes null. */
export function parseEntry({ date, exerciseMinutes, steps }) {
  return { date, exerciseMinutes: parseInteger(exerciseMinutes), steps: parseInteger(steps) };
}
