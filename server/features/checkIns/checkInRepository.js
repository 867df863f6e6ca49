export const CHECK_IN_COLUMNS = 'local_date AS "localDate", sleep, stress, social';

export function createCheckInRepository(database) {
  return {
    /** Inserts the check-in of localDate, or replaces its answers. */
    saveCheckIn(memberId, { localDate, sleep, stress, social, savedAt }) {
      return database.queryRow(
        `INSERT INTO check_ins (member_id, local_date, sleep, stress, social, saved_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (member_id, local_date)
         DO UPDATE SET sleep = $3, stress = $4, social = $5, saved_at = $6
         RETURNING ${CHECK_IN_COLUMNS}`,
        [memberId, localDate, sleep, stress, social, savedAt],
      );
    },

    /** Returns the check-ins from startDate through endDate, oldest first. */
    listCheckIns(memberId, { startDate, endDate }) {
      return database.queryRows(
        `SELECT ${CHECK_IN_COLUMNS} FROM check_ins
         WHERE member_id = $1 AND local_date BETWEEN $2 AND $3 ORDER BY local_date`,
        [memberId, startDate, endDate],
      );
    },

    /** Returns whether the check-in existed. */
    async deleteCheckIn(memberId, localDate) {
      const deletedRows = await database.queryRows(
        'DELETE FROM check_ins WHERE member_id = $1 AND local_date = $2 RETURNING local_date',
        [memberId, localDate],
      );
      return deletedRows.length > 0;
    },
  };
}
