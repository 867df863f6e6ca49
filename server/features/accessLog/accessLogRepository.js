export function createAccessLogRepository(database) {
  return {
    async saveEntry(memberId, { localDate, coachId, coachName, dataKind }) {
      await database.queryRows(
        `INSERT INTO access_log_entries (member_id, local_date, coach_id, coach_name, data_kind)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT DO NOTHING`,
        [memberId, localDate, coachId, coachName, dataKind],
      );
    },

    /** Returns one row per coach and day, with its dataKinds in the order first read. */
    listDailyEntries(memberId, { sortKey, sequenceNumber, rowLimit }) {
      return database.queryRows(
        `SELECT local_date AS "localDate", coach_id AS "coachId",
           (array_agg(coach_name ORDER BY sequence_number))[1] AS "coachName",
           array_agg(data_kind ORDER BY sequence_number) AS "dataKinds",
           min(sequence_number) AS "sequenceNumber"
         FROM access_log_entries
         WHERE member_id = $1 AND local_date <= $2
         GROUP BY local_date, coach_id
         HAVING (local_date, min(sequence_number)) < ($2, $3)
         ORDER BY local_date DESC, "sequenceNumber" DESC
         LIMIT $4`,
        [memberId, sortKey, sequenceNumber, rowLimit],
      );
    },
  };
}
