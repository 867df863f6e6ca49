import { BIOMETRIC_DEFINITIONS, formatReading } from '../../domain/biometrics';
import { calculateAge, CONDITION_LABELS, SEX_LABELS } from '../../domain/profile';

export function getMemberName({ displayName, email }) {
  return displayName ?? email;
}

/** "58 · Male · High blood pressure", without the parts that the profile lacks. */
export function summarizeProfile({ birthDate, sex, conditions }, todayDate) {
  const parts = [
    birthDate && calculateAge(birthDate, todayDate),
    SEX_LABELS[sex],
    conditions.length > 1 ? `${conditions.length} conditions` : CONDITION_LABELS[conditions[0]],
  ];
  return parts.filter(Boolean).join(' · ') || 'No profile yet';
}

/** "Blood pressure 184/112 mmHg". */
export function describeReading(reading, units) {
  return `${BIOMETRIC_DEFINITIONS[reading.type].label} ${formatReading(reading, units)}`;
}
