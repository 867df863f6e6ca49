import { BIOMETRIC_DEFINITIONS, getBiometricUnit } from './biometrics.js';
import { toIsoInstant } from './dates.js';
import { formatStoredValue, toStoredValue, UNITS_BY_MEASURE } from './units.js';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_LAB_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_LAB_BYTES_PER_MEMBER = 100 * BYTES_PER_MEGABYTE;
export const LAB_FILE_MIME_TYPE = 'application/pdf';

export const MAX_LAB_TEST_LENGTH = 80;
export const MAX_LAB_UNIT_LENGTH = 24;
export const MAX_LAB_VALUE = 10_000_000;

/** The tests whose results are also stored as a reading of `type`. */
export const SCORED_TESTS = ['hba1c_pct', 'ldl_mmol', 'glucose_mmol'].map((type) => {
  const { label, measure } = BIOMETRIC_DEFINITIONS[type];
  return { name: label, type, measure, units: UNITS_BY_MEASURE[measure] };
});

/** Test names and units are equal when their keys are. */
export function toComparisonKey(text) {
  return (text ?? '').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function findScoredTest(test) {
  return SCORED_TESTS.find(({ name }) => toComparisonKey(name) === toComparisonKey(test));
}

export function findScoredUnit(scoredTest, unitText) {
  return scoredTest.units.find(
    ({ symbol }) => toComparisonKey(symbol) === toComparisonKey(unitText),
  );
}

/** Returns { type, value } in the stored unit, or null when the test is not scored. */
export function toLabReading({ test, value, unit }) {
  const scoredTest = findScoredTest(test);
  if (!scoredTest) {
    return null;
  }
  return { type: scoredTest.type, value: toStoredValue(value, findScoredUnit(scoredTest, unit)) };
}

/** Formats the value as typed, or converted when `units` prefers another unit for its test. */
export function formatLabValue(labResult, units) {
  const { value, unit } = labResult;
  const reading = toLabReading(labResult);
  const preferredUnit = reading && getBiometricUnit(reading.type, units);
  if (preferredUnit && preferredUnit.symbol !== unit) {
    return formatStoredValue(reading.value, preferredUnit);
  }
  return unit === '%' ? `${value}%` : `${value} ${unit ?? ''}`.trim();
}

function getUtcOffsetMs(epochMs, timeZone) {
  // The Swedish format is YYYY-MM-DD HH:mm:ss.
  const localTime = new Date(epochMs).toLocaleString('sv-SE', { timeZone });
  return Date.parse(`${localTime.replace(' ', 'T')}Z`) - epochMs;
}

function getLocalNoonMs(date, timeZone) {
  const utcNoonMs = Date.parse(`${date}T12:00:00Z`);
  // The offset is read twice because it can change between UTC noon and local noon.
  const estimateMs = utcNoonMs - getUtcOffsetMs(utcNoonMs, timeZone);
  return utcNoonMs - getUtcOffsetMs(estimateMs, timeZone);
}

/** Returns the instant of a result's reading: local noon of takenAt, or now if that is earlier. */
export function getLabReadingInstant(takenAt, timeZone, now) {
  return toIsoInstant(Math.min(getLocalNoonMs(takenAt, timeZone), now.getTime()));
}
