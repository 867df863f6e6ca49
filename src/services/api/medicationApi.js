export function createMedicationApi(client) {
  return {
    searchCatalogue: (searchText) => client.get('/meds/search', { q: searchText }),
    listMedications: (query) => client.get('/medications', query),
    addMedication: (rxcui) => client.post('/medications', { rxcui }),
    deleteMedication: (id) => client.delete(`/medications/${id}`),
  };
}
