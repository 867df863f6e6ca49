const READING_COLUMNS = `
  id, member_id AS "memberId", type, value, source, measured_at AS "measuredAt",
  local_date AS "localDate", lab_result_id AS "labResultId",
  (SELECT kind FROM alerts WHERE alerts.id = alert_id) AS "alertKind"`;

function buildListQuery(typeCondition) {
  return `
    SELECT ${READING_COLUMNS}, sequence_number AS "sequenceNumber",
      (SELECT json_build_object('id', paired.id, 'value', paired.value)
       FROM biometrics AS paired
       WHERE biometrics.type = 'systolic' AND paired.member_id = $1 AND paired.type = 'diastolic'
         AND paired.measured_at = biometrics.measured_at
       ORDER BY paired.sequence_number DESC LIMIT 1
      ) AS diastolic
    FROM biometrics
    WHERE member_id = $1 AND (measured_at, sequence_number) < ($2, $3) ${typeCondition}
    ORDER BY measured_at DESC, sequence_number DESC LIMIT $4`;
}

const LIST_ALL_QUERY = buildListQuery('');
const LIST_BY_TYPE_QUERY = buildListQuery('AND type = $5');

const SAVE_QUERY = `
  INSERT INTO biometrics
    (member_id, id, type, value, source, measured_at, local_date, lab_result_id)
  SELECT $1, id, type, value, source, "measuredAt", "localDate", "labResultId"
  FROM json_to_recordset($2) AS reading (
    id uuid, type text, value double precision, source text,
    "measuredAt" timestamptz, "localDate" date, "labResultId" uuid
  )
  WHERE source <> 'wearable' OR NOT EXISTS (
    SELECT 1 FROM reading_tombstones WHERE member_id = $1 AND id = reading.id
  )
  ON CONFLICT (member_id, id) DO UPDATE
  SET type = excluded.type, value = excluded.value, source = excluded.source,
    measured_at = excluded.measured_at,
    -- A reading resent from another time zone stays on its original day.
    local_date = CASE WHEN biometrics.measured_at = excluded.measured_at
      THEN biometrics.local_date ELSE excluded.local_date END
  WHERE biometrics.source = excluded.source
    OR (biometrics.source = 'wearable' AND excluded.source = 'manual')
  RETURNING ${READING_COLUMNS}`;

export function createBiometricRepository(database) {
  return {
    /**
     * Inserts or updates readings by id and returns those stored. It skips a wearable reading with
     * a tombstone. A stored reading changes source only from wearable to manual, so a sync never
     * overwrites the member's correction.
     */
    saveReadings(memberId, readings) {
      return database.queryRows(SAVE_QUERY, [memberId, JSON.stringify(readings)]);
    },

    findReading(memberId, id) {
      return database.queryRow(
        `SELECT ${READING_COLUMNS} FROM biometrics WHERE member_id = $1 AND id = $2`,
        [memberId, id],
      );
    },

    /** A systolic row's `diastolic` is the { id, value } measured at the same instant, or null. */
    listReadings(memberId, type, page) {
      const values = [memberId, page.sortKey, page.sequenceNumber, page.rowLimit];
      return type
        ? database.queryRows(LIST_BY_TYPE_QUERY, [...values, type])
        : database.queryRows(LIST_ALL_QUERY, values);
    },

    listBloodPressureReadingsAt(memberId, instants) {
      return database.queryRows(
        `SELECT ${READING_COLUMNS} FROM biometrics
         WHERE member_id = $1 AND type IN ('systolic', 'diastolic') AND measured_at = ANY ($2)`,
        [memberId, instants],
      );
    },

    async deleteReading(memberId, id) {
      await database.queryRows('DELETE FROM biometrics WHERE member_id = $1 AND id = $2', [
        memberId,
        id,
      ]);
    },

    async insertTombstone(memberId, id) {
      await database.queryRows(
        `INSERT INTO reading_tombstones (member_id, id) VALUES ($1, $2)
         ON CONFLICT DO NOTHING`,
        [memberId, id],
      );
    },
  };
}
