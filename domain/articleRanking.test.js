import { findNextSuggestion, rankArticles } from './articleRanking.js';
import { calculateHealthScore } from './healthScore.js';
import { buildArticle } from '../dev/testing/articles.js';

const MEMBER = { heightCm: 200, sex: 'female', smoker: false, conditions: [], goals: ['exercise'] };

function rankForMember(articleFields, profile = {}, valuesByType = {}) {
  const member = { ...MEMBER, ...profile };
  const readings = Object.entries(valuesByType).map(([type, value]) => ({ type, value }));
  const { factors } = calculateHealthScore(member, readings);
  return rankArticles(articleFields.map(buildArticle), member, factors);
}

const listIds = (articles) => articles.map((article) => article.id);

test('ranks a condition above a score factor above a goal', () => {
  const articles = [
    { id: 'unrelated' },
    { id: 'goal', pillar: 'exercise' },
    { id: 'factor', scoreFactors: ['systolic'] },
    { id: 'condition', conditions: ['arthritis'] },
  ];

  const rankedArticles = rankForMember(articles, { conditions: ['arthritis'] }, { systolic: 135 });

  expect(listIds(rankedArticles)).toEqual(['condition', 'factor', 'goal', 'unrelated']);
});

test('ranks two matches above one', () => {
  const articles = [
    { id: 'one', scoreFactors: ['systolic'] },
    { id: 'two', scoreFactors: ['systolic'], pillar: 'exercise' },
  ];

  expect(listIds(rankForMember(articles, {}, { systolic: 135 }))).toEqual(['two', 'one']);
});

test('a score factor in range is no reason', () => {
  const [article] = rankForMember([{ scoreFactors: ['systolic'] }], {}, { systolic: 129 });

  expect(article.reason).toBeNull();
});

test('a goal is no reason to read about one condition that the member lacks', () => {
  const [article] = rankForMember([{ pillar: 'exercise', conditions: ['pregnancy'] }]);

  expect(article.reason).toBeNull();
});

test('a non-smoker has no reason to read about smoking', () => {
  const smokingArticle = { scoreFactors: ['smoking'], conditions: ['hypertension'] };

  const [article] = rankForMember([smokingArticle], { conditions: ['hypertension'] });

  expect(article.reason).toBeNull();
});

test('waist size is no reason in pregnancy', () => {
  const [article] = rankForMember(
    [{ scoreFactors: ['waist'] }],
    { conditions: ['pregnancy'] },
    { waist_cm: 100 },
  );

  expect(article.reason).toBeNull();
});

test.each([
  ['first at BMI 25', {}, { weight_kg: 100 }, ['weight-loss', 'unrelated']],
  ['last under BMI 25', {}, { weight_kg: 99.9 }, ['unrelated', 'weight-loss']],
  ['last without a weight', {}, {}, ['unrelated', 'weight-loss']],
  [
    'last in pregnancy',
    { conditions: ['pregnancy'] },
    { weight_kg: 130 },
    ['unrelated', 'weight-loss'],
  ],
])('ranks a weight-loss article %s', (_description, profile, valuesByType, expectedIds) => {
  const articles = [
    { id: 'weight-loss', pillar: 'exercise', isAboutWeightLoss: true },
    { id: 'unrelated' },
  ];

  expect(listIds(rankForMember(articles, profile, valuesByType))).toEqual(expectedIds);
});

test.each([
  ['first', 'second'],
  ['second', undefined],
  ['unrelated', 'first'],
])('the suggestion after %s is %s', (articleId, expectedId) => {
  const rankedArticles = rankForMember([
    { id: 'first', pillar: 'exercise' },
    { id: 'second', pillar: 'exercise' },
    { id: 'unrelated' },
  ]);

  expect(findNextSuggestion(rankedArticles, articleId)?.id).toBe(expectedId);
});
