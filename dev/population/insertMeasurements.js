const INSERT_READINGS = `
  INSERT INTO biometrics (member_id, id, type, value, source, measured_at, local_date)
  SELECT member_id, md5(type || ':' || day_index)::uuid, type,
    round((trend + spread * (pg_temp.get_noise(type, day_seed) - 0.5))::numeric, decimal_count),
    source,
    least(midnight + interval '1 minute' * floor(400 + 50 * pg_temp.get_noise('time', day_seed)),
      generated_at),
    local_date
  FROM days JOIN profiles ON id = member_id,
    LATERAL (VALUES
      ('weight_kg', 1, "startWeightKg" * (1 - 0.1 * progress) + 0.2 * sin(day_seed::float8 / 3),
        0.5, 1, 'manual'),
      ('systolic', 4, "startSystolic" - 18 * progress, 8, 0, 'manual'),
      ('diastolic', 4, "startSystolic" * 0.63 - 10 * progress, 6, 0, 'manual'),
      ('resting_hr', 7, 76 - 9 * progress, 4, 0, 'wearable'),
      ('waist_cm', 14, "startWaistCm" - 10 * progress, 1, 0, 'manual')
    ) AS reading (type, interval_days, trend, spread, decimal_count, source)
  WHERE day_index % interval_days = 0`;

const INSERT_LAB_RESULTS = `
  WITH results AS (
    SELECT member_id, md5('lab:' || type || ':' || day_index)::uuid AS id, day_index, type, test,
      round(value::numeric, 1) AS value, unit, local_date,
      least(midnight + interval '12 hours', generated_at) AS measured_at
    FROM days JOIN profiles ON id = member_id,
      LATERAL (VALUES
        ('hba1c_pct', 'HbA1c', '%', "startHba1c" - 0.55 * progress),
        ('ldl_mmol', 'LDL cholesterol', 'mmol/L', "startLdl" - 0.8 * progress),
        ('glucose_mmol', 'Glucose', 'mmol/L', "startHba1c" + 0.1 - 0.9 * progress)
      ) AS result (type, test, unit, value)
    WHERE day_index % 90 = 0
  ), inserted_results AS (
    INSERT INTO lab_results (member_id, id, test, value, unit, status, taken_at, created_at)
    SELECT member_id, id, test, value, unit, 'entered', local_date, measured_at FROM results
  )
  INSERT INTO biometrics (member_id, id, type, value, source, measured_at, local_date, lab_result_id)
  SELECT member_id, md5(type || ':' || day_index)::uuid, type, value, 'lab', measured_at,
    local_date, id
  FROM results`;

export async function insertMeasurements(transaction) {
  await transaction.queryRows(INSERT_READINGS);
  await transaction.queryRows(INSERT_LAB_RESULTS);
}
