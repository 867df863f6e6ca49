export function createAlertRepository(database) {
  return {
    findOpenAlert(memberId, kind) {
      return database.queryRow(
        'SELECT id FROM alerts WHERE member_id = $1 AND kind = $2 AND resolved_at IS NULL',
        [memberId, kind],
      );
    },

    insertAlert(memberId, { kind, createdAt }) {
      return database.queryRow(
        'INSERT INTO alerts (member_id, kind, created_at) VALUES ($1, $2, $3) RETURNING id',
        [memberId, kind, createdAt],
      );
    },

    /** An alertId of null removes the reading from its alert. */
    async setReadingAlert(memberId, readingId, alertId) {
      await database.queryRows(
        'UPDATE biometrics SET alert_id = $3 WHERE member_id = $1 AND id = $2',
        [memberId, readingId, alertId],
      );
    },

    async deleteAlertsWithoutReadings(memberId) {
      await database.queryRows(
        `DELETE FROM alerts
         WHERE member_id = $1 AND NOT EXISTS (SELECT 1 FROM biometrics WHERE alert_id = alerts.id)`,
        [memberId],
      );
    },
  };
}
