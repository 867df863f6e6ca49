export const MAX_ALERT_READING_COUNT = 5;

function attachPairedValue({ pairedValue, ...reading }) {
  if (pairedValue === null) {
    return { ...reading, diastolic: null };
  }
  return reading.type === 'systolic'
    ? { ...reading, diastolic: { value: pairedValue } }
    : { ...reading, type: 'systolic', value: pairedValue, diastolic: { value: reading.value } };
}

/**
 * Returns the latest of urgentReadings (newest first), with each blood pressure as one systolic
 * reading that holds its `diastolic`. pairedValue is the other number of a blood pressure, or null.
 */
export function buildAlertReadings(urgentReadings) {
  const readings = urgentReadings.map(attachPairedValue);
  const isRepeatedPair = (reading, index) =>
    reading.diastolic !== null && reading.measuredAt === readings[index - 1]?.measuredAt;
  return readings
    .filter((reading, index) => !isRepeatedPair(reading, index))
    .slice(0, MAX_ALERT_READING_COUNT);
}
