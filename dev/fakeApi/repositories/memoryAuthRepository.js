import { randomUUID } from 'node:crypto';

import { sortNewestFirst } from '../memoryRows.js';

export function createMemoryAuthRepository(database) {
  const activationCodes = database.getTable('activation_codes');
  const attempts = database.getTable('auth_attempts');
  const emailCodes = database.getTable('email_codes');

  return {
    findActivationCode: async (code) => activationCodes.findRow({ code }),

    lockActivationCode: async (id) => activationCodes.findRow({ id }),

    async markActivationCodeUsed(id, memberId) {
      activationCodes.updateRows({ id }, { status: 'used', memberId });
    },

    async saveEmailCode({ email, ...emailCode }) {
      emailCodes.upsertRow({ email }, { ...emailCode, wrongTryCount: 0 });
    },

    lockEmailCode: async (email) => emailCodes.findRow({ email }),

    async incrementWrongTryCount(email) {
      const emailCode = emailCodes.findRow({ email });
      if (emailCode) {
        emailCodes.updateRows({ email }, { wrongTryCount: emailCode.wrongTryCount + 1 });
      }
    },

    async deleteEmailCode(email) {
      emailCodes.deleteRows({ email });
    },

    async lockCounter() {},

    async listAttemptInstants({ kind, subject, maxCount }) {
      return sortNewestFirst(attempts.listRows({ kind, subject }), 'attemptedAt')
        .slice(0, maxCount)
        .map((row) => row.attemptedAt);
    },

    async insertAttempt({ kind, subject }, attemptedAt) {
      return attempts.insertRow({ id: randomUUID(), kind, subject, attemptedAt }).id;
    },

    async deleteAttempt(id) {
      attempts.deleteRows({ id });
    },

    async deleteSubjectAttempts(subject) {
      attempts.deleteRows({ subject });
    },
  };
}
