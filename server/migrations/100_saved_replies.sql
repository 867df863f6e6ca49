CREATE TABLE saved_replies (
  coach_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  id uuid NOT NULL,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (coach_id, id)
);
