import {
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

import { buildDays, getDayRange, getSampleRange, readEachType } from './healthReads';
import { toDeviceDate } from '../../utils/dateFormat';
import { HEALTHKIT } from '../healthSync/healthPlatforms';
import {
  DEVICE_LOCKED,
  HealthSourceError,
  SOURCE_UNAVAILABLE,
} from '../healthSync/HealthSourceError';

// No URL opens the Health app's permissions themselves.
const HEALTH_APP_URL = 'x-apple-health://';

// Each query names its unit, because the default is the one that the member prefers.
const ACTIVITY_QUANTITIES = [
  { field: 'steps', identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  {
    field: 'exerciseMinutes',
    identifier: 'HKQuantityTypeIdentifierAppleExerciseTime',
    unit: 'min',
  },
];

const BIOMETRIC_QUANTITIES = [
  { type: 'weight_kg', identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' },
  { type: 'systolic', identifier: 'HKQuantityTypeIdentifierBloodPressureSystolic', unit: 'mmHg' },
  { type: 'diastolic', identifier: 'HKQuantityTypeIdentifierBloodPressureDiastolic', unit: 'mmHg' },
  {
    type: 'glucose_mmol',
    identifier: 'HKQuantityTypeIdentifierBloodGlucose',
    unit: 'mmol<180.15588000005408>/l',
  },
  { type: 'resting_hr', identifier: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min' },
];

// HKError.errorDatabaseInaccessible is code 6, which the library exposes only in the message.
function findLockError({ message }) {
  return /Code=6\b/.test(message) ? new HealthSourceError(DEVICE_LOCKED, message) : null;
}

async function readQuantities(quantities, readQuantity) {
  if (!(await isProtectedDataAvailableAsync())) {
    throw new HealthSourceError(DEVICE_LOCKED, 'isProtectedDataAvailableAsync resolved to false');
  }
  return readEachType(quantities, readQuantity, findLockError);
}

/** HealthKit presents a denied read as an empty one, so any sample, of any age, proves a grant. */
async function requestReadAccess(quantities) {
  if (!isHealthDataAvailable()) {
    throw new HealthSourceError(SOURCE_UNAVAILABLE, 'isHealthDataAvailable returned false');
  }
  await requestAuthorization({ toRead: quantities.map((quantity) => quantity.identifier) });
  const samples = await readQuantities(quantities, ({ identifier, unit }) =>
    queryQuantitySamples(identifier, { limit: 1, unit }),
  );
  return samples.length > 0;
}

function buildDateFilter({ start, end }) {
  return { date: { startDate: start, endDate: end } };
}

async function readDailyTotals({ field, identifier, unit }, range) {
  const statistics = await queryStatisticsCollectionForQuantity(
    identifier,
    ['cumulativeSum'],
    range.start,
    { day: 1 },
    { unit, filter: buildDateFilter(range) },
  );
  return statistics
    .filter(({ startDate, sumQuantity }) => startDate && sumQuantity)
    .map(({ startDate, sumQuantity }) => ({
      date: toDeviceDate(startDate),
      field,
      value: sumQuantity.quantity,
    }));
}

async function readSamples({ type, identifier, unit }, range) {
  // A limit of 0 means no limit.
  const options = { limit: 0, unit, filter: buildDateFilter(range) };
  const samples = await queryQuantitySamples(identifier, options);
  return samples.map(({ uuid, quantity, startDate }) => ({
    sampleId: uuid,
    type,
    value: quantity,
    measuredAt: startDate.toISOString(),
  }));
}

/** Moves each diastolic sample into the systolic sample of the same instant. */
function pairBloodPressures(samples) {
  const diastolicSamples = samples.filter(({ type }) => type === 'diastolic');

  function addDiastolic(sample) {
    const pairedSample = diastolicSamples.find(
      ({ measuredAt }) => measuredAt === sample.measuredAt,
    );
    return pairedSample ? { ...sample, diastolic: { value: pairedSample.value } } : sample;
  }

  return samples
    .filter(({ type }) => type !== 'diastolic')
    .map((sample) => (sample.type === 'systolic' ? addDiastolic(sample) : sample));
}

/** The HealthSource of docs/wearables.md, on HealthKit. */
export function createHealthSource({ clock, links }) {
  return {
    ...HEALTHKIT,
    requestPermission: () => requestReadAccess(ACTIVITY_QUANTITIES),
    requestBiometricsPermission: () => requestReadAccess(BIOMETRIC_QUANTITIES),
    canReadInBackground: () => isProtectedDataAvailableAsync(),

    async readDays(dayCount) {
      const range = getDayRange(clock.now(), dayCount);
      const totals = await readQuantities(ACTIVITY_QUANTITIES, (quantity) =>
        readDailyTotals(quantity, range),
      );
      return buildDays(range.dates, totals);
    },

    async readBiometrics(dayCount) {
      const range = getSampleRange(clock.now(), dayCount);
      const samples = await readQuantities(BIOMETRIC_QUANTITIES, (quantity) =>
        readSamples(quantity, range),
      );
      return pairBloodPressures(samples);
    },

    openSettings: () => links.openUrl(HEALTH_APP_URL).catch(() => links.openAppSettings()),
  };
}
