const ENROLMENT_TICKS = `
  task_ticks WHERE task_ticks.member_id = enrolments.member_id AND enrolment_id = enrolments.id`;

const ENROLMENT_COLUMNS = `
  id, member_id AS "memberId", programme_id AS "programmeId", status, started_at AS "startedAt",
  (SELECT title FROM programmes WHERE programmes.id = programme_id) AS "programmeTitle",
  ARRAY(SELECT task_id FROM ${ENROLMENT_TICKS} ORDER BY ticked_at, task_id) AS "doneTaskIds",
  (SELECT coalesce(json_object_agg(task_id, local_date), '{}') FROM ${ENROLMENT_TICKS}
  ) AS "doneDatesByTaskId"`;

export function createEnrolmentRepository(database) {
  return {
    insertEnrolment(memberId, { id, programmeId, startedAt }) {
      return database.queryRow(
        `INSERT INTO enrolments (member_id, id, programme_id, status, started_at)
         VALUES ($1, $2, $3, 'active', $4)
         RETURNING ${ENROLMENT_COLUMNS}`,
        [memberId, id, programmeId, startedAt],
      );
    },

    findEnrolment(memberId, id) {
      return database.queryRow(
        `SELECT ${ENROLMENT_COLUMNS} FROM enrolments WHERE member_id = $1 AND id = $2`,
        [memberId, id],
      );
    },

    findActiveEnrolment(memberId) {
      return database.queryRow(
        `SELECT ${ENROLMENT_COLUMNS} FROM enrolments WHERE member_id = $1 AND status = 'active'`,
        [memberId],
      );
    },

    async hasEnrolment(memberId, programmeId) {
      const row = await database.queryRow(
        'SELECT 1 FROM enrolments WHERE member_id = $1 AND programme_id = $2 LIMIT 1',
        [memberId, programmeId],
      );
      return row !== null;
    },

    listEnrolments(memberId, page) {
      return database.queryRows(
        `SELECT ${ENROLMENT_COLUMNS}, sequence_number AS "sequenceNumber"
         FROM enrolments WHERE member_id = $1 AND (started_at, sequence_number) < ($2, $3)
         ORDER BY started_at DESC, sequence_number DESC LIMIT $4`,
        [memberId, page.sortKey, page.sequenceNumber, page.rowLimit],
      );
    },

    updateStatus(memberId, id, status) {
      return database.queryRow(
        `UPDATE enrolments SET status = $3 WHERE member_id = $1 AND id = $2
         RETURNING ${ENROLMENT_COLUMNS}`,
        [memberId, id, status],
      );
    },

    /** A task that is already ticked keeps its first tickedAt. */
    async insertTick(memberId, { enrolmentId, taskId, tickedAt, localDate }) {
      await database.queryRows(
        `INSERT INTO task_ticks (member_id, enrolment_id, task_id, ticked_at, local_date)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT DO NOTHING`,
        [memberId, enrolmentId, taskId, tickedAt, localDate],
      );
    },

    async deleteTick(memberId, { enrolmentId, taskId }) {
      await database.queryRows(
        'DELETE FROM task_ticks WHERE member_id = $1 AND enrolment_id = $2 AND task_id = $3',
        [memberId, enrolmentId, taskId],
      );
    },
  };
}
