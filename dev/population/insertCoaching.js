// Newest first. Older exchanges repeat the list.
const EXCHANGES = [
  {
    memberText: 'I walked after dinner on five evenings this week. It is starting to feel normal.',
    coachText: 'Five evenings is a real habit. Could you make one of them ten minutes longer?',
  },
  {
    memberText: 'Work was hectic and we had two takeaways. Any ideas for quick dinners?',
    coachText: 'Busy weeks happen. Try cooking double on Sunday and freezing half.',
  },
  {
    memberText: 'I sleep better now that my phone stays in the kitchen.',
    coachText: 'Good to hear. Getting up at the same time at weekends will help it last.',
  },
  {
    memberText: 'My sister wants to join me on Saturday walks.',
    coachText: 'Say yes! It is much easier to go when someone is expecting you.',
  },
  {
    memberText: 'I get hungry around four and end up at the biscuit tin.',
    coachText: 'Plan for it: keep fruit or a small handful of nuts within reach.',
  },
];

const INSERT_MESSAGES = `
  INSERT INTO messages (member_id, id, sender_id, body, sent_at, read_at)
  SELECT member_id, md5(field_name || ':' || day_index)::uuid, sender_id,
    $1::jsonb -> ((last_day_index - day_index) / 14 % jsonb_array_length($1)) ->> field_name,
    midnight + sent_time, midnight + sent_time + interval '40 minutes'
  FROM days JOIN profiles ON id = member_id,
    LATERAL (VALUES ('memberText', id, interval '09:12'), ('coachText', "coachId", interval '11:05'))
      AS message (field_name, sender_id, sent_time)
  WHERE (last_day_index - day_index) % 14 = 3`;

const INSERT_ACCESS_LOG_ENTRIES = `
  INSERT INTO access_log_entries (member_id, local_date, coach_id, coach_name, data_kind)
  SELECT member_id, local_date, coach.id, coach.display_name, data_kind
  FROM days
  JOIN profiles ON profiles.id = member_id
  JOIN members AS coach ON coach.id = "coachId",
    unnest('{messages,scores,charts}'::text[]) AS data_kind
  WHERE (last_day_index - day_index) % 14 = 3`;

const INSERT_RECOMMENDATIONS = `
  INSERT INTO recommendations (member_id, id, coach_id, pillar, text, done, created_at)
  SELECT member_id, md5('recommendation:' || pillar)::uuid, "coachId", pillar::pillar, text, done,
    midnight + interval '11:10'
  FROM days JOIN profiles ON id = member_id,
    (VALUES
      (3, 'exercise', 'Make one evening walk ten minutes longer this week.', false),
      (31, 'stress', 'Get up at the same time every day, weekends included.', true)
    ) AS recommendation (age_days, pillar, text, done)
  WHERE day_index = last_day_index - age_days`;

// Each member is 60% through a programme. One with over 180 days also completed an earlier one.
const INSERT_ENROLMENTS = `
  WITH planned_enrolments AS (
    SELECT member_id, md5('enrolment:' || status)::uuid AS id, programme_id, status, day_index,
      midnight
    FROM profiles
    JOIN programmes ON programmes.id = "programmeId"
    CROSS JOIN LATERAL (VALUES
      ('completed', 'eat-well', 2),
      ('active', "programmeId", greatest(0, last_day_index - weeks * 7 * 6 / 10))
    ) AS enrolment (status, programme_id, start_day_index)
    JOIN days ON member_id = profiles.id AND day_index = start_day_index
    WHERE status = 'active' OR last_day_index > 180
  ), inserted_enrolments AS (
    INSERT INTO enrolments (member_id, id, programme_id, status, started_at)
    SELECT member_id, id, programme_id, status, midnight FROM planned_enrolments
  ), tasks AS (
    SELECT id, programme_id,
      7 * (week - 1) + 2 * row_number() OVER (PARTITION BY programme_id, week ORDER BY sort_order)
        AS day_offset
    FROM programme_tasks
  )
  INSERT INTO task_ticks (member_id, enrolment_id, task_id, ticked_at, local_date)
  SELECT days.member_id, enrolment.id, tasks.id, days.midnight + interval '18 hours', local_date
  FROM planned_enrolments AS enrolment
  JOIN tasks USING (programme_id)
  JOIN days ON days.member_id = enrolment.member_id
    AND days.day_index = enrolment.day_index + day_offset
  WHERE days.midnight + interval '18 hours' <= generated_at`;

export async function insertCoaching(transaction) {
  await transaction.queryRows(INSERT_MESSAGES, [JSON.stringify(EXCHANGES)]);
  await transaction.queryRows(INSERT_ACCESS_LOG_ENTRIES);
  await transaction.queryRows(INSERT_RECOMMENDATIONS);
  await transaction.queryRows(INSERT_ENROLMENTS);
}
