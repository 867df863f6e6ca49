CREATE TYPE pillar AS ENUM ('nutrition', 'exercise', 'stress', 'social');

CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(btrim(email))),
  activation_code_id uuid,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'coach')),
  coach_id uuid REFERENCES members ON DELETE SET NULL,
  display_name text,
  birth_date date,
  sex text CHECK (sex IN ('female', 'male', 'other')),
  height_cm double precision,
  smoker boolean,
  conditions text[] NOT NULL DEFAULT '{}',
  goals text[] NOT NULL DEFAULT '{}',
  profile_step integer NOT NULL DEFAULT 0 CHECK (profile_step BETWEEN 0 AND 6),
  time_zone text NOT NULL DEFAULT 'UTC',
  -- Maps a measure to the chosen unit symbol. An absent measure uses its default unit.
  units jsonb NOT NULL DEFAULT '{}',
  message_emails_enabled boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX members_coach_id_index ON members (coach_id);

CREATE TABLE activation_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE CHECK (code ~ '^[A-Z2-9]{10}$'),
  status text NOT NULL DEFAULT 'issued' CHECK (status IN ('issued', 'used', 'expired')),
  expires_at timestamptz(3) NOT NULL,
  member_id uuid REFERENCES members ON DELETE SET NULL,
  -- The coach assigned to the member who activates this code.
  coach_id uuid REFERENCES members ON DELETE SET NULL,
  cohort text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX activation_codes_member_id_index ON activation_codes (member_id);
CREATE INDEX activation_codes_coach_id_index ON activation_codes (coach_id);

ALTER TABLE members ADD FOREIGN KEY (activation_code_id) REFERENCES activation_codes;

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_member_id_index ON sessions (member_id);

CREATE TABLE access_log_entries (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  local_date date NOT NULL,
  -- No foreign key: the entry, with coach_name, outlives the coach's account.
  coach_id uuid NOT NULL,
  coach_name text,
  data_kind text NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (member_id, local_date, coach_id, data_kind)
);
