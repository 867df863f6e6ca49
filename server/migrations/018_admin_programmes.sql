CREATE FUNCTION admin_internal.validate_programme() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  known_conditions CONSTANT text[] := admin_internal.list_conditions();
BEGIN
  PERFORM admin_internal.assert_content_id('id', NEW.id);
  PERFORM admin_internal.assert_text('title', NEW.title, 120);
  PERFORM admin_internal.assert_text('summary', NEW.summary, 300);
  PERFORM admin_internal.assert_one_of('condition', condition, known_conditions)
    FROM unnest(NEW.conditions) AS condition;
  PERFORM admin_internal.assert_one_of('focus_condition', NEW.focus_condition, known_conditions)
    WHERE NEW.focus_condition IS NOT NULL;
  PERFORM admin_internal.assert_in_range('weeks', NEW.weeks, 1, 52);
  PERFORM admin_internal.assert_valid(
    cardinality(NEW.week_titles) = NEW.weeks,
    'week_titles', 'an array of length ' || NEW.weeks, NEW.week_titles::text
  );
  PERFORM admin_internal.assert_text('week title', week_title, 120)
    FROM unnest(NEW.week_titles) AS week_title;
  RETURN NEW;
END
$$;

CREATE TRIGGER programmes_validation_trigger BEFORE INSERT OR UPDATE ON programmes
  FOR EACH ROW EXECUTE FUNCTION admin_internal.validate_programme();

CREATE FUNCTION admin_internal.validate_task() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  field_suffix CONSTANT text := ' of task ' || NEW.id;
BEGIN
  PERFORM admin_internal.assert_content_id('task id', NEW.id);
  PERFORM admin_internal.assert_text('text' || field_suffix, NEW.text, 300);
  PERFORM admin_internal.assert_one_of(
    'action' || field_suffix, NEW.action, '{log_food, add_biometric, log_activity, message_coach}'
  ) WHERE NEW.action IS NOT NULL;
  -- Diastolic pressure has no form of its own: the systolic form takes both.
  PERFORM admin_internal.assert_one_of(
    'biometric_type' || field_suffix,
    NEW.biometric_type,
    array_remove(admin_internal.list_biometric_types(), 'diastolic')
  ) WHERE NEW.biometric_type IS NOT NULL OR NEW.action = 'add_biometric';
  PERFORM admin_internal.assert_valid(
    EXISTS (SELECT FROM articles WHERE id = NEW.article_id),
    'article_id' || field_suffix, 'the id of an article', NEW.article_id
  ) WHERE NEW.article_id IS NOT NULL;
  RETURN NEW;
END
$$;

CREATE TRIGGER programme_tasks_validation_trigger BEFORE INSERT OR UPDATE ON programme_tasks
  FOR EACH ROW EXECUTE FUNCTION admin_internal.validate_task();

CREATE FUNCTION admin_internal.assert_tasks_cover_weeks(programme programmes)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM admin_internal.assert_in_range('week of task ' || id, week, 1, programme.weeks)
  FROM programme_tasks WHERE programme_id = programme.id;

  FOR week_number IN 1..programme.weeks LOOP
    PERFORM FROM programme_tasks WHERE programme_id = programme.id AND week = week_number;
    IF NOT FOUND THEN
      RAISE EXCEPTION 'programme % has no task in week %', quote_literal(programme.id), week_number
        USING ERRCODE = 'check_violation';
    END IF;
  END LOOP;
END
$$;

CREATE FUNCTION admin_internal.validate_programme_weeks() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM admin_internal.assert_tasks_cover_weeks(programmes) FROM programmes WHERE id = NEW.id;
  RETURN NULL;
END
$$;

CREATE FUNCTION admin_internal.validate_task_weeks() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM admin_internal.assert_tasks_cover_weeks(programmes)
  FROM programmes WHERE id IN (OLD.programme_id, NEW.programme_id);
  RETURN NULL;
END
$$;

-- Deferred to the commit, because a programme and its tasks are written by separate statements.
CREATE CONSTRAINT TRIGGER programmes_weeks_trigger
  AFTER INSERT OR UPDATE OF weeks ON programmes INITIALLY DEFERRED
  FOR EACH ROW EXECUTE FUNCTION admin_internal.validate_programme_weeks();

CREATE CONSTRAINT TRIGGER programme_tasks_weeks_trigger
  AFTER INSERT OR UPDATE OF programme_id, week OR DELETE ON programme_tasks INITIALLY DEFERRED
  FOR EACH ROW EXECUTE FUNCTION admin_internal.validate_task_weeks();

-- The progress and status of an enrolment, also a past one, depend on its programme's set of tasks.
CREATE FUNCTION admin_internal.protect_enrolled_tasks() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  enrolled_programme_id text;
BEGIN
  IF (OLD.id, OLD.programme_id, OLD.week) = (NEW.id, NEW.programme_id, NEW.week) THEN
    RETURN NEW;
  END IF;
  -- Waits for an enrolment in progress, which holds a key share lock on its programme.
  PERFORM FROM programmes WHERE id IN (OLD.programme_id, NEW.programme_id) FOR UPDATE;

  SELECT programme_id INTO enrolled_programme_id
  FROM enrolments WHERE programme_id IN (OLD.programme_id, NEW.programme_id) LIMIT 1;
  IF FOUND THEN
    RAISE EXCEPTION 'task % cannot be added, removed or moved, because programme % has enrolments',
      quote_literal(coalesce(OLD.id, NEW.id)), quote_literal(enrolled_programme_id)
      USING ERRCODE = 'check_violation',
        HINT = 'Publish the new version under new ids, then archive this programme.';
  END IF;
  RETURN coalesce(NEW, OLD);
END
$$;

-- BEFORE, so that this error comes ahead of the foreign key error from task_ticks.
CREATE TRIGGER programme_tasks_change_trigger BEFORE UPDATE OR DELETE ON programme_tasks
  FOR EACH ROW EXECUTE FUNCTION admin_internal.protect_enrolled_tasks();

-- AFTER, because a BEFORE INSERT trigger also fires for an upsert of a stored task.
CREATE TRIGGER programme_tasks_insert_trigger AFTER INSERT ON programme_tasks
  FOR EACH ROW EXECUTE FUNCTION admin_internal.protect_enrolled_tasks();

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
