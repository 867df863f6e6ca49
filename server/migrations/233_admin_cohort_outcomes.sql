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
