export function createProgrammeApi(client) {
  return {
    listProgrammes: () => client.get('/programmes'),
    getProgramme: (id) => client.get(`/programmes/${encodeURIComponent(id)}`),
  };
}
