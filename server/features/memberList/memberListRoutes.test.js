import { postAssessment } from '../../../dev/testing/assessments.js';
import { joinProgramme, sendMessage } from '../../../dev/testing/coaching.js';
import { assignCoach } from '../../../dev/testing/coachMode.js';
import { postReadings } from '../../../dev/testing/readings.js';
import { repeatInSequence } from '../../../dev/testing/repeatCalls.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { DAY_MS } from '../../../domain/dates.js';

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let coach;

  const addMember = (displayName, fields) =>
    api.createMember({ coachId: coach.id, displayName, ...fields });
  const getList = async (query) => (await coach.get('/members', { query })).body;
  const listNames = async (query) => (await getList(query)).items.map((item) => item.displayName);

  beforeEach(async () => {
    coach = await api.createCoach();
  });

  describe('search', () => {
    test.each([
      [' LOVE ', ['Ada Lovelace']],
      ['%', ['100% Bo']],
      ['_', ['Cy_D']],
      ['\\', []],
    ])('for %j finds %j', async (q, expectedNames) => {
      await Promise.all(['Ada Lovelace', '100% Bo', 'Cy_D'].map((name) => addMember(name)));

      expect(await listNames({ q })).toEqual(expectedNames);
    });

    test('matches part of an e-mail address in any case', async () => {
      await addMember('Ada', { email: 'countess@example.com' });
      await addMember('Bo');

      expect(await listNames({ q: 'Countess@' })).toEqual(['Ada']);
    });

    test('leaves the counts unchanged', async () => {
      await addMember('Ada');

      expect((await getList({ q: 'nobody' })).counts.all).toBe(1);
    });
  });

  describe('paging', () => {
    test('returns each of several members with one long name once', async () => {
      await repeatInSequence(3, () => addMember('🙂'.repeat(80)));

      const firstPage = await getList({ limit: 2 });
      const lastPage = await getList({ limit: 2, cursor: firstPage.nextCursor });

      const memberIds = [...firstPage.items, ...lastPage.items].map((item) => item.id);
      expect(memberIds.sort()).toEqual(firstPage.assignedMemberIds.sort());
    });

    test('has no nextCursor on a full last page', async () => {
      await addMember('Ada');

      expect((await getList({ limit: 1 })).nextCursor).toBeNull();
    });

    test('skips nobody when a member of the previous page is reassigned', async () => {
      const [ada] = await Promise.all(['Ada', 'Bo', 'Cy'].map((name) => addMember(name)));
      const { nextCursor } = await getList({ limit: 1 });

      await assignCoach(api, ada, await api.createCoach());

      expect(await listNames({ cursor: nextCursor })).toEqual(['Bo', 'Cy']);
    });

    test('continues from a member with a reason to those without', async () => {
      const [, bo] = await Promise.all(['Ada', 'Bo'].map((name) => addMember(name)));
      await sendMessage(bo, bo, 'Hello');

      const { nextCursor } = await getList({ limit: 1 });

      expect(await listNames({ cursor: nextCursor })).toEqual(['Ada']);
    });
  });

  test.each(['cursor=abc', 'cursor=', 'filter=urgent', 'q=%00', 'limit=201'])(
    'GET /members?%s is refused',
    async (query) => {
      expect((await coach.get(`/members?${query}`)).status).toBe(400);
    },
  );

  describe("a row's scores", () => {
    let member;

    beforeEach(async () => {
      member = await addMember('Ada');
      await postReadings(member, { weight_kg: 80, systolic: 135 });
      await postAssessment(member, 'lifestyle', 2);
      await joinProgramme(member, 'move-more', 2);
    });

    test("are the member's own", async () => {
      await postAssessment(await addMember('Bo'), 'lifestyle', 4);

      expect((await getList()).items.map((item) => item.scores)).toEqual([
        { health: 75, lifestyle: 52 },
        { health: null, lifestyle: 100 },
      ]);
    });

    test('lose the task bonus together with GET /scores/current', async () => {
      api.clock.advanceTime(8 * DAY_MS);

      expect((await getList()).items[0].scores.lifestyle).toBe(50);
      expect((await member.get('/scores/current')).body.lifestyle).toBe(50);
    });
  });

  test('a member with an unfinished profile is listed without scores', async () => {
    await api.createMemberWithoutProfile({ coachId: coach.id });

    expect((await getList()).items).toMatchObject([
      { displayName: null, reasons: [], scores: { health: null, lifestyle: null } },
    ]);
  });

  test('GET /members/:memberId returns the profile', async () => {
    const member = await addMember('Ada', { conditions: ['hypertension'] });

    const response = await coach.get(`/members/${member.id}`);

    expect(response.body).toMatchObject({ displayName: 'Ada', conditions: ['hypertension'] });
  });

  describe('after reassignment', () => {
    let member;
    let newCoach;

    beforeEach(async () => {
      member = await addMember('Ada');
      newCoach = await api.createCoach();
      await sendMessage(coach, member, 'Goodbye');
      await assignCoach(api, member, newCoach);
    });

    test("the old coach's list omits the member", async () => {
      expect(await getList()).toMatchObject({ items: [], assignedMemberIds: [] });
    });

    test.each(['/members/', '/messages?memberId=', '/alerts?memberId='])(
      'the old coach gets 404 from %s',
      async (path) => {
        expect((await coach.get(`${path}${member.id}`)).status).toBe(404);
      },
    );

    test('the new coach sees the thread', async () => {
      const response = await newCoach.get(`/messages?memberId=${member.id}`);

      expect(response.body.items).toMatchObject([{ body: 'Goodbye' }]);
    });
  });
});

describe('SQL statements', () => {
  const api = setUpTestApi();

  test.each([1, 30])('GET /members with %d members runs three', async (memberCount) => {
    const coach = await api.createCoach();
    await repeatInSequence(memberCount, () => api.createMember({ coachId: coach.id }));
    const spies = ['queryRow', 'queryRowInBatch', 'queryRows'].map((methodName) =>
      jest.spyOn(api.database, methodName).mockClear(),
    );

    await coach.get('/members');

    expect(spies.flatMap((spy) => spy.mock.calls)).toHaveLength(3);
  });
});
