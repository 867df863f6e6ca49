import { ceilTo, floorTo, roundTo } from './numbers.js';

/** A value in this unit converts to the stored unit as value × factor + offset. */
function defineUnit(symbol, decimalCount, factor = 1, offset = 0) {
  return { symbol, decimalCount, factor, offset };
}

/** The first unit of each measure is the stored unit and the default. */
export const UNITS_BY_MEASURE = {
  weight: [defineUnit('kg', 1), defineUnit('lb', 1, 0.45359237)],
  height: [defineUnit('cm', 1), defineUnit('in', 1, 2.54)],
  waist: [defineUnit('cm', 1), defineUnit('in', 1, 2.54)],
  glucose: [defineUnit('mmol/L', 1), defineUnit('mg/dL', 0, 0.05551)],
  hba1c: [defineUnit('%', 2), defineUnit('mmol/mol', 0, 0.09148, 2.152)],
  ldl: [defineUnit('mmol/L', 2), defineUnit('mg/dL', 0, 0.02586)],
  bloodPressure: [defineUnit('mmHg', 0)],
  heartRate: [defineUnit('bpm', 0)],
};

export const CONVERTIBLE_MEASURES = Object.keys(UNITS_BY_MEASURE).filter(
  (measure) => UNITS_BY_MEASURE[measure].length > 1,
);

/** units is a member's `units` field: a map from measure to the chosen symbol. */
export function getUnit(measure, units) {
  const availableUnits = UNITS_BY_MEASURE[measure];
  return availableUnits.find((unit) => unit.symbol === units[measure]) ?? availableUnits[0];
}

export function toStoredValue(value, unit) {
  return value * unit.factor + unit.offset;
}

export function fromStoredValue(storedValue, unit) {
  return (storedValue - unit.offset) / unit.factor;
}

export function toDisplayValue(storedValue, unit) {
  return roundTo(fromStoredValue(storedValue, unit), unit.decimalCount);
}

/** Rounds inward, so that both returned limits are accepted values. */
export function toDisplayLimits(storedLimits, unit) {
  return {
    min: ceilTo(fromStoredValue(storedLimits.min, unit), unit.decimalCount),
    max: floorTo(fromStoredValue(storedLimits.max, unit), unit.decimalCount),
  };
}

/** Formats a value that is already in unit: "80.5 kg", "5.7%". */
export function formatDisplayValue(value, unit) {
  const separator = unit.symbol === '%' ? '' : ' ';
  return `${roundTo(value, unit.decimalCount)}${separator}${unit.symbol}`;
}

export function formatStoredValue(storedValue, unit) {
  return formatDisplayValue(fromStoredValue(storedValue, unit), unit);
}
