import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { DAY_MS } from '../../../domain/dates.js';

describe.each(API_BACKENDS)('the access log on %s', (backend) => {
  const api = setUpTestApi(backend);
  let coach;
  let member;

  beforeEach(async () => {
    coach = await api.createCoach();
    member = await api.createMember({ coachId: coach.id });
  });

  const readAsCoach = (path) => coach.get(`${path}?memberId=${member.id}`);
  const listEntries = async (account) => (await account.get('/me/access-log')).body.items;

  test('lists each kind of data that a coach read on a day once', async () => {
    await readAsCoach('/scores/current');
    await readAsCoach('/biometrics');
    await readAsCoach('/scores/current');

    expect(await listEntries(member)).toEqual([
      {
        localDate: '2027-01-08',
        coachId: coach.id,
        coachName: 'Casey Coach',
        dataKinds: ['scores', 'biometrics'],
      },
    ]);
  });

  test("dates a read in the member's time zone", async () => {
    await member.patch('/me', { timeZone: 'Pacific/Honolulu' });

    await readAsCoach('/biometrics');

    expect(await listEntries(member)).toMatchObject([{ localDate: '2027-01-07' }]);
  });

  test('continues with the earlier day on the next page', async () => {
    await readAsCoach('/biometrics');
    api.clock.advanceTime(DAY_MS);
    await readAsCoach('/biometrics');
    await readAsCoach('/scores/current');
    const { nextCursor } = (await member.get('/me/access-log?limit=1')).body;

    const response = await member.get(`/me/access-log?cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ localDate: '2027-01-08' }], nextCursor: null });
  });

  test("omits the member's own reads", async () => {
    await member.get('/biometrics');

    expect(await listEntries(member)).toEqual([]);
  });

  test("omits reads of another member's data", async () => {
    const otherMember = await api.createMember({ coachId: coach.id });

    await readAsCoach('/biometrics');

    expect(await listEntries(otherMember)).toEqual([]);
  });

  test('is forbidden to a coach', async () => {
    expect((await readAsCoach('/me/access-log')).status).toBe(403);
  });
});
