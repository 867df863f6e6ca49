export function createWeeklyReviewApi(client) {
  return { getWeeklyReview: (query) => client.get('/weekly-review', query) };
}
