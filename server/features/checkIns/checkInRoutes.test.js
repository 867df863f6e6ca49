import { createCoachedMember } from '../../../dev/testing/coaching.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

const ANSWERS = { sleep: 3, stress: 2, social: 1 };

describe.each(API_BACKENDS)('check-in routes on %s', (backend) => {
  const api = setUpTestApi(backend);
  let coach;
  let member;

  beforeEach(async () => {
    ({ coach, member } = await createCoachedMember(api, { timeZone: 'America/New_York' }));
  });

  const saveCheckIn = (fields) => member.put('/check-ins', { ...ANSWERS, ...fields });
  const listCheckIns = async () => (await member.get('/check-ins')).body.items;
  const getCheckInToday = async () => (await member.get('/home')).body.checkInToday;

  test("dates a check-in today in the member's time zone", async () => {
    api.clock.setTime('2027-01-09T03:00:00Z');

    expect((await saveCheckIn()).body).toEqual({ localDate: '2027-01-08', ...ANSWERS });
  });

  test('a second check-in on one day replaces the first', async () => {
    await saveCheckIn({ sleep: 1 });
    await saveCheckIn({ sleep: 2 });

    expect(await listCheckIns()).toMatchObject([{ sleep: 2 }]);
  });

  test('concurrent saves store one check-in', async () => {
    await Promise.all([saveCheckIn(), saveCheckIn(), saveCheckIn()]);

    expect(await listCheckIns()).toHaveLength(1);
  });

  test('lists today and the 29 days before it, oldest first', async () => {
    await saveCheckIn();
    await saveCheckIn({ localDate: '2026-12-10' });
    await saveCheckIn({ localDate: '2026-12-09' });

    expect(await listCheckIns()).toMatchObject([
      { localDate: '2026-12-10' },
      { localDate: '2027-01-08' },
    ]);
  });

  test.each([
    { sleep: 0 },
    { sleep: 4 },
    { stress: 1.5 },
    { stress: '2' },
    { social: null },
    { social: undefined },
    { localDate: '2027-01-09' },
    { localDate: '2026-02-30' },
  ])('refuses %o', async (fields) => {
    expect((await saveCheckIn(fields)).status).toBe(400);
  });

  test('deletes only the named day', async () => {
    await saveCheckIn();
    await saveCheckIn({ localDate: '2027-01-07' });

    await member.delete('/check-ins/2027-01-08');

    expect(await listCheckIns()).toMatchObject([{ localDate: '2027-01-07' }]);
  });

  test('answers 404 when deleting a day without a check-in', async () => {
    expect((await member.delete('/check-ins/2027-01-08')).status).toBe(404);
  });

  test("Home holds today's check-in", async () => {
    await saveCheckIn();

    expect(await getCheckInToday()).toEqual({ localDate: '2027-01-08', ...ANSWERS });
  });

  test("Home omits yesterday's check-in", async () => {
    await saveCheckIn({ localDate: '2027-01-07' });

    expect(await getCheckInToday()).toBeNull();
  });

  test('the assigned coach reads the check-ins', async () => {
    await saveCheckIn();

    const response = await coach.get(`/check-ins?memberId=${member.id}`);

    expect(response.body.items).toEqual([{ localDate: '2027-01-08', ...ANSWERS }]);
  });

  test('another coach gets 404', async () => {
    const otherCoach = await api.createCoach();

    expect((await otherCoach.get(`/check-ins?memberId=${member.id}`)).status).toBe(404);
  });

  test('a coach cannot save a check-in', async () => {
    expect((await coach.put(`/check-ins?memberId=${member.id}`, ANSWERS)).status).toBe(403);
  });
});
