export function createArticleApi(client) {
  return {
    listArticles: (query) => client.get('/articles', query),
    getArticle: (id) => client.get(`/articles/${id}`),
  };
}
