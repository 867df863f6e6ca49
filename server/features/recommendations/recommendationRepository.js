const RECOMMENDATION_COLUMNS = `
  id, member_id AS "memberId", coach_id AS "coachId", question_id AS "questionId", pillar, text, done,
  created_at AS "createdAt"`;

export function createRecommendationRepository(database) {
  return {
    /** Inserts or updates by id. Returns null, and changes nothing, when id has another coachId. */
    saveRecommendation(memberId, { id, coachId, pillar, text, createdAt }) {
      return database.queryRow(
        `INSERT INTO recommendations (member_id, id, coach_id, pillar, text, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (member_id, id) DO UPDATE SET pillar = $4, text = $5
         WHERE recommendations.coach_id = $3
         RETURNING ${RECOMMENDATION_COLUMNS}`,
        [memberId, id, coachId, pillar, text, createdAt],
      );
    },

    listRecommendations(memberId, page) {
      return database.queryRows(
        `SELECT ${RECOMMENDATION_COLUMNS}, sequence_number AS "sequenceNumber"
         FROM recommendations WHERE member_id = $1 AND (created_at, sequence_number) < ($2, $3)
         ORDER BY created_at DESC, sequence_number DESC LIMIT $4`,
        [memberId, page.sortKey, page.sequenceNumber, page.rowLimit],
      );
    },

    /** Returns the recommendation, or null when it does not exist. */
    setRecommendationDone(memberId, id, done) {
      return database.queryRow(
        `UPDATE recommendations SET done = $3 WHERE member_id = $1 AND id = $2
         RETURNING ${RECOMMENDATION_COLUMNS}`,
        [memberId, id, done],
      );
    },
  };
}
