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

-- From the CDC's 2021 diabetes prevention standard.
CREATE VIEW admin_internal.outcome_thresholds AS
SELECT
  0.05 AS weight_loss_ratio,
  0.04 AS weight_loss_ratio_with_exercise,
  150 AS weekly_exercise_minutes,
  0.2 AS hba1c_reduction;

-- Returns the first and the latest value of reading_type, or no row without a follow-up reading.
-- The values are numeric, because 6.1 - 5.9 is less than 0.2 in floating point.
CREATE FUNCTION admin_internal.find_reading_pair(
  subject_member_id uuid, reading_type text, joined_date date
) RETURNS TABLE (baseline numeric, follow_up numeric) LANGUAGE sql STABLE AS $$
  SELECT first_reading.value::numeric, latest_reading.value::numeric
  FROM (
    SELECT value, local_date FROM biometrics
    WHERE member_id = subject_member_id AND type = reading_type AND local_date >= joined_date - 365
    ORDER BY measured_at, sequence_number LIMIT 1
  ) AS first_reading, (
    SELECT value, local_date FROM biometrics
    WHERE member_id = subject_member_id AND type = reading_type
    ORDER BY measured_at DESC, sequence_number DESC LIMIT 1
  ) AS latest_reading
  WHERE latest_reading.local_date > first_reading.local_date
    AND latest_reading.local_date >= joined_date
$$;

CREATE FUNCTION admin_internal.is_active_since(subject_member_id uuid, start_date date)
RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT EXISTS (
    SELECT FROM (
      SELECT member_id FROM food_entries WHERE local_date >= start_date
      UNION ALL SELECT member_id FROM check_ins WHERE local_date >= start_date
      UNION ALL SELECT member_id FROM activity_days
        WHERE date >= start_date AND (exercise_minutes > 0 OR steps > 0)
      UNION ALL SELECT member_id FROM messages WHERE sent_at >= start_date AND sender_id = member_id
      UNION ALL SELECT member_id FROM assessment_responses WHERE completed_at >= start_date
      UNION ALL SELECT member_id FROM lab_results
        WHERE created_at >= start_date AND entered_by = 'member'
      UNION ALL SELECT member_id FROM task_ticks WHERE local_date >= start_date
      UNION ALL SELECT member_id FROM biometrics WHERE local_date >= start_date AND source <> 'lab'
    ) AS entries
    WHERE member_id = subject_member_id
  )
$$;

-- The mean since joined_date, over at least one week. A day without data counts as 0 minutes.
CREATE FUNCTION admin_internal.calculate_weekly_minutes(subject_member_id uuid, joined_date date)
RETURNS numeric LANGUAGE sql STABLE AS $$
  SELECT coalesce(sum(exercise_minutes), 0) * 7.0 / greatest(current_date - joined_date + 1, 7)
  FROM (
    SELECT max(exercise_minutes) AS exercise_minutes FROM activity_days
    WHERE member_id = subject_member_id AND date >= joined_date GROUP BY date
  ) AS days
$$;

CREATE VIEW admin.member_outcomes AS
-- MATERIALIZED calls each function once per member, however often its column is read.
WITH results AS MATERIALIZED (
  SELECT
    members.email,
    activation_codes.cohort,
    joined_date,
    admin_internal.is_active_since(members.id, current_date - 29) AS is_active_in_30_days,
    admin_internal.calculate_weekly_minutes(members.id, joined_date) AS weekly_minutes,
    -- Nine decimals remove the error of a conversion from pounds and nothing else.
    round(weight.follow_up / weight.baseline - 1, 9) AS weight_change_ratio,
    round(hba1c.follow_up, 2) - round(hba1c.baseline, 2) AS hba1c_change,
    round(systolic.follow_up - systolic.baseline, 1) AS systolic_change,
    round(diastolic.follow_up - diastolic.baseline, 1) AS diastolic_change
  FROM members
  CROSS JOIN LATERAL (SELECT members.created_at::date AS joined_date) AS membership
  LEFT JOIN activation_codes ON activation_codes.id = members.activation_code_id
  LEFT JOIN admin_internal.find_reading_pair(members.id, 'weight_kg', joined_date) AS weight ON true
  LEFT JOIN admin_internal.find_reading_pair(members.id, 'hba1c_pct', joined_date) AS hba1c ON true
  LEFT JOIN admin_internal.find_reading_pair(members.id, 'systolic', joined_date)
    AS systolic ON true
  LEFT JOIN admin_internal.find_reading_pair(members.id, 'diastolic', joined_date)
    AS diastolic ON true
  WHERE members.role = 'member'
)
SELECT
  email,
  cohort,
  joined_date,
  is_active_in_30_days,
  round(weight_change_ratio * 100, 2) AS weight_change_percent,
  round(weekly_minutes, 1) AS weekly_minutes,
  hba1c_change,
  systolic_change,
  diastolic_change,
  (
    -weight_change_ratio >= thresholds.weight_loss_ratio
    OR (
      -weight_change_ratio >= thresholds.weight_loss_ratio_with_exercise
      AND weekly_minutes >= thresholds.weekly_exercise_minutes
    )
    OR -hba1c_change >= thresholds.hba1c_reduction
  ) IS TRUE AS meets_outcome
FROM results, admin_internal.outcome_thresholds AS thresholds;

COMMENT ON VIEW admin.member_outcomes IS
  'The changes of each member from baseline. A change is NULL without a follow-up reading.';

CREATE VIEW admin.cohort_outcomes AS
WITH cohorts AS (
  SELECT cohort, count(activation_codes.id) AS issued_code_count
  -- FULL JOIN gives the NULL cohort a row when its only members have no activation code.
  FROM activation_codes
  FULL JOIN (SELECT DISTINCT activation_code_id FROM members WHERE role = 'member') AS member_codes
    ON activation_code_id = activation_codes.id
  GROUP BY cohort
)
SELECT
  cohorts.cohort,
  issued_code_count,
  count(email) AS activated_count,
  count(*) FILTER (WHERE is_active_in_30_days) AS active_in_30_days_count,
  count(weight_change_percent) AS weight_follow_up_count,
  round(avg(weight_change_percent), 1) AS mean_weight_change_percent,
  round(avg(weekly_minutes)) AS mean_weekly_minutes,
  count(hba1c_change) AS hba1c_follow_up_count,
  round(avg(hba1c_change), 2) AS mean_hba1c_change,
  count(systolic_change) AS blood_pressure_follow_up_count,
  round(avg(systolic_change), 1) AS mean_systolic_change,
  round(avg(diastolic_change), 1) AS mean_diastolic_change,
  count(*) FILTER (WHERE meets_outcome) AS outcome_met_count,
  round(avg(meets_outcome::integer) * 100, 1) AS outcome_met_percent
FROM cohorts
LEFT JOIN admin.member_outcomes ON member_outcomes.cohort IS NOT DISTINCT FROM cohorts.cohort
GROUP BY cohorts.cohort, issued_code_count
ORDER BY cohorts.cohort;

COMMENT ON VIEW admin.cohort_outcomes IS
  'Outcomes by cohort. outcome_met_percent counts members without a follow-up in its denominator.';
