import { addMilliseconds, toLocalDate } from '../../../domain/dates.js';
import { TASK_BONUS_WINDOW_MS } from '../../../domain/lifestyleScore.js';
import { calculateScores } from '../../../domain/scores.js';
import { NotFoundError } from '../../errors.js';

export async function getCurrentScores(repositories, member, now) {
  const inputs = await repositories.scores.findScoreInputs(member.id, {
    localDate: toLocalDate(now, member.timeZone),
    tickedAfter: addMilliseconds(now, -TASK_BONUS_WINDOW_MS),
  });
  if (!inputs) {
    throw new NotFoundError(`memberId ${member.id} does not exist`);
  }
  return calculateScores(inputs);
}

/** Stores today's row and returns the scores. Call it in the member transaction of each input change. */
export async function updateDailyScores(transaction, member, now) {
  const scores = await getCurrentScores(transaction, member, now);
  await transaction.scores.saveDailyScores(member.id, {
    localDate: toLocalDate(now, member.timeZone),
    health: scores.health,
    lifestyle: scores.lifestyle,
    computedAt: now.toISOString(),
  });
  return scores;
}
