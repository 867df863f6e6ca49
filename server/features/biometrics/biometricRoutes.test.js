import { randomUUID } from 'node:crypto';

import { addReading, listReadingValues, postReadings } from '../../../dev/testing/readings.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let member;

  beforeEach(async () => {
    member = await api.createMember({ heightCm: 175 });
  });

  describe('POST /biometrics', () => {
    test('returns the recalculated health score', async () => {
      const response = await postReadings(member, { weight_kg: 80, systolic: 135 });

      expect(response.body.scores.health).toBe(75);
    });

    test('stores the latest value of an id that is sent twice', async () => {
      const id = randomUUID();
      await addReading(member, 'weight_kg', 80, { id });
      await addReading(member, 'weight_kg', 81, { id });

      expect(await listReadingValues(member, 'weight_kg')).toEqual([81]);
    });

    test("leaves another member's reading with the same id unchanged", async () => {
      const { id } = await addReading(member, 'weight_kg', 80);
      await addReading(await api.createMember(), 'weight_kg', 60, { id });

      expect(await listReadingValues(member, 'weight_kg')).toEqual([80]);
    });

    test('stores none of the readings when one is outside its limits', async () => {
      await postReadings(member, { weight_kg: 80, systolic: 251 });

      expect(await listReadingValues(member, 'weight_kg')).toEqual([]);
    });

    test.each([
      [{ weight_kg: 29.9 }, {}, 'weight_kg value 29.9 must be between 30 and 300'],
      [{ systolic: 80, diastolic: 120 }, {}, 'diastolic 120 must be below systolic 80'],
      [{ weight_kg: null }, {}, 'body/readings/0/value must be number, received null'],
      [
        { weight_kg: 80 },
        { measuredAt: '2027-01-08T09:06:00.000Z' },
        'measuredAt 2027-01-08T09:06:00.000Z is in the future',
      ],
      [
        { weight_kg: 80 },
        { source: 'lab' },
        'body/readings/0/source must be one of manual, wearable, received "lab"',
      ],
    ])('refuses %j with %j', async (valuesByType, fields, message) => {
      const response = await postReadings(member, valuesByType, fields);

      expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed', message } });
    });

    test('refuses one id used for two readings', async () => {
      const response = await postReadings(
        member,
        { weight_kg: 80, waist_cm: 90 },
        { id: randomUUID() },
      );

      expect(response.status).toBe(400);
    });

    test("dates a reading in the member's time zone", async () => {
      await member.patch('/me', { timeZone: 'America/New_York' });

      const reading = await addReading(member, 'weight_kg', 80, {
        measuredAt: '2026-08-26T22:00:00-04:00',
      });

      expect(reading.localDate).toBe('2026-08-26');
    });

    test('keeps the date of a reading that is resent from another time zone', async () => {
      const fields = { id: randomUUID(), measuredAt: '2027-01-07T02:00:00Z' };
      await addReading(member, 'weight_kg', 80, fields);
      await member.patch('/me', { timeZone: 'America/New_York' });

      const reading = await addReading(member, 'weight_kg', 80, fields);

      expect(reading.localDate).toBe('2027-01-07');
    });

    test('accepts and ignores a deleted wearable reading', async () => {
      const { id } = await addReading(member, 'weight_kg', 80, { source: 'wearable' });
      await member.delete(`/biometrics/${id}`);

      const response = await postReadings(member, { weight_kg: 80 }, { id, source: 'wearable' });

      expect(response).toMatchObject({ status: 200, body: { readings: [] } });
    });

    test("keeps the member's correction when a wearable reading is resent", async () => {
      const { id } = await addReading(member, 'weight_kg', 80, { source: 'wearable' });
      await member.patch(`/biometrics/${id}`, { value: 79 });

      await postReadings(member, { weight_kg: 80 }, { id, source: 'wearable' });

      expect(await listReadingValues(member, 'weight_kg')).toEqual([79]);
    });
  });

  describe('GET /biometrics', () => {
    test('pages through readings with equal measuredAt, newest first', async () => {
      for (const value of [80, 81, 82]) {
        await addReading(member, 'weight_kg', value);
      }

      const firstPage = await member.get('/biometrics?limit=2');
      const secondPage = await member.get(
        `/biometrics?limit=2&cursor=${firstPage.body.nextCursor}`,
      );

      expect(firstPage.body.items).toMatchObject([{ value: 82 }, { value: 81 }]);
      expect(secondPage.body).toMatchObject({ items: [{ value: 80 }], nextCursor: null });
    });

    test('pairs a systolic reading with its diastolic', async () => {
      await postReadings(member, { systolic: 135, diastolic: 85 });

      const response = await member.get('/biometrics?type=systolic');

      expect(response.body.items).toMatchObject([{ value: 135, diastolic: { value: 85 } }]);
    });

    test.each(['cursor=abc', 'cursor=2027-02-30_1', 'limit=201', 'type=height'])(
      'refuses %s',
      async (query) => {
        expect((await member.get(`/biometrics?${query}`)).status).toBe(400);
      },
    );
  });

  describe('PATCH /biometrics/:id', () => {
    test('moves a backdated reading to its new day', async () => {
      const { id } = await addReading(member, 'weight_kg', 80);

      const response = await member.patch(`/biometrics/${id}`, {
        measuredAt: '2027-01-02T08:00:00Z',
      });

      expect(response.body).toMatchObject({ value: 80, localDate: '2027-01-02' });
    });

    test('refuses a systolic value below its stored diastolic', async () => {
      const { body } = await postReadings(member, { systolic: 135, diastolic: 95 });

      const response = await member.patch(`/biometrics/${body.readings[0].id}`, { value: 90 });

      expect(response.body.message).toBe('diastolic 95 must be below systolic 90');
    });
  });

  describe('DELETE /biometrics/:id', () => {
    test("returns 404 for another member's reading", async () => {
      const { id } = await addReading(await api.createMember(), 'weight_kg', 80);

      expect((await member.delete(`/biometrics/${id}`)).status).toBe(404);
    });
  });
});
