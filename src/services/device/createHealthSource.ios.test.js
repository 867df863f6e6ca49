import * as library from '@kingstinct/react-native-healthkit';

import { createHealthSource } from './createHealthSource.ios';
import { setUpTimeZone } from '../../../dev/testing/setUpTimeZone';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  isHealthDataAvailable: jest.fn(),
  isProtectedDataAvailableAsync: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  // HealthKit resolves to true after a denial too.
  requestAuthorization: jest.fn(async () => true),
}));

setUpTimeZone('Europe/London');

function createSource(now = '2026-09-17T12:00:00+01:00') {
  return createHealthSource({ clock: { now: () => new Date(now) } });
}

/** Stores one sample per entry. A name is an identifier without its HKQuantityTypeIdentifier prefix. */
function storeSamples(quantitiesByName) {
  library.queryQuantitySamples.mockImplementation(async (identifier) => {
    const name = identifier.replace('HKQuantityTypeIdentifier', '');
    const quantity = quantitiesByName[name];
    return quantity ? [{ uuid: name, quantity, startDate: new Date('2026-09-17T06:30:00Z') }] : [];
  });
}

function buildStatistics(startInstant, quantity) {
  return [{ startDate: new Date(startInstant), sumQuantity: { quantity }, sources: [] }];
}

beforeEach(() => {
  library.isHealthDataAvailable.mockReturnValue(true);
  library.isProtectedDataAvailableAsync.mockResolvedValue(true);
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
  storeSamples({});
});

describe('requestPermission', () => {
  test('asks to read steps and exercise time, and to write nothing', async () => {
    await createSource().requestPermission();

    expect(library.requestAuthorization).toHaveBeenLastCalledWith({
      toRead: ['HKQuantityTypeIdentifierStepCount', 'HKQuantityTypeIdentifierAppleExerciseTime'],
    });
  });

  test('resolves to false when no data can be read', async () => {
    expect(await createSource().requestPermission()).toBe(false);
  });

  test('resolves to true when only steps can be read', async () => {
    storeSamples({ StepCount: 40 });

    expect(await createSource().requestPermission()).toBe(true);
  });

  test('rejects with source_unavailable on a device without HealthKit', async () => {
    library.isHealthDataAvailable.mockReturnValue(false);

    await expect(createSource().requestPermission()).rejects.toHaveProperty(
      'code',
      'source_unavailable',
    );
  });
});

describe('readDays', () => {
  test('queries 7 whole local days across a clock change', async () => {
    await createSource('2026-03-30T12:00:00+01:00').readDays(7);

    const startDate = new Date('2026-03-24T00:00:00Z');
    const endDate = new Date('2026-03-31T00:00:00+01:00');
    expect(library.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierStepCount',
      ['cumulativeSum'],
      startDate,
      { day: 1 },
      { unit: 'count', filter: { date: { startDate, endDate } } },
    );
  });

  test('dates a total by its local midnight', async () => {
    library.queryStatisticsCollectionForQuantity.mockResolvedValueOnce(
      buildStatistics('2026-09-16T23:00:00Z', 900.4),
    );

    expect(await createSource().readDays(2)).toEqual([
      { date: '2026-09-16' },
      { date: '2026-09-17', steps: 900 },
    ]);
  });

  test('returns minutes and no steps when the steps query fails', async () => {
    library.queryStatisticsCollectionForQuantity
      .mockRejectedValueOnce(new Error('Error Domain=com.apple.healthkit Code=5'))
      .mockResolvedValueOnce(buildStatistics('2026-09-16T23:00:00Z', 30));

    expect(await createSource().readDays(1)).toEqual([{ date: '2026-09-17', exerciseMinutes: 30 }]);
  });

  test('rejects when every query fails', async () => {
    library.queryStatisticsCollectionForQuantity.mockRejectedValue(
      new Error('Error Domain=com.apple.healthkit Code=5'),
    );

    await expect(createSource().readDays(7)).rejects.toThrow('Code=5');
  });

  test('rejects with device_locked on a locked phone', async () => {
    library.isProtectedDataAvailableAsync.mockResolvedValue(false);

    await expect(createSource().readDays(7)).rejects.toHaveProperty('code', 'device_locked');
  });

  test('rejects with device_locked when the phone locks during the read', async () => {
    library.queryStatisticsCollectionForQuantity
      .mockResolvedValueOnce([])
      .mockRejectedValueOnce(new Error('Error Domain=com.apple.healthkit Code=6'));

    await expect(createSource().readDays(7)).rejects.toHaveProperty('code', 'device_locked');
  });
});

describe('readBiometrics', () => {
  test('pairs the systolic and diastolic samples of one instant', async () => {
    storeSamples({ BloodPressureSystolic: 135, BloodPressureDiastolic: 85 });

    expect(await createSource().readBiometrics(7)).toEqual([
      {
        sampleId: 'BloodPressureSystolic',
        type: 'systolic',
        value: 135,
        diastolic: { value: 85 },
        measuredAt: '2026-09-17T06:30:00.000Z',
      },
    ]);
  });

  test.each([
    ['HKQuantityTypeIdentifierBodyMass', 'kg'],
    ['HKQuantityTypeIdentifierBloodGlucose', 'mmol<180.15588000005408>/l'],
  ])('queries every sample of %s in %s', async (identifier, unit) => {
    await createSource().readBiometrics(7);

    expect(library.queryQuantitySamples).toHaveBeenCalledWith(
      identifier,
      expect.objectContaining({ limit: 0, unit }),
    );
  });
});
