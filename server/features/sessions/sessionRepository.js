import { MEMBER_COLUMNS } from '../members/memberRepository.js';

const SESSION_QUERY = {
  parameterTypes: ['text'],
  text: `
    SELECT sessions.expires_at AS "expiresAt", ${MEMBER_COLUMNS}
    FROM sessions JOIN members ON members.id = sessions.member_id
    WHERE sessions.token_hash = $1`,
};

export function createSessionRepository(database) {
  return {
    async insertSession({ tokenHash, memberId, expiresAt }) {
      await database.queryRows(
        'INSERT INTO sessions (token_hash, member_id, expires_at) VALUES ($1, $2, $3)',
        [tokenHash, memberId, expiresAt],
      );
    },

    async findSession(tokenHash) {
      const row = await database.queryRowInBatch(SESSION_QUERY, [tokenHash]);
      if (!row) {
        return null;
      }
      const { expiresAt, ...account } = row;
      return { expiresAt, account };
    },

    async extendSession(tokenHash, expiresAt) {
      await database.queryRows('UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [
        tokenHash,
        expiresAt,
      ]);
    },

    async deleteSession(tokenHash) {
      await database.queryRows('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
    },

    async deleteAllSessions(memberId) {
      await database.queryRows('DELETE FROM sessions WHERE member_id = $1', [memberId]);
    },
  };
}
