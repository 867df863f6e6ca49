import { omitSequenceNumber, selectPageRows } from '../memoryRows.js';

export function createMemorySavedReplyRepository(database) {
  const replies = database.getTable('saved_replies');

  return {
    async saveReply(coachId, reply) {
      const { id, text } = reply;
      const { createdAt } = replies.findRow({ coachId, id }) ?? reply;
      return omitSequenceNumber(replies.upsertRow({ coachId, id }, { text, createdAt }));
    },

    async listReplies(coachId, page) {
      return selectPageRows(replies.listRows({ coachId }), 'createdAt', page);
    },

    async deleteReply(coachId, id) {
      return replies.deleteRows({ coachId, id }).length > 0;
    },
  };
}
