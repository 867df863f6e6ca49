import { isWeightLossAdvisable } from '../healthTargets.js';
import { roundTo } from '../numbers.js';
import { WEIGHT_LOSS_TARGET_RATIO } from '../thresholds.js';

// Removes binary error, so that a loss of exactly the target reaches it.
const WEIGHT_DECIMAL_COUNT = 6;

/**
 * Measures the loss from the member's first weight reading to latestReading. Returns null when a
 * reading is missing, or when the result would suggest weight loss that is not advisable.
 */
export function calculateWeightProgress(member, firstReading, latestReading) {
  if (!firstReading || !latestReading || !isWeightLossAdvisable(member, firstReading.value)) {
    return null;
  }
  const lossKg = roundTo(firstReading.value - latestReading.value, WEIGHT_DECIMAL_COUNT);
  const targetLossKg = roundTo(firstReading.value * WEIGHT_LOSS_TARGET_RATIO, WEIGHT_DECIMAL_COUNT);
  const isTargetReached = lossKg >= targetLossKg;
  if (!isTargetReached && !isWeightLossAdvisable(member, latestReading.value)) {
    return null;
  }
  return {
    startKg: firstReading.value,
    startDate: firstReading.localDate,
    latestKg: latestReading.value,
    latestDate: latestReading.localDate,
    lossKg,
    targetLossKg,
    isTargetReached,
  };
}
