CREATE VIEW admin.coach_workload AS
SELECT
  coach.email,
  coach.display_name,
  (SELECT count(*) FROM members WHERE members.coach_id = coach.id) AS member_count,
  (SELECT count(*) FROM activation_codes
   WHERE activation_codes.coach_id = coach.id AND status = 'issued' AND expires_at > now()
  ) AS unused_code_count,
  (SELECT count(*) FROM alerts JOIN members ON members.id = alerts.member_id
   WHERE members.coach_id = coach.id AND resolved_at IS NULL
  ) AS open_alert_count,
  (SELECT count(*) FROM lab_results JOIN members ON members.id = lab_results.member_id
   WHERE members.coach_id = coach.id AND status = 'uploaded'
  ) AS unreviewed_lab_count,
  unread_messages.*
FROM members AS coach
CROSS JOIN LATERAL (
  SELECT count(*) AS unread_message_count, min(sent_at) AS oldest_unread_message_at
  FROM messages JOIN members ON members.id = messages.member_id
  WHERE members.coach_id = coach.id AND sender_id = member_id AND read_at IS NULL
) AS unread_messages
WHERE coach.role = 'coach'
ORDER BY member_count DESC, coach.email;

COMMENT ON VIEW admin.coach_workload IS 'The members of each coach, and the work that is pending.';
