export function createSeriesApi(client) {
  return { getSeries: (metric, query) => client.get(`/series/${metric}`, query) };
}
