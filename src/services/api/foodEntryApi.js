export function createFoodEntryApi(client) {
  return {
    listEntries: (query) => client.get('/food-entries', query),
    listRecentDishes: () => client.get('/recent-dishes'),
    saveEntry: (entry) => client.post('/food-entries', entry),
    deleteEntry: (id) => client.delete(`/food-entries/${id}`),
  };
}
