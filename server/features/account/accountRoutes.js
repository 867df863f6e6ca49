import { deleteEmailRecords } from '../auth/emailCodes.js';

export function registerAccountRoutes(server, { repositories }) {
  server.delete('/me', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Delete the account with all of its records and files',
      description: 'Returns 204. The activation code stays used.',
    },
    async handler({ member }, reply) {
      await repositories.runInTransaction(async (transaction) => {
        await deleteEmailRecords(transaction, member.email);
        await transaction.account.deleteMember(member.id);
      });
      return reply.code(204).send();
    },
  });
}
