import {
  BIOMETRIC_DEFINITIONS,
  isValidBloodPressure,
  isWithinLimits,
} from '../../../domain/biometrics.js';
import { isFutureInstant } from '../../../domain/dates.js';
import { ValidationError } from '../../errors.js';

const PAIRED_TYPE_BY_TYPE = { systolic: 'diastolic', diastolic: 'systolic' };

function findPairedReading(reading, candidates) {
  return candidates.find(
    (candidate) =>
      candidate.type === PAIRED_TYPE_BY_TYPE[reading.type] &&
      candidate.measuredAt === reading.measuredAt &&
      candidate.id !== reading.id,
  );
}

function assertValidPair(firstReading, secondReading) {
  const [systolic, diastolic] =
    firstReading.type === 'systolic'
      ? [firstReading.value, secondReading.value]
      : [secondReading.value, firstReading.value];
  if (!isValidBloodPressure(systolic, diastolic)) {
    throw new ValidationError(`diastolic ${diastolic} must be below systolic ${systolic}`);
  }
}

export function assertValidReadings(readings, now) {
  const seenIds = new Set();
  for (const { id, type, value, measuredAt } of readings) {
    if (seenIds.has(id)) {
      throw new ValidationError(`id ${id} appears more than once in readings`);
    }
    seenIds.add(id);
    if (!isWithinLimits(type, value)) {
      const { min, max } = BIOMETRIC_DEFINITIONS[type].limits;
      throw new ValidationError(`${type} value ${value} must be between ${min} and ${max}`);
    }
    if (isFutureInstant(measuredAt, now)) {
      throw new ValidationError(`measuredAt ${measuredAt} is in the future`);
    }
  }
}

/** Compares each blood pressure reading with its pair, taken from readings or else from storage. */
export async function assertValidBloodPressures(transaction, memberId, readings) {
  const pressureReadings = readings.filter((reading) => reading.type in PAIRED_TYPE_BY_TYPE);
  const unpairedInstants = pressureReadings
    .filter((reading) => !findPairedReading(reading, pressureReadings))
    .map((reading) => reading.measuredAt);
  const storedReadings =
    unpairedInstants.length > 0
      ? await transaction.biometrics.listBloodPressureReadingsAt(memberId, unpairedInstants)
      : [];

  const candidates = [...pressureReadings, ...storedReadings];
  for (const reading of pressureReadings) {
    const pairedReading = findPairedReading(reading, candidates);
    if (pairedReading) {
      assertValidPair(reading, pairedReading);
    }
  }
}
