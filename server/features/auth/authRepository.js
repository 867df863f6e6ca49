const ACTIVATION_CODE_COLUMNS = `id, code, status, expires_at AS "expiresAt", coach_id AS "coachId"`;

export function createAuthRepository(database) {
  return {
    findActivationCode(code) {
      return database.queryRow(
        `SELECT ${ACTIVATION_CODE_COLUMNS} FROM activation_codes WHERE code = $1`,
        [code],
      );
    },

    /** Returns the activation code and holds its row until the transaction ends. */
    lockActivationCode(id) {
      return database.queryRow(
        `SELECT ${ACTIVATION_CODE_COLUMNS} FROM activation_codes WHERE id = $1 FOR NO KEY UPDATE`,
        [id],
      );
    },

    async markActivationCodeUsed(id, memberId) {
      await database.queryRows(
        `UPDATE activation_codes SET status = 'used', member_id = $2 WHERE id = $1`,
        [id, memberId],
      );
    },

    async saveEmailCode({ email, codeHash, activationCodeId, expiresAt }) {
      await database.queryRows(
        `INSERT INTO email_codes (email, code_hash, activation_code_id, expires_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) DO UPDATE
         SET code_hash = $2, activation_code_id = $3, expires_at = $4, wrong_try_count = 0`,
        [email, codeHash, activationCodeId, expiresAt],
      );
    },

    /** Returns the address's e-mail code, or null, and holds its row until the transaction ends. */
    lockEmailCode(email) {
      return database.queryRow(
        `SELECT code_hash AS "codeHash", activation_code_id AS "activationCodeId",
           wrong_try_count AS "wrongTryCount", expires_at AS "expiresAt"
         FROM email_codes WHERE email = $1 FOR UPDATE`,
        [email],
      );
    },

    async incrementWrongTryCount(email) {
      await database.queryRows(
        'UPDATE email_codes SET wrong_try_count = wrong_try_count + 1 WHERE email = $1',
        [email],
      );
    },

    async deleteEmailCode(email) {
      await database.queryRows('DELETE FROM email_codes WHERE email = $1', [email]);
    },

    /** Holds an advisory lock until the transaction ends, since a counter may have no row yet. */
    async lockCounter({ kind, subject }) {
      await database.queryRows('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [
        kind,
        subject,
      ]);
    },

    /** Returns the instants of the latest maxCount attempts, newest first. */
    async listAttemptInstants({ kind, subject, maxCount }) {
      const rows = await database.queryRows(
        `SELECT attempted_at AS "attemptedAt" FROM auth_attempts
         WHERE subject = $1 AND kind = $2
         ORDER BY attempted_at DESC LIMIT $3`,
        [subject, kind, maxCount],
      );
      return rows.map((row) => row.attemptedAt);
    },

    /** Returns the attempt's id. */
    async insertAttempt({ kind, subject }, attemptedAt) {
      const { id } = await database.queryRow(
        'INSERT INTO auth_attempts (kind, subject, attempted_at) VALUES ($1, $2, $3) RETURNING id',
        [kind, subject, attemptedAt],
      );
      return id;
    },

    async deleteAttempt(id) {
      await database.queryRows('DELETE FROM auth_attempts WHERE id = $1', [id]);
    },

    async deleteSubjectAttempts(subject) {
      await database.queryRows('DELETE FROM auth_attempts WHERE subject = $1', [subject]);
    },
  };
}
