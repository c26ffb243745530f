-- What admins ask for. None of these tables is written under a device lock.

CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL CHECK (name <> '')
);

CREATE TABLE group_assignments (
  device_id uuid PRIMARY KEY REFERENCES devices,
  group_id uuid NOT NULL REFERENCES groups,
  assigned_at timestamptz NOT NULL,
  assigned_by uuid REFERENCES members
);
CREATE INDEX group_assignments_by_group ON group_assignments (group_id, device_id);

ALTER TABLE policy_assignments ADD assigned_by uuid REFERENCES members;

CREATE TABLE policy_scopes (
  policy_id uuid NOT NULL REFERENCES policies ON DELETE CASCADE,
  org_id uuid NOT NULL REFERENCES organisations,
  -- NULL for all devices of the organisation.
  group_id uuid REFERENCES groups,
  -- The sequence of direct assignments, so that the two kinds have one order.
  sequence_number bigint NOT NULL DEFAULT nextval('policy_assignments_sequence_number_seq'),
  assigned_at timestamptz NOT NULL,
  assigned_by uuid REFERENCES members,
  UNIQUE (group_id, policy_id)
);
CREATE UNIQUE INDEX policy_scopes_all_devices_key ON policy_scopes (org_id, policy_id) WHERE group_id IS NULL;

ALTER TABLE policies
  ADD min_ios_version text,
  ADD min_android_version text,
  -- A device whose items are of an earlier version installs all of them again.
  ADD requeued_version integer NOT NULL DEFAULT 1;

-- False for a certificate that travels only inside a Wi-Fi or VPN profile.
ALTER TABLE policy_certificates ADD is_standalone boolean NOT NULL DEFAULT true;

ALTER TABLE payloads
  -- False when the platform cannot install the payload.
  ADD is_supported boolean NOT NULL DEFAULT true,
  ADD is_intermediate_ca boolean NOT NULL DEFAULT false,
  ADD prompts text[] NOT NULL DEFAULT '{}';
UPDATE payloads SET is_supported = false
WHERE platform = 'android' AND (
  type = 'leaf_certificate' OR (type = 'vpn' AND policy_id IN (SELECT id FROM policies WHERE vpn ->> 'type' = 'IPSec'))
);

CREATE OR REPLACE VIEW policy_payloads AS
SELECT policies.id AS policy_id, payloads.id AS payload_id, payloads.platform, payloads.expires_at
FROM policies
JOIN payloads ON payloads.policy_id = policies.id AND payloads.policy_version = policies.version
UNION ALL
SELECT policy_certificates.policy_id, payloads.id, payloads.platform, payloads.expires_at
FROM policy_certificates
JOIN payloads USING (certificate_id)
WHERE is_standalone;

-- A device has one row for each way in which a policy reaches it.
CREATE VIEW intended_policies AS
SELECT device_id, policy_id, 'device' AS source, sequence_number, assigned_at, assigned_by
FROM policy_assignments
UNION ALL
SELECT device_id, policy_id, 'group', sequence_number,
  greatest(scopes.assigned_at, assignments.assigned_at),
  CASE WHEN scopes.assigned_at > assignments.assigned_at THEN scopes.assigned_by ELSE assignments.assigned_by END
FROM group_assignments AS assignments
JOIN policy_scopes AS scopes USING (group_id)
UNION ALL
SELECT devices.id, policy_id, 'all_devices', sequence_number, greatest(assigned_at, enrolled_at), assigned_by
FROM devices
JOIN policy_scopes USING (org_id)
WHERE group_id IS NULL;

-- No unique key: ON CONFLICT DO NOTHING would lose a change that commits while a worker holds the
-- older row. No foreign keys: checking them would lock each device's row.
CREATE TABLE reconciliation_queue (
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  device_id uuid NOT NULL,
  policy_id uuid,
  actor_user_id uuid,
  -- Totals that an admin entered or imported, as the usage columns of devices.
  supplied_usage jsonb
);
CREATE INDEX reconciliation_queue_by_device ON reconciliation_queue (device_id);

