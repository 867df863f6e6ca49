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
