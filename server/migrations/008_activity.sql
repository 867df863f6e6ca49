-- One row per source and date. The day shown takes the highest value of each field across sources.
-- Every sync rewrites a week of rows. Free space in their pages spares those updates the indexes.
CREATE TABLE activity_days (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  date date NOT NULL,
  source text NOT NULL CHECK (source IN ('health_connect', 'healthkit', 'manual')),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  exercise_minutes integer,
  steps integer,
  synced_at timestamptz(3) NOT NULL,
  PRIMARY KEY (member_id, date, source)
) WITH (fillfactor = 85);
CREATE INDEX activity_days_id_index ON activity_days (member_id, id);

-- Synced totals that the member deleted. A sync stores that date again only with other totals.
CREATE TABLE activity_tombstones (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  date date NOT NULL,
  source text NOT NULL,
  exercise_minutes integer,
  steps integer,
  PRIMARY KEY (member_id, date, source)
);
