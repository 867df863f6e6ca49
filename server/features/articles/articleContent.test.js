import { readSeedArticles } from './articleContent.js';
import { SCORE_FACTORS } from '../../../domain/articles.js';
import { CONDITIONS, PILLARS } from '../../../domain/profile.js';

const articles = readSeedArticles();

function countWords(markdown) {
  return markdown.split(/\s+/).filter((token) => /\w/.test(token)).length;
}

test('holds 24 articles with distinct ids', () => {
  expect(new Set(articles.map((article) => article.id)).size).toBe(24);
});

test.each(PILLARS)('covers pillar %s', (pillar) => {
  expect(articles.map((article) => article.pillar)).toContain(pillar);
});

test.each(CONDITIONS)('covers condition %s', (condition) => {
  expect(articles.flatMap((article) => article.conditions)).toContain(condition);
});

test.each(SCORE_FACTORS)('covers score factor %s without weight-loss reading', (scoreFactor) => {
  const generalArticles = articles.filter((article) => !article.isAboutWeightLoss);

  expect(generalArticles.flatMap((article) => article.scoreFactors)).toContain(scoreFactor);
});

describe.each(articles)('$id', ({ bodyMarkdown }) => {
  test('has 300 to 500 words', () => {
    expect(countWords(bodyMarkdown)).toBeGreaterThanOrEqual(300);
    expect(countWords(bodyMarkdown)).toBeLessThanOrEqual(500);
  });

  test('ends with one thing to try', () => {
    expect(bodyMarkdown).toMatch(/\n## One thing to try\n\n.+\n$/);
  });
});
