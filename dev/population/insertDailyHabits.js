// elapsed_ratio is below 1 only today, whose totals are still incomplete.
const INSERT_ACTIVITY_DAYS = `
  INSERT INTO activity_days (member_id, id, date, source, exercise_minutes, steps, synced_at)
  SELECT member_id, md5('activity:' || day_index)::uuid, local_date, 'health_connect',
    minutes * elapsed_ratio,
    (3200 + 115 * minutes + 2400 * pg_temp.get_noise('steps', day_seed)) * elapsed_ratio,
    synced_at
  FROM days,
    LATERAL (
      SELECT
        (10 + 22 * progress) * (0.2 + 1.6 * pg_temp.get_noise('exercise', day_seed)) AS minutes,
        least(midnight + interval '20 hours', generated_at) AS synced_at
    ) AS totals,
    LATERAL (SELECT date_part('epoch', synced_at - midnight) / (20 * 3600) AS elapsed_ratio) AS day`;

// Today has no check-in, so that Home offers one.
const INSERT_CHECK_INS = `
  INSERT INTO check_ins (member_id, local_date, sleep, stress, social, saved_at)
  SELECT member_id, local_date,
    round(1 + 0.8 * progress + 1.6 * pg_temp.get_noise('sleep', day_seed)),
    round(0.8 + 0.8 * progress + 1.8 * pg_temp.get_noise('stress', day_seed)),
    round(1 + 0.4 * progress + 2 * pg_temp.get_noise('social', day_seed)),
    midnight + interval '21 hours'
  FROM days
  WHERE midnight + interval '24 hours' <= generated_at
    AND pg_temp.get_noise('check-in', day_seed) < 0.85`;

export async function insertDailyHabits(transaction) {
  await transaction.queryRows(INSERT_ACTIVITY_DAYS);
  await transaction.queryRows(INSERT_CHECK_INS);
}
