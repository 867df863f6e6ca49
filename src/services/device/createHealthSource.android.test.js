import moment from 'moment';
import * as library from 'react-native-health-connect';

import { createHealthSource } from './createHealthSource.android';
import { setUpTimeZone } from '../../../dev/testing/setUpTimeZone';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

setUpTimeZone('Europe/London');

const links = { openUrl: jest.fn() };

function createSource(now = '2026-09-17T12:00:00+01:00') {
  return createHealthSource({ clock: { now: () => new Date(now) }, links });
}

function grantTypes(...recordTypes) {
  const permissions = recordTypes.map((recordType) => ({ accessType: 'read', recordType }));
  library.getGrantedPermissions.mockResolvedValue(permissions);
}

/** Aggregates as Health Connect does: by local day from startTime, prorating the record. */
function storeStepsRecord(count, startInstant, endInstant) {
  const [startMs, endMs] = [Date.parse(startInstant), Date.parse(endInstant)];
  library.aggregateGroupByPeriod.mockImplementation(async ({ timeRangeFilter }) => {
    const groups = [];
    const rangeEnd = moment(timeRangeFilter.endTime);
    for (const day = moment(timeRangeFilter.startTime); day < rangeEnd; day.add(1, 'day')) {
      const dayEnd = moment.min(day.clone().add(1, 'day'), rangeEnd);
      const overlapMs = Math.max(0, Math.min(dayEnd, endMs) - Math.max(day, startMs));
      const result = { COUNT_TOTAL: (count * overlapMs) / (endMs - startMs), dataOrigins: [] };
      groups.push({ startTime: day.format('YYYY-MM-DDTHH:mm'), result });
    }
    return groups;
  });
}

function buildRecord(fields) {
  return { time: '2026-09-17T06:30:00Z', metadata: { id: 'record-1' }, ...fields };
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getSdkStatus.mockResolvedValue(3);
  grantTypes('Steps');
});

describe('requestPermission', () => {
  test.each([
    [['Steps', 'ExerciseSession'], true],
    [['Steps', 'StepsCadence'], true],
    [['Weight', 'BackgroundAccessPermission'], false],
    [[], false],
  ])('with %j granted, resolves to %s', async (recordTypes, expected) => {
    grantTypes(...recordTypes);

    expect(await createSource().requestPermission()).toBe(expected);
  });

  test('asks for background access separately', async () => {
    await createSource().requestPermission();

    expect(library.requestPermission).toHaveBeenLastCalledWith([
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);
  });
});

test.each([
  [['Steps'], false],
  [['Steps', 'BackgroundAccessPermission'], true],
])('with %j granted, canReadInBackground resolves to %s', async (recordTypes, expected) => {
  grantTypes(...recordTypes);

  expect(await createSource().canReadInBackground()).toBe(expected);
});

describe.each([
  ['missing', 1],
  ['outdated', 2],
])('when Health Connect is %s', (description, sdkStatus) => {
  beforeEach(() => {
    library.getSdkStatus.mockResolvedValue(sdkStatus);
  });

  test('requestPermission rejects with source_unavailable', async () => {
    await expect(createSource().requestPermission()).rejects.toHaveProperty(
      'code',
      'source_unavailable',
    );
  });

  test('openSettings opens its Play Store listing', async () => {
    await createSource().openSettings();

    expect(links.openUrl).toHaveBeenCalledWith(
      'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
    );
  });
});

describe('readDays', () => {
  test('an all-day record of 8,000 steps, synced at noon, gives 8,000', async () => {
    storeStepsRecord(8000, '2026-09-17T00:00:00+01:00', '2026-09-18T00:00:00+01:00');

    expect((await createSource().readDays(7)).at(-1)).toEqual({ date: '2026-09-17', steps: 8000 });
  });

  test('900 steps at 00:20 on 17 September in London belong to 17 September', async () => {
    storeStepsRecord(900, '2026-09-17T00:20:00+01:00', '2026-09-17T00:30:00+01:00');

    expect((await createSource().readDays(7)).slice(-2)).toEqual([
      { date: '2026-09-16', steps: 0 },
      { date: '2026-09-17', steps: 900 },
    ]);
  });

  test.each([
    ['2026-03-30T11:00:00Z', [24, 24, 24, 24, 24, 23, 24]],
    ['2026-10-26T11:00:00Z', [24, 24, 24, 24, 24, 25, 24]],
  ])('the week to %s, which contains a clock change, has 7 days', async (now, expectedSteps) => {
    // One step an hour, all year.
    storeStepsRecord(8760, '2026-01-01T00:00:00Z', '2027-01-01T00:00:00Z');

    expect((await createSource(now).readDays(7)).map((day) => day.steps)).toEqual(expectedSteps);
  });

  test('a grant of exercise alone gives whole minutes and no steps', async () => {
    grantTypes('ExerciseSession');
    library.aggregateGroupByPeriod.mockResolvedValue([
      { startTime: '2026-09-17T00:00', result: { EXERCISE_DURATION_TOTAL: { inSeconds: 1840 } } },
    ]);

    expect(await createSource().readDays(1)).toEqual([{ date: '2026-09-17', exerciseMinutes: 31 }]);
  });

  test('rejects with activity_denied after the permissions are revoked', async () => {
    grantTypes();

    await expect(createSource().readDays(7)).rejects.toHaveProperty('code', 'activity_denied');
  });

  test('rejects with quota_exceeded at the first quota error', async () => {
    grantTypes('Steps', 'ExerciseSession');
    library.aggregateGroupByPeriod.mockRejectedValueOnce(new Error('API call quota exceeded'));

    await expect(createSource().readDays(7)).rejects.toHaveProperty('code', 'quota_exceeded');
  });
});

describe('readBiometrics', () => {
  test.each([
    ['Weight', { weight: { inKilograms: 80 } }, { type: 'weight_kg', value: 80 }],
    ['BloodGlucose', { level: { inMillimolesPerLiter: 6 } }, { type: 'glucose_mmol', value: 6 }],
    ['RestingHeartRate', { beatsPerMinute: 62 }, { type: 'resting_hr', value: 62 }],
    [
      'BloodPressure',
      { systolic: { inMillimetersOfMercury: 135 }, diastolic: { inMillimetersOfMercury: 85 } },
      { type: 'systolic', value: 135, diastolic: { value: 85 } },
    ],
  ])('converts a %s record', async (recordType, fields, expectedFields) => {
    grantTypes(recordType);
    library.readRecords.mockResolvedValue({ records: [buildRecord(fields)], pageToken: null });

    expect(await createSource().readBiometrics(7)).toEqual([
      { sampleId: 'record-1', measuredAt: '2026-09-17T06:30:00.000Z', ...expectedFields },
    ]);
  });

  test('reads pages until the token is empty', async () => {
    grantTypes('RestingHeartRate');
    library.readRecords
      .mockResolvedValueOnce({ records: [buildRecord({ beatsPerMinute: 62 })], pageToken: 'next' })
      .mockResolvedValueOnce({ records: [buildRecord({ beatsPerMinute: 63 })], pageToken: '' });

    expect(await createSource().readBiometrics(7)).toMatchObject([{ value: 62 }, { value: 63 }]);
  });

  test('reads from a UTC midnight', async () => {
    grantTypes('Weight');
    library.readRecords.mockResolvedValue({ records: [], pageToken: null });

    await createSource().readBiometrics(7);

    const [, { timeRangeFilter }] = library.readRecords.mock.lastCall;
    expect(timeRangeFilter.startTime).toBe('2026-09-10T00:00:00.000Z');
  });
});
