export function createScoreApi(client) {
  return { getCurrentScores: (query) => client.get('/scores/current', query) };
}
