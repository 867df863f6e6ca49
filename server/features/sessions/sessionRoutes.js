import { revokeSession } from './sessionService.js';
import { getBearerToken } from '../../http/accessControl.js';

export function registerSessionRoutes(server, { repositories }) {
  server.post('/auth/sign-out', {
    config: { accessPolicy: 'account' },
    schema: { summary: 'Revoke the session token', description: 'Returns 204.' },
    async handler(request, reply) {
      await revokeSession(repositories, getBearerToken(request));
      return reply.code(204).send();
    },
  });

  server.post('/auth/sign-out-all', {
    config: { accessPolicy: 'account' },
    schema: { summary: 'Revoke every session token of the account', description: 'Returns 204.' },
    async handler(request, reply) {
      await repositories.sessions.deleteAllSessions(request.account.id);
      return reply.code(204).send();
    },
  });
}
