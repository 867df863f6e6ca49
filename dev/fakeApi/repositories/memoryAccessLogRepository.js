import { selectPageRows } from '../memoryRows.js';

function groupByCoachAndDay(rows) {
  const groupsByKey = new Map();
  for (const { localDate, coachId, coachName, dataKind, sequenceNumber } of rows) {
    const key = `${localDate} ${coachId}`;
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, { localDate, coachId, coachName, dataKinds: [], sequenceNumber });
    }
    groupsByKey.get(key).dataKinds.push(dataKind);
  }
  return [...groupsByKey.values()];
}

export function createMemoryAccessLogRepository(database) {
  const entries = database.getTable('access_log_entries');

  return {
    async saveEntry(memberId, { coachName, ...key }) {
      entries.upsertRow({ memberId, ...key }, { coachName });
    },

    async listDailyEntries(memberId, page) {
      return selectPageRows(groupByCoachAndDay(entries.listRows({ memberId })), 'localDate', page);
    },
  };
}
