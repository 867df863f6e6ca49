CREATE TABLE lab_files (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  id uuid NOT NULL,
  file_name text NOT NULL,
  byte_count integer NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (member_id, id)
);
-- Uncompressed storage lets substring() read one chunk without loading the whole value.
ALTER TABLE lab_files ALTER COLUMN content SET STORAGE EXTERNAL;

-- A row is either a typed value or, with file_id, an uploaded report.
CREATE TABLE lab_results (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  id uuid NOT NULL,
  test text NOT NULL,
  value double precision,
  unit text,
  file_id uuid,
  status text NOT NULL CHECK (status IN ('entered', 'uploaded', 'reviewed')),
  entered_by text NOT NULL DEFAULT 'member' CHECK (entered_by IN ('member', 'coach')),
  taken_at date NOT NULL,
  created_at timestamptz(3) NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (member_id, id),
  FOREIGN KEY (member_id, file_id) REFERENCES lab_files
);
CREATE INDEX lab_results_taken_at_index ON lab_results (member_id, taken_at, sequence_number);
CREATE INDEX lab_results_uploaded_index ON lab_results (member_id) WHERE status = 'uploaded';
CREATE INDEX lab_results_from_member_index
  ON lab_results (member_id, created_at) WHERE entered_by = 'member';

ALTER TABLE biometrics
  ADD FOREIGN KEY (member_id, lab_result_id) REFERENCES lab_results ON DELETE CASCADE;
CREATE UNIQUE INDEX biometrics_lab_result_index
  ON biometrics (member_id, lab_result_id) WHERE lab_result_id IS NOT NULL;
