export function registerHealthCheckRoutes(server, { repositories }) {
  server.get('/healthz', {
    config: { accessPolicy: 'public', rateLimit: false },
    schema: { summary: 'Check that the database answers', description: 'Returns `{ status }`.' },
    async handler() {
      await repositories.checkConnection();
      return { status: 'ok' };
    },
  });
}
