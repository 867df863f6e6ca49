import { addMilliseconds, toLocalDate } from '../../../domain/dates.js';
import { TASK_BONUS_WINDOW_MS } from '../../../domain/lifestyleScore.js';
import { calculateScores } from '../../../domain/scores.js';
import { NotFoundError } from '../../errors.js';

async function loadScores(repositories, memberId, { now, localDate }) {
  const inputs = await repositories.scores.findScoreInputs(memberId, {
    localDate,
    tickedAfter: addMilliseconds(now, -TASK_BONUS_WINDOW_MS),
  });
  if (!inputs) {
    throw new NotFoundError(`memberId ${memberId} does not exist`);
  }
  return calculateScores(inputs);
}

export function getCurrentScores(repositories, member, now) {
  return loadScores(repositories, member.id, { now, localDate: toLocalDate(now, member.timeZone) });
}

/** Stores today's row and returns the scores. Call it in the member transaction of each input change. */
export async function updateDailyScores(transaction, member, now) {
  const localDate = toLocalDate(now, member.timeZone);
  const scores = await loadScores(transaction, member.id, { now, localDate });
  await transaction.scores.saveDailyScores(member.id, {
    localDate,
    health: scores.health,
    lifestyle: scores.lifestyle,
    computedAt: now.toISOString(),
  });
  return scores;
}
