import { addActivity, listActivityDays, putActivityDays } from '../../../dev/testing/activity.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { addDays } from '../../../domain/dates.js';

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let member;

  beforeEach(async () => {
    member = await api.createMember();
  });

  describe('PUT /activity-days', () => {
    test('returns the stored record', async () => {
      expect(await addActivity(member, 'healthkit', { steps: 6000 })).toEqual({
        id: expect.any(String),
        memberId: member.id,
        date: '2027-01-08',
        exerciseMinutes: null,
        steps: 6000,
        source: 'healthkit',
        syncedAt: '2027-01-08T09:00:00.000Z',
      });
    });

    test('one source reporting 9,000 and later 7,000 steps gives 7,000', async () => {
      await addActivity(member, 'health_connect', { steps: 9000 });
      await addActivity(member, 'health_connect', { steps: 7000 });

      expect(await listActivityDays(member)).toMatchObject([{ steps: 7000 }]);
    });

    test.each([
      ['health_connect', 30],
      ['manual', null],
    ])('source %s omitting a stored 30 minutes leaves %s', async (source, exerciseMinutes) => {
      await addActivity(member, source, { exerciseMinutes: 30, steps: 5000 });
      await addActivity(member, source, { steps: 6000 });

      expect(await listActivityDays(member)).toMatchObject([{ exerciseMinutes, steps: 6000 }]);
    });

    test.each([
      { exerciseMinutes: 0, steps: 0 },
      { exerciseMinutes: 1440, steps: 200000 },
    ])('accepts %j', async (totals) => {
      expect(await addActivity(member, 'manual', totals)).toMatchObject(totals);
    });

    test.each([
      [{ steps: 200001 }, 'body/days/1/steps must be <= 200000, received 200001'],
      [{ steps: -1 }, 'body/days/1/steps must be >= 0, received -1'],
      [{ steps: null }, 'body/days/1/steps must be integer, received null'],
      [{ exerciseMinutes: 1441 }, 'body/days/1/exerciseMinutes must be <= 1440, received 1441'],
      [{}, 'date 2027-01-08 has neither exerciseMinutes nor steps'],
      [{ date: '2027-01-09', steps: 1 }, 'date 2027-01-09 is in the future'],
      [{ date: '2027-01-07', steps: 1 }, 'date 2027-01-07 appears more than once in days'],
    ])('refuses a second day of %j', async (fields, message) => {
      const response = await putActivityDays(member, 'manual', [
        { date: '2027-01-07', steps: 5000 },
        { date: '2027-01-08', ...fields },
      ]);

      expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed', message } });
    });

    test("accepts a date that has begun only in the member's time zone", async () => {
      api.clock.setTime('2027-01-08T12:00:00Z');
      await member.patch('/me', { timeZone: 'Pacific/Auckland' });

      const response = await putActivityDays(member, 'manual', [{ date: '2027-01-09', steps: 90 }]);

      expect(response.status).toBe(200);
    });
  });

  describe('GET /activity-days', () => {
    test('sources reporting 6,000 and 6,400 steps give 6,400', async () => {
      await addActivity(member, 'health_connect', { steps: 6000 });
      await addActivity(member, 'healthkit', { steps: 6400 });

      expect(await listActivityDays(member)).toMatchObject([{ steps: 6400 }]);
    });

    test('takes the highest value field by field', async () => {
      await addActivity(member, 'health_connect', { exerciseMinutes: 10, steps: 6000 });
      await addActivity(member, 'manual', { exerciseMinutes: 45, steps: 100 });

      expect(await listActivityDays(member)).toMatchObject([{ exerciseMinutes: 45, steps: 6000 }]);
    });

    test('pages by date, newest first, without splitting a date', async () => {
      const days = ['2027-01-06', '2027-01-07', '2027-01-08'].map((date) => ({ date, steps: 1 }));
      await putActivityDays(member, 'healthkit', days);
      await putActivityDays(member, 'manual', days);

      const firstPage = (await member.get('/activity-days?limit=2')).body;
      const secondPage = (await member.get(`/activity-days?cursor=${firstPage.nextCursor}`)).body;

      expect(firstPage.items).toMatchObject([
        { date: '2027-01-08' },
        { date: '2027-01-07', records: [{ source: 'healthkit' }, { source: 'manual' }] },
      ]);
      expect(secondPage).toMatchObject({ items: [{ date: '2027-01-06' }], nextCursor: null });
    });

    test('filters by date', async () => {
      await addActivity(member, 'manual', { date: '2027-01-07', steps: 700 });
      await addActivity(member, 'manual', { date: '2027-01-08', steps: 800 });

      const response = await member.get('/activity-days?date=2027-01-07');

      expect(response.body.items).toMatchObject([{ steps: 700 }]);
    });
  });

  describe('DELETE /activity-days/:id', () => {
    test("keeps the other source's record", async () => {
      await addActivity(member, 'healthkit', { steps: 6000 });
      const { id } = await addActivity(member, 'manual', { steps: 9000 });

      await member.delete(`/activity-days/${id}`);

      expect(await listActivityDays(member)).toMatchObject([{ steps: 6000 }]);
    });

    test.each([
      ['healthkit', 6000, []],
      ['healthkit', 6500, [{ steps: 6500 }]],
      ['manual', 6000, [{ steps: 6000 }]],
    ])('after deleting 6,000 steps, %s sending %d gives %j', async (source, steps, expected) => {
      const { id } = await addActivity(member, source, { steps: 6000 });
      await member.delete(`/activity-days/${id}`);

      await addActivity(member, source, { steps });

      expect(await listActivityDays(member)).toMatchObject(expected);
    });

    test("returns 404 for another member's record", async () => {
      const { id } = await addActivity(await api.createMember(), 'manual', { steps: 6000 });

      expect((await member.delete(`/activity-days/${id}`)).status).toBe(404);
    });
  });
});

describe('concurrent requests on PostgreSQL', () => {
  const api = setUpTestApi();

  test('all succeed when they list the same dates in opposite orders', async () => {
    const member = await api.createMember();
    const days = Array.from({ length: 300 }, (_, index) => ({
      date: addDays('2027-01-08', -index),
      steps: 5000,
    }));

    const responses = await Promise.all(
      [days, days.toReversed(), days, days.toReversed()].map((orderedDays) =>
        putActivityDays(member, 'healthkit', orderedDays),
      ),
    );

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200]);
  });
});
