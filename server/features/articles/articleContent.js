import { readContentJson, readContentText } from '../../content/contentFiles.js';

const SEED_PUBLISHED_AT = '2026-01-01T00:00:00.000Z';

export function readSeedArticles() {
  return readContentJson('articles.json').map((article) => ({
    isAboutWeightLoss: false,
    ...article,
    bodyMarkdown: readContentText(`articles/${article.id}.md`),
    publishedAt: SEED_PUBLISHED_AT,
  }));
}

export async function loadArticleContent(repositories) {
  for (const article of readSeedArticles()) {
    await repositories.articles.insertArticleIfMissing(article);
  }
}
