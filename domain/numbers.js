/** Rounds half up. toPrecision first removes binary error, so that 1.005 gives 1.01. */
export function roundTo(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return Math.round(Number((value * scale).toPrecision(15))) / scale;
}

export function floorTo(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return Math.floor(roundTo(value * scale, 6)) / scale;
}

export function ceilTo(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return Math.ceil(roundTo(value * scale, 6)) / scale;
}

export function calculateSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns null when values is empty. */
export function calculateMean(values) {
  return values.length === 0 ? null : calculateSum(values) / values.length;
}

/** Parses a non-negative number with a decimal point or a decimal comma. Returns null otherwise. */
export function parseDecimal(text) {
  const normalizedText = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

/** Parses a non-negative integer with optional thousands separators. Returns null otherwise. */
export function parseInteger(text) {
  const trimmedText = text.trim();
  const isInteger = /^(\d+|\d{1,3}([,.\s']\d{3})+)$/.test(trimmedText);
  return isInteger ? Number(trimmedText.replace(/\D/g, '')) : null;
}
