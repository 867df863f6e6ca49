export function createOfferApi(client) {
  return {
    listOffers: () => client.get('/offers'),
    getOfferCode: (id) => client.get(`/offers/${id}/code`),
  };
}
