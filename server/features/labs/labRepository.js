const RESULT_COLUMNS = `
  results.id, results.member_id AS "memberId", test, value, unit, file_id AS "fileId",
  file_name AS "fileName", byte_count AS "byteCount", status, entered_by AS "enteredBy",
  taken_at AS "takenAt", created_at AS "createdAt"`;

const RESULT_TABLES = `
  lab_results AS results
  LEFT JOIN lab_files AS files ON files.member_id = results.member_id AND files.id = file_id`;

function buildListQuery(dateCondition) {
  return `
    SELECT ${RESULT_COLUMNS}, sequence_number AS "sequenceNumber" FROM ${RESULT_TABLES}
    WHERE results.member_id = $1 AND (taken_at, sequence_number) < ($2, $3) ${dateCondition}
    ORDER BY taken_at DESC, sequence_number DESC LIMIT $4`;
}

const LIST_ALL_QUERY = buildListQuery('');
const LIST_BY_DATE_QUERY = buildListQuery('AND taken_at = $5');

export function createLabRepository(database) {
  return {
    /** Inserts or updates labResult by id. An update keeps createdAt. */
    async saveResult(memberId, labResult) {
      const { id, test, value, unit, fileId, status, enteredBy, takenAt, createdAt } = labResult;
      await database.queryRows(
        `INSERT INTO lab_results
           (member_id, id, test, value, unit, file_id, status, entered_by, taken_at, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (member_id, id) DO UPDATE
         SET test = excluded.test, value = excluded.value, unit = excluded.unit,
           file_id = excluded.file_id, status = excluded.status, entered_by = excluded.entered_by,
           taken_at = excluded.taken_at`,
        [memberId, id, test, value, unit, fileId, status, enteredBy, takenAt, createdAt],
      );
    },

    findResult(memberId, id) {
      return database.queryRow(
        `SELECT ${RESULT_COLUMNS} FROM ${RESULT_TABLES}
         WHERE results.member_id = $1 AND results.id = $2`,
        [memberId, id],
      );
    },

    listResults(memberId, takenAt, page) {
      const values = [memberId, page.sortKey, page.sequenceNumber, page.rowLimit];
      return takenAt
        ? database.queryRows(LIST_BY_DATE_QUERY, [...values, takenAt])
        : database.queryRows(LIST_ALL_QUERY, values);
    },

    /** Returns the typed values from startDate on, newest first. */
    listValues(memberId, { startDate, rowLimit }) {
      return database.queryRows(
        `SELECT test, value, unit, taken_at AS "takenAt" FROM lab_results
         WHERE member_id = $1 AND taken_at >= $2 AND value IS NOT NULL
         ORDER BY taken_at DESC, sequence_number DESC LIMIT $3`,
        [memberId, startDate, rowLimit],
      );
    },

    async deleteResult(memberId, id) {
      await database.queryRows('DELETE FROM lab_results WHERE member_id = $1 AND id = $2', [
        memberId,
        id,
      ]);
    },

    findLinkedReading(memberId, labResultId) {
      return database.queryRow(
        `SELECT id, measured_at AS "measuredAt", local_date AS "localDate" FROM biometrics
         WHERE member_id = $1 AND lab_result_id = $2`,
        [memberId, labResultId],
      );
    },

    async insertFile(memberId, { id, fileName, content }) {
      await database.queryRows(
        `INSERT INTO lab_files (member_id, id, file_name, byte_count, content)
         VALUES ($1, $2, $3, $4, $5)`,
        [memberId, id, fileName, content.length, content],
      );
    },

    /** Returns at most byteCount bytes from offset, or null when the file does not exist. */
    async readFileChunk(memberId, fileId, { offset, byteCount }) {
      const row = await database.queryRow(
        `SELECT substring(content FROM $3::integer + 1 FOR $4::integer) AS chunk FROM lab_files
         WHERE member_id = $1 AND id = $2`,
        [memberId, fileId, offset, byteCount],
      );
      return row?.chunk ?? null;
    },

    async sumFileBytes(memberId) {
      const row = await database.queryRow(
        'SELECT coalesce(sum(byte_count), 0) AS "byteCount" FROM lab_files WHERE member_id = $1',
        [memberId],
      );
      return row.byteCount;
    },

    async deleteFile(memberId, fileId) {
      await database.queryRows('DELETE FROM lab_files WHERE member_id = $1 AND id = $2', [
        memberId,
        fileId,
      ]);
    },
  };
}
