export function buildArticle(fields) {
  return {
    id: 'test-article',
    title: 'Test article',
    summary: null,
    pillar: null,
    conditions: [],
    scoreFactors: [],
    isAboutWeightLoss: false,
    bodyMarkdown: 'Test body.',
    publishedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function addArticle(api, fields) {
  return api.repositories.articles.insertArticleIfMissing(buildArticle(fields));
}
