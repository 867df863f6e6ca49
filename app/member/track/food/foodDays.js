/**
 * Groups newest-first entries into { date, kcal, entries }, newest day first. kcal is the server's
 * total, so it includes entries on pages not yet loaded. Unless entries is empty, todayDate is
 * always among the days, so that an earlier total is never mistaken for today's.
 */
export function groupEntriesByDay(entries, todayDate) {
  if (entries.length === 0) {
    return [];
  }
  const entriesByDate = new Map([[todayDate, []]]);
  for (const entry of entries) {
    entriesByDate.set(entry.localDate, [...(entriesByDate.get(entry.localDate) ?? []), entry]);
  }
  return [...entriesByDate]
    .map(([date, dayEntries]) => ({ date, kcal: dayEntries[0]?.dayKcal ?? 0, entries: dayEntries }))
    .sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
}
