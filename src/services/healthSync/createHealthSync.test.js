import { HealthSourceError } from './HealthSourceError';
import { listActivityDays } from '../../../dev/testing/activity';
import { createPhone, setUpFakeApi, signIn } from '../../../dev/testing/phone';
import { listReadingValues } from '../../../dev/testing/readings';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../../domain/dates';
import { createServices } from '../createServices';

const api = setUpFakeApi();
let member;
let phone;
let session;
let healthSync;

beforeEach(async () => {
  member = await api.createMember();
  phone = createPhone(api);
  ({ session, healthSync } = await signIn(phone, member));
  phone.healthSource.setDays([{ date: '2027-01-08', exerciseMinutes: 30, steps: 8000 }]);
  await healthSync.connectSource();
});

const getConnection = () => healthSync.store.getState().connection;
// Connecting made the first request.
const countLaterSyncs = () => phone.transport.listRequests('PUT /activity-days').length - 1;

describe('syncNow', () => {
  test('keeps the stored minutes when only steps can be read', async () => {
    phone.healthSource.setDays([{ date: '2027-01-08', steps: 9000 }]);

    await healthSync.syncNow();

    expect(await listActivityDays(member)).toMatchObject([{ exerciseMinutes: 30, steps: 9000 }]);
  });

  test('an empty read overwrites nothing', async () => {
    phone.healthSource.setDays([{ date: '2027-01-08', exerciseMinutes: 0, steps: 0 }]);

    await healthSync.syncNow();

    expect(await listActivityDays(member)).toMatchObject([{ exerciseMinutes: 30, steps: 8000 }]);
  });

  test.each(['quota_exceeded', 'device_locked', 'source_unavailable'])(
    '%s keeps the toggle, the data and the last sync time',
    async (code) => {
      api.clock.advanceTime(HOUR_MS);
      jest.spyOn(phone.healthSource, 'readDays').mockRejectedValue(new HealthSourceError(code));

      await healthSync.syncNow();

      expect(getConnection()).toMatchObject({
        isEnabled: true,
        lastSyncedAt: '2027-01-08T09:00:00.000Z',
        problemCode: code,
      });
      expect(await listActivityDays(member)).toMatchObject([{ steps: 8000 }]);
    },
  );

  test('a revoked permission turns the connection off', async () => {
    phone.healthSource.setPermission('denied');

    await healthSync.syncNow();

    expect(getConnection()).toMatchObject({ isEnabled: false, problemCode: 'activity_denied' });
  });

  test("stores the phone's today after travel eastward", async () => {
    api.clock.setTime('2027-01-08T20:00:00Z');
    phone.clock.getTimeZone = () => 'Asia/Tokyo';
    phone.healthSource.setDays([{ date: '2027-01-09', steps: 300 }]);

    await healthSync.syncNow();

    expect((await listActivityDays(member))[0]).toMatchObject({ date: '2027-01-09', steps: 300 });
  });

  test('sends nothing when the toggle goes off during the read', async () => {
    jest.spyOn(phone.healthSource, 'readDays').mockImplementation(async () => {
      await healthSync.disconnectSource();
      return [{ date: '2027-01-08', steps: 9000 }];
    });

    await healthSync.syncNow();

    expect(countLaterSyncs()).toBe(0);
  });

  test('sends nothing to an account that signs in during the read', async () => {
    const nextMember = await api.createMember();
    jest.spyOn(phone.healthSource, 'readDays').mockImplementation(async () => {
      await session.endSession();
      await session.startSession({ token: nextMember.token, member: nextMember });
      return [{ date: '2027-01-08', steps: 9000 }];
    });

    await healthSync.syncNow();

    expect(await listActivityDays(nextMember)).toEqual([]);
  });
});