-- What reconciliation derives.

CREATE TABLE device_policies (
  device_id uuid NOT NULL REFERENCES devices,
  policy_id uuid NOT NULL REFERENCES policies ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  policy_version integer NOT NULL,
  source text NOT NULL CHECK (source IN ('device', 'group', 'all_devices')),
  assigned_at timestamptz NOT NULL,
  -- NULL while the device is retired.
  rollout_state text CHECK (rollout_state IN ('installed', 'pending', 'failed')),
  PRIMARY KEY (device_id, policy_id)
) WITH (fillfactor = 80);
INSERT INTO device_policies (device_id, policy_id, policy_version, source, assigned_at, rollout_state)
SELECT device_id, policy_id, version, 'device', assigned_at, rollout_state
FROM policy_assignments JOIN policies ON policies.id = policy_id
ORDER BY sequence_number;
CREATE INDEX device_policies_by_policy ON device_policies (policy_id, rollout_state);

ALTER TABLE policy_assignments DROP rollout_state;
CREATE INDEX policy_assignments_by_policy ON policy_assignments (policy_id);

ALTER TABLE compliance_reasons
  DROP CONSTRAINT compliance_reasons_code_check,
  ADD CHECK (code IN (
    'payload_failed', 'os_outdated', 'checkin_overdue', 'location_permission_denied', 'action_pending'
  )),
  -- With code, it identifies an open reason whatever its text and action item.
  ADD subject text NOT NULL DEFAULT '',
  ADD resolution text CHECK (resolution IN ('fixed', 'not_required', 'retired', 'superseded'));
UPDATE compliance_reasons SET subject = CASE code
  WHEN 'checkin_overdue' THEN 'checkin'
  WHEN 'location_permission_denied' THEN 'location'
  ELSE coalesce((
    SELECT CASE failure_reason
      WHEN 'passcode_missing' THEN 'passcode'
      ELSE type || ':' || coalesce(certificate_id, policy_id)
    END
    FROM action_items JOIN payloads ON payloads.id = payload_id
    WHERE action_items.id = action_item_id
  ), '')
END
WHERE resolved_at IS NULL;
-- Each passcode policy had its own reason for the same missing passcode. The earliest stays open.
UPDATE compliance_reasons AS later SET resolved_at = now(), resolution = 'superseded'
WHERE subject = 'passcode' AND resolved_at IS NULL AND EXISTS (
  SELECT FROM compliance_reasons
  WHERE device_id = later.device_id AND subject = 'passcode' AND resolved_at IS NULL AND id < later.id
);
DROP INDEX compliance_reasons_open_by_code;

-- The contract lists the alert types.
ALTER TABLE alerts DROP CONSTRAINT alerts_type_check;
ALTER TABLE action_items DROP payload_expires_at;
ALTER TABLE organisations DROP usage_periods_checked_at;

ALTER TABLE devices
  -- Derived.
  ADD reason_codes text[] NOT NULL DEFAULT '{}',
  ADD warning_codes text[] NOT NULL DEFAULT '{}',
  ADD location_enabled boolean NOT NULL DEFAULT false,
  ADD usage_period_start date,
  ADD home_limit_mb integer,
  ADD roaming_limit_mb integer,
  ADD reached_limits text[] NOT NULL DEFAULT '{}',
  -- From this time on, the clock alone may have changed the derived state. NULL while retired.
  ADD reconcile_at timestamptz DEFAULT 'epoch',
  -- Reported. NULL while retired.
  ADD enrollment_id uuid REFERENCES enrollments,
  ADD security_patch_date date,
  -- The last readable values of the tracked inventory fields that are NULL at present.
  ADD last_readable_inventory jsonb,
  -- When, in this enrollment, a passcode item was last confirmed. is_passcode_set says nothing about
  -- a confirmation that came after the last check-in.
  ADD passcode_confirmation text CHECK (passcode_confirmation IN ('before_checkin', 'after_checkin')),
  -- The current period's totals. They move to usage_samples when the period ends.
  ADD home_mb integer CHECK (home_mb >= 0),
  ADD roaming_mb integer CHECK (roaming_mb >= 0),
  ADD usage_source text CHECK (usage_source IN ('device', 'admin', 'import')),
  ADD usage_recorded_at timestamptz;

