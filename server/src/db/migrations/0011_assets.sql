CREATE FUNCTION remove_accents(value text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN unaccent('unaccent', value);

-- The same result in half the time: PostgreSQL cannot inline a call of unaccent, and ASCII text needs none.
CREATE OR REPLACE FUNCTION normalize_search_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(
    lower(CASE WHEN octet_length(value) > length(value) THEN remove_accents(value) ELSE coalesce(value, '') END),
    '[[:punct:][:space:]]', '', 'g'
  );

-- The link to a device is kept here and in earlier_devices, so that an import locks no device.
CREATE TABLE assets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  -- The active device, or else the latest. NULL before the first enrollment.
  device_id uuid UNIQUE REFERENCES devices,
  asset_state text NOT NULL DEFAULT 'in_use' CHECK (asset_state IN ('in_use', 'in_stock', 'in_repair', 'lost')),
  asset_tag text CHECK (asset_tag <> ''),
  hardware_serial text CHECK (hardware_serial <> ''),
  model text,
  purchase_date date,
  warranty_end_date date,
  cost_centre text,
  phone_number text,
  -- A tag that was entered when device_id enrolled, and could not be linked.
  claimed_asset_tag text,
  name text NOT NULL GENERATED ALWAYS AS (coalesce(asset_tag, hardware_serial, 'Untagged')) STORED,
  -- Brackets mark the values whose exact match ranks first. Long identifiers follow the slash.
  search_text text NOT NULL GENERATED ALWAYS AS (
    '[' || normalize_search_text(asset_tag) || '] ' || normalize_search_text(model) || ' '
    || normalize_search_text(cost_centre) || ' / [' || normalize_search_text(hardware_serial) || '] '
    || normalize_search_text(phone_number)
  ) STORED
);
INSERT INTO assets (org_id, device_id, asset_tag) SELECT org_id, id, asset_tag FROM devices;

CREATE UNIQUE INDEX assets_tag_key ON assets (org_id, upper(asset_tag)) WHERE asset_tag IS NOT NULL;
CREATE UNIQUE INDEX assets_serial_key ON assets (org_id, upper(hardware_serial)) WHERE hardware_serial IS NOT NULL;
CREATE INDEX assets_by_name ON assets (org_id, name COLLATE natural_order, id);
CREATE INDEX assets_by_warranty_end ON assets (org_id, warranty_end_date) WHERE warranty_end_date IS NOT NULL;
CREATE INDEX assets_out_of_use ON assets (org_id, asset_state) WHERE asset_state <> 'in_use' AND device_id IS NOT NULL;

