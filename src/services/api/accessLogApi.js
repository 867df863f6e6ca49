export function createAccessLogApi(client) {
  return { listEntries: (query) => client.get('/me/access-log', query) };
}
