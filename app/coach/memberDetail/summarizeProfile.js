import { calculateAge, CONDITION_LABELS, SEX_LABELS } from '../../../domain/profile';

/** "58 · Male · High blood pressure", without the parts that the profile lacks. */
export function summarizeProfile({ birthDate, sex, conditions }, todayDate) {
  const parts = [
    birthDate && calculateAge(birthDate, todayDate),
    SEX_LABELS[sex],
    conditions.length > 1 ? `${conditions.length} conditions` : CONDITION_LABELS[conditions[0]],
  ];
  return parts.filter(Boolean).join(' · ') || 'No profile yet';
}
