export function sortNewestFirst(rows, sortField) {
  return rows.toSorted(
    (first, second) =>
      second[sortField].localeCompare(first[sortField]) ||
      second.sequenceNumber - first.sequenceNumber,
  );
}

/** The in-memory form of `(sortField, sequence_number) < (…) ORDER BY … DESC LIMIT rowLimit`. */
export function selectPageRows(rows, sortField, { sortKey, sequenceNumber, rowLimit }) {
  const earlierRows = rows.filter(
    (row) =>
      row[sortField] < sortKey ||
      (row[sortField] === sortKey && row.sequenceNumber < sequenceNumber),
  );
  return sortNewestFirst(earlierRows, sortField).slice(0, rowLimit);
}

export function omitSequenceNumber({ sequenceNumber, ...record }) {
  return record;
}
