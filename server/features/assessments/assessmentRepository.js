const RESPONSE_COLUMNS = `
  id, member_id AS "memberId", kind, answers, pillar_scores AS "pillarScores",
  completed_at AS "completedAt"`;

function buildListQuery(kindCondition) {
  return `
    SELECT ${RESPONSE_COLUMNS}, sequence_number AS "sequenceNumber"
    FROM assessment_responses
    WHERE member_id = $1 AND (completed_at, sequence_number) < ($2, $3) ${kindCondition}
    ORDER BY completed_at DESC, sequence_number DESC LIMIT $4`;
}

const LIST_ALL_QUERY = buildListQuery('');
const LIST_BY_KIND_QUERY = buildListQuery('AND kind = $5');

export function createAssessmentRepository(database) {
  return {
    saveResponse(memberId, { id, kind, answers, pillarScores, completedAt }) {
      return database.queryRow(
        `INSERT INTO assessment_responses (member_id, id, kind, answers, pillar_scores, completed_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (member_id, id)
         DO UPDATE SET kind = $3, answers = $4, pillar_scores = $5, completed_at = $6
         RETURNING ${RESPONSE_COLUMNS}`,
        [memberId, id, kind, answers, pillarScores, completedAt],
      );
    },

    listResponses(memberId, kind, page) {
      const values = [memberId, page.sortKey, page.sequenceNumber, page.rowLimit];
      return kind
        ? database.queryRows(LIST_BY_KIND_QUERY, [...values, kind])
        : database.queryRows(LIST_ALL_QUERY, values);
    },

    listSystemRecommendations(memberId) {
      return database.queryRows(
        `SELECT id, text FROM recommendations WHERE member_id = $1 AND coach_id = 'system'`,
        [memberId],
      );
    },

    async insertSystemRecommendations(memberId, recommendations) {
      await database.queryRows(
        `INSERT INTO recommendations (member_id, id, coach_id, question_id, pillar, text, created_at)
         SELECT $1, id, 'system', "questionId", pillar, text, "createdAt"
         FROM json_to_recordset($2) AS recommendation (
           id uuid, "questionId" text, pillar pillar, text text, "createdAt" timestamptz
         )`,
        [memberId, JSON.stringify(recommendations)],
      );
    },

    async deleteOpenRecommendations(memberId, ids) {
      await database.queryRows(
        'DELETE FROM recommendations WHERE member_id = $1 AND id = ANY ($2) AND NOT done',
        [memberId, ids],
      );
    },
  };
}
