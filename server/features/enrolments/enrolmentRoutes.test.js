import { randomUUID } from 'node:crypto';

import {
  createCoachedMember,
  joinProgramme,
  listEnrolmentStatuses,
} from '../../../dev/testing/coaching.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let coach;
  let member;

  beforeEach(async () => {
    ({ coach, member } = await createCoachedMember(api));
  });

  describe('POST /enrolments', () => {
    test('returns an active enrolment', async () => {
      expect(await joinProgramme(member, 'move-more')).toEqual({
        id: expect.any(String),
        memberId: member.id,
        programmeId: 'move-more',
        programmeTitle: 'Move more',
        status: 'active',
        startedAt: '2027-01-08T09:00:00.000Z',
        doneTaskIds: [],
        doneDatesByTaskId: {},
      });
    });

    test('refuses a second programme while one is active', async () => {
      await joinProgramme(member, 'move-more');

      const response = await member.post('/enrolments', { programmeId: 'eat-well' });

      expect(response).toMatchObject({ status: 409, body: { code: 'programme_active' } });
    });

    test('a resent id returns the stored enrolment', async () => {
      const { id } = await joinProgramme(member, 'move-more');

      const response = await member.post('/enrolments', { id, programmeId: 'move-more' });

      expect(response).toMatchObject({ status: 200, body: { id } });
    });

    test('refuses a stored id with another programmeId', async () => {
      const { id } = await joinProgramme(member, 'move-more');

      expect((await member.post('/enrolments', { id, programmeId: 'eat-well' })).status).toBe(400);
    });

    test('answers 404 for an unknown programmeId', async () => {
      expect((await member.post('/enrolments', { programmeId: 'unknown' })).status).toBe(404);
    });

    test('by a coach enrols the member', async () => {
      await coach.post(`/enrolments?memberId=${member.id}`, { programmeId: 'eat-well' });

      expect(await listEnrolmentStatuses(member)).toEqual([['eat-well', 'active']]);
    });
  });

  describe('POST /enrolments/:id/leave', () => {
    test('allows joining another programme', async () => {
      const { id } = await joinProgramme(member, 'move-more');

      await member.post(`/enrolments/${id}/leave`);
      await joinProgramme(member, 'eat-well');

      expect(await listEnrolmentStatuses(member)).toEqual([
        ['eat-well', 'active'],
        ['move-more', 'left'],
      ]);
    });

    test('keeps a completed programme completed', async () => {
      const { id } = await joinProgramme(member, 'eat-well', 18);

      expect((await member.post(`/enrolments/${id}/leave`)).body.status).toBe('completed');
    });

    test("answers 404 for another member's enrolment", async () => {
      const { id } = await joinProgramme(await api.createMember(), 'eat-well');

      expect((await member.post(`/enrolments/${id}/leave`)).status).toBe(404);
    });
  });

  describe("Home's nextTask", () => {
    async function getNextTask() {
      return (await member.get('/home')).body.nextTask;
    }

    test('moves to week 2 when week 1 is done', async () => {
      const { id } = await joinProgramme(member, 'move-more', 3);

      expect(await getNextTask()).toMatchObject({
        id: 'move-more-2-1',
        week: 2,
        weeks: 8,
        enrolmentId: id,
        programmeTitle: 'Move more',
      });
    });

    test('is a task that was skipped', async () => {
      const { id } = await joinProgramme(member, 'move-more');
      await member.put(`/enrolments/${id}/tasks/move-more-2-1`);

      expect((await getNextTask()).id).toBe('move-more-1-1');
    });

    test('names its article', async () => {
      await joinProgramme(member, 'eat-well', 4);

      expect(await getNextTask()).toMatchObject({
        articleId: 'balanced-plate',
        articleTitle: 'A simple way to build a balanced plate',
      });
    });

    test('is null after leaving', async () => {
      const { id } = await joinProgramme(member, 'move-more');
      await member.post(`/enrolments/${id}/leave`);

      expect(await getNextTask()).toBeNull();
    });
  });
});

describe('on PostgreSQL only', () => {
  const api = setUpTestApi();

  test('two simultaneous joins leave one active enrolment', async () => {
    const member = await api.createMember();

    const responses = await Promise.all(
      ['eat-well', 'move-more'].map((programmeId) => member.post('/enrolments', { programmeId })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await listEnrolmentStatuses(member)).toEqual([[expect.any(String), 'active']]);
  });

  test('the database refuses a second active enrolment', async () => {
    const member = await api.createMember();
    const { startedAt } = await joinProgramme(member, 'eat-well');
    const enrolment = { id: randomUUID(), programmeId: 'move-more', startedAt };

    await expect(
      api.repositories.enrolments.insertEnrolment(member.id, enrolment),
    ).rejects.toMatchObject({ constraint: 'enrolments_active_index' });
  });

  test('simultaneous ticks of the last two tasks complete the programme', async () => {
    const member = await api.createMember();
    const { id } = await joinProgramme(member, 'eat-well', 16);

    await Promise.all(
      ['eat-well-6-2', 'eat-well-6-3'].map((taskId) =>
        member.put(`/enrolments/${id}/tasks/${taskId}`),
      ),
    );

    expect(await listEnrolmentStatuses(member)).toEqual([['eat-well', 'completed']]);
  });
});
