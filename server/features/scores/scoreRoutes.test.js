import { addReading, postReadings } from '../../../dev/testing/readings.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { DAY_MS } from '../../../domain/dates.js';

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let member;

  beforeEach(async () => {
    member = await api.createMember({ heightCm: 175, timeZone: 'Pacific/Honolulu' });
    await postReadings(member, { weight_kg: 80, systolic: 135 });
  });

  const getCurrentScores = async () => (await member.get('/scores/current')).body;
  const listDailyScores = async () => (await member.get('/scores')).body.items;

  test('two readings of one unscored type give a score', async () => {
    member = await api.createMember();
    await addReading(member, 'resting_hr', 60);
    await addReading(member, 'resting_hr', 62);

    expect((await getCurrentScores()).health).toBe(100);
  });

  test('a backdated reading does not replace the latest', async () => {
    await addReading(member, 'systolic', 118, { measuredAt: '2026-12-01T08:00:00Z' });

    expect((await getCurrentScores()).health).toBe(75);
  });

  test('of two readings with equal measuredAt, the later insertion counts', async () => {
    await addReading(member, 'systolic', 118);

    expect((await getCurrentScores()).health).toBe(90);
  });

  test('the breakdown holds the reading behind each factor', async () => {
    expect((await getCurrentScores()).healthFactors).toContainEqual({
      id: 'systolic',
      value: 135,
      deduction: 15,
      reading: {
        type: 'systolic',
        value: 135,
        source: 'manual',
        measuredAt: '2027-01-08T09:00:00.000Z',
        localDate: '2027-01-07',
      },
    });
  });

  test("stores one row a day, dated in the member's time zone", async () => {
    await addReading(member, 'systolic', 118);

    expect(await listDailyScores()).toMatchObject([{ localDate: '2027-01-07', health: 90 }]);
  });

  test('the trend is level without a row before today', async () => {
    await addReading(member, 'systolic', 118);

    expect((await getCurrentScores()).healthTrend).toBe('level');
  });

  test('the trend compares with the latest row before today', async () => {
    api.clock.advanceTime(3 * DAY_MS);
    await addReading(member, 'systolic', 118);

    expect(await getCurrentScores()).toMatchObject({ healthTrend: 'up', healthChange: 15 });
  });

  test("deleting a reading updates the day's row", async () => {
    const { id } = await addReading(member, 'hba1c_pct', 6);
    await member.delete(`/biometrics/${id}`);

    expect(await listDailyScores()).toMatchObject([{ health: 75 }]);
  });

  test.each([
    [{ heightCm: 185 }, 85],
    [{ smoker: true }, 55],
  ])("changing the profile by %j makes the day's row %d", async (changes, health) => {
    await member.patch('/me', changes);

    expect(await listDailyScores()).toMatchObject([{ health }]);
  });

  test('Home holds the same scores', async () => {
    expect((await member.get('/home')).body.scores).toEqual(await getCurrentScores());
  });
});
