import { putActivityDays } from '../../../dev/testing/activity.js';
import { createCoachedMember } from '../../../dev/testing/coaching.js';
import { addLabResult, uploadLabFile } from '../../../dev/testing/labs.js';
import { addReading, postReadings } from '../../../dev/testing/readings.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

async function getSummary(member) {
  return (await member.get('/me/doctor-summary')).body;
}

function addBloodPressure(member, systolic, diastolic, measuredAt) {
  return postReadings(member, { systolic, diastolic }, { measuredAt });
}

describe.each(API_BACKENDS)('GET /me/doctor-summary on %s', (backend) => {
  const api = setUpTestApi(backend);

  test('gives the latest reading of each type with its date and source, however old', async () => {
    const member = await api.createMember();
    await addReading(member, 'weight_kg', 80, { source: 'wearable' });
    await addReading(member, 'weight_kg', 84, { measuredAt: '2026-11-01T08:00:00Z' });
    await addBloodPressure(member, 135, 85, '2027-01-07T08:00:00Z');
    await addLabResult(member, 'HbA1c', 6.1, '%', { takenAt: '2020-03-02' });

    expect((await getSummary(member)).latestReadings).toMatchObject([
      { type: 'weight_kg', value: 80, localDate: '2027-01-08', source: 'wearable' },
      { value: 135, diastolic: { value: 85 }, localDate: '2027-01-07', source: 'manual' },
      { type: 'hba1c_pct', value: 6.1, localDate: '2020-03-02', source: 'lab' },
    ]);
  });

  test("the blood pressure mean counts every reading, not only each day's last", async () => {
    const member = await api.createMember();
    await addBloodPressure(member, 150, 95, '2027-01-07T08:00:00Z');
    await addBloodPressure(member, 120, 80, '2027-01-07T20:00:00Z');
    await addBloodPressure(member, 126, 77, '2027-01-08T08:00:00Z');

    expect((await getSummary(member)).bloodPressureMean).toEqual({
      systolic: 132,
      diastolic: 84,
      readingCount: 3,
      dayCount: 2,
    });
  });

  test("the blood pressure mean covers 7 days in the member's time zone", async () => {
    const member = await api.createMember({ timeZone: 'America/New_York' });
    await addBloodPressure(member, 170, 100, '2027-01-01T23:59:00-05:00');
    await addBloodPressure(member, 120, 80, '2027-01-02T00:00:00-05:00');

    expect((await getSummary(member)).bloodPressureMean).toMatchObject({
      systolic: 120,
      diastolic: 80,
    });
  });

  test('a systolic reading without a diastolic does not lower the diastolic mean', async () => {
    const member = await api.createMember();
    await addBloodPressure(member, 120, 80, '2027-01-07T08:00:00Z');
    await addReading(member, 'systolic', 140);

    expect((await getSummary(member)).bloodPressureMean).toMatchObject({
      systolic: 130,
      diastolic: 80,
    });
  });

  test('trends cover the last 365 days', async () => {
    const member = await api.createMember();
    await addReading(member, 'weight_kg', 90, { measuredAt: '2026-01-08T08:00:00Z' });
    await addReading(member, 'weight_kg', 88, { measuredAt: '2026-01-09T08:00:00Z' });

    expect((await getSummary(member)).trends.weight_kg).toEqual([
      { date: '2026-01-09', value: 88 },
    ]);
  });

  test('activity counts only the days with data in each period', async () => {
    const member = await api.createMember();
    await putActivityDays(member, 'manual', [
      { date: '2026-12-11', exerciseMinutes: 500, steps: 50_000 },
      { date: '2026-12-12', exerciseMinutes: 20, steps: 6000 },
      { date: '2027-01-02', exerciseMinutes: 40 },
    ]);

    expect((await getSummary(member)).activity).toEqual({
      recentExerciseMinutes: { total: 40, mean: 40, dayCount: 1 },
      exerciseMinutes: { total: 60, mean: 30, dayCount: 2 },
      steps: { total: 6000, mean: 6000, dayCount: 1 },
    });
  });

  test('lists medications alphabetically, whatever their letter case', async () => {
    const member = await api.createMember();
    for (const rxcui of ['261442', '6809', '16681']) {
      await member.post('/medications', { rxcui });
    }

    expect((await getSummary(member)).medicationNames).toEqual(['acarbose', 'Actos', 'metformin']);
  });

  test('lists 36 medications and counts all of them', async () => {
    const member = await api.createMember();
    const catalogue = await api.repositories.medications.listCatalogueEntries();
    for (const { rxcui } of catalogue.slice(0, 37)) {
      await member.post('/medications', { rxcui });
    }

    const { medicationNames, medicationCount } = await getSummary(member);

    expect([medicationNames.length, medicationCount]).toEqual([36, 37]);
  });

  test('counts an uploaded report without listing it as a test', async () => {
    const member = await api.createMember();
    await addLabResult(member, 'ALT', 31, 'U/L');
    await uploadLabFile(member);

    expect(await getSummary(member)).toMatchObject({
      labTests: [{ latest: { test: 'ALT', value: 31 }, previous: null }],
      labValueCount: 1,
      labFileCount: 1,
    });
  });

  test("refuses the member's coach", async () => {
    const { coach, member } = await createCoachedMember(api);

    expect((await coach.get(`/me/doctor-summary?memberId=${member.id}`)).status).toBe(403);
  });
});
