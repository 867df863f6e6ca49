import {
  CENTIMETRE_UNIT,
  formatDisplayHeight,
  fromFeetAndInches,
  INCH_UNIT,
  INCHES_PER_FOOT,
  isAllowedHeight,
  toFeetAndInches,
} from '../../../domain/height';
import { parseDecimal, parseInteger } from '../../../domain/numbers';
import { HEIGHT_LIMITS_CM } from '../../../domain/profile';
import { getUnit, toDisplayLimits, toDisplayValue } from '../../../domain/units';

// The field's value is { heightCm, centimetres, feet, inches }: the exact height, which is null
// when it cannot be parsed, and its text in each unit. Switching units therefore rounds nothing.

export function toHeightFieldValue(heightCm) {
  if (heightCm === null) {
    return { heightCm, centimetres: '', feet: '', inches: '' };
  }
  const { feet, inches } = toFeetAndInches(heightCm);
  return {
    heightCm,
    centimetres: String(toDisplayValue(heightCm, CENTIMETRE_UNIT)),
    feet: String(feet),
    inches: String(inches),
  };
}

export function parseCentimetres(text) {
  return { ...toHeightFieldValue(parseDecimal(text)), centimetres: text };
}

export function parseFeetAndInches(feetText, inchesText) {
  const feet = parseInteger(feetText);
  const inches = parseDecimal(inchesText.trim() || '0');
  const isValid = feet !== null && inches !== null && inches < INCHES_PER_FOOT;
  const heightCm = isValid ? fromFeetAndInches(feet, inches) : null;
  return { ...toHeightFieldValue(heightCm), feet: feetText, inches: inchesText };
}

/** Returns true or an error message, which names the limits in the chosen unit. */
export function validateHeight({ heightCm }, { units }) {
  const unit = getUnit('height', units);
  if (heightCm === null) {
    return unit === INCH_UNIT
      ? `Enter your height as whole feet, and inches below ${INCHES_PER_FOOT}.`
      : 'Enter your height as a number.';
  }
  const { min, max } = toDisplayLimits(HEIGHT_LIMITS_CM, unit);
  return (
    isAllowedHeight(heightCm) ||
    `Enter a height from ${formatDisplayHeight(min, unit)} to ${formatDisplayHeight(max, unit)}.`
  );
}
