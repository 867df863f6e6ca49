// A "sample" is { sampleId, type, value, measuredAt }, with measuredAt as toIsoInstant returns it.
// A systolic sample can hold its pair as `diastolic: { value }`.

import { isValidBloodPressure, isWithinLimits } from './biometrics.js';
import { DAY_MS, HOUR_MS } from './dates.js';
import { findUrgentAdvice } from './urgentReadings.js';

// The types that devices record unprompted. Each duration divides a UTC day.
const THINNING_INTERVAL_MS_BY_TYPE = { glucose_mmol: 2 * HOUR_MS, resting_hr: DAY_MS };

function isValidSample({ type, value, diastolic, measuredAt }, now) {
  return (
    isWithinLimits(type, value) &&
    new Date(measuredAt) <= now &&
    (!diastolic || isValidBloodPressure(value, diastolic.value))
  );
}

function omitInvalidDiastolic({ diastolic, ...sample }) {
  const isValid = diastolic && isWithinLimits('diastolic', diastolic.value);
  return isValid ? { ...sample, diastolic } : sample;
}

function compareOldestFirst(first, second) {
  return (
    Date.parse(first.measuredAt) - Date.parse(second.measuredAt) ||
    first.sampleId.localeCompare(second.sampleId)
  );
}

function getInstantKey({ type, measuredAt }) {
  return [type, measuredAt].join();
}

function getThinningKey(sample) {
  const intervalMs = THINNING_INTERVAL_MS_BY_TYPE[sample.type];
  if (!intervalMs) {
    return getInstantKey(sample);
  }
  const intervalIndex = Math.floor(Date.parse(sample.measuredAt) / intervalMs);
  return [sample.type, intervalIndex, findUrgentAdvice(sample)?.title].join();
}

function selectFirstPerKey(samples, getKey) {
  const samplesByKey = new Map();
  for (const sample of samples) {
    const key = getKey(sample);
    if (!samplesByKey.has(key)) {
      samplesByKey.set(key, sample);
    }
  }
  return [...samplesByKey.values()];
}

/**
 * Returns the samples to store, oldest first: those that the server accepts, one per type and
 * instant. A thinned type keeps, per interval, its first ordinary sample and its first at each level
 * of urgency. Later samples never change which was first, so repeated syncs select the same ones,
 * provided that samples were read from a UTC midnight.
 */
export function selectStorableSamples(samples, now) {
  const validSamples = samples
    .filter((sample) => isValidSample(sample, now))
    .map(omitInvalidDiastolic)
    .sort(compareOldestFirst);
  return selectFirstPerKey(selectFirstPerKey(validSamples, getInstantKey), getThinningKey);
}

/** Includes a value too extreme to store, which needs advice most, but not a device's 0 for "none". */
export function findLatestUrgentSample(samples, now) {
  const urgentSamples = samples.filter(
    (sample) => sample.value > 0 && new Date(sample.measuredAt) <= now && findUrgentAdvice(sample),
  );
  return urgentSamples.sort(compareOldestFirst).at(-1) ?? null;
}
