import { insertRows } from './insertRows.js';
import { calculateHealthScore } from '../../domain/healthScore.js';
import { calculateLifestyleScore, TASK_BONUS_WINDOW_MS } from '../../domain/lifestyleScore.js';

// Every change of a score input, oldest first.
const EVENTS_QUERY = `
  SELECT json_strip_nulls(json_agg(event ORDER BY instant)) AS events
  FROM (
    SELECT measured_at AS instant, local_date AS date, type, value, NULL::jsonb AS answers
    FROM biometrics WHERE member_id = $1
    UNION ALL
    SELECT completed_at, (completed_at AT TIME ZONE $2)::date, 'assessment', NULL, answers
    FROM assessment_responses WHERE member_id = $1 AND kind = 'lifestyle'
    UNION ALL
    SELECT ticked_at, local_date, 'tick', NULL, NULL FROM task_ticks WHERE member_id = $1
  ) AS event`;

/** Returns the rows that the server would have stored after each day's last event. */
function replayEvents(profile, events) {
  const readingsByType = new Map();
  const tickTimesMs = [];
  let answers = null;
  const rows = [];

  for (const [index, event] of events.entries()) {
    const timeMs = Date.parse(event.instant);
    if (event.type === 'assessment') {
      answers = event.answers;
    } else if (event.type === 'tick') {
      tickTimesMs.push(timeMs);
    } else {
      readingsByType.set(event.type, event);
    }
    if (events[index + 1]?.date !== event.date) {
      const recentTicks = tickTimesMs.filter((tickMs) => tickMs > timeMs - TASK_BONUS_WINDOW_MS);
      rows.push({
        member_id: profile.id,
        local_date: event.date,
        health: calculateHealthScore(profile, [...readingsByType.values()]).score,
        lifestyle: calculateLifestyleScore(answers, recentTicks.length).score,
        computed_at: event.instant,
      });
    }
  }
  return rows;
}

/** Calculates the daily rows with the domain rules, so that SQL holds no second copy of them. */
export async function insertScores(transaction, profiles) {
  const rows = [];
  for (const profile of profiles) {
    const { events } = await transaction.queryRow(EVENTS_QUERY, [profile.id, profile.timeZone]);
    rows.push(...replayEvents(profile, events));
  }
  rows.sort((first, second) => first.local_date.localeCompare(second.local_date));
  await insertRows(transaction, 'scores', rows);
}