-- A carrier writes a number with or without its country code, so the look-up uses its last digits.
CREATE FUNCTION get_phone_suffix(phone_number text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN right(regexp_replace(phone_number, '\D', '', 'g'), 7);
CREATE INDEX assets_by_phone_suffix ON assets (org_id, get_phone_suffix(phone_number))
  WHERE phone_number IS NOT NULL AND device_id IS NOT NULL;

-- The retired devices that an asset had before assets.device_id.
CREATE TABLE earlier_devices (
  device_id uuid PRIMARY KEY REFERENCES devices,
  asset_id uuid NOT NULL REFERENCES assets
);
CREATE INDEX earlier_devices_by_asset ON earlier_devices (asset_id);

-- Exactly one row for each device.
CREATE VIEW device_assets AS
SELECT device_id, id AS asset_id, org_id, asset_state, asset_tag, hardware_serial, purchase_date,
  warranty_end_date, cost_centre, phone_number, search_text
FROM assets
WHERE device_id IS NOT NULL
UNION ALL
SELECT earlier_devices.device_id, asset_id, org_id, asset_state, asset_tag, hardware_serial, purchase_date,
  warranty_end_date, cost_centre, phone_number, search_text
FROM earlier_devices
JOIN assets ON id = asset_id;

CREATE OR REPLACE FUNCTION refresh_device_search_text(changed_device_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO device_search_texts AS stored (device_id, search_text)
  SELECT id, format(
    '[%s] %s %s [%s]',
    normalize_search_text(name),
    (SELECT search_text FROM members WHERE user_id = devices.user_id),
    (SELECT search_text FROM device_assets WHERE device_id = devices.id),
    normalize_search_text(serial)
  )
  FROM devices
  WHERE id = changed_device_id
  ON CONFLICT (device_id) DO UPDATE SET search_text = excluded.search_text WHERE stored.search_text <> excluded.search_text;
END $$;

CREATE FUNCTION register_device() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO assets (org_id, device_id) VALUES (NEW.org_id, NEW.id);
  PERFORM refresh_device_search_text(NEW.id);
  RETURN NULL;
END $$;

DROP TRIGGER reindex_after_insert ON devices;
CREATE TRIGGER register_after_insert AFTER INSERT ON devices
  FOR EACH ROW EXECUTE FUNCTION register_device();

DROP TRIGGER reindex_after_update ON devices;
ALTER TABLE devices DROP asset_tag;
CREATE TRIGGER reindex_after_update AFTER UPDATE OF name, serial, user_id ON devices
  FOR EACH ROW WHEN ((OLD.name, OLD.serial, OLD.user_id) IS DISTINCT FROM (NEW.name, NEW.serial, NEW.user_id))
  EXECUTE FUNCTION reindex_device();

CREATE FUNCTION reindex_queued_device() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_device_search_text(OLD.device_id);
  RETURN NULL;
END $$;

-- A search text is written under its device's lock. After a change to an asset or a member, that is
-- when reconciliation takes the device's entry from the queue.
ALTER TABLE reconciliation_queue ADD is_search_text_stale boolean NOT NULL DEFAULT false;
CREATE TRIGGER reindex_after_delete AFTER DELETE ON reconciliation_queue
  FOR EACH ROW WHEN (OLD.is_search_text_stale)
  EXECUTE FUNCTION reindex_queued_device();

CREATE OR REPLACE FUNCTION reindex_member_devices() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO reconciliation_queue (device_id, is_search_text_stale)
  SELECT id, true FROM devices WHERE user_id = NEW.user_id;
  RETURN NULL;
END $$;

DROP INDEX device_search_texts_by_trigram;
TRUNCATE device_search_texts;
SELECT count(refresh_device_search_text(id)) FROM devices;
CREATE INDEX device_search_texts_by_trigram ON device_search_texts USING gin (search_text gin_trgm_ops);

DROP INDEX devices_by_name;
CREATE INDEX devices_by_name ON devices (org_id, name COLLATE natural_order, id);
CREATE INDEX devices_by_status ON devices (org_id, status) WHERE status <> 'enrolled';
CREATE INDEX devices_by_os_version ON devices (platform, os_version COLLATE natural_order);
CREATE INDEX members_deactivated ON members (user_id) WHERE NOT is_active;

-- Devices and members are never deleted, and checking both keys doubles the cost of a fleet-wide insert.
ALTER TABLE device_events
  DROP CONSTRAINT device_events_device_id_fkey,
  DROP CONSTRAINT device_events_actor_user_id_fkey,
  DROP CONSTRAINT device_events_type_check,
  ADD CONSTRAINT device_events_type_check CHECK (type IN (
    'enrolled', 'asset_linked', 'field_changed', 'policy_assigned', 'policy_unassigned', 'payload_installed', 'payload_failed'
  ));

-- The passwords that a member import generated, for a repeat of its request.
CREATE TABLE import_passwords (
  user_id uuid NOT NULL REFERENCES members,
  request_id text NOT NULL,
  encrypted_passwords bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, request_id)
);

-- The progress of a session's import, or NULL once it has ended. Losing it in a crash does no harm.
CREATE UNLOGGED TABLE import_progress (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  progress jsonb,
  expires_at timestamptz NOT NULL
);
