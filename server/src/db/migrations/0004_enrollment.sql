CREATE TABLE enrollment_codes (
  code text PRIMARY KEY CHECK (char_length(code) = 8),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations,
  expires_at timestamptz NOT NULL,
  max_uses integer NOT NULL CHECK (max_uses > 0),
  used integer NOT NULL DEFAULT 0 CHECK (used BETWEEN 0 AND max_uses),
  revoked boolean NOT NULL DEFAULT false,
  -- For audits in SQL. No route returns it.
  created_by uuid NOT NULL REFERENCES members,
  created_at timestamptz NOT NULL
);
CREATE INDEX enrollment_codes_by_organisation ON enrollment_codes (org_id, sequence_number);

CREATE TABLE enrollment_code_policies (
  code text NOT NULL REFERENCES enrollment_codes,
  policy_id uuid NOT NULL REFERENCES policies ON DELETE CASCADE,
  policy_index integer NOT NULL,
  PRIMARY KEY (code, policy_id)
);

CREATE TABLE enrollments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  device_id uuid NOT NULL REFERENCES devices,
  user_id uuid NOT NULL REFERENCES members,
  request_id text,
  -- For audits in SQL. No route returns it.
  consented_at timestamptz NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  CONSTRAINT enrollments_request_key UNIQUE (user_id, request_id)
);
CREATE UNIQUE INDEX enrollments_open_key ON enrollments (device_id) WHERE ended_at IS NULL;
CREATE INDEX enrollments_by_device ON enrollments (device_id, sequence_number);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES members,
  enrollment_id uuid REFERENCES enrollments,
  access_token_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  refresh_token_hash bytea NOT NULL UNIQUE,
  refresh_expires_at timestamptz NOT NULL,
  revoked_at timestamptz
);
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_enrollment ON sessions (enrollment_id);

-- PostgreSQL skips a LEFT JOIN whose columns a query does not read.
CREATE VIEW session_details AS
SELECT
  sessions.id,
  sessions.access_token_hash,
  sessions.access_expires_at,
  sessions.refresh_token_hash,
  sessions.refresh_expires_at,
  sessions.revoked_at IS NOT NULL AS is_revoked,
  sessions.user_id,
  members.org_id,
  members.role,
  organisations.time_zone,
  sessions.enrollment_id,
  enrollments.device_id,
  enrollments.ended_at IS NOT NULL AS is_enrollment_closed
FROM sessions
LEFT JOIN members USING (user_id)
LEFT JOIN organisations ON organisations.id = members.org_id
LEFT JOIN enrollments ON enrollments.id = sessions.enrollment_id;
