-- gen_random_uuid() is the only cryptographic random source that needs no extension. Hashing it
-- removes its fixed version bits. The alphabet omits O and I, and its 32 characters divide 256, so
-- each is equally likely.
CREATE FUNCTION admin_internal.generate_activation_code() RETURNS text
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
  expiry CONSTANT timestamptz := coalesce(expires_at, now() + interval '90 days');
  assigned_coach_id uuid;
  issued_count integer := 0;
BEGIN
  PERFORM admin_internal.assert_in_range('count', count, 1, 100000);
  PERFORM admin_internal.assert_valid(
    expiry > now() AND isfinite(expiry), 'expires_at', 'a finite time in the future', expiry::text
  );
  PERFORM admin_internal.assert_valid(cohort ~ '\S', 'cohort', 'NULL or non-blank text', cohort)
    WHERE cohort IS NOT NULL;
  IF coach_email IS NOT NULL THEN
    assigned_coach_id := (admin_internal.get_account('coach_email', coach_email, 'coach')).id;
  END IF;

  WHILE issued_count < count LOOP
    code := admin_internal.generate_activation_code();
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

CREATE FUNCTION admin.expire_activation_code(code text) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  normalized_code CONSTANT text := admin_internal.normalize_activation_code(code);
BEGIN
  UPDATE activation_codes SET status = 'expired'
  WHERE activation_codes.code = normalized_code AND status <> 'used';
  PERFORM admin_internal.assert_valid(FOUND, 'code', 'an unused activation code', code);
END
$$;

COMMENT ON FUNCTION admin.expire_activation_code IS 'Expires one unused activation code.';

CREATE FUNCTION admin.expire_cohort_codes(cohort text, OUT expired_code_count integer)
LANGUAGE plpgsql AS $$
DECLARE
  cohort_name CONSTANT text := btrim(cohort);
BEGIN
  PERFORM FROM activation_codes WHERE activation_codes.cohort = cohort_name LIMIT 1;
  PERFORM admin_internal.assert_valid(FOUND, 'cohort', 'the cohort of an activation code', cohort);

  UPDATE activation_codes SET status = 'expired'
  WHERE activation_codes.cohort = cohort_name AND status = 'issued';
  GET DIAGNOSTICS expired_code_count = ROW_COUNT;
END
$$;

COMMENT ON FUNCTION admin.expire_cohort_codes IS
  'Expires the unused activation codes of a cohort, and counts them.';
