const RECORD_COLUMNS = `
  id, member_id AS "memberId", date, exercise_minutes AS "exerciseMinutes", steps, source,
  synced_at AS "syncedAt"`;

const SAVE_QUERY = `
  INSERT INTO activity_days AS stored (member_id, source, synced_at, date, exercise_minutes, steps)
  SELECT $1, $2, $3, date, "exerciseMinutes", steps
  FROM json_to_recordset($4) AS received (date date, "exerciseMinutes" integer, steps integer)
  WHERE NOT EXISTS (
    SELECT 1 FROM activity_tombstones
    WHERE member_id = $1 AND date = received.date AND source = $2
      AND (exercise_minutes, steps) IS NOT DISTINCT FROM (received."exerciseMinutes", received.steps)
  )
  -- Concurrent requests lock their rows in one order, and so cannot deadlock.
  ORDER BY date
  ON CONFLICT (member_id, date, source) DO UPDATE
  SET synced_at = excluded.synced_at,
    exercise_minutes = CASE WHEN $2 = 'manual' THEN excluded.exercise_minutes
      ELSE coalesce(excluded.exercise_minutes, stored.exercise_minutes) END,
    steps = CASE WHEN $2 = 'manual' THEN excluded.steps
      ELSE coalesce(excluded.steps, stored.steps) END
  RETURNING id, date, exercise_minutes AS "exerciseMinutes", steps`;

export function createActivityRepository(database) {
  return {
    /**
     * Inserts or updates source's record of each day and returns those stored. It skips a day that
     * equals its tombstone. An omitted field keeps its stored value, unless source is 'manual'.
     */
    async saveRecords(memberId, { source, syncedAt, days }) {
      const values = [memberId, source, syncedAt, JSON.stringify(days)];
      const rows = await database.queryRows(SAVE_QUERY, values);
      return rows.map((row) => ({ memberId, source, syncedAt, ...row }));
    },

    /** Returns every record of page.rowLimit dates: newest date first, then latest sync first. */
    listRecords(memberId, page) {
      return database.queryRows(
        `SELECT ${RECORD_COLUMNS} FROM activity_days
         WHERE member_id = $1 AND date = ANY (ARRAY(
           SELECT DISTINCT date FROM activity_days
           WHERE member_id = $1 AND date < $2 ORDER BY date DESC LIMIT $3
         ))
         ORDER BY date DESC, synced_at DESC, source`,
        [memberId, page.sortKey, page.rowLimit],
      );
    },

    listRecordsOnDate(memberId, date) {
      return database.queryRows(
        `SELECT ${RECORD_COLUMNS} FROM activity_days
         WHERE member_id = $1 AND date = $2 ORDER BY synced_at DESC, source`,
        [memberId, date],
      );
    },

    /** Returns the deleted record, or null. */
    deleteRecord(memberId, id) {
      return database.queryRow(
        `DELETE FROM activity_days WHERE member_id = $1 AND id = $2 RETURNING ${RECORD_COLUMNS}`,
        [memberId, id],
      );
    },

    async saveTombstone(memberId, { date, source, exerciseMinutes, steps }) {
      await database.queryRows(
        `INSERT INTO activity_tombstones (member_id, date, source, exercise_minutes, steps)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (member_id, date, source) DO UPDATE
         SET exercise_minutes = excluded.exercise_minutes, steps = excluded.steps`,
        [memberId, date, source, exerciseMinutes, steps],
      );
    },
  };
}
