export function createDishApi(client) {
  return {
    listCuisineCards: () => client.get('/cuisine-cards'),
    listPrivateDishes: (query) => client.get('/private-dishes', query),
    savePrivateDish: (dish) => client.post('/private-dishes', dish),
    deletePrivateDish: (id) => client.delete(`/private-dishes/${id}`),
  };
}
