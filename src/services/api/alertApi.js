export function createAlertApi(client) {
  return {
    listOpenAlerts: (query) => client.get('/alerts', query),
    resolveAlert: (id, query) => client.post(`/alerts/${id}/resolve`, {}, query),
  };
}
