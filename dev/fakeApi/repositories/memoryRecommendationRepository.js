import { omitSequenceNumber, selectPageRows } from '../memoryRows.js';

export function createMemoryRecommendationRepository(database) {
  const recommendations = database.getTable('recommendations');

  return {
    async saveRecommendation(memberId, { id, coachId, pillar, text, createdAt }) {
      if (!recommendations.findRow({ memberId, id })) {
        recommendations.insertRow({
          memberId,
          id,
          coachId,
          questionId: null,
          done: false,
          createdAt,
        });
      }
      const [row] = recommendations.updateRows({ memberId, id, coachId }, { pillar, text });
      return row ? omitSequenceNumber(row) : null;
    },

    async listRecommendations(memberId, page) {
      return selectPageRows(recommendations.listRows({ memberId }), 'createdAt', page);
    },

    async setRecommendationDone(memberId, id, done) {
      const [row] = recommendations.updateRows({ memberId, id }, { done });
      return row ? omitSequenceNumber(row) : null;
    },
  };
}
