import { MIN_READING_COUNT, SCORED_BIOMETRIC_TYPES } from '../../../domain/healthScore.js';
import { CHECK_IN_COLUMNS } from '../checkIns/checkInRepository.js';

// The ticked_at range, wider than any UTC offset, lets task_ticks_ticked_at_index skip older history.
const RECORD_COLUMNS = `
  ARRAY(
    SELECT json_build_object('date', date, 'value', max(exercise_minutes)) FROM activity_days
    WHERE member_id = $1 AND date BETWEEN $2 AND $3 AND exercise_minutes IS NOT NULL
    GROUP BY date ORDER BY date
  ) AS "exerciseDays",
  ARRAY(
    SELECT DISTINCT local_date::text FROM food_entries
    WHERE member_id = $1 AND local_date BETWEEN $2 AND $3
  ) AS "mealDates",
  ARRAY(
    SELECT row_to_json(check_in)
    FROM (
      SELECT ${CHECK_IN_COLUMNS} FROM check_ins WHERE member_id = $1 AND local_date BETWEEN $2 AND $3
    ) AS check_in
    ORDER BY "localDate"
  ) AS "checkIns",
  ARRAY(
    SELECT local_date::text FROM task_ticks
    WHERE member_id = $1 AND local_date BETWEEN $2 AND $3
      AND ticked_at BETWEEN $2::date - 2 AND $3::date + 3
  ) AS "tickDates"`;

const SCORE_INPUT_COLUMNS = `
  ARRAY(
    SELECT row_to_json(latest_reading)
    FROM unnest('{${SCORED_BIOMETRIC_TYPES.join(',')}}'::text[]) AS scored_type,
      LATERAL (
        SELECT type, value, local_date AS "localDate"
        FROM biometrics WHERE member_id = $1 AND type = scored_type AND measured_at < $4
        ORDER BY measured_at DESC, sequence_number DESC LIMIT 1
      ) AS latest_reading
  ) AS "latestReadings",
  (SELECT count(*)
   FROM (
     SELECT 1 FROM biometrics WHERE member_id = $1 AND measured_at < $4
     ORDER BY type LIMIT ${MIN_READING_COUNT}
   ) AS counted_readings
  ) AS "readingCount",
  (SELECT answers FROM assessment_responses
   WHERE member_id = $1 AND kind = 'lifestyle' AND completed_at < $4
   ORDER BY completed_at DESC, sequence_number DESC LIMIT 1
  ) AS "lifestyleAnswers",
  (SELECT count(*) FROM task_ticks WHERE member_id = $1 AND ticked_at > $5 AND ticked_at < $4
  ) AS "recentTickCount",
  (SELECT health FROM scores WHERE member_id = $1 AND local_date <= $3
   ORDER BY local_date DESC LIMIT 1
  ) AS "storedHealthScore"`;

const PERIOD_INPUTS_QUERY = `SELECT ${RECORD_COLUMNS}, ${SCORE_INPUT_COLUMNS}`;

const MEMBER_INPUTS_QUERY = `
  SELECT
    (SELECT json_build_object('value', value, 'localDate', local_date)
     FROM biometrics WHERE member_id = $1 AND type = 'weight_kg'
     ORDER BY measured_at, sequence_number LIMIT 1
    ) AS "firstWeightReading",
    (SELECT programme_id FROM enrolments WHERE member_id = $1 AND status = 'active'
    ) AS "activeProgrammeId"`;

export function createWeeklyReviewRepository(database) {
  return {
    /** Returns the dates and records of a period from getReviewPeriods, and the score inputs at its end. */
    async getPeriodInputs(memberId, { startDate, endDate, endsAt, tickedAfter }) {
      const values = [memberId, startDate, endDate, endsAt, tickedAfter];
      return { startDate, endDate, ...(await database.queryRow(PERIOD_INPUTS_QUERY, values)) };
    },

    /** Returns { firstWeightReading, activeProgrammeId }. */
    getMemberInputs(memberId) {
      return database.queryRow(MEMBER_INPUTS_QUERY, [memberId]);
    },
  };
}
