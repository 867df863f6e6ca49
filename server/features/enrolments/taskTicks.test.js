import { postAssessment } from '../../../dev/testing/assessments.js';
import { joinProgramme } from '../../../dev/testing/coaching.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { DAY_MS } from '../../../domain/dates.js';

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let member;

  const tickTask = (enrolment, taskId) => member.put(`/enrolments/${enrolment.id}/tasks/${taskId}`);
  const untickTask = (enrolment, taskId) =>
    member.delete(`/enrolments/${enrolment.id}/tasks/${taskId}`);

  beforeEach(async () => {
    member = await api.createMember();
  });

  test("a tick is dated in the member's time zone", async () => {
    await member.patch('/me', { timeZone: 'Pacific/Honolulu' });

    expect(await joinProgramme(member, 'eat-well', 1)).toMatchObject({
      doneTaskIds: ['eat-well-1-1'],
      doneDatesByTaskId: { 'eat-well-1-1': '2027-01-07' },
    });
  });

  test('ticking twice keeps the first tick', async () => {
    const enrolment = await joinProgramme(member, 'eat-well', 1);
    api.clock.advanceTime(DAY_MS);

    const response = await tickTask(enrolment, 'eat-well-1-1');

    expect(response.body.doneDatesByTaskId).toEqual({ 'eat-well-1-1': '2027-01-08' });
  });

  test("another programme's task gets 404", async () => {
    const enrolment = await joinProgramme(member, 'eat-well');

    expect((await tickTask(enrolment, 'move-more-1-1')).status).toBe(404);
  });

  test("another member's enrolment gets 404", async () => {
    const enrolment = await joinProgramme(await api.createMember(), 'eat-well');

    expect((await tickTask(enrolment, 'eat-well-1-1')).status).toBe(404);
  });

  test('a programme that was left accepts no tick', async () => {
    const enrolment = await joinProgramme(member, 'eat-well');
    await member.post(`/enrolments/${enrolment.id}/leave`);

    expect((await tickTask(enrolment, 'eat-well-1-1')).status).toBe(400);
  });

  test.each([
    [17, 'active'],
    [18, 'completed'],
  ])('%i of 18 ticks give status %s', async (tickCount, expectedStatus) => {
    expect((await joinProgramme(member, 'eat-well', tickCount)).status).toBe(expectedStatus);
  });

  test('unticking reopens a completed programme', async () => {
    const enrolment = await joinProgramme(member, 'eat-well', 18);

    expect((await untickTask(enrolment, 'eat-well-6-3')).body.status).toBe('active');
  });

  test('unticking does not reopen a completed programme while another is active', async () => {
    const enrolment = await joinProgramme(member, 'eat-well', 18);
    await joinProgramme(member, 'move-more');

    expect((await untickTask(enrolment, 'eat-well-6-3')).body.status).toBe('completed');
  });

  describe('on a lifestyle score of 50', () => {
    async function getLifestyleScore() {
      return (await member.get('/scores/current')).body.lifestyle;
    }

    beforeEach(() => postAssessment(member, 'lifestyle', 2));

    test("a tick updates the day's stored row", async () => {
      await joinProgramme(member, 'eat-well', 1);

      expect((await member.get('/scores')).body.items).toMatchObject([{ lifestyle: 51 }]);
    });

    test('six ticks in 7 days add 5 points', async () => {
      await joinProgramme(member, 'eat-well', 6);

      expect(await getLifestyleScore()).toBe(55);
    });

    test('8 days later they add 0, with no write in between', async () => {
      await joinProgramme(member, 'eat-well', 6);
      api.clock.advanceTime(8 * DAY_MS);

      expect(await getLifestyleScore()).toBe(50);
    });

    test('unticking removes the point', async () => {
      const enrolment = await joinProgramme(member, 'eat-well', 2);
      await untickTask(enrolment, 'eat-well-1-1');

      expect(await getLifestyleScore()).toBe(51);
    });

    test('ticks in a programme that was left still count', async () => {
      const enrolment = await joinProgramme(member, 'eat-well', 2);
      await member.post(`/enrolments/${enrolment.id}/leave`);

      expect(await getLifestyleScore()).toBe(52);
    });
  });
});
