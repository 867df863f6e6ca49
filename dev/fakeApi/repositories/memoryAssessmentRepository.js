import { omitSequenceNumber, selectPageRows } from '../memoryRows.js';

export function createMemoryAssessmentRepository(database) {
  const recommendations = database.getTable('recommendations');
  const responses = database.getTable('assessment_responses');

  return {
    async saveResponse(memberId, response) {
      return omitSequenceNumber(responses.upsertRow({ memberId, id: response.id }, response));
    },

    async listResponses(memberId, kind, page) {
      const rows = responses.listRows(kind ? { memberId, kind } : { memberId });
      return selectPageRows(rows, 'completedAt', page);
    },

    async listSystemRecommendations(memberId) {
      return recommendations
        .listRows({ memberId, coachId: 'system' })
        .map(({ id, text }) => ({ id, text }));
    },

    async insertSystemRecommendations(memberId, newRecommendations) {
      for (const recommendation of newRecommendations) {
        recommendations.insertRow({ ...recommendation, memberId, coachId: 'system', done: false });
      }
    },

    async deleteOpenRecommendations(memberId, ids) {
      for (const id of ids) {
        recommendations.deleteRows({ memberId, id, done: false });
      }
    },
  };
}
