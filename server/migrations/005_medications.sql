CREATE TABLE medication_catalogue (
  rxcui text PRIMARY KEY,
  name text NOT NULL,
  synonyms text[] NOT NULL DEFAULT '{}'
);

-- One row. Each server instance rebuilds its search index when the version changes.
CREATE TABLE medication_catalogue_version (version bigint NOT NULL);
INSERT INTO medication_catalogue_version VALUES (0);

CREATE FUNCTION increment_medication_catalogue_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE medication_catalogue_version SET version = version + 1;
  RETURN NULL;
END
$$;

-- BEFORE, so that the lock on the version row also serializes concurrent imports.
CREATE TRIGGER medication_catalogue_version_trigger
  BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON medication_catalogue
  FOR EACH STATEMENT EXECUTE FUNCTION increment_medication_catalogue_version();

CREATE TABLE medications (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  id uuid NOT NULL,
  -- No foreign key: the medication, with its name, outlives its catalogue entry.
  rxcui text NOT NULL,
  name text NOT NULL,
  added_at timestamptz(3) NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (member_id, id),
  UNIQUE (member_id, rxcui)
);
