const MESSAGE_COLUMNS = `
  id, member_id AS "memberId", sender_id AS "senderId", body, sent_at AS "sentAt",
  read_at AS "readAt"`;

export function createMessageRepository(database) {
  return {
    /** Returns null, and changes nothing, when the member's thread already holds id. */
    insertMessage(memberId, { id, senderId, body, sentAt }) {
      return database.queryRow(
        `INSERT INTO messages (member_id, id, sender_id, body, sent_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT DO NOTHING
         RETURNING ${MESSAGE_COLUMNS}`,
        [memberId, id, senderId, body, sentAt],
      );
    },

    findMessage(memberId, id) {
      return database.queryRow(
        `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE member_id = $1 AND id = $2`,
        [memberId, id],
      );
    },

    listMessages(memberId, page) {
      return database.queryRows(
        `SELECT ${MESSAGE_COLUMNS}, sequence_number AS "sequenceNumber"
         FROM messages WHERE member_id = $1 AND (sent_at, sequence_number) < ($2, $3)
         ORDER BY sent_at DESC, sequence_number DESC LIMIT $4`,
        [memberId, page.sortKey, page.sequenceNumber, page.rowLimit],
      );
    },

    /** Sets readAt on the unread messages to recipientRole: all, or those through throughMessageId. */
    async markMessagesRead(memberId, { recipientRole, throughMessageId, readAt }) {
      await database.queryRows(
        `UPDATE messages SET read_at = $4
         WHERE member_id = $1 AND read_at IS NULL
           AND CASE WHEN sender_id = member_id THEN 'coach' ELSE 'member' END = $2
           AND ($3::uuid IS NULL OR (sent_at, sequence_number) <= (
             SELECT sent_at, sequence_number FROM messages WHERE member_id = $1 AND id = $3
           ))`,
        [memberId, recipientRole, throughMessageId, readAt],
      );
    },

    /** Records a notice at sentAt and returns true, unless one is recorded after windowStart. */
    async reserveNotice(memberId, { sentAt, windowStart }) {
      const row = await database.queryRow(
        `INSERT INTO message_notices (member_id, sent_at) VALUES ($1, $2)
         ON CONFLICT (member_id) DO UPDATE SET sent_at = $2 WHERE message_notices.sent_at <= $3
         RETURNING 1`,
        [memberId, sentAt, windowStart],
      );
      return row !== null;
    },
  };
}
