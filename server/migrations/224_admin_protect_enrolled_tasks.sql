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
