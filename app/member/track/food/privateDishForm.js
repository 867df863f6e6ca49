import { DISH_FIGURES, MAX_DISH_NAME_LENGTH } from '../../../../domain/food';
import { parseDecimal, parseInteger } from '../../../../domain/numbers';
import { formatNumber } from '../../../../src/utils/textFormat';

function mapFigures(getValue) {
  return Object.fromEntries(
    Object.keys(DISH_FIGURES).map((figureName) => [figureName, getValue(figureName)]),
  );
}

/** Reads "1,200" as 1200, but "12,5" as 12.5 and "0.125" as 0.125. Returns null for other text. */
function parseFigure(text) {
  const hasLeadingZero = text.trim().startsWith('0');
  return hasLeadingZero ? parseDecimal(text) : (parseInteger(text) ?? parseDecimal(text));
}

export function buildDefaultValues(name) {
  return { name: name.slice(0, MAX_DISH_NAME_LENGTH), ...mapFigures(() => '') };
}

export function validateName(text) {
  return text.trim() !== '' || 'Give your dish a name.';
}

export function validateFigure(figureName, text) {
  if (text.trim() === '' && figureName !== 'kcalPerServing') {
    return true;
  }
  const { min, max } = DISH_FIGURES[figureName].limits;
  const value = parseFigure(text);
  const isValid = value !== null && value >= min && value <= max;
  return isValid || `Enter a number from ${min} to ${formatNumber(max)}.`;
}

export function parsePrivateDish(formValues) {
  return {
    name: formValues.name,
    ...mapFigures((figureName) => parseFigure(formValues[figureName])),
  };
}
