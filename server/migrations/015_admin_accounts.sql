CREATE FUNCTION admin.create_coach(email text, display_name text, OUT coach_id uuid)
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM admin_internal.assert_available_email('email', email);
  PERFORM admin_internal.assert_text('display_name', display_name, 80);

  INSERT INTO members (email, role, display_name)
  VALUES (admin_internal.normalize_email(email), 'coach', btrim(display_name))
  RETURNING id INTO coach_id;
END
$$;

COMMENT ON FUNCTION admin.create_coach IS 'Creates a coach account and returns its id.';

CREATE FUNCTION admin.assign_coach(member_email text, coach_email text)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  member CONSTANT members := admin_internal.get_account('member_email', member_email, 'member');
  coach CONSTANT members := admin_internal.get_account('coach_email', coach_email, 'coach');
BEGIN
  UPDATE members SET coach_id = coach.id WHERE id = member.id;
END
$$;

COMMENT ON FUNCTION admin.assign_coach IS 'Assigns a coach to a member, in place of any other.';

CREATE FUNCTION admin.reassign_members(
  old_coach_email text, new_coach_email text, OUT reassigned_member_count integer
) LANGUAGE plpgsql AS $$
DECLARE
  old_coach CONSTANT members :=
    admin_internal.get_account('old_coach_email', old_coach_email, 'coach');
  new_coach CONSTANT members :=
    admin_internal.get_account('new_coach_email', new_coach_email, 'coach');
BEGIN
  PERFORM admin_internal.assert_valid(
    new_coach.id <> old_coach.id,
    'new_coach_email', 'different from old_coach_email', new_coach_email
  );
  -- Codes come first: this waits for an activation in progress, whose member then moves too.
  UPDATE activation_codes SET coach_id = new_coach.id
  WHERE coach_id = old_coach.id AND status = 'issued';

  UPDATE members SET coach_id = new_coach.id WHERE coach_id = old_coach.id;
  GET DIAGNOSTICS reassigned_member_count = ROW_COUNT;
END
$$;

COMMENT ON FUNCTION admin.reassign_members IS
  'Moves the members and unused activation codes of one coach to another, and counts the members.';

CREATE FUNCTION admin.remove_coach(coach_email text, OUT unassigned_member_count integer)
LANGUAGE plpgsql AS $$
DECLARE
  coach CONSTANT members := admin_internal.get_account('coach_email', coach_email, 'coach');
BEGIN
  PERFORM admin_internal.delete_email_records(coach.email);

  UPDATE members SET coach_id = NULL WHERE coach_id = coach.id;
  GET DIAGNOSTICS unassigned_member_count = ROW_COUNT;

  -- Messages, recommendations and access log entries have no foreign key to a coach, so they stay.
  DELETE FROM members WHERE id = coach.id;
END
$$;

COMMENT ON FUNCTION admin.remove_coach IS
  'Deletes a coach account, and counts the members that this leaves without a coach.';

CREATE FUNCTION admin.change_email(old_email text, new_email text)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  account CONSTANT members := admin_internal.get_account('old_email', old_email, 'member', 'coach');
BEGIN
  PERFORM admin_internal.assert_available_email('new_email', new_email);

  PERFORM admin_internal.delete_email_records(account.email);
  UPDATE members SET email = admin_internal.normalize_email(new_email) WHERE id = account.id;
  DELETE FROM sessions WHERE member_id = account.id;
END
$$;

COMMENT ON FUNCTION admin.change_email IS
  'Changes the address of a member or coach, and revokes their sessions and e-mail codes.';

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
