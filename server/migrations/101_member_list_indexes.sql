-- Member List finds a member's latest message and lab result without scanning the coach's rows.
-- Without IS TRUE, the planner rewrites the query's equality and no longer matches it to the index.
CREATE INDEX messages_from_member_index
  ON messages (member_id, sent_at) WHERE (sender_id = member_id) IS TRUE;
CREATE INDEX lab_results_from_member_index
  ON lab_results (member_id, created_at) WHERE entered_by = 'member';
