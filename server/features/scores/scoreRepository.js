import { MIN_READING_COUNT, SCORED_BIOMETRIC_TYPES } from '../../../domain/healthScore.js';

// The constants are inlined: with them as parameters, PostgreSQL plans every execution again.
const SCORE_INPUT_COLUMNS = `
  json_build_object('heightCm', height_cm, 'sex', sex, 'smoker', smoker) AS member,
  (SELECT coalesce(json_agg(latest_reading), '[]')
   FROM unnest('{${SCORED_BIOMETRIC_TYPES.join(',')}}'::text[]) AS scored_type,
     LATERAL (
       SELECT type, value, source, local_date AS "localDate",
         to_char(measured_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "measuredAt"
       FROM biometrics WHERE member_id = members.id AND type = scored_type
       ORDER BY measured_at DESC, sequence_number DESC LIMIT 1
     ) AS latest_reading
  ) AS "latestReadings",
  (SELECT count(*)
   FROM (
     -- This order reads the index page that the latest weight is on.
     SELECT 1 FROM biometrics WHERE member_id = members.id
     ORDER BY type DESC LIMIT ${MIN_READING_COUNT}
   ) AS counted_readings
  ) AS "readingCount",
  (SELECT answers FROM assessment_responses WHERE member_id = members.id AND kind = 'lifestyle'
   ORDER BY completed_at DESC, sequence_number DESC LIMIT 1
  ) AS "lifestyleAnswers",
  (SELECT count(*) FROM task_ticks WHERE member_id = members.id AND ticked_at > $2
  ) AS "recentTickCount"`;

const SCORE_INPUTS_QUERY = {
  parameterTypes: ['uuid', 'timestamptz', 'date'],
  text: `
    SELECT ${SCORE_INPUT_COLUMNS},
      (SELECT json_build_object('health', health, 'lifestyle', lifestyle)
       FROM scores WHERE member_id = $1 AND local_date < $3
       ORDER BY local_date DESC LIMIT 1
      ) AS "previousScores"
    FROM members WHERE id = $1`,
};

export function createScoreRepository(database) {
  return {
    /** Returns the argument of calculateScores. readingCount stops at MIN_READING_COUNT. */
    findScoreInputs(memberId, { localDate, tickedAfter }) {
      return database.queryRowInBatch(SCORE_INPUTS_QUERY, [memberId, tickedAfter, localDate]);
    },

    /** Returns each member's memberId and the inputs of both scores, without previousScores. */
    listScoreInputs(memberIds, { tickedAfter }) {
      return database.queryRows(
        `SELECT id AS "memberId", ${SCORE_INPUT_COLUMNS} FROM members WHERE id = ANY ($1)`,
        [memberIds, tickedAfter],
      );
    },

    async saveDailyScores(memberId, { localDate, health, lifestyle, computedAt }) {
      await database.queryRows(
        `INSERT INTO scores (member_id, local_date, health, lifestyle, computed_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (member_id, local_date)
         DO UPDATE SET health = $3, lifestyle = $4, computed_at = $5`,
        [memberId, localDate, health, lifestyle, computedAt],
      );
    },

    listDailyScores(memberId, page) {
      return database.queryRows(
        `SELECT id, member_id AS "memberId", local_date AS "localDate", health, lifestyle,
           computed_at AS "computedAt"
         FROM scores WHERE member_id = $1 AND local_date < $2
         ORDER BY local_date DESC LIMIT $3`,
        [memberId, page.sortKey, page.rowLimit],
      );
    },
  };
}
