import { SORT_KEY_LENGTH } from './memberCursor.js';
import { ATTENTION_REASONS } from '../../../domain/memberList.js';
import { ALERT_COLUMNS } from '../alerts/alertRepository.js';

// When the member joined, and the time of their latest entry of each kind, the commonest first.
// Each is read from the end of an index, so its cost does not grow with the member's history.
const LATEST_ACTION_TIMES = [
  'members.created_at',
  '(SELECT max(logged_at) FROM food_entries WHERE member_id = members.id)',
  `(SELECT (max(date) + time '12:00') AT TIME ZONE 'UTC'
    FROM activity_days WHERE member_id = members.id)`,
  '(SELECT max(measured_at) FROM biometrics WHERE member_id = members.id)',
  '(SELECT saved_at FROM check_ins WHERE member_id = members.id ORDER BY local_date DESC LIMIT 1)',
  '(SELECT max(ticked_at) FROM task_ticks WHERE member_id = members.id)',
  '(SELECT max(completed_at) FROM assessment_responses WHERE member_id = members.id)',
  `(SELECT max(sent_at)
    FROM messages WHERE member_id = members.id AND (sender_id = member_id) IS TRUE)`,
  `(SELECT max(created_at) FROM lab_results WHERE member_id = members.id AND entered_by = 'member')`,
];

// OR stops at the first recent action, so an active member costs about one lookup.
const MEMBER_STATES_QUERY = `
  SELECT id, email, display_name, units, open_alerts.*, unread_messages.*, unreviewed_labs.*,
    CASE WHEN ${LATEST_ACTION_TIMES.map((time) => `${time} > $2`).join(' OR ')} THEN NULL
      ELSE greatest(${LATEST_ACTION_TIMES.join(', ')})
    END AS inactive_since
  FROM members,
    LATERAL (
      SELECT min(created_at) AS alert_since
      FROM alerts WHERE member_id = members.id AND resolved_at IS NULL
    ) AS open_alerts,
    LATERAL (
      SELECT count(*) AS unread_count, min(sent_at) AS unread_since
      FROM messages WHERE member_id = members.id AND sender_id = member_id AND read_at IS NULL
    ) AS unread_messages,
    LATERAL (
      SELECT count(*) AS lab_count, min(created_at) AS lab_since
      FROM lab_results WHERE member_id = members.id AND status = 'uploaded'
    ) AS unreviewed_labs
  WHERE coach_id = $1`;

// sort_key is when the member's first reason began or, without a reason, their name.
const MEMBER_LIST_QUERY = `
  WITH member_states AS MATERIALIZED (${MEMBER_STATES_QUERY}),
  ranked_members AS (
    SELECT *,
      coalesce(
        array_position('{${ATTENTION_REASONS.join(',')}}', reasons[1]) - 1, ${ATTENTION_REASONS.length}
      ) AS priority,
      coalesce(
        to_char(
          coalesce(alert_since, unread_since, lab_since, inactive_since) AT TIME ZONE 'UTC',
          'YYYYMMDDHH24MISSMS'
        ),
        left(lower(coalesce(display_name, email)), ${SORT_KEY_LENGTH})
      ) AS sort_key
    FROM member_states,
      array_remove(ARRAY[
        CASE WHEN alert_since IS NOT NULL THEN 'alerts' END,
        CASE WHEN unread_since IS NOT NULL THEN 'unread' END,
        CASE WHEN lab_since IS NOT NULL THEN 'labs' END,
        CASE WHEN inactive_since IS NOT NULL THEN 'inactive' END
      ], NULL) AS reasons
  )
  SELECT
    coalesce(json_agg(id), '[]') AS "assignedMemberIds",
    coalesce(json_agg(reasons) FILTER (WHERE reasons <> '{}'), '[]') AS "reasonLists",
    (SELECT coalesce(json_agg(page_row), '[]')
     FROM (
       SELECT id, email, display_name AS "displayName", units, reasons,
         unread_count AS "unreadMessageCount", unread_since AS "unreadSince",
         lab_count AS "unreviewedLabCount", inactive_since AS "inactiveSince",
         priority, sort_key AS "sortKey",
         (SELECT coalesce(json_agg(open_alert), '[]')
          FROM (
            SELECT ${ALERT_COLUMNS} FROM alerts
            WHERE member_id = member.id AND resolved_at IS NULL ORDER BY kind
          ) AS open_alert
         ) AS "openAlerts"
       FROM ranked_members AS member
       WHERE ($3 = 'all' OR $3 = ANY (reasons))
         AND ($4 = '' OR strpos(email, lower($4)) > 0 OR strpos(lower(display_name), lower($4)) > 0)
         AND (priority, sort_key, id) > ($5, $6, $7)
       ORDER BY priority, sort_key, id LIMIT $8
     ) AS page_row
    ) AS rows
  FROM ranked_members`;

export function createMemberListRepository(database) {
  return {
    /**
     * Returns { rows, assignedMemberIds, reasonLists }. rows are the members after `position` that
     * match filter and searchText. The other two cover all of the coach's members: reasonLists
     * holds each non-empty `reasons`. A member with no action after activeAfter is inactive.
     */
    getMemberList(coachId, { activeAfter, filter, searchText, position, rowLimit }) {
      return database.queryRow(MEMBER_LIST_QUERY, [
        coachId,
        activeAfter,
        filter,
        searchText,
        position.priority,
        position.sortKey,
        position.id,
        rowLimit,
      ]);
    },
  };
}
