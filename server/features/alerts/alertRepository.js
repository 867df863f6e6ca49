import { MAX_ALERT_READING_COUNT } from '../../../domain/alerts.js';

// The limit is doubled because both numbers of one blood pressure can be urgent.
export const ALERT_COLUMNS = `
  alerts.id, alerts.member_id AS "memberId", alerts.kind, alerts.created_at AS "createdAt",
  alerts.resolved_at AS "resolvedAt",
  (SELECT coalesce(json_agg(urgent_reading), '[]')
   FROM (
     SELECT type, value, measured_at AS "measuredAt",
       (SELECT paired.value FROM biometrics AS paired
        WHERE paired.member_id = reading.member_id AND paired.measured_at = reading.measured_at
          AND paired.type =
            CASE reading.type WHEN 'systolic' THEN 'diastolic' WHEN 'diastolic' THEN 'systolic' END
        ORDER BY paired.sequence_number DESC LIMIT 1
       ) AS "pairedValue"
     FROM biometrics AS reading WHERE alert_id = alerts.id
     ORDER BY measured_at DESC, sequence_number DESC LIMIT ${MAX_ALERT_READING_COUNT * 2}
   ) AS urgent_reading
  ) AS "urgentReadings"`;

export function createAlertRepository(database) {
  return {
    findOpenAlert(memberId, kind) {
      return database.queryRow(
        'SELECT id FROM alerts WHERE member_id = $1 AND kind = $2 AND resolved_at IS NULL',
        [memberId, kind],
      );
    },

    listOpenAlerts(memberId) {
      return database.queryRows(
        `SELECT ${ALERT_COLUMNS} FROM alerts
         WHERE member_id = $1 AND resolved_at IS NULL ORDER BY kind`,
        [memberId],
      );
    },

    /** An alert that is already resolved keeps its first resolvedAt. */
    resolveAlert(memberId, id, resolvedAt) {
      return database.queryRow(
        `UPDATE alerts SET resolved_at = coalesce(resolved_at, $3) WHERE member_id = $1 AND id = $2
         RETURNING ${ALERT_COLUMNS}`,
        [memberId, id, resolvedAt],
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
