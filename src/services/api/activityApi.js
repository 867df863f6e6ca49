export function createActivityApi(client) {
  return {
    listDays: (query) => client.get('/activity-days', query),
    saveDays: (source, days) => client.put('/activity-days', { source, days }),
    deleteRecord: (id) => client.delete(`/activity-days/${id}`),
  };
}
