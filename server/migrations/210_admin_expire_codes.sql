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
