import { randomUUID } from 'node:crypto';

import { buildAnswers, postAssessment } from '../../../dev/testing/assessments.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

async function listRecommendations(member) {
  return (await member.get('/recommendations')).body.items;
}

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let member;

  beforeEach(async () => {
    member = await api.createMember();
  });

  describe('GET /assessments/questions', () => {
    test.each([
      ['nutrition', 10],
      ['lifestyle', 12],
    ])('returns for %s %i questions with the values 0 to 4', async (kind, expectedCount) => {
      const { body } = await member.get('/assessments/questions');

      const optionValues = body[kind].map(({ options }) => options.map(({ value }) => value));
      expect(optionValues).toEqual(Array(expectedCount).fill([0, 1, 2, 3, 4]));
    });
  });

  describe('POST /assessments', () => {
    test('returns the response with its pillar scores', async () => {
      const { body } = await postAssessment(member, 'lifestyle', 4, { sleep: 0 });

      expect(body).toMatchObject({
        kind: 'lifestyle',
        pillarScores: { nutrition: 25, exercise: 25, stress: 17, social: 25 },
        completedAt: '2027-01-08T09:00:00.000Z',
      });
    });

    test("overwrites the day's lifestyle score on a retake", async () => {
      await postAssessment(member, 'lifestyle', 4);
      await postAssessment(member, 'lifestyle', 2);

      expect((await member.get('/scores')).body.items).toMatchObject([{ lifestyle: 50 }]);
    });

    test('stores the latest answers of an id that is sent twice', async () => {
      const fields = { id: randomUUID(), kind: 'nutrition' };
      await member.post('/assessments', { ...fields, answers: buildAnswers('nutrition', 1) });
      await member.post('/assessments', { ...fields, answers: buildAnswers('nutrition', 3) });

      expect((await member.get('/assessments')).body.items).toMatchObject([
        { answers: { fish: 3 } },
      ]);
    });

    test.each([
      [{ fish: undefined }, "body/answers must have required property 'fish'"],
      [{ fish: 5 }, 'body/answers/fish must be <= 4, received 5'],
      [{ fish: -1 }, 'body/answers/fish must be >= 0, received -1'],
      [{ fish: 1.5 }, 'body/answers/fish must be integer, received 1.5'],
      [{ fish: null }, 'body/answers/fish must be integer, received null'],
      [{ sleep: 2 }, 'body/answers does not accept property "sleep"'],
    ])('refuses nutrition answers with %p', async (overrides, message) => {
      const { body } = await postAssessment(member, 'nutrition', 2, overrides);

      expect(body).toEqual({ code: 'validation_failed', message });
    });

    test('refuses an unknown kind', async () => {
      const { body } = await member.post('/assessments', { kind: 'sleep', answers: {} });

      expect(body.message).toBe('body/kind must be one of nutrition, lifestyle, received "sleep"');
    });
  });

  describe('nutrition recommendations', () => {
    let recommendation;

    beforeEach(async () => {
      await postAssessment(member, 'nutrition', 2, { fish: 1 });
      [recommendation] = await listRecommendations(member);
    });

    test('an answer below 2 gives one, with coachId "system"', async () => {
      expect(await listRecommendations(member)).toMatchObject([
        { coachId: 'system', questionId: 'fish', pillar: 'nutrition', done: false },
      ]);
    });

    test('a retake with the same answers adds no duplicate', async () => {
      await postAssessment(member, 'nutrition', 2, { fish: 1 });

      expect(await listRecommendations(member)).toEqual([recommendation]);
    });

    test('a retake with other answers replaces the open ones', async () => {
      await postAssessment(member, 'nutrition', 2, { fruit: 0 });

      expect(await listRecommendations(member)).toMatchObject([{ questionId: 'fruit' }]);
    });

    test.each([1, 4])('a retake that answers %i leaves a done one as it is', async (value) => {
      await member.patch(`/recommendations/${recommendation.id}`, { done: true });

      await postAssessment(member, 'nutrition', 2, { fish: value });

      expect(await listRecommendations(member)).toEqual([{ ...recommendation, done: true }]);
    });

    test("a retake keeps the coach's recommendations", async () => {
      const coach = await api.createCoach();
      const coachedMember = await api.createMember({ coachId: coach.id });
      await coach.post(`/recommendations?memberId=${coachedMember.id}`, {
        pillar: 'nutrition',
        text: 'Try oats',
      });

      await postAssessment(coachedMember, 'nutrition', 4);

      expect(await listRecommendations(coachedMember)).toMatchObject([{ text: 'Try oats' }]);
    });

    test('lifestyle answers change none', async () => {
      await postAssessment(member, 'lifestyle', 0);

      expect(await listRecommendations(member)).toEqual([recommendation]);
    });
  });

  describe('GET /assessments', () => {
    beforeEach(async () => {
      await postAssessment(member, 'nutrition', 2);
      await postAssessment(member, 'lifestyle', 2);
    });

    test('pages newest first', async () => {
      const firstPage = (await member.get('/assessments?limit=1')).body;
      const secondPage = (await member.get(`/assessments?cursor=${firstPage.nextCursor}`)).body;

      expect(firstPage.items).toMatchObject([{ kind: 'lifestyle' }]);
      expect(secondPage).toMatchObject({ items: [{ kind: 'nutrition' }], nextCursor: null });
    });

    test('filters by kind', async () => {
      const { body } = await member.get('/assessments?kind=nutrition');

      expect(body.items).toMatchObject([{ kind: 'nutrition' }]);
    });
  });
});

describe('concurrent requests', () => {
  const api = setUpTestApi();

  test('that save the same nutrition answers store each recommendation once', async () => {
    const member = await api.createMember();
    await Promise.all(Array.from({ length: 4 }, () => postAssessment(member, 'nutrition', 0)));

    expect(await listRecommendations(member)).toHaveLength(10);
  });
});
