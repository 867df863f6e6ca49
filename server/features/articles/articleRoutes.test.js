import { addArticle } from '../../../dev/testing/articles.js';
import { postReadings } from '../../../dev/testing/readings.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

describe.each(API_BACKENDS)('on %s', (backend) => {
  const api = setUpTestApi(backend);
  let member;

  beforeEach(async () => {
    member = await api.createMember({ heightCm: 175, goals: ['stress'] });
  });

  async function listArticles(query = {}) {
    return (await member.get(`/articles?${new URLSearchParams(query)}`)).body.items;
  }

  async function listIds(query) {
    return (await listArticles(query)).map((article) => article.id);
  }

  describe('filters', () => {
    test('by pillar', async () => {
      expect(await listIds({ pillar: 'social' })).toEqual([
        'asking-for-support',
        'being-active-together',
        'eating-well-with-others',
        'feeling-more-connected',
      ]);
    });

    test('by condition', async () => {
      expect(await listIds({ condition: 'arthritis' })).toEqual([
        'moving-with-arthritis',
        'strength-at-home',
      ]);
    });

    test('by pillar and condition together', async () => {
      expect(await listIds({ pillar: 'stress', condition: 'hypertension' })).toEqual([
        'slow-breathing',
      ]);
    });

    test.each(['pillar=sleep', 'condition=gout', 'scoreFactor=steps', 'q=%00'])(
      'refuses %s',
      async (query) => {
        expect((await member.get(`/articles?${query}`)).status).toBe(400);
      },
    );
  });

  describe('search', () => {
    beforeAll(async () => {
      await addArticle(api, { id: 'in-body', bodyMarkdown: 'Kumquat jam is 50% sugar.' });
      await addArticle(api, { id: 'in-title', title: 'Kumquat jam' });
    });

    test('lists title matches before body matches', async () => {
      expect(await listIds({ q: 'kumquat' })).toEqual(['in-title', 'in-body']);
    });

    test('ignores case, spacing and word order', async () => {
      expect(await listIds({ q: '  JAM   kumQuat ' })).toEqual(['in-title', 'in-body']);
    });

    test('needs every word', async () => {
      expect(await listIds({ q: 'kumquat sugar' })).toEqual(['in-body']);
    });

    test.each([
      ['kumquat %', ['in-body']],
      ['kum_uat', []],
      ['kumquat \\', []],
    ])('treats %j as text', async (q, expectedIds) => {
      expect(await listIds({ q })).toEqual(expectedIds);
    });

    test('ignores blank text', async () => {
      expect(await listIds({ q: '  ', pillar: 'social' })).toHaveLength(4);
    });
  });

  describe('"For you" order', () => {
    test('starts with a goal when nothing else matches', async () => {
      expect((await listArticles())[0].reason).toEqual({ kind: 'goal', value: 'stress' });
    });

    test('starts with a score factor once it loses points', async () => {
      await postReadings(member, { ldl_mmol: 4 });

      expect((await listIds())[0]).toBe('fats-fibre-and-cholesterol');
    });

    test('starts with the member’s condition', async () => {
      member = await api.createMember({ conditions: ['pregnancy'] });

      expect((await listIds())[0]).toBe('staying-active-in-pregnancy');
    });
  });

  describe('scoreFactor', () => {
    test('lists weight-loss reading at BMI 26', async () => {
      await postReadings(member, { weight_kg: 80 });

      expect(await listIds({ scoreFactor: 'bmi' })).toEqual(['balanced-plate', 'weight-and-waist']);
    });

    test('omits weight-loss reading under BMI 25', async () => {
      await postReadings(member, { weight_kg: 70, waist_cm: 100 });

      expect(await listIds({ scoreFactor: 'waist' })).toEqual(['balanced-plate']);
    });

    test('lists pregnancy reading for BMI in pregnancy', async () => {
      member = await api.createMember({ conditions: ['pregnancy'] });
      await postReadings(member, { weight_kg: 95 });

      expect(await listIds({ scoreFactor: 'bmi' })).toEqual(['staying-active-in-pregnancy']);
    });
  });

  describe('an article dated in the future', () => {
    const publishedAt = '2027-01-09T00:00:00.000Z';

    beforeAll(() => addArticle(api, { id: 'scheduled', publishedAt }));

    test('is not listed', async () => {
      expect(await listIds()).not.toContain('scheduled');
    });

    test('is not found by id', async () => {
      expect((await member.get('/articles/scheduled')).status).toBe(404);
    });

    test('is listed from publishedAt', async () => {
      api.clock.setTime(publishedAt);

      expect(await listIds()).toContain('scheduled');
    });
  });

  test('the list omits bodies', async () => {
    expect((await listArticles())[0]).not.toHaveProperty('bodyMarkdown');
  });

  test('returns an article with its body and reading time', async () => {
    const bodyMarkdown = 'word\n'.repeat(450);
    await addArticle(api, { id: 'long', title: 'Long', bodyMarkdown });

    expect((await member.get('/articles/long')).body).toEqual({
      id: 'long',
      title: 'Long',
      summary: null,
      pillar: null,
      conditions: [],
      scoreFactors: [],
      isAboutWeightLoss: false,
      publishedAt: '2027-01-01T00:00:00.000Z',
      readingMinutes: 3,
      bodyMarkdown,
    });
  });
});
