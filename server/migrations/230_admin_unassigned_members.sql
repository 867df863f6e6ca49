CREATE VIEW admin.unassigned_members AS
SELECT
  members.email,
  members.display_name,
  activation_codes.cohort,
  members.created_at AS joined_at,
  open_alerts.*
FROM members
LEFT JOIN activation_codes ON activation_codes.id = members.activation_code_id
CROSS JOIN LATERAL (
  SELECT
    count(*) AS open_alert_count,
    coalesce(array_agg(kind ORDER BY kind), '{}') AS open_alert_kinds,
    min(alerts.created_at) AS oldest_open_alert_at
  FROM alerts WHERE alerts.member_id = members.id AND resolved_at IS NULL
) AS open_alerts
WHERE members.role = 'member' AND members.coach_id IS NULL
ORDER BY oldest_open_alert_at NULLS LAST, joined_at, members.email;

COMMENT ON VIEW admin.unassigned_members IS 'Members without a coach, the oldest open alert first.';
