CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('high_blood_pressure', 'low_glucose', 'high_glucose')),
  created_at timestamptz(3) NOT NULL,
  resolved_at timestamptz(3)
);
CREATE INDEX alerts_member_id_index ON alerts (member_id);
CREATE UNIQUE INDEX alerts_open_kind_index ON alerts (member_id, kind) WHERE resolved_at IS NULL;

CREATE TABLE biometrics (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  id uuid NOT NULL,
  type text NOT NULL CHECK (type IN (
    'weight_kg', 'waist_cm', 'systolic', 'diastolic',
    'glucose_mmol', 'hba1c_pct', 'ldl_mmol', 'resting_hr'
  )),
  value double precision NOT NULL,
  source text NOT NULL CHECK (source IN ('manual', 'wearable', 'lab')),
  measured_at timestamptz(3) NOT NULL,
  local_date date NOT NULL,
  lab_result_id uuid,
  alert_id uuid REFERENCES alerts ON DELETE SET NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (member_id, id)
);
CREATE INDEX biometrics_type_index
  ON biometrics (member_id, type, measured_at, sequence_number) INCLUDE (value, local_date, source);
CREATE INDEX biometrics_measured_at_index ON biometrics (member_id, measured_at);
CREATE INDEX biometrics_alert_id_index ON biometrics (alert_id) WHERE alert_id IS NOT NULL;

-- Ids of readings that the member deleted. A wearable sync does not store them again.
CREATE TABLE reading_tombstones (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (member_id, id)
);

CREATE TABLE scores (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  local_date date NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  health integer,
  lifestyle integer,
  computed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (member_id, local_date)
);
