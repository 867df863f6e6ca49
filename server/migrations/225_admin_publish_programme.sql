CREATE FUNCTION admin_internal.save_task(parent_programme_id text, task jsonb, task_number bigint)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO programme_tasks (
    id, week, text, action, biometric_type, article_id, programme_id, sort_order
  )
  SELECT fields.*, parent_programme_id, task_number
  FROM jsonb_to_record(task) AS fields (
    id text, week integer, text text, action text, "biometricType" text, "articleId" text
  )
  ON CONFLICT (id) DO UPDATE SET
    week = excluded.week,
    text = excluded.text,
    action = excluded.action,
    biometric_type = excluded.biometric_type,
    article_id = excluded.article_id,
    sort_order = excluded.sort_order
  WHERE programme_tasks.programme_id = parent_programme_id;
  PERFORM admin_internal.assert_valid(
    FOUND, 'task id', 'unused by other programmes', task ->> 'id'
  );
END
$$;

CREATE FUNCTION admin.publish_programme(
  id text,
  title text,
  summary text,
  pillar text,
  week_titles text[],
  tasks jsonb,
  conditions text[] DEFAULT '{}',
  focus_condition text DEFAULT NULL
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM admin_internal.assert_records(
    'tasks', tasks, ARRAY['id', 'week', 'text', 'action', 'biometricType', 'articleId']
  );

  INSERT INTO programmes (
    id, title, summary, pillar, conditions, focus_condition, weeks, week_titles
  )
  VALUES (
    id, btrim(title), btrim(summary), pillar::pillar, conditions, focus_condition,
    cardinality(week_titles), week_titles
  )
  ON CONFLICT ON CONSTRAINT programmes_pkey DO UPDATE SET
    title = excluded.title,
    summary = excluded.summary,
    pillar = excluded.pillar,
    conditions = excluded.conditions,
    focus_condition = excluded.focus_condition,
    weeks = excluded.weeks,
    week_titles = excluded.week_titles,
    archived_at = NULL;

  DELETE FROM programme_tasks
  WHERE programme_id = publish_programme.id
    AND programme_tasks.id NOT IN (SELECT task ->> 'id' FROM jsonb_array_elements(tasks) AS task);

  PERFORM admin_internal.save_task(id, task, task_number)
  FROM jsonb_array_elements(tasks) WITH ORDINALITY AS numbered_tasks (task, task_number);
END
$$;

COMMENT ON FUNCTION admin.publish_programme IS
  'Creates, replaces or restores a programme with all of its tasks.';
