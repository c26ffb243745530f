CREATE TABLE commands (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  device_id uuid NOT NULL REFERENCES devices,
  type text NOT NULL CHECK (type IN ('inventory', 'checkin', 'retire', 'message')),
  state text NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'delivered', 'done', 'failed', 'cancelled')),
  message_id uuid REFERENCES messages CHECK ((message_id IS NOT NULL) = (type = 'message')),
  issued_by uuid NOT NULL REFERENCES members,
  created_at timestamptz NOT NULL,
  delivered_at timestamptz,
  done_at timestamptz CHECK ((done_at IS NULL) = (state IN ('queued', 'delivered'))),
  result jsonb,
  failure_reason text
);
CREATE INDEX commands_by_device ON commands (device_id, sequence_number);
-- Nearly every command ends as done, so these two stay small however long the history grows.
CREATE INDEX commands_open ON commands (device_id, sequence_number) WHERE done_at IS NULL;
CREATE INDEX commands_unsuccessful ON commands (device_id, state, sequence_number) WHERE state IN ('failed', 'cancelled');
