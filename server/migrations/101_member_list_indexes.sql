-- Member List reads each member's latest reading, lab result and message in one lookup apiece.
CREATE INDEX biometrics_measured_at_index ON biometrics (member_id, measured_at);
CREATE INDEX lab_results_from_member_index
  ON lab_results (member_id, created_at) WHERE entered_by = 'member';
-- Without IS TRUE, the planner rewrites the query's equality and no longer matches it to the index.
CREATE INDEX messages_from_member_index
  ON messages (member_id, sent_at) WHERE (sender_id = member_id) IS TRUE;
