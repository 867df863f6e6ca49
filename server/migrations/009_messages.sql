CREATE TABLE messages (
  member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  id uuid NOT NULL,
  -- member_id, or a coach's id. No foreign key: the thread outlives the coach's account.
  sender_id uuid NOT NULL,
  body text NOT NULL CHECK (char_length(body) <= 2000),
  sent_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (member_id, id)
);
CREATE INDEX messages_sent_at_index ON messages (member_id, sent_at, sequence_number);
CREATE INDEX messages_unread_index ON messages (member_id) WHERE read_at IS NULL;
-- Without IS TRUE, the planner rewrites the query's equality and no longer matches it to the index.
CREATE INDEX messages_from_member_index
  ON messages (member_id, sent_at) WHERE (sender_id = member_id) IS TRUE;

-- When each member was last e-mailed about a coach's message.
CREATE TABLE message_notices (
  member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
  sent_at timestamptz(3) NOT NULL
);

CREATE TABLE saved_replies (
  coach_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  id uuid NOT NULL,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (coach_id, id)
);
