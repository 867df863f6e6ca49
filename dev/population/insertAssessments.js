import { getGeneratedId } from './getGeneratedId.js';
import { insertRows } from './insertRows.js';
import {
  ASSESSMENT_KINDS,
  calculateResponsePillarScores,
  listNutritionRecommendations,
  QUESTIONS_BY_KIND,
} from '../../domain/assessments.js';

const INTERVAL_DAYS = 60;

const ASSESSMENT_DAYS_QUERY = `
  SELECT member_id AS "memberId", seed, day_index AS "dayIndex", progress,
    least(midnight + interval '8 hours', generated_at) AS "completedAt",
    day_index + ${INTERVAL_DAYS} > last_day_index AS "isLatest"
  FROM days JOIN profiles ON id = member_id
  WHERE day_index % ${INTERVAL_DAYS} = 0`;

/** Each answer starts between 0 and 2 and rises by less than 2, so it stays within the scale. */
function buildAnswers(kind, { seed, progress }) {
  return Object.fromEntries(
    QUESTIONS_BY_KIND[kind].map(({ id }, questionIndex) => {
      const startValue = ((seed + questionIndex * 3) % 7) * 0.4;
      return [id, Math.round(startValue + 1.45 * progress)];
    }),
  );
}

function buildResponseRows(day) {
  return ASSESSMENT_KINDS.map((kind) => {
    const answers = buildAnswers(kind, day);
    return {
      member_id: day.memberId,
      id: getGeneratedId(`${kind}:${day.dayIndex}`),
      kind,
      answers,
      pillar_scores: calculateResponsePillarScores(kind, answers),
      completed_at: day.completedAt,
    };
  });
}

function buildRecommendationRows(day) {
  const recommendations = listNutritionRecommendations(buildAnswers('nutrition', day));
  return recommendations.map(({ questionId, pillar, text }) => ({
    member_id: day.memberId,
    id: getGeneratedId(`recommendation:${questionId}`),
    coach_id: 'system',
    question_id: questionId,
    pillar,
    text,
    created_at: day.completedAt,
  }));
}

export async function insertAssessments(transaction) {
  const days = await transaction.queryRows(ASSESSMENT_DAYS_QUERY);
  const latestDays = days.filter((day) => day.isLatest);
  await insertRows(transaction, 'assessment_responses', days.flatMap(buildResponseRows));
  await insertRows(transaction, 'recommendations', latestDays.flatMap(buildRecommendationRows));
}
