CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
  priority text NOT NULL CHECK (priority IN ('normal', 'urgent')),
  recipient_count integer NOT NULL CHECK (recipient_count >= 0),
  sent_by uuid NOT NULL REFERENCES members,
  sent_at timestamptz NOT NULL,
  request_id text,
  UNIQUE (sent_by, request_id)
);
CREATE INDEX messages_by_organisation ON messages (org_id, sequence_number);

-- Keyed by enrollment, so that a tablet's next user sees none of the previous user's messages.
CREATE TABLE message_recipients (
  enrollment_id uuid NOT NULL REFERENCES enrollments,
  message_id uuid NOT NULL REFERENCES messages,
  delivered_at timestamptz,
  read_at timestamptz CHECK (read_at IS NULL OR delivered_at IS NOT NULL),
  PRIMARY KEY (enrollment_id, message_id)
);
-- Delivered and read counts subtract the unread rows, which get fewer as a message ages.
CREATE INDEX message_recipients_unread ON message_recipients (message_id, delivered_at) WHERE read_at IS NULL;
