-- An address has one code at a time: sending another replaces it.
CREATE TABLE email_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  -- The activation code that verifying consumes. NULL for a sign-in.
  activation_code_id uuid REFERENCES activation_codes ON DELETE CASCADE,
  wrong_try_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

-- What the lockout and the limits per e-mail address count.
CREATE TABLE auth_attempts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (
    kind IN ('installation_failure', 'client_address_failure', 'sent_email', 'wrong_email_code')
  ),
  -- An installation id, a client address or an e-mail address, according to kind.
  subject text NOT NULL,
  attempted_at timestamptz(3) NOT NULL
);
CREATE INDEX auth_attempts_subject_index ON auth_attempts (subject, kind, attempted_at);
