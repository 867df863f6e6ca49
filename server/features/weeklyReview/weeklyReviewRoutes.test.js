import { addReading, postReadings } from '../../../dev/testing/readings.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

// Today is Friday 8 January 2027.
const NOW = '2027-01-08T09:00:00Z';
const LAST_FRIDAY = '2027-01-01T09:00:00Z';

describe.each(API_BACKENDS)('GET /weekly-review on %s', (backend) => {
  const api = setUpTestApi(backend);
  let coach;
  let member;

  beforeEach(async () => {
    coach = await api.createCoach();
    member = await api.createMember({ coachId: coach.id, heightCm: 175 });
  });

  const getReview = async (query = '') => (await member.get(`/weekly-review${query}`)).body;

  async function runAt(instant, callback) {
    api.clock.setTime(instant);
    await callback();
    api.clock.setTime(NOW);
  }

  test('reviews the whole week that contains an earlier date', async () => {
    expect(await getReview('?date=2026-12-30')).toMatchObject({
      current: { startDate: '2026-12-28', endDate: '2027-01-03' },
      previous: { startDate: '2026-12-21', endDate: '2026-12-27' },
    });
  });

  test.each(['1900-01-01', '2999-12-31'])('answers 200 for date %s', async (date) => {
    expect((await member.get(`/weekly-review?date=${date}`)).status).toBe(200);
  });

  test('claims no change for a member without data', async () => {
    expect(await getReview()).toMatchObject({
      changes: null,
      health: { score: null, change: null },
      lifestyle: { score: null, change: null },
      weightProgress: null,
    });
  });

  test("leaves last weekend's check-ins out of a Monday-to-Friday comparison", async () => {
    const sleepByDate = { '2027-01-01': 1, '2027-01-02': 2, '2027-01-03': 2, '2027-01-04': 3 };
    for (const [localDate, sleep] of Object.entries(sleepByDate)) {
      await member.put('/check-ins', { localDate, sleep, stress: 2, social: 2 });
    }

    expect(await getReview()).toMatchObject({
      current: { dailyValues: { sleep: [3] } },
      previous: { dailyValues: { sleep: [1] } },
    });
  });

  test('names the reading that moved the health score', async () => {
    await runAt(LAST_FRIDAY, () => postReadings(member, { weight_kg: 80, systolic: 135 }));
    await addReading(member, 'systolic', 122);

    expect((await getReview()).health).toEqual({
      score: 90,
      change: 15,
      factors: [{ id: 'systolic', change: 15 }],
    });
  });

  test('includes a profile change in the health score change', async () => {
    await runAt(LAST_FRIDAY, async () => {
      await member.patch('/me', { smoker: true });
      await postReadings(member, { weight_kg: 70, systolic: 120 });
    });
    await member.patch('/me', { smoker: false });

    expect((await getReview()).health).toEqual({
      score: 100,
      change: 20,
      factors: [{ id: 'other', change: 20 }],
    });
  });

  test("measures weight loss from the first weight to the week's last", async () => {
    await addReading(member, 'weight_kg', 97);
    await addReading(member, 'weight_kg', 98, { measuredAt: LAST_FRIDAY });
    await addReading(member, 'weight_kg', 100, { measuredAt: '2026-10-01T09:00:00Z' });

    expect((await getReview('?date=2027-01-01')).weightProgress).toEqual({
      startKg: 100,
      startDate: '2026-10-01',
      latestKg: 98,
      latestDate: '2027-01-01',
      lossKg: 2,
      targetLossKg: 5,
      isTargetReached: false,
    });
  });

  test('the assigned coach gets the same review as the member', async () => {
    await postReadings(member, { weight_kg: 80, systolic: 135 });

    const response = await coach.get(`/weekly-review?memberId=${member.id}`);

    expect(response.body).toEqual(await getReview());
  });

  test('another coach gets 404', async () => {
    const otherCoach = await api.createCoach();

    expect((await otherCoach.get(`/weekly-review?memberId=${member.id}`)).status).toBe(404);
  });
});
