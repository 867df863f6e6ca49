import { loadProgrammeContent } from './programmeContent.js';
import { postAssessment } from '../../../dev/testing/assessments.js';
import { joinProgramme } from '../../../dev/testing/coaching.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

const ARCHIVED_AT = '2027-01-01T00:00:00.000Z';

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let member;

  async function setArchivedAt(tableName, id, archivedAt) {
    if (backend === 'PostgreSQL') {
      await api.database.queryRows(`UPDATE ${tableName} SET archived_at = $2 WHERE id = $1`, [
        id,
        archivedAt,
      ]);
    } else {
      api.database.getTable(tableName).updateRows({ id }, { archivedAt });
    }
  }

  async function listProgrammeIds(account) {
    return (await account.get('/programmes')).body.items.map(({ id }) => id);
  }

  async function listTasks(programmeId) {
    return (await member.get(`/programmes/${programmeId}`)).body.tasks;
  }

  beforeEach(async () => {
    member = await api.createMember();
  });

  test('a coach gets all six programmes, shortest first', async () => {
    expect(await listProgrammeIds(await api.createCoach())).toEqual([
      'eat-well',
      'stay-connected',
      'stress-less',
      'lower-blood-pressure',
      'move-more',
      'prevent-type-2-diabetes',
    ]);
  });

  test("a member's best fit comes first, with its reason", async () => {
    await member.patch('/me', { conditions: ['hypertension'] });

    expect((await member.get('/programmes')).body.items[0]).toMatchObject({
      id: 'lower-blood-pressure',
      reason: 'Suggested because your profile lists high blood pressure',
    });
  });

  test('the weakest pillar comes from the lifestyle assessment', async () => {
    await postAssessment(member, 'lifestyle', 3, { coping: 0 });

    expect((await member.get('/programmes')).body.items[0]).toMatchObject({
      id: 'stress-less',
      reason: 'Suggested because stress is your lowest score',
    });
  });

  test('the detail lists tasks in order', async () => {
    const tasks = await listTasks('eat-well');

    expect(tasks.slice(0, 4).map(({ id }) => id)).toEqual([
      'eat-well-1-1',
      'eat-well-1-2',
      'eat-well-1-3',
      'eat-well-2-1',
    ]);
  });

  test('an unknown programme gets 404', async () => {
    expect((await member.get('/programmes/unknown')).status).toBe(404);
  });

  test('loading the content again adds no task', async () => {
    await loadProgrammeContent(api.repositories);

    expect(await listTasks('eat-well')).toHaveLength(18);
  });

  describe("a task's article", () => {
    afterEach(() => setArchivedAt('articles', 'balanced-plate', null));

    test('has its id and title', async () => {
      expect((await listTasks('eat-well'))[4]).toMatchObject({
        articleId: 'balanced-plate',
        articleTitle: 'A simple way to build a balanced plate',
      });
    });

    test('is hidden once archived', async () => {
      await setArchivedAt('articles', 'balanced-plate', ARCHIVED_AT);

      expect((await listTasks('eat-well'))[4]).toMatchObject({
        articleId: null,
        articleTitle: null,
      });
    });

    test('is hidden before its publishedAt', async () => {
      api.clock.setTime('2020-01-01T00:00:00.000Z');

      expect((await listTasks('eat-well'))[4]).toMatchObject({
        articleId: null,
        articleTitle: null,
      });
    });
  });

  describe('an archived programme', () => {
    let enrolledMember;
    let enrolment;

    beforeEach(async () => {
      enrolledMember = await api.createMember();
      enrolment = await joinProgramme(enrolledMember, 'stay-connected', 17);
      await setArchivedAt('programmes', 'stay-connected', ARCHIVED_AT);
    });

    afterEach(() => setArchivedAt('programmes', 'stay-connected', null));

    test('is not listed', async () => {
      expect(await listProgrammeIds(member)).not.toContain('stay-connected');
    });

    test('stays archived when the content is loaded again', async () => {
      await loadProgrammeContent(api.repositories);

      expect(await listProgrammeIds(member)).not.toContain('stay-connected');
    });

    test('cannot be joined', async () => {
      expect((await member.post('/enrolments', { programmeId: 'stay-connected' })).status).toBe(
        404,
      );
    });

    test('does not open for a member who never joined it', async () => {
      expect((await member.get('/programmes/stay-connected')).status).toBe(404);
    });

    test('opens for an enrolled member', async () => {
      expect((await enrolledMember.get('/programmes/stay-connected')).status).toBe(200);
    });

    test('can be finished by an enrolled member', async () => {
      const response = await enrolledMember.put(
        `/enrolments/${enrolment.id}/tasks/stay-connected-6-3`,
      );

      expect(response.body.status).toBe('completed');
    });
  });
});
