-- wifi and vpn hold no secret: they have the shape that the API returns.
CREATE TABLE policies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
  version integer NOT NULL DEFAULT 1,
  passcode_required boolean NOT NULL,
  min_passcode_len integer NOT NULL CHECK (min_passcode_len BETWEEN 4 AND 16),
  wifi jsonb,
  mail jsonb,
  vpn jsonb,
  encrypted_wifi_password bytea,
  encrypted_vpn_shared_secret bytea,
  home_limit_mb integer CHECK (home_limit_mb BETWEEN 0 AND 1000000),
  roaming_limit_mb integer CHECK (roaming_limit_mb BETWEEN 0 AND 1000000),
  period_start_day integer NOT NULL CHECK (period_start_day BETWEEN 1 AND 28),
  location_interval_min integer CHECK (location_interval_min BETWEEN 5 AND 240),
  updated_at timestamptz NOT NULL
);
CREATE INDEX policies_by_name ON policies (org_id, lower(name), id);

CREATE TABLE certificates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL CHECK (name <> ''),
  type text NOT NULL CHECK (type IN ('ca_certificate', 'leaf_certificate', 'pkcs12')),
  subject text NOT NULL,
  issuer text NOT NULL,
  fingerprint text NOT NULL,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX certificates_by_name ON certificates (org_id, lower(name), id);

CREATE TABLE policy_certificates (
  policy_id uuid NOT NULL REFERENCES policies ON DELETE CASCADE,
  certificate_id uuid NOT NULL REFERENCES certificates,
  PRIMARY KEY (policy_id, certificate_id)
);

CREATE TABLE policy_assignments (
  device_id uuid NOT NULL REFERENCES devices,
  policy_id uuid NOT NULL REFERENCES policies,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  assigned_at timestamptz NOT NULL,
  -- Stored so that the policy list reads no action items. NULL while the device is retired.
  rollout_state text DEFAULT 'pending' CHECK (rollout_state IN ('installed', 'pending', 'failed')),
  PRIMARY KEY (device_id, policy_id)
);
CREATE INDEX policy_assignments_by_policy ON policy_assignments (policy_id, rollout_state);

CREATE TABLE payload_files (
  file_path text PRIMARY KEY,
  encrypted_content bytea NOT NULL
);

-- A payload outlives its policy or certificate, because cancelled action items still name it.
CREATE TABLE payloads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  kind text NOT NULL CHECK (kind IN ('profile', 'certificate')),
  type text NOT NULL CHECK (type IN (
    'passcode', 'wifi', 'mail', 'vpn', 'ca_certificate', 'leaf_certificate', 'pkcs12'
  )),
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  policy_id uuid REFERENCES policies ON DELETE SET NULL,
  policy_version integer,
  certificate_id uuid REFERENCES certificates ON DELETE SET NULL,
  name text NOT NULL,
  subject text NOT NULL,
  file_name text NOT NULL,
  file_path text REFERENCES payload_files ON DELETE SET NULL,
  sha256 text NOT NULL,
  expires_at timestamptz,
  UNIQUE (policy_id, policy_version, type, platform),
  UNIQUE (certificate_id, platform)
);

-- The payloads that each policy delivers: the profiles of its current version, and its certificates.
CREATE VIEW policy_payloads AS
SELECT policies.id AS policy_id, payloads.id AS payload_id, payloads.platform, payloads.expires_at
FROM policies
JOIN payloads ON payloads.policy_id = policies.id AND payloads.policy_version = policies.version
UNION ALL
SELECT policy_certificates.policy_id, payloads.id, payloads.platform, payloads.expires_at
FROM policy_certificates
JOIN payloads USING (certificate_id);

CREATE TABLE action_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL REFERENCES devices,
  payload_id uuid NOT NULL REFERENCES payloads,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN (
    'pending', 'downloaded', 'awaiting_confirmation', 'installed', 'failed', 'cancelled'
  )),
  failure_reason text CHECK (failure_reason IN ('hash_mismatch', 'install_failed', 'passcode_missing')),
  confirmed_by text CHECK (confirmed_by IN ('user', 'system')),
  -- Set when the server hands out the file, whatever the tablet reports afterwards.
  downloaded_at timestamptz,
  -- A copy of payloads.expires_at, which lets the expiry job use an index of certificate items only.
  payload_expires_at timestamptz,
  updated_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX action_items_current_key ON action_items (device_id, payload_id) WHERE state <> 'cancelled';
CREATE INDEX action_items_downloaded ON action_items (device_id) WHERE downloaded_at IS NOT NULL;
CREATE INDEX action_items_by_expiry ON action_items (payload_expires_at)
  WHERE payload_expires_at IS NOT NULL AND state <> 'cancelled';

CREATE TABLE compliance_reasons (
  device_id uuid NOT NULL REFERENCES devices,
  id bigint GENERATED ALWAYS AS IDENTITY,
  code text NOT NULL CHECK (code IN (
    'payload_failed', 'checkin_overdue', 'location_permission_denied', 'action_pending'
  )),
  -- No foreign key: items are never deleted, and the check costs a tenth of a fleet-wide edit.
  action_item_id uuid,
  message text NOT NULL,
  remediation text NOT NULL,
  started_at timestamptz NOT NULL,
  resolved_at timestamptz,
  PRIMARY KEY (device_id, id)
);
CREATE INDEX compliance_reasons_open ON compliance_reasons (device_id, code) WHERE resolved_at IS NULL;
CREATE INDEX compliance_reasons_open_by_code ON compliance_reasons (code, device_id)
  WHERE resolved_at IS NULL AND code <> 'action_pending';
