import { DAY_MS } from './dates.js';
import { LIFESTYLE_QUESTIONS } from './lifestyleQuestions.js';
import { calculateSum, roundTo } from './numbers.js';
import { PILLARS } from './profile.js';
import { MAX_ANSWER_VALUE } from './questions.js';

export const MAX_PILLAR_SCORE = 25;
export const MAX_TASK_BONUS = 5;
export const TASK_BONUS_WINDOW_MS = 7 * DAY_MS;

function calculatePillarScore(pillar, answers) {
  const questions = LIFESTYLE_QUESTIONS.filter((question) => question.pillar === pillar);
  const answerSum = calculateSum(questions.map((question) => answers[question.id]));
  return (answerSum * MAX_PILLAR_SCORE) / (questions.length * MAX_ANSWER_VALUE);
}

/** Returns the unrounded score of each pillar. */
export function calculatePillarScores(answers) {
  return Object.fromEntries(
    PILLARS.map((pillar) => [pillar, calculatePillarScore(pillar, answers)]),
  );
}

/** answers is null until the lifestyle assessment is complete; score and pillarScores are too. */
export function calculateLifestyleScore(answers, recentTickCount) {
  const taskBonus = Math.min(recentTickCount, MAX_TASK_BONUS);
  if (!answers) {
    return { score: null, pillarScores: null, taskBonus };
  }
  const pillarScores = calculatePillarScores(answers);
  const pillarTotal = roundTo(calculateSum(Object.values(pillarScores)), 0);
  return { score: Math.min(100, pillarTotal + taskBonus), pillarScores, taskBonus };
}

/** Returns the first lowest-scoring pillar, or null when pillarScores is null or all are equal. */
export function findWeakestPillar(pillarScores) {
  const scores = PILLARS.map((pillar) => pillarScores?.[pillar] ?? 0);
  const minScore = Math.min(...scores);
  return minScore === Math.max(...scores) ? null : PILLARS[scores.indexOf(minScore)];
}