describe('the background task', () => {
  const runInNewProcess = () => createServices(phone).healthSync.syncInBackground();

  test('is registered with an interval of 6 hours', () => {
    expect(phone.backgroundTask.getRegisteredIntervalMs()).toBe(21_600_000);
  });

  test.each([
    [359, 0],
    [360, 1],
    [-360, 1],
  ])('%d minutes after a sync, makes %d more', async (minuteCount, expectedCount) => {
    api.clock.advanceTime(minuteCount * MINUTE_MS);

    await runInNewProcess();

    expect(countLaterSyncs()).toBe(expectedCount);
  });

  test('reads nothing without background access', async () => {
    api.clock.advanceTime(6 * HOUR_MS);
    jest.spyOn(phone.healthSource, 'canReadInBackground').mockResolvedValue(false);

    await runInNewProcess();

    expect(countLaterSyncs()).toBe(0);
  });

  test('is unregistered when the toggle goes off', async () => {
    await healthSync.disconnectSource();

    expect(phone.backgroundTask.getRegisteredIntervalMs()).toBeNull();
  });

  test('is unregistered at sign-out', async () => {
    await session.endSession();

    expect(phone.backgroundTask.getRegisteredIntervalMs()).toBeNull();
  });

  test('does not sync for the next account on the phone', async () => {
    const nextMember = await api.createMember();
    await session.endSession();
    await session.startSession({ token: nextMember.token, member: nextMember });
    api.clock.advanceTime(6 * HOUR_MS);

    await healthSync.syncInBackground();

    expect(countLaterSyncs()).toBe(0);
  });
});

describe('biometrics', () => {
  /** Gives the phone one sample per value, five minutes apart, the first of them now. */
  function setSamples(type, values, fields) {
    const samples = values.map((value, index) => ({
      sampleId: `sample-${index}`,
      type,
      value,
      measuredAt: addMilliseconds(api.clock.now(), -index * 5 * MINUTE_MS),
      ...fields,
    }));
    phone.healthSource.setSamples(samples);
  }

  test('are not sent without the opt-in', () => {
    expect(phone.transport.listRequests('POST /biometrics')).toEqual([]);
  });

  test('a denial leaves activity connected', async () => {
    phone.healthSource.setPermission('denied');

    await healthSync.enableBiometrics();

    expect(getConnection()).toMatchObject({ isEnabled: true, includesBiometrics: false });
  });

  test('samples of 0 kg and 80 kg store only 80, and do not fail the sync', async () => {
    setSamples('weight_kg', [0, 80]);

    expect(await healthSync.enableBiometrics()).toBe(true);
    expect(await listReadingValues(member, 'weight_kg')).toEqual([80]);
  });

  test('a blood pressure sample that syncs twice is stored as one pair', async () => {
    setSamples('systolic', [135], { diastolic: { value: 85 } });
    await healthSync.enableBiometrics();

    await healthSync.syncNow();

    expect((await member.get('/biometrics?type=systolic')).body.items).toMatchObject([
      { value: 135, diastolic: { value: 85 }, source: 'wearable' },
    ]);
  });

  test('a deleted reading stays deleted', async () => {
    setSamples('weight_kg', [80]);
    await healthSync.enableBiometrics();
    const [reading] = (await member.get('/biometrics')).body.items;
    await member.delete(`/biometrics/${reading.id}`);

    await healthSync.syncNow();

    expect(await listReadingValues(member, 'weight_kg')).toEqual([]);
  });

  test('101 blood pressure samples take two requests', async () => {
    setSamples('systolic', Array(101).fill(125), { diastolic: { value: 80 } });

    expect(await healthSync.enableBiometrics()).toBe(true);
    expect(phone.transport.listRequests('POST /biometrics')).toHaveLength(2);
  });

  test("a day's 288 high glucose samples list 12 readings and send the coach one e-mail", async () => {
    api.clock.setTime('2027-01-08T23:55:00Z');
    const coachedMember = await api.createMember({ coachId: (await api.createCoach()).id });
    const services = await signIn(phone, coachedMember);
    setSamples('glucose_mmol', Array(288).fill(15));
    await services.healthSync.connectSource();

    await services.healthSync.enableBiometrics();

    expect(await listReadingValues(coachedMember, 'glucose_mmol')).toHaveLength(12);
    expect(api.mailer.sentMails).toHaveLength(1);
  });
});
