import { createMemoryMemberRepository } from './memoryMemberRepository.js';

export function createMemorySessionRepository(database) {
  const sessions = database.getTable('sessions');
  const { findMember } = createMemoryMemberRepository(database);

  return {
    async insertSession(session) {
      sessions.insertRow(session);
    },

    async findSession(tokenHash) {
      const session = sessions.findRow({ tokenHash });
      return (
        session && { expiresAt: session.expiresAt, account: await findMember(session.memberId) }
      );
    },

    async extendSession(tokenHash, expiresAt) {
      sessions.updateRows({ tokenHash }, { expiresAt });
    },

    async deleteSession(tokenHash) {
      sessions.deleteRows({ tokenHash });
    },

    async deleteAllSessions(memberId) {
      sessions.deleteRows({ memberId });
    },
  };
}
