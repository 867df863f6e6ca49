-- gen_random_uuid() is the only cryptographic random source that needs no extension. Hashing it
-- removes its fixed version bits. The alphabet omits O and I, and its 32 characters divide 256, so
-- each is equally likely.
CREATE FUNCTION generate_activation_code() RETURNS text
LANGUAGE sql VOLATILE AS $$
  SELECT string_agg(
    substr('ABCDEFGHJKLMNPQRSTUVWXYZ23456789', get_byte(random_bytes, byte_index) % 32 + 1, 1), ''
  )
  FROM sha256(uuid_send(gen_random_uuid())) AS random_bytes, generate_series(0, 9) AS byte_index
$$;

CREATE FUNCTION admin.issue_activation_codes(
  count integer,
  expires_at timestamptz DEFAULT NULL,
  coach_email text DEFAULT NULL,
  cohort text DEFAULT NULL
) RETURNS TABLE (code text)
LANGUAGE plpgsql AS $$
DECLARE
  max_count CONSTANT integer := 100000;
  expiry CONSTANT timestamptz := coalesce(expires_at, now() + interval '90 days');
  assigned_coach_id uuid;
  issued_count integer := 0;
BEGIN
  IF count IS NULL OR count NOT BETWEEN 1 AND max_count THEN
    RAISE EXCEPTION 'count must be from 1 to %, received %', max_count, count;
  END IF;
  IF expiry <= now() OR NOT isfinite(expiry) THEN
    RAISE EXCEPTION 'expires_at must be a finite time in the future, received %', expires_at;
  END IF;
  IF btrim(cohort) = '' THEN
    RAISE EXCEPTION 'cohort must be NULL or non-blank text, received "%"', cohort;
  END IF;
  IF coach_email IS NOT NULL THEN
    SELECT id INTO assigned_coach_id
    FROM members WHERE email = lower(btrim(coach_email)) AND role = 'coach';
    IF NOT FOUND THEN
      RAISE EXCEPTION 'coach_email "%" is not the address of a coach', coach_email;
    END IF;
  END IF;

  WHILE issued_count < count LOOP
    code := generate_activation_code();
    INSERT INTO activation_codes (code, expires_at, coach_id, cohort)
    VALUES (code, expiry, assigned_coach_id, btrim(cohort))
    ON CONFLICT DO NOTHING;
    IF FOUND THEN
      issued_count := issued_count + 1;
      RETURN NEXT;
    END IF;
  END LOOP;
END
$$;

COMMENT ON FUNCTION admin.issue_activation_codes IS
  'Returns count new activation codes. Without expires_at they expire in 90 days.';
