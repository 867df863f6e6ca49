import { calculateHealthScore } from './healthScore.js';
import { calculateLifestyleScore } from './lifestyleScore.js';

function calculateChange(previousScore, score) {
  return previousScore === null || score === null ? 0 : score - previousScore;
}

function getTrend(change) {
  if (change === 0) return 'level';
  return change > 0 ? 'up' : 'down';
}

/** inputs.previousScores is the latest daily row before today, or null. */
export function calculateScores(inputs) {
  const health = calculateHealthScore(inputs.member, inputs.latestReadings, inputs.readingCount);
  const lifestyle = calculateLifestyleScore(inputs.lifestyleAnswers, inputs.recentTickCount);
  const healthChange = calculateChange(inputs.previousScores?.health ?? null, health.score);
  const lifestyleChange = calculateChange(
    inputs.previousScores?.lifestyle ?? null,
    lifestyle.score,
  );
  return {
    health: health.score,
    healthTrend: getTrend(healthChange),
    healthChange,
    healthFactors: health.factors,
    lifestyle: lifestyle.score,
    lifestyleTrend: getTrend(lifestyleChange),
    lifestyleChange,
    pillarScores: lifestyle.pillarScores,
    taskBonus: lifestyle.taskBonus,
  };
}
