import { includesSearchTerms } from '../../../domain/articles.js';
import { omitSequenceNumber } from '../memoryRows.js';

function toArticle({ archivedAt, ...row }) {
  return { ...omitSequenceNumber(row), wordCount: row.bodyMarkdown.split(/\s+/).length };
}

function matchesFilters(article, { pillar, condition, scoreFactor, searchTerms }) {
  const searchedText = [article.title, article.summary, article.bodyMarkdown].join(' ');
  return (
    (!pillar || article.pillar === pillar) &&
    (!condition || article.conditions.includes(condition)) &&
    (!scoreFactor || article.scoreFactors.includes(scoreFactor)) &&
    includesSearchTerms(searchedText, searchTerms)
  );
}

function compareArticles(first, second) {
  return second.publishedAt.localeCompare(first.publishedAt) || first.id.localeCompare(second.id);
}

export function createMemoryArticleRepository(database) {
  const articles = database.getTable('articles');

  function listPublishedRows(now) {
    return articles
      .listRows({ archivedAt: null })
      .filter((row) => row.publishedAt <= now.toISOString())
      .map(toArticle);
  }

  return {
    async insertArticleIfMissing(article) {
      if (!articles.findRow({ id: article.id })) {
        articles.insertRow({ ...article, archivedAt: null });
      }
    },

    async listPublishedArticles(filters, now) {
      return listPublishedRows(now)
        .filter((article) => matchesFilters(article, filters))
        .sort(compareArticles)
        .map(({ bodyMarkdown, ...article }) => article);
    },

    async findPublishedArticle(id, now) {
      return listPublishedRows(now).find((article) => article.id === id) ?? null;
    },
  };
}
