-- One row per member and day. Each answer runs from 1 to 3, and higher is always healthier:
-- sleep is poor, okay or good; stress is high, medium or low; social (time with other people) is
-- none, a little or plenty.
CREATE TABLE check_ins (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  local_date date NOT NULL,
  sleep integer NOT NULL CHECK (sleep BETWEEN 1 AND 3),
  stress integer NOT NULL CHECK (stress BETWEEN 1 AND 3),
  social integer NOT NULL CHECK (social BETWEEN 1 AND 3),
  saved_at timestamptz(3) NOT NULL,
  PRIMARY KEY (member_id, local_date)
);
