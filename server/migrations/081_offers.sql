CREATE TABLE offers (
  id text PRIMARY KEY,
  partner text NOT NULL,
  title text NOT NULL,
  detail text NOT NULL,
  code text NOT NULL,
  -- Inclusive, in each member's own time zone.
  valid_until date NOT NULL,
  archived_at timestamptz(3)
);
