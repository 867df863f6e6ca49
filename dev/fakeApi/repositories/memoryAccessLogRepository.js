export function createMemoryAccessLogRepository(database) {
  const entries = database.getTable('access_log_entries');

  return {
    async saveEntry(memberId, { coachName, ...key }) {
      entries.upsertRow({ memberId, ...key }, { coachName });
    },
  };
}
