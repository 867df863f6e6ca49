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
