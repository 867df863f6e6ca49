export function createRecommendationApi(client) {
  return {
    listRecommendations: (query) => client.get('/recommendations', query),
    saveRecommendation: (recommendation, query) =>
      client.post('/recommendations', recommendation, query),
    setRecommendationDone: (id, done) => client.patch(`/recommendations/${id}`, { done }),
  };
}
