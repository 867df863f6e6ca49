-- Copies of values in domain/. server/admin/domainValues.test.js keeps them equal.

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
