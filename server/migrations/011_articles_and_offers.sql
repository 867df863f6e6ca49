CREATE TABLE articles (
  id text PRIMARY KEY,
  title text NOT NULL,
  summary text,
  pillar pillar,
  conditions text[] NOT NULL DEFAULT '{}',
  -- The health score factors that the article helps with.
  score_factors text[] NOT NULL DEFAULT '{}',
  is_about_weight_loss boolean NOT NULL DEFAULT false,
  body_markdown text NOT NULL,
  -- Stored, so that a list gives reading times without reading every body.
  word_count integer NOT NULL
    GENERATED ALWAYS AS (cardinality(regexp_split_to_array(body_markdown, '\s+'))) STORED,
  published_at timestamptz(3) NOT NULL DEFAULT now(),
  archived_at timestamptz(3)
);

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
