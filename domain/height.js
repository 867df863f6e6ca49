import { roundTo } from './numbers.js';
import { HEIGHT_LIMITS_CM } from './profile.js';
import { formatDisplayValue, getUnit, toDisplayValue, toStoredValue } from './units.js';

export const INCHES_PER_FOOT = 12;
export const CENTIMETRE_UNIT = getUnit('height', { height: 'cm' });
export const INCH_UNIT = getUnit('height', { height: 'in' });

function splitInches(totalInches) {
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundTo(totalInches % INCHES_PER_FOOT, INCH_UNIT.decimalCount),
  };
}

export function isAllowedHeight(heightCm) {
  return heightCm >= HEIGHT_LIMITS_CM.min && heightCm <= HEIGHT_LIMITS_CM.max;
}

export function toFeetAndInches(heightCm) {
  return splitInches(toDisplayValue(heightCm, INCH_UNIT));
}

export function fromFeetAndInches(feet, inches) {
  return toStoredValue(feet * INCHES_PER_FOOT + inches, INCH_UNIT);
}

/** Formats a height that is already in unit: "175 cm", "5 ft 9 in". */
export function formatDisplayHeight(value, unit) {
  if (unit !== INCH_UNIT) {
    return formatDisplayValue(value, unit);
  }
  const { feet, inches } = splitInches(value);
  return `${feet} ft ${inches} in`;
}

/** units is a member's `units` field. */
export function formatHeight(heightCm, units) {
  const unit = getUnit('height', units);
  return formatDisplayHeight(toDisplayValue(heightCm, unit), unit);
}
