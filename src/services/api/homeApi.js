export function createHomeApi(client) {
  return { getHome: () => client.get('/home') };
}
