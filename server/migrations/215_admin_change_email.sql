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
