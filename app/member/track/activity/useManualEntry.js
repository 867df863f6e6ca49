import { useState } from 'react';

import {
  findManualRecord,
  listSyncedRecords,
  sumActivityTotals,
} from '../../../../domain/activity';
import { useServices } from '../../../../src/context/ServicesContext';
import { useApiQuery } from '../../../../src/hooks/useApiQuery';

/**
 * The requests of one activity form. A date has one manual record, so the form's entry is added to
 * the date's "base record": its manual record before this form wrote to it, or null. Remembering the
 * base makes saving again after a timeout safe. storedRecord, which the form corrects, has no base.
 */
export function useManualEntry(storedRecord, selectedDate) {
  const { api } = useServices();
  const [baseRecordsByDate, setBaseRecordsByDate] = useState(
    storedRecord ? { [storedRecord.date]: null } : {},
  );
  const query = useApiQuery(['activityDay', selectedDate], () => fetchDay(selectedDate), {
    isTransient: true,
  });

  async function fetchDay(date) {
    const { items } = await api.activity.listDays({ date });
    return items[0] ?? null;
  }

  function saveSum(date, entries) {
    return api.activity.saveDays('manual', [{ date, ...sumActivityTotals(entries) }]);
  }

  async function restoreBaseRecord(date) {
    if (baseRecordsByDate[date]) {
      await saveSum(date, [baseRecordsByDate[date]]);
      return;
    }
    const record = findManualRecord(await fetchDay(date));
    if (record) {
      await api.activity.deleteRecord(record.id);
    }
  }

  /** Adds entry to its date, then removes it from any other date to which it was saved. */
  async function saveEntry(entry) {
    const { date } = entry;
    const baseRecord =
      date in baseRecordsByDate ? baseRecordsByDate[date] : findManualRecord(await fetchDay(date));
    setBaseRecordsByDate({ ...baseRecordsByDate, [date]: baseRecord });
    await saveSum(date, [baseRecord, entry]);
    const otherDates = Object.keys(baseRecordsByDate).filter((savedDate) => savedDate !== date);
    await Promise.all(otherDates.map(restoreBaseRecord));
  }

  return {
    baseRecord:
      selectedDate in baseRecordsByDate
        ? baseRecordsByDate[selectedDate]
        : findManualRecord(query.data),
    syncedRecords: listSyncedRecords(query.data),
    saveEntry,
  };
}
