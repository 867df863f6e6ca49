import { LIFESTYLE_QUESTIONS } from './lifestyleQuestions.js';
import { calculatePillarScores, MAX_PILLAR_SCORE } from './lifestyleScore.js';
import { calculateMean, roundTo } from './numbers.js';
import { NUTRITION_QUESTIONS } from './nutritionQuestions.js';
import { MAX_ANSWER_VALUE } from './questions.js';

export const QUESTIONS_BY_KIND = { nutrition: NUTRITION_QUESTIONS, lifestyle: LIFESTYLE_QUESTIONS };
export const ASSESSMENT_KINDS = Object.keys(QUESTIONS_BY_KIND);

export function listUnansweredQuestions(kind, answers) {
  return QUESTIONS_BY_KIND[kind].filter((question) => answers[question.id] === undefined);
}

/**
 * Returns a response's pillarScores: an integer for each pillar that kind covers. The lifestyle
 * score is calculated from the answers, not from these rounded values.
 */
export function calculateResponsePillarScores(kind, answers) {
  if (kind === 'nutrition') {
    const meanAnswer = calculateMean(Object.values(answers));
    return { nutrition: roundTo((meanAnswer * MAX_PILLAR_SCORE) / MAX_ANSWER_VALUE, 0) };
  }
  const pillarScores = Object.entries(calculatePillarScores(answers));
  return Object.fromEntries(pillarScores.map(([pillar, score]) => [pillar, roundTo(score, 0)]));
}

/** Returns a { questionId, pillar, text } for each nutrition answer below 2, in question order. */
export function listNutritionRecommendations(answers) {
  return NUTRITION_QUESTIONS.map((question) => ({
    questionId: question.id,
    pillar: 'nutrition',
    text: question.recommendations[answers[question.id]],
  })).filter(({ text }) => text !== undefined);
}
