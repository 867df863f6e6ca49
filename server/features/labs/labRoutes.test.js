import { randomUUID } from 'node:crypto';

import { addLabResult, listLabResults, uploadLabFile } from '../../../dev/testing/labs.js';
import { addReading, listReadingValues } from '../../../dev/testing/readings.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

const HBA1C_RESULT = { test: 'HbA1c', value: 6.1, unit: '%', takenAt: '2027-01-05' };

describe.each(API_BACKENDS)('lab results on %s', (backend) => {
  const api = setUpTestApi(backend);
  let coach;
  let member;

  beforeEach(async () => {
    coach = await api.createCoach();
    member = await api.createMember({ coachId: coach.id, timeZone: 'America/New_York' });
  });

  const postAsCoach = (path, body) => coach.post(`${path}?memberId=${member.id}`, body);
  const listReadings = async () => (await member.get('/biometrics')).body.items;
  const getStoredHealthScore = async () => (await member.get('/scores')).body.items[0].health;

  test('stores a scored test as a converted reading at local noon', async () => {
    const { id } = await addLabResult(member, 'Glucose', 100, 'mg/dL', { takenAt: '2026-08-26' });

    expect(await listReadings()).toMatchObject([
      {
        type: 'glucose_mmol',
        value: expect.closeTo(5.551, 6),
        source: 'lab',
        measuredAt: '2026-08-26T16:00:00.000Z',
        localDate: '2026-08-26',
        labResultId: id,
      },
    ]);
  });

  test('matches a scored test and its unit in any letter case', async () => {
    const labResult = await addLabResult(member, ' ldl  CHOLESTEROL ', 116, 'MG/dl ');

    expect(labResult).toMatchObject({ test: 'LDL cholesterol', value: 116, unit: 'mg/dL' });
  });

  test('stores another test as typed, with no reading', async () => {
    const labResult = await addLabResult(member, 'inr', 1.125);

    expect(labResult).toMatchObject({ test: 'inr', value: 1.125, unit: null, status: 'entered' });
    expect(await listReadings()).toEqual([]);
  });

  test.each([
    [{ unit: 'g/L' }, 'unit for HbA1c must be % or mmol/mol, received "g/L"'],
    [{ unit: null }, 'unit for HbA1c must be % or mmol/mol, received null'],
    [{ value: 21 }, 'hba1c_pct value 21 must be between 3 and 20'],
    [{ takenAt: '2027-01-09' }, 'takenAt 2027-01-09 is in the future'],
    [{ status: 'reviewed' }, 'body does not accept property "status"'],
  ])('refuses %j', async (fields, expectedMessage) => {
    const response = await member.post('/labs', { ...HBA1C_RESULT, ...fields });

    expect(response).toMatchObject({ status: 400, body: { message: expectedMessage } });
  });

  test('a resent id keeps one result and one reading, with the latest value', async () => {
    const { id } = await addLabResult(member, 'HbA1c', 6.1, '%');

    await addLabResult(member, 'HbA1c', 5.4, '%', { id });

    expect(await listLabResults(member)).toMatchObject([{ id, value: 5.4 }]);
    expect(await listReadingValues(member, 'hba1c_pct')).toEqual([5.4]);
  });

  test('a result with the id of a manual reading keeps both readings', async () => {
    const { id } = await addReading(member, 'hba1c_pct', 5.2);

    await addLabResult(member, 'HbA1c', 6.1, '%', { id });

    expect(await listReadingValues(member, 'hba1c_pct')).toEqual([6.1, 5.2]);
  });

  describe('with HbA1c 6.1%', () => {
    let path;

    beforeEach(async () => {
      await addReading(member, 'systolic', 118);
      await addReading(member, 'weight_kg', 70);
      path = `/labs/${(await member.post('/labs', HBA1C_RESULT)).body.id}`;
    });

    test('the health score loses 15 points', async () => {
      expect(await getStoredHealthScore()).toBe(85);
    });

    test.each([{ value: 5.4 }, { test: 'Haematocrit' }])(
      'correcting it to %j restores the score',
      async (changes) => {
        await member.patch(path, changes);

        expect(await getStoredHealthScore()).toBe(100);
      },
    );

    test('deleting it restores the score', async () => {
      await member.delete(path);

      expect(await getStoredHealthScore()).toBe(100);
    });

    test('backdating it moves its reading', async () => {
      await member.patch(path, { takenAt: '2026-12-01' });

      expect((await listReadings()).at(-1).measuredAt).toBe('2026-12-01T17:00:00.000Z');
    });

    test.each(['GET', 'PATCH', 'DELETE'])('%s by another member gets 404', async (method) => {
      const otherMember = await api.createMember();

      const response = await otherMember.sendRequest(method, path, {});

      expect(response.status).toBe(404);
    });
  });

  test('an urgent glucose result from today notifies the coach', async () => {
    await addLabResult(member, 'Glucose', 2.5, 'mmol/L');

    expect(api.mailer.sentMails).toMatchObject([{ to: coach.email }]);
  });

  test('deleting an urgent result deletes its alert', async () => {
    const { id } = await addLabResult(member, 'Glucose', 2.5, 'mmol/L');

    await member.delete(`/labs/${id}`);

    expect(await api.repositories.alerts.findOpenAlert(member.id, 'low_glucose')).toBeNull();
  });

  test('pages by date, then by insertion order', async () => {
    await addLabResult(member, 'ALT', 1, 'U/L');
    await addLabResult(member, 'ALT', 2, 'U/L');
    await addLabResult(member, 'ALT', 3, 'U/L', { takenAt: '2026-12-01' });

    const firstPage = (await member.get('/labs?limit=1')).body;
    const secondPage = (await member.get(`/labs?cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...secondPage.items].map(({ value }) => value)).toEqual([2, 1, 3]);
  });

  test('lists the results of one date', async () => {
    await addLabResult(member, 'ALT', 1, 'U/L');
    await addLabResult(member, 'ALT', 3, 'U/L', { takenAt: '2026-12-01' });

    const response = await member.get('/labs?takenAt=2026-12-01');

    expect(response.body.items).toMatchObject([{ value: 3 }]);
  });

  describe('series', () => {
    const listSeries = async () => (await member.get('/labs/series')).body.items;

    test('converts both units of a scored test to one series', async () => {
      await addLabResult(member, 'Glucose', 5, 'mmol/L', { takenAt: '2026-12-01' });
      await addLabResult(member, 'Glucose', 100, 'mg/dL');

      expect(await listSeries()).toMatchObject([
        { unit: 'mmol/L', points: [{ value: 5 }, { value: expect.closeTo(5.551, 6) }] },
      ]);
    });

    test('keeps each unit of another test in its own series', async () => {
      await addLabResult(member, 'Vitamin D', 75, 'nmol/L', { takenAt: '2026-12-01' });
      await addLabResult(member, 'Vitamin D', 30, 'ng/mL');

      expect((await listSeries()).map(({ unit }) => unit)).toEqual(['ng/mL', 'nmol/L']);
    });

    test("takes a day's last value, whatever the letter case of its test", async () => {
      await addLabResult(member, 'alt', 30, 'u/l');
      await addLabResult(member, 'ALT', 32, 'U/L');

      expect(await listSeries()).toEqual([
        { test: 'ALT', unit: 'U/L', points: [{ date: '2027-01-08', value: 32 }] },
      ]);
    });

    test('covers 365 days', async () => {
      await addLabResult(member, 'ALT', 30, 'U/L', { takenAt: '2026-01-08' });
      await addLabResult(member, 'ALT', 32, 'U/L', { takenAt: '2026-01-09' });

      expect(await listSeries()).toMatchObject([{ points: [{ date: '2026-01-09' }] }]);
    });
  });

  describe('coach', () => {
    test('corrects a value that a coach entered', async () => {
      const id = randomUUID();
      await postAsCoach('/labs', { ...HBA1C_RESULT, id });

      await postAsCoach('/labs', { ...HBA1C_RESULT, id, value: 5.9 });

      expect(await listLabResults(member)).toMatchObject([{ value: 5.9, enteredBy: 'coach' }]);
    });

    test('cannot overwrite a value that the member entered', async () => {
      const { id } = await addLabResult(member, 'HbA1c', 5.4, '%');

      const response = await postAsCoach('/labs', { ...HBA1C_RESULT, id });

      expect(response.status).toBe(403);
    });

    test('marks a report reviewed', async () => {
      const { id } = (await uploadLabFile(member)).body;

      await postAsCoach(`/labs/${id}/review`);

      expect(await listLabResults(member)).toMatchObject([{ status: 'reviewed' }]);
    });
  });

  test('a member cannot mark a report reviewed', async () => {
    const { id } = (await uploadLabFile(member)).body;

    expect((await member.post(`/labs/${id}/review`)).status).toBe(403);
  });
});