WITH periods AS (
  SELECT devices.id AS device_id, get_usage_period_start(
    greatest(last_checkin, (SELECT max(recorded_at) FROM usage_samples WHERE device_id = devices.id)),
    time_zone,
    coalesce((
      SELECT period_start_day FROM policy_assignments JOIN policies ON policies.id = policy_id
      WHERE device_id = devices.id AND num_nonnulls(policies.home_limit_mb, policies.roaming_limit_mb) > 0
      ORDER BY sequence_number DESC LIMIT 1
    ), 1)
  ) AS period_start
  FROM devices JOIN organisations ON organisations.id = org_id
)
UPDATE devices SET
  enrollment_id = (SELECT id FROM enrollments WHERE device_id = devices.id AND ended_at IS NULL),
  reason_codes = ARRAY(SELECT DISTINCT code FROM compliance_reasons WHERE device_id = devices.id AND resolved_at IS NULL),
  location_enabled = EXISTS (
    SELECT FROM policy_assignments JOIN policies ON policies.id = policy_id
    WHERE device_id = devices.id AND location_interval_min IS NOT NULL
  ),
  -- An item that was started again or replaced no longer shows its confirmation, but history does.
  passcode_confirmation = (
    SELECT CASE
      WHEN type = 'enrolled' THEN NULL
      WHEN created_at >= last_checkin THEN 'after_checkin'
      ELSE 'before_checkin'
    END
    FROM device_events
    WHERE device_id = devices.id AND devices.status <> 'retired'
      AND (type = 'enrolled' OR (type = 'payload_installed' AND subject LIKE 'Passcode profile %'))
    ORDER BY id DESC LIMIT 1
  ),
  usage_period_start = periods.period_start,
  reached_limits = ARRAY(
    SELECT limit_name FROM unnest(ARRAY['home_limit_mb', 'roaming_limit_mb']) AS limit_name
    JOIN alerts ON deduplication_key = concat_ws(':', limit_name, devices.id, to_char(periods.period_start, 'YYYY-MM-DD'))
  ),
  home_mb = usage_samples.home_mb,
  roaming_mb = usage_samples.roaming_mb,
  usage_source = usage_samples.source,
  usage_recorded_at = usage_samples.recorded_at
FROM periods LEFT JOIN usage_samples USING (device_id, period_start)
WHERE devices.id = periods.device_id;

-- A command is queued without a device lock, so it names the enrollment that it is meant for.
ALTER TABLE commands
  ADD enrollment_id uuid,
  ADD audit_event_id bigint,
  ADD cancellation_reason text;
UPDATE commands SET enrollment_id = devices.enrollment_id FROM devices WHERE devices.id = device_id AND done_at IS NULL;
-- Only a query by audit_event_id may use this index. Statistics from before a bulk command call it
-- empty, and a check-in that filters by state would otherwise scan all of it.
CREATE INDEX commands_by_audit_event ON commands (audit_event_id, state)
  WHERE state <> 'done' AND audit_event_id IS NOT NULL;
CREATE UNIQUE INDEX commands_open_singleton_key ON commands (enrollment_id, type)
  WHERE done_at IS NULL AND type IN ('inventory', 'retire');

-- Messages can commit out of order, so an inbox cursor follows the order of delivery instead.
CREATE SEQUENCE message_delivery_numbers;
ALTER TABLE message_recipients ADD delivery_number bigint;
UPDATE message_recipients SET delivery_number = messages.sequence_number
FROM messages WHERE messages.id = message_id AND delivered_at IS NOT NULL;
SELECT setval('message_delivery_numbers', max(sequence_number)) FROM messages;
CREATE INDEX message_recipients_by_message ON message_recipients (message_id);
-- audit_events holds the request ids of all admin writes.
ALTER TABLE messages DROP request_id;
