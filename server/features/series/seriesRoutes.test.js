import { addReading, postReadings } from '../../../dev/testing/readings.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

describe.each(API_BACKENDS)('GET /series/:metric on %s', (backend) => {
  const api = setUpTestApi(backend);
  let member;

  beforeEach(async () => {
    member = await api.createMember({ timeZone: 'America/New_York' });
  });

  const listPoints = async (metric, dayCount) =>
    (await member.get(`/series/${metric}?dayCount=${dayCount}`)).body.items;

  test("returns each day's latest reading, oldest day first", async () => {
    await addReading(member, 'weight_kg', 81, { measuredAt: '2027-01-07T20:00:00-05:00' });
    await addReading(member, 'weight_kg', 80, { measuredAt: '2027-01-07T07:00:00-05:00' });
    await addReading(member, 'weight_kg', 82, { measuredAt: '2027-01-02T07:00:00-05:00' });

    expect(await listPoints('weight_kg', 30)).toEqual([
      { date: '2027-01-02', value: 82 },
      { date: '2027-01-07', value: 81 },
    ]);
  });

  test('30 days are today and the 29 before it', async () => {
    await addReading(member, 'weight_kg', 83, { measuredAt: '2026-12-09T23:59:00-05:00' });
    await addReading(member, 'weight_kg', 82, { measuredAt: '2026-12-10T00:00:00-05:00' });

    expect(await listPoints('weight_kg', 30)).toEqual([{ date: '2026-12-10', value: 82 }]);
  });

  test('charts a weight dated 26 August in New York on 26 August', async () => {
    await addReading(member, 'weight_kg', 80, { measuredAt: '2026-08-26T22:00:00-04:00' });

    expect(await listPoints('weight_kg', 365)).toEqual([{ date: '2026-08-26', value: 80 }]);
  });

  test('omits a day whose score did not exist', async () => {
    await postReadings(member, { weight_kg: 80, systolic: 135 });

    expect(await listPoints('lifestyle_score', 30)).toEqual([]);
  });

  test('refuses a dayCount of 31', async () => {
    expect((await member.get('/series/weight_kg?dayCount=31')).status).toBe(400);
  });
});
