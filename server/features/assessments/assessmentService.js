import { randomUUID } from 'node:crypto';

import {
  calculateResponsePillarScores,
  listNutritionRecommendations,
} from '../../../domain/assessments.js';
import { resolveRecordId } from '../../http/recordIds.js';
import { runInMemberTransaction } from '../members/memberTransaction.js';
import { updateDailyScores } from '../scores/scoreService.js';

function includesText(recommendations, text) {
  return recommendations.some((recommendation) => recommendation.text === text);
}

/** Makes the open system recommendations match answers. A done one is kept and never repeated. */
async function updateSystemRecommendations(transaction, { memberId, answers, completedAt }) {
  const storedRecommendations = await transaction.assessments.listSystemRecommendations(memberId);
  const currentRecommendations = listNutritionRecommendations(answers);
  const outdatedIds = storedRecommendations
    .filter(({ text }) => !includesText(currentRecommendations, text))
    .map(({ id }) => id);
  const newRecommendations = currentRecommendations
    .filter(({ text }) => !includesText(storedRecommendations, text))
    .map((recommendation) => ({ ...recommendation, id: randomUUID(), createdAt: completedAt }));
  await transaction.assessments.deleteOpenRecommendations(memberId, outdatedIds);
  await transaction.assessments.insertSystemRecommendations(memberId, newRecommendations);
}

export function saveResponse(repositories, { member, now }, { id, kind, answers }) {
  return runInMemberTransaction(repositories, member.id, async (transaction) => {
    const response = await transaction.assessments.saveResponse(member.id, {
      id: resolveRecordId(id),
      kind,
      answers,
      pillarScores: calculateResponsePillarScores(kind, answers),
      completedAt: now.toISOString(),
    });
    if (kind === 'nutrition') {
      await updateSystemRecommendations(transaction, response);
    }
    await updateDailyScores(transaction, member, now);
    return response;
  });
}
