import { calculatePortionAmount } from '../../../../domain/food';
import { formatNumber } from '../../../../src/utils/textFormat';

const FRACTION_LABELS = { 0.25: '¼', 0.5: '½', 1.5: '1½' };

/** "1½". */
export function formatServingSize(servings) {
  return FRACTION_LABELS[servings] ?? formatNumber(servings);
}

/** "½ serving" or "1½ servings". */
export function formatServings(servings) {
  return `${formatServingSize(servings)} ${servings > 1 ? 'servings' : 'serving'}`;
}

/** "1,250 kcal". */
export function formatKcal(kcal) {
  return `${formatNumber(Math.round(kcal))} kcal`;
}

/** "1 plate (320 g)", or the part of it that the dish has, or null. */
export function describeServing({ servingLabel, servingGrams }) {
  const weightText = servingGrams && `${formatNumber(servingGrams)} g`;
  return servingLabel && weightText
    ? `${servingLabel} (${weightText})`
    : (servingLabel ?? weightText);
}

/** "1½ servings · about 480 g". */
export function describePortion({ servingGrams }, servings) {
  if (!servingGrams) {
    return formatServings(servings);
  }
  const portionGrams = calculatePortionAmount(servingGrams, servings);
  return `${formatServings(servings)} · about ${formatNumber(portionGrams)} g`;
}
