// The measured_at range, wider than any UTC offset, lets biometrics_type_index skip older history.
const BIOMETRIC_QUERY = `
  SELECT DISTINCT ON (local_date) local_date AS date, value
  FROM biometrics
  WHERE member_id = $1 AND type = $4 AND local_date BETWEEN $2 AND $3
    AND measured_at BETWEEN $2::date - 2 AND $3::date + 3
  ORDER BY local_date, measured_at DESC, sequence_number DESC`;

const KCAL_QUERY = `
  SELECT local_date AS date, sum(kcal) AS value
  FROM food_entries WHERE member_id = $1 AND local_date BETWEEN $2 AND $3
  GROUP BY local_date ORDER BY local_date`;

function buildActivityQuery(columnName) {
  return `
    SELECT date, max(${columnName}) AS value
    FROM activity_days WHERE member_id = $1 AND date BETWEEN $2 AND $3 AND ${columnName} IS NOT NULL
    GROUP BY date ORDER BY date`;
}

function buildScoreQuery(columnName) {
  return `
    SELECT local_date AS date, ${columnName} AS value
    FROM scores WHERE member_id = $1 AND local_date BETWEEN $2 AND $3 AND ${columnName} IS NOT NULL
    ORDER BY local_date`;
}

const QUERY_BY_METRIC = {
  kcal: KCAL_QUERY,
  steps: buildActivityQuery('steps'),
  exercise_minutes: buildActivityQuery('exercise_minutes'),
  health_score: buildScoreQuery('health'),
  lifestyle_score: buildScoreQuery('lifestyle'),
};

export function createSeriesRepository(database) {
  return {
    /** Returns { date, value } for each day with data from startDate through endDate, oldest first. */
    listPoints(memberId, { metric, startDate, endDate }) {
      if (metric in QUERY_BY_METRIC) {
        return database.queryRows(QUERY_BY_METRIC[metric], [memberId, startDate, endDate]);
      }
      return database.queryRows(BIOMETRIC_QUERY, [memberId, startDate, endDate, metric]);
    },
  };
}
