-- Returns the account, and holds its row until the transaction ends so that it is not deleted.
CREATE FUNCTION admin_internal.get_account(field_name text, email text, VARIADIC roles text[])
RETURNS members LANGUAGE plpgsql AS $$
DECLARE
  normalized_email CONSTANT text := admin_internal.normalize_email(email);
  account members;
BEGIN
  SELECT * INTO account FROM members
  WHERE members.email = normalized_email AND role = ANY (roles) FOR KEY SHARE;
  PERFORM admin_internal.assert_valid(
    FOUND, field_name, 'the address of a ' || array_to_string(roles, ' or '), email
  );
  RETURN account;
END
$$;

CREATE FUNCTION admin_internal.assert_available_email(field_name text, email text)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  normalized_email CONSTANT text := admin_internal.normalize_email(email);
BEGIN
  PERFORM admin_internal.assert_valid(
    admin_internal.is_email_address(normalized_email), field_name, 'an e-mail address', email
  );
  PERFORM FROM members WHERE members.email = normalized_email;
  PERFORM admin_internal.assert_valid(
    NOT FOUND, field_name, 'an address without an account', email
  );
END
$$;

CREATE FUNCTION admin_internal.delete_email_records(normalized_email text)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- POST /auth/verify takes the same lock, so no verification overlaps the caller's transaction.
  PERFORM pg_advisory_xact_lock(hashtext('wrong_email_code'), hashtext(normalized_email));
  DELETE FROM email_codes WHERE email = normalized_email;
  DELETE FROM auth_attempts WHERE subject = normalized_email;
END
$$;
