// The measured_at range, wider than any UTC offset, lets biometrics_type_index skip older history.
const BLOOD_PRESSURE_MEAN_QUERY = `
  SELECT
    avg(value) FILTER (WHERE type = 'systolic') AS systolic,
    avg(value) FILTER (WHERE type = 'diastolic') AS diastolic,
    count(*) FILTER (WHERE type = 'systolic') AS "readingCount",
    count(DISTINCT local_date) FILTER (WHERE type = 'systolic') AS "dayCount"
  FROM biometrics
  WHERE member_id = $1 AND type IN ('systolic', 'diastolic') AND local_date BETWEEN $2 AND $3
    AND measured_at BETWEEN $2::date - 2 AND $3::date + 3`;

const RECORD_COUNTS_QUERY = `
  SELECT
    (SELECT count(*) FROM medications WHERE member_id = $1) AS "medicationCount",
    count(value) AS "labValueCount",
    count(file_id) AS "labFileCount"
  FROM lab_results WHERE member_id = $1`;

function toColumnName(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function buildRowsQuery({ tableName, fields, sortFields }, hasPreviousRow) {
  const columns = [...new Set([...fields, ...sortFields])]
    .map((field) => `${toColumnName(field)} AS "${field}"`)
    .join(', ');
  const sortColumns = sortFields.map(toColumnName).join(', ');
  const sortParameters = sortFields.map((_, index) => `$${index + 3}`).join(', ');
  const pageCondition = hasPreviousRow ? `AND (${sortColumns}) > (${sortParameters})` : '';
  return `
    SELECT ${columns} FROM ${tableName}
    WHERE member_id = $1 ${pageCondition} ORDER BY ${sortColumns} LIMIT $2`;
}

export function createExportRepository(database) {
  return {
    /**
     * Returns the fields and sortFields of the rows after previousRow, or of the first rows without
     * it. table must be a value of EXPORTED_TABLES, because its names become part of the SQL.
     */
    listRows(memberId, table, { previousRow, rowLimit }) {
      const sortValues = previousRow ? table.sortFields.map((field) => previousRow[field]) : [];
      const query = buildRowsQuery(table, Boolean(previousRow));
      return database.queryRows(query, [memberId, rowLimit, ...sortValues]);
    },

    /** Returns { systolic, diastolic, readingCount, dayCount }. A mean of no readings is null. */
    getBloodPressureMean(memberId, { startDate, endDate }) {
      return database.queryRow(BLOOD_PRESSURE_MEAN_QUERY, [memberId, startDate, endDate]);
    },

    /** Returns { medicationCount, labValueCount, labFileCount }. */
    countRecords(memberId) {
      return database.queryRow(RECORD_COUNTS_QUERY, [memberId]);
    },
  };
}
