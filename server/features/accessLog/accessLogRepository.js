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
  };
}
