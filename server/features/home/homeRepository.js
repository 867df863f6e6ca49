import { CHECK_IN_COLUMNS } from '../checkIns/checkInRepository.js';
import { buildTaskArticleJoin, TASK_COLUMNS } from '../programmes/programmeRepository.js';

const SUMMARY_QUERY = {
  parameterTypes: ['uuid', 'date', 'date', 'timestamptz'],
  text: `
    SELECT
      (SELECT coalesce(max(exercise_minutes), 0) FROM activity_days WHERE member_id = $1 AND date = $2
      ) AS "exerciseMinutesToday",
      (SELECT coalesce(sum(exercise_minutes), 0)
       FROM (
         SELECT max(exercise_minutes) AS exercise_minutes
         FROM activity_days WHERE member_id = $1 AND date BETWEEN $3 AND $2 GROUP BY date
       ) AS days
      ) AS "exerciseMinutesThisWeek",
      (SELECT coalesce(sum(kcal), 0) FROM food_entries WHERE member_id = $1 AND local_date = $2
      ) AS "kcalToday",
      (SELECT count(*) FROM messages WHERE member_id = $1 AND read_at IS NULL AND sender_id <> $1
      ) AS "unreadMessageCount",
      (SELECT row_to_json(next_task)
       FROM (
         SELECT ${TASK_COLUMNS}, enrolments.id AS "enrolmentId", programmes.id AS "programmeId",
           programmes.title AS "programmeTitle", programmes.pillar, programmes.weeks
         FROM enrolments
         JOIN programmes ON programmes.id = enrolments.programme_id,
         LATERAL (
           SELECT * FROM programme_tasks
           WHERE programme_id = enrolments.programme_id AND id NOT IN (
             SELECT task_id FROM task_ticks WHERE member_id = $1 AND enrolment_id = enrolments.id
           )
           ORDER BY week, sort_order LIMIT 1
         ) AS task ${buildTaskArticleJoin('$4')}
         WHERE enrolments.member_id = $1 AND enrolments.status = 'active'
       ) AS next_task
      ) AS "nextTask",
      (SELECT row_to_json(check_in)
       FROM (
         SELECT ${CHECK_IN_COLUMNS} FROM check_ins WHERE member_id = $1 AND local_date = $2
       ) AS check_in
      ) AS "checkInToday"`,
};

export function createHomeRepository(database) {
  return {
    getSummary(memberId, { localDate, weekStartDate, now }) {
      return database.queryRowInBatch(SUMMARY_QUERY, [memberId, localDate, weekStartDate, now]);
    },
  };
}
