CREATE INDEX recommendations_created_at_index
  ON recommendations (member_id, created_at, sequence_number);
