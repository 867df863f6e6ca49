CREATE TABLE assessment_responses (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('nutrition', 'lifestyle')),
  answers jsonb NOT NULL,
  pillar_scores jsonb NOT NULL,
  completed_at timestamptz(3) NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (member_id, id)
);
CREATE INDEX assessment_responses_kind_index
  ON assessment_responses (member_id, kind, completed_at, sequence_number);
CREATE INDEX assessment_responses_completed_at_index
  ON assessment_responses (member_id, completed_at, sequence_number);

CREATE TABLE recommendations (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  id uuid NOT NULL,
  -- A coach's id, or 'system'. No foreign key: the recommendation outlives the coach's account.
  coach_id text NOT NULL,
  -- The nutrition question that produced a system recommendation.
  question_id text,
  pillar pillar NOT NULL,
  text text NOT NULL,
  done boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (member_id, id)
);
CREATE INDEX recommendations_page_index ON recommendations (member_id, created_at, sequence_number);
