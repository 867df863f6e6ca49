import { randomUUID } from 'node:crypto';

import { omitSequenceNumber } from '../memoryRows.js';

const EMPTY_TOTALS = { exerciseMinutes: null, steps: null };

function compareRecords(first, second) {
  return (
    second.date.localeCompare(first.date) ||
    second.syncedAt.localeCompare(first.syncedAt) ||
    first.source.localeCompare(second.source)
  );
}

export function createMemoryActivityRepository(database) {
  const activityDays = database.getTable('activity_days');
  const tombstones = database.getTable('activity_tombstones');

  function listSortedRecords(fields) {
    return activityDays.listRows(fields).map(omitSequenceNumber).sort(compareRecords);
  }

  function saveRecord({ memberId, source, syncedAt }, day) {
    const key = { memberId, source, date: day.date };
    const storedRow = activityDays.findRow(key) ?? { id: randomUUID(), ...EMPTY_TOTALS };
    const totals = source === 'manual' ? { ...EMPTY_TOTALS, ...day } : day;
    return omitSequenceNumber(activityDays.upsertRow(key, { ...storedRow, ...totals, syncedAt }));
  }

  return {
    async saveRecords(memberId, { source, syncedAt, days }) {
      return days
        .filter((day) => !tombstones.findRow({ memberId, source, ...EMPTY_TOTALS, ...day }))
        .map((day) => saveRecord({ memberId, source, syncedAt }, day));
    },

    async listRecords(memberId, { sortKey, rowLimit }) {
      const records = listSortedRecords({ memberId }).filter((record) => record.date < sortKey);
      const dates = [...new Set(records.map((record) => record.date))].slice(0, rowLimit);
      return records.filter((record) => dates.includes(record.date));
    },

    async listRecordsOnDate(memberId, date) {
      return listSortedRecords({ memberId, date });
    },

    async deleteRecord(memberId, id) {
      return activityDays.deleteRows({ memberId, id }).map(omitSequenceNumber)[0] ?? null;
    },

    async saveTombstone(memberId, { date, source, exerciseMinutes, steps }) {
      tombstones.upsertRow({ memberId, date, source }, { exerciseMinutes, steps });
    },
  };
}
