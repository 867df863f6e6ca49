CREATE SCHEMA admin;
-- Holds the helpers, so that the admin schema lists only what an administrator calls.
CREATE SCHEMA admin_internal;

CREATE FUNCTION admin_internal.assert_valid(
  is_valid boolean, field_name text, requirement text, value text
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF is_valid IS NOT TRUE THEN
    RAISE EXCEPTION '% must be %, received %',
      field_name, requirement, quote_nullable(left(value, 120))
      USING ERRCODE = 'check_violation';
  END IF;
END
$$;

CREATE FUNCTION admin_internal.assert_text(field_name text, value text, max_length integer)
RETURNS void LANGUAGE sql AS $$
  SELECT admin_internal.assert_valid(
    value ~ '\S' AND length(value) <= max_length,
    field_name, format('non-blank text of at most %s characters', max_length), value
  )
$$;

-- An id becomes a URL path segment without escaping.
CREATE FUNCTION admin_internal.assert_content_id(field_name text, value text)
RETURNS void LANGUAGE sql AS $$
  SELECT admin_internal.assert_valid(
    value ~ '^[a-z0-9]+(-[a-z0-9]+)*$' AND length(value) <= 100,
    field_name, 'at most 100 lower-case letters and digits, in words joined by hyphens', value
  )
$$;

CREATE FUNCTION admin_internal.assert_in_range(
  field_name text, value double precision, min_value integer, max_value integer
) RETURNS void LANGUAGE sql AS $$
  SELECT admin_internal.assert_valid(
    value BETWEEN min_value AND max_value,
    field_name, format('from %s to %s', min_value, max_value), value::text
  )
$$;

CREATE FUNCTION admin_internal.assert_date(field_name text, value date)
RETURNS void LANGUAGE sql AS $$
  SELECT admin_internal.assert_valid(
    value BETWEEN '1900-01-01' AND '2999-12-31',
    field_name, 'in the years 1900 to 2999', value::text
  )
$$;

CREATE FUNCTION admin_internal.assert_one_of(field_name text, value text, allowed_values text[])
RETURNS void LANGUAGE sql AS $$
  SELECT admin_internal.assert_valid(
    value = ANY (allowed_values),
    field_name, 'one of ' || array_to_string(allowed_values, ', '), value
  )
$$;

-- Accepts a JSON array of one or more objects that have distinct ids and only allowed_keys.
CREATE FUNCTION admin_internal.assert_records(field_name text, records jsonb, allowed_keys text[])
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM admin_internal.assert_valid(
    jsonb_typeof(records) = 'array' AND records <> '[]',
    field_name, 'a non-empty JSON array', records::text
  );
  PERFORM admin_internal.assert_valid(
    jsonb_typeof(element) = 'object', 'each element of ' || field_name, 'an object', element::text
  ) FROM jsonb_array_elements(records) AS element;

  PERFORM admin_internal.assert_one_of('each key in ' || field_name, key, allowed_keys)
  FROM jsonb_array_elements(records) AS element, jsonb_object_keys(element) AS key;

  PERFORM admin_internal.assert_valid(
    count(id) = 1, 'each id in ' || field_name, 'set and unique', id
  )
  FROM jsonb_to_recordset(records) AS element (id text) GROUP BY id;
END
$$;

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

-- The rest of this file copies values in domain/. server/admin/domainValues.test.js keeps them equal.

CREATE FUNCTION admin_internal.list_conditions() RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
  SELECT ARRAY[
    'prediabetes', 'type_2_diabetes', 'hypertension', 'high_cholesterol', 'heart_disease',
    'obesity', 'fatty_liver', 'kidney_disease', 'sleep_apnoea', 'lung_disease', 'arthritis',
    'anxiety_depression', 'pregnancy'
  ]
$$;

CREATE FUNCTION admin_internal.list_score_factors() RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
  SELECT ARRAY['bmi', 'systolic', 'hba1c', 'ldl', 'waist', 'smoking']
$$;

CREATE FUNCTION admin_internal.list_biometric_types() RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
  SELECT ARRAY[
    'weight_kg', 'systolic', 'diastolic', 'waist_cm', 'glucose_mmol', 'hba1c_pct', 'ldl_mmol',
    'resting_hr'
  ]
$$;

CREATE FUNCTION admin_internal.normalize_email(email text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT lower(btrim(email, E' \t\r\n\u00a0'))
$$;

CREATE FUNCTION admin_internal.is_email_address(normalized_email text)
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT length(normalized_email) <= 254 AND normalized_email COLLATE "C"
    ~ '^[\w!#$%&''*+/=?^`{|}~-]+(\.[\w!#$%&''*+/=?^`{|}~-]+)*@[a-z\d-]+(\.[a-z\d-]+)+$'
$$;

CREATE FUNCTION admin_internal.normalize_activation_code(code text)
RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT upper(regexp_replace(code, '[\s\u00a0\u2010-\u2015-]', '', 'g'))
$$;
