import { getRecipientRole } from '../../../domain/messages.js';
import { omitSequenceNumber, selectPageRows, sortNewestFirst } from '../memoryRows.js';

export function createMemoryMessageRepository(database) {
  const messages = database.getTable('messages');
  const notices = database.getTable('message_notices');

  return {
    async insertMessage(memberId, message) {
      if (messages.findRow({ memberId, id: message.id })) {
        return null;
      }
      return omitSequenceNumber(messages.insertRow({ memberId, ...message, readAt: null }));
    },

    async findMessage(memberId, id) {
      const row = messages.findRow({ memberId, id });
      return row && omitSequenceNumber(row);
    },

    async listMessages(memberId, page) {
      return selectPageRows(messages.listRows({ memberId }), 'sentAt', page);
    },

    async markMessagesRead(memberId, { recipientRole, throughMessageId, readAt }) {
      const rows = sortNewestFirst(messages.listRows({ memberId }), 'sentAt');
      const startIndex = throughMessageId ? rows.findIndex(({ id }) => id === throughMessageId) : 0;
      for (const row of rows.slice(startIndex)) {
        if (getRecipientRole(row) === recipientRole) {
          messages.updateRows({ memberId, id: row.id, readAt: null }, { readAt });
        }
      }
    },

    async reserveNotice(memberId, { sentAt, windowStart }) {
      const lastNotice = notices.findRow({ memberId });
      if (lastNotice && lastNotice.sentAt > windowStart) {
        return false;
      }
      notices.upsertRow({ memberId }, { sentAt });
      return true;
    },
  };
}
