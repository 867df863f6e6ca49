CREATE TABLE programmes (
  id text PRIMARY KEY,
  title text NOT NULL,
  summary text NOT NULL,
  pillar pillar NOT NULL,
  conditions text[] NOT NULL DEFAULT '{}',
  -- When set, the programme is suggested only to members with this condition.
  focus_condition text,
  weeks integer NOT NULL,
  week_titles text[] NOT NULL,
  archived_at timestamptz(3)
);

CREATE TABLE programme_tasks (
  id text PRIMARY KEY,
  programme_id text NOT NULL REFERENCES programmes,
  week integer NOT NULL,
  sort_order integer NOT NULL,
  text text NOT NULL,
  action text CHECK (action IN ('log_food', 'add_biometric', 'log_activity', 'message_coach')),
  biometric_type text,
  article_id text
);
CREATE INDEX programme_tasks_order_index ON programme_tasks (programme_id, week, sort_order);

CREATE TABLE enrolments (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  id uuid NOT NULL,
  programme_id text NOT NULL REFERENCES programmes,
  status text NOT NULL CHECK (status IN ('active', 'completed', 'left')),
  started_at timestamptz(3) NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (member_id, id)
);
CREATE UNIQUE INDEX enrolments_active_index ON enrolments (member_id) WHERE status = 'active';
CREATE INDEX enrolments_started_at_index ON enrolments (member_id, started_at, sequence_number);

CREATE TABLE task_ticks (
  member_id uuid NOT NULL,
  enrolment_id uuid NOT NULL,
  task_id text NOT NULL REFERENCES programme_tasks,
  ticked_at timestamptz(3) NOT NULL,
  local_date date NOT NULL,
  PRIMARY KEY (member_id, enrolment_id, task_id),
  FOREIGN KEY (member_id, enrolment_id) REFERENCES enrolments ON DELETE CASCADE
);
CREATE INDEX task_ticks_ticked_at_index ON task_ticks (member_id, ticked_at);
