export const PROFILE_STEP_COUNT = 6;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const HEIGHT_LIMITS_CM = { min: 100, max: 250 };
export const AGE_LIMITS = { min: 18, max: 110 };

export const PILLAR_LABELS = {
  nutrition: 'Nutrition',
  exercise: 'Exercise',
  stress: 'Stress',
  social: 'Social support',
};
export const PILLARS = Object.keys(PILLAR_LABELS);

export const SEX_LABELS = { female: 'Female', male: 'Male', other: 'Other' };
export const SEXES = Object.keys(SEX_LABELS);

export const CONDITION_LABELS = {
  prediabetes: 'Prediabetes',
  type_2_diabetes: 'Type 2 diabetes',
  hypertension: 'High blood pressure',
  high_cholesterol: 'High cholesterol',
  heart_disease: 'Heart disease',
  obesity: 'Overweight or obesity',
  fatty_liver: 'Fatty liver',
  kidney_disease: 'Kidney disease',
  sleep_apnoea: 'Sleep apnoea',
  lung_disease: 'Asthma or COPD',
  arthritis: 'Arthritis',
  anxiety_depression: 'Anxiety or depression',
  pregnancy: 'Pregnancy',
};
export const CONDITIONS = Object.keys(CONDITION_LABELS);

export function calculateAge(birthDate, todayDate) {
  const yearCount = Number(todayDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = todayDate.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}

export function isAllowedAge(age) {
  return age >= AGE_LIMITS.min && age <= AGE_LIMITS.max;
}

export function isProfileComplete(member) {
  return member.profileStep === PROFILE_STEP_COUNT;
}

export function isPregnant(member) {
  return member.conditions.includes('pregnancy');
}

export function getMemberName({ displayName, email }) {
  return displayName ?? email;
}
