import { addActivity } from '../../../dev/testing/activity.js';
import { postAssessment } from '../../../dev/testing/assessments.js';
import { createCoachedMember, joinProgramme } from '../../../dev/testing/coaching.js';
import { addFoodEntry } from '../../../dev/testing/food.js';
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
    ({ coach, member } = await createCoachedMember(api, { heightCm: 175 }));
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

  test("takes each day's highest minutes across sources, as Home does", async () => {
    await addActivity(member, 'manual', { date: '2027-01-04', exerciseMinutes: 20 });
    await addActivity(member, 'healthkit', { date: '2027-01-04', exerciseMinutes: 35 });
    await addActivity(member, 'manual', { date: '2027-01-08', exerciseMinutes: 10 });

    expect((await getReview()).current.dailyValues.exerciseMinutes).toEqual([35, 10]);
    expect((await member.get('/home')).body.exerciseMinutesThisWeek).toBe(45);
  });

  test('a day with only steps has missing minutes, not zero', async () => {
    await addActivity(member, 'healthkit', { steps: 4000 });

    expect((await getReview()).current.dailyValues.exerciseMinutes).toEqual([]);
  });

  test('counts days with meals, not meals', async () => {
    await addFoodEntry(member, { loggedAt: '2027-01-05T08:00:00Z' });
    await addFoodEntry(member, { loggedAt: '2027-01-05T13:00:00Z' });
    await addFoodEntry(member, { loggedAt: '2027-01-06T13:00:00Z' });

    expect((await getReview()).current.mealDayCount).toBe(2);
  });

  test('counts a task in the week in which it was ticked', async () => {
    await runAt(LAST_FRIDAY, () => joinProgramme(member, 'move-more', 2));

    expect(await getReview()).toMatchObject({
      current: { taskCount: 0 },
      previous: { taskCount: 2 },
    });
  });

  test('names a lapsed task bonus as what moved the lifestyle score', async () => {
    await runAt('2026-12-30T09:00:00Z', async () => {
      await postAssessment(member, 'lifestyle', 2);
      await joinProgramme(member, 'move-more', 3);
    });

    expect((await getReview()).lifestyle).toEqual({
      score: 50,
      change: -3,
      factors: [{ id: 'taskBonus', change: -3 }],
    });
  });

  test('scores each week with the answers that it ended on', async () => {
    await runAt(LAST_FRIDAY, () => postAssessment(member, 'lifestyle', 2));
    await postAssessment(member, 'lifestyle', 3);

    expect((await getReview()).lifestyle).toMatchObject({ score: 75, change: 25 });
  });

  test('suggests the active programme when the week is on target', async () => {
    api.clock.setTime('2027-01-11T18:00:00Z');
    await joinProgramme(member, 'move-more');
    await addFoodEntry(member);
    await addActivity(member, 'manual', { date: '2027-01-11', exerciseMinutes: 30 });
    await member.put('/check-ins', { sleep: 3, stress: 3, social: 3 });

    expect((await getReview()).focus).toEqual({ id: 'next_task', programmeId: 'move-more' });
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
