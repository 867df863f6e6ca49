import { toHeightFieldValue } from './heightFieldValue';
import { isCalendarDate } from '../../../domain/dates';
import { AGE_LIMITS, calculateAge, isAllowedAge } from '../../../domain/profile';
import { getUnit } from '../../../domain/units';

function joinBirthDate({ day, month, year }) {
  return [year, month, day].map((text) => text.trim().padStart(2, '0')).join('-');
}

export function toBasicsFormValues({ displayName, birthDate, sex, heightCm, units }) {
  const [year = '', month = '', day = ''] = birthDate?.split('-') ?? [];
  return {
    displayName: displayName ?? '',
    birthDate: { day, month, year },
    sex,
    height: toHeightFieldValue(heightCm),
    units: { height: getUnit('height', units).symbol },
  };
}

export function toBasicsChanges({ displayName, birthDate, sex, height, units }) {
  return {
    displayName: displayName.trim() || null,
    birthDate: joinBirthDate(birthDate),
    sex,
    heightCm: height.heightCm,
    units,
  };
}

/** Returns true or an error message. texts is the typed { day, month, year }. */
export function validateBirthDate(texts, todayDate) {
  if (Object.values(texts).some((text) => text.trim() === '')) {
    return 'Enter the day, month and year you were born.';
  }
  if (!/^\d{4}$/.test(texts.year.trim())) {
    return 'Enter all four digits of the year, such as 1965.';
  }
  const birthDate = joinBirthDate(texts);
  if (!isAllowedAge(calculateAge(birthDate, todayDate))) {
    return `Fourfold is for ages ${AGE_LIMITS.min} to ${AGE_LIMITS.max}. Check the year.`;
  }
  return isCalendarDate(birthDate) || 'That date does not exist. Check the day and month.';
}
