import { useState } from 'react';

import { findManualRecord, sumActivityTotals } from '../../../../domain/activity';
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

  async function fetchManualRecord(date) {
    const { items } = await api.activity.listDays({ date });
    return findManualRecord(items[0]);
  }

  function saveSum(date, entries) {
    return api.activity.saveDays('manual', [{ date, ...sumActivityTotals(entries) }]);
  }

  async function restoreBaseRecord(date) {
    if (baseRecordsByDate[date]) {
      await saveSum(date, [baseRecordsByDate[date]]);
      return;
    }
    const record = await fetchManualRecord(date);
    if (record) {
      await api.activity.deleteRecord(record.id);
    }
  }

  /** Adds entry to its date, then removes it from any other date to which it was saved. */
  async function saveEntry(entry) {
    const { date } = entry;
    const baseRecord =
      date in baseRecordsByDate ? baseRecordsByDate[date] : await fetchManualRecord(date);
    setBaseRecordsByDate({ ...baseRecordsByDate, [date]: baseRecord });
    await saveSum(date, [baseRecord, entry]);
    const otherDates = Object.keys(baseRecordsByDate).filter((savedDate) => savedDate !== date);
    await Promise.all(otherDates.map(restoreBaseRecord));
  }

  const isBaseKnown = selectedDate in baseRecordsByDate;
  const query = useApiQuery(
    ['manualActivity', selectedDate],
    () => fetchManualRecord(selectedDate),
    {
      isEnabled: !isBaseKnown,
      isTransient: true,
    },
  );

  return { baseRecord: isBaseKnown ? baseRecordsByDate[selectedDate] : query.data, saveEntry };
}
