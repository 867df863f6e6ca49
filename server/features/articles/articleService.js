import {
  canSuggestArticle,
  isExplainedByPregnancy,
  rankArticles,
} from '../../../domain/articleRanking.js';
import {
  calculateReadingMinutes,
  includesSearchTerms,
  parseSearchTerms,
} from '../../../domain/articles.js';
import { NotFoundError } from '../../errors.js';
import { getCurrentScores } from '../scores/scoreService.js';

function toArticle({ wordCount, ...row }) {
  return { ...row, readingMinutes: calculateReadingMinutes(wordCount) };
}

function sortTitleMatchesFirst(articles, searchTerms) {
  const isTitleMatch = (article) => includesSearchTerms(article.title, searchTerms);
  return [
    ...articles.filter(isTitleMatch),
    ...articles.filter((article) => !isTitleMatch(article)),
  ];
}

function buildFilters({ pillar, condition, scoreFactor, q = '' }, member) {
  const searchTerms = parseSearchTerms(q);
  return isExplainedByPregnancy(scoreFactor, member)
    ? { pillar, condition: 'pregnancy', searchTerms }
    : { pillar, condition, scoreFactor, searchTerms };
}

export async function listArticles(repositories, member, query, now) {
  const filters = buildFilters(query, member);
  const rows = await repositories.articles.listPublishedArticles(filters, now);
  const { healthFactors } = await getCurrentScores(repositories, member, now);
  // The list for a score factor is advice to this member. Other lists are theirs to browse.
  const articles = rows
    .map(toArticle)
    .filter((article) => !query.scoreFactor || canSuggestArticle(article, member, healthFactors));
  return sortTitleMatchesFirst(rankArticles(articles, member, healthFactors), filters.searchTerms);
}

export async function getArticle(repositories, id, now) {
  const row = await repositories.articles.findPublishedArticle(id, now);
  if (!row) {
    throw new NotFoundError(`id ${id} is not a published article`);
  }
  return toArticle(row);
}
