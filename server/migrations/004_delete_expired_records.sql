CREATE FUNCTION admin.delete_expired_records()
RETURNS TABLE (session_count bigint, email_code_count bigint, attempt_count bigint)
LANGUAGE sql AS $$
  WITH deleted_sessions AS (
    DELETE FROM sessions WHERE expires_at <= now() RETURNING 1
  ), deleted_email_codes AS (
    DELETE FROM email_codes WHERE expires_at <= now() RETURNING 1
  ), deleted_attempts AS (
    -- No limit counts attempts over more than 24 hours.
    DELETE FROM auth_attempts WHERE attempted_at <= now() - interval '24 hours' RETURNING 1
  )
  SELECT
    (SELECT count(*) FROM deleted_sessions),
    (SELECT count(*) FROM deleted_email_codes),
    (SELECT count(*) FROM deleted_attempts)
$$;

COMMENT ON FUNCTION admin.delete_expired_records IS
  'Deletes the sessions, e-mail codes and attempts that the server already ignores, and counts them.';
