import { randomUUID } from 'node:crypto';

import { postAssessment } from '../../../dev/testing/assessments.js';
import { createCoachedMember } from '../../../dev/testing/coaching.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let coach;
  let member;

  function postRecommendation(fields, author = coach) {
    return author.post(`/recommendations?memberId=${member.id}`, {
      pillar: 'exercise',
      text: 'Walk after lunch',
      ...fields,
    });
  }

  async function listRecommendations() {
    return (await member.get('/recommendations')).body.items;
  }

  beforeEach(async () => {
    ({ coach, member } = await createCoachedMember(api));
  });

  test("the member sees the coach's recommendation", async () => {
    await postRecommendation();

    expect(await listRecommendations()).toEqual([
      {
        id: expect.any(String),
        memberId: member.id,
        coachId: coach.id,
        questionId: null,
        pillar: 'exercise',
        text: 'Walk after lunch',
        done: false,
        createdAt: '2027-01-08T09:00:00.000Z',
      },
    ]);
  });

  test('lists the newest first', async () => {
    await postRecommendation({ text: 'First' });
    await postRecommendation({ text: 'Second' });

    expect(await listRecommendations()).toMatchObject([{ text: 'Second' }, { text: 'First' }]);
  });

  test('a resent id stores the latest text once', async () => {
    const id = randomUUID();
    await postRecommendation({ id, text: 'First' });
    await postRecommendation({ id, text: 'Second' });

    expect(await listRecommendations()).toMatchObject([{ text: 'Second' }]);
  });

  test('a coach cannot overwrite a system recommendation', async () => {
    await postAssessment(member, 'nutrition', 0);
    const [{ id }] = await listRecommendations();

    expect((await postRecommendation({ id })).status).toBe(400);
  });

  test('a member cannot add one', async () => {
    expect((await postRecommendation({}, member)).status).toBe(403);
  });

  test.each([
    ['blank text', { text: ' ' }],
    ['2,001 characters', { text: 'a'.repeat(2001) }],
    ['an unknown pillar', { pillar: 'sleep' }],
  ])('refuses %s', async (description, fields) => {
    expect((await postRecommendation(fields)).status).toBe(400);
  });

  test.each([true, false])('the member changes done to %s', async (done) => {
    const { id } = (await postRecommendation()).body;
    await member.patch(`/recommendations/${id}`, { done: !done });

    await member.patch(`/recommendations/${id}`, { done });

    expect(await listRecommendations()).toMatchObject([{ done }]);
  });

  test('another member cannot mark it done', async () => {
    const { id } = (await postRecommendation()).body;
    const otherMember = await api.createMember();

    expect((await otherMember.patch(`/recommendations/${id}`, { done: true })).status).toBe(404);
  });
});
