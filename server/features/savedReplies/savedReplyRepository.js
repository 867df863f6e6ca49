const SAVED_REPLY_COLUMNS = 'id, coach_id AS "coachId", text, created_at AS "createdAt"';

export function createSavedReplyRepository(database) {
  return {
    saveReply(coachId, { id, text, createdAt }) {
      return database.queryRow(
        `INSERT INTO saved_replies (coach_id, id, text, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (coach_id, id) DO UPDATE SET text = $3
         RETURNING ${SAVED_REPLY_COLUMNS}`,
        [coachId, id, text, createdAt],
      );
    },

    listReplies(coachId, page) {
      return database.queryRows(
        `SELECT ${SAVED_REPLY_COLUMNS}, sequence_number AS "sequenceNumber"
         FROM saved_replies WHERE coach_id = $1 AND (created_at, sequence_number) < ($2, $3)
         ORDER BY created_at DESC, sequence_number DESC LIMIT $4`,
        [coachId, page.sortKey, page.sequenceNumber, page.rowLimit],
      );
    },

    /** Returns false when the coach has no reply with id. */
    async deleteReply(coachId, id) {
      const row = await database.queryRow(
        'DELETE FROM saved_replies WHERE coach_id = $1 AND id = $2 RETURNING 1',
        [coachId, id],
      );
      return row !== null;
    },
  };
}
