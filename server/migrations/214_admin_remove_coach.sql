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
