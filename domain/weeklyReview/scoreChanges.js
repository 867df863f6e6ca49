import { calculateHealthScore } from '../healthScore.js';
import { calculateLifestyleScore } from '../lifestyleScore.js';
import { roundTo } from '../numbers.js';
import { PILLARS } from '../profile.js';

// Each function returns { score, change, factors }. change is null unless both periods end with a
// score. factors are the { id, change } that moved the score, the largest first.

function selectChangedFactors(factors) {
  return factors
    .filter((factor) => factor.change !== 0)
    .sort((first, second) => Math.abs(second.change) - Math.abs(first.change));
}

/**
 * Earlier profiles are not stored, so both periods are calculated with today's. The factor `other`
 * is the difference from the score stored at the time: a profile change, or a reading that was
 * added, corrected or deleted afterwards.
 */
export function explainHealthChange(member, inputs, previousInputs) {
  const { score, factors } = calculateHealthScore(
    member,
    inputs.latestReadings,
    inputs.readingCount,
  );
  const previous = calculateHealthScore(
    member,
    previousInputs.latestReadings,
    previousInputs.readingCount,
  );
  if (score === null || previous.score === null) {
    return { score, change: null, factors: [] };
  }
  const storedScore = previousInputs.storedHealthScore ?? previous.score;
  const factorChanges = factors.map(({ id, deduction }, index) => ({
    id,
    change: previous.factors[index].deduction - deduction,
  }));
  return {
    score,
    change: score - storedScore,
    factors: selectChangedFactors([
      ...factorChanges,
      { id: 'other', change: previous.score - storedScore },
    ]),
  };
}

export function explainLifestyleChange(inputs, previousInputs) {
  const current = calculateLifestylePoints(inputs);
  const previous = calculateLifestylePoints(previousInputs);
  if (current.score === null || previous.score === null) {
    return { score: current.score, change: null, factors: [] };
  }
  const pillarChanges = PILLARS.map((pillar) => ({
    id: pillar,
    change: roundTo(current.pillarScores[pillar] - previous.pillarScores[pillar], 1),
  }));
  return {
    score: current.score,
    change: current.score - previous.score,
    factors: selectChangedFactors([
      ...pillarChanges,
      { id: 'taskBonus', change: current.appliedTaskBonus - previous.appliedTaskBonus },
    ]),
  };
}

/** appliedTaskBonus omits the bonus points that the score's cap removes. */
function calculateLifestylePoints({ lifestyleAnswers, recentTickCount }) {
  const { score, pillarScores } = calculateLifestyleScore(lifestyleAnswers, recentTickCount);
  const scoreWithoutBonus = calculateLifestyleScore(lifestyleAnswers, 0).score;
  return { score, pillarScores, appliedTaskBonus: score - scoreWithoutBonus };
}
