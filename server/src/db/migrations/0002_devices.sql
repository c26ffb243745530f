-- Every check-in updates its device row. The free space, and the absence of an index on
-- last_checkin or a volatile field, keep that a heap-only update.
-- PostgreSQL decodes a row up to the last column that a query reads, so those of fleet-wide scans come first.
CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  -- Milliseconds, the precision of the list cursor that holds it.
  last_checkin timestamptz(3) NOT NULL,
  status text NOT NULL DEFAULT 'enrolled' CHECK (status IN ('enrolled', 'retire_requested', 'retired')),
  compliance text NOT NULL DEFAULT 'compliant' CHECK (compliance IN ('compliant', 'pending', 'noncompliant')),
  storage_total_mb integer CHECK (storage_total_mb >= 0),
  storage_free_mb integer CHECK (storage_free_mb >= 0),
  platform text CHECK (platform IN ('ios', 'android')),
  os_version text,
  model text,
  user_id uuid NOT NULL REFERENCES members,
  serial text NOT NULL CHECK (serial <> ''),
  serial_source text NOT NULL CHECK (serial_source IN ('hardware', 'platform_id')),
  reported_name text,
  custom_name text,
  name text NOT NULL GENERATED ALWAYS AS (coalesce(custom_name, reported_name, model, serial)) STORED,
  asset_tag text CHECK (asset_tag <> ''),
  notes text,
  manufacturer text,
  app_version text,
  memory_total_mb integer CHECK (memory_total_mb >= 0),
  battery_pct smallint CHECK (battery_pct BETWEEN 0 AND 100),
  is_charging boolean,
  is_passcode_set boolean,
  connection_type text,
  wifi_ssid text,
  ip text,
  carrier text,
  location_permission text NOT NULL DEFAULT 'undetermined'
    CHECK (location_permission IN ('granted', 'denied', 'undetermined')),
  sync_version bigint NOT NULL DEFAULT 1,
  enrolled_at timestamptz NOT NULL
) WITH (fillfactor = 80);
CREATE UNIQUE INDEX devices_serial_key ON devices (org_id, upper(serial));
CREATE UNIQUE INDEX devices_asset_tag_key ON devices (org_id, upper(asset_tag)) WHERE asset_tag IS NOT NULL;
CREATE INDEX devices_by_name ON devices (org_id, lower(name), id);
CREATE INDEX devices_by_user ON devices (user_id);

-- The searchable fields of a device and of its assigned user in one value, so that one index serves
-- words from any of them. A table of its own keeps it out of the row that every check-in rewrites.
CREATE TABLE device_search_texts (
  device_id uuid PRIMARY KEY REFERENCES devices,
  search_text text NOT NULL
);
CREATE INDEX device_search_texts_by_trigram ON device_search_texts USING gin (search_text gin_trgm_ops);

CREATE FUNCTION refresh_device_search_text(changed_device_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO device_search_texts (device_id, search_text)
  SELECT id, concat_ws(
    ' ', normalize_search_text(name), normalize_search_text(serial), normalize_search_text(asset_tag), members.search_text
  )
  FROM devices JOIN members USING (user_id)
  WHERE id = changed_device_id
  ON CONFLICT (device_id) DO UPDATE SET search_text = excluded.search_text;
END $$;

CREATE FUNCTION reindex_device() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_device_search_text(NEW.id);
  RETURN NULL;
END $$;

CREATE FUNCTION reindex_member_devices() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Without the locks, a concurrent device rename would write back the member's old name.
  PERFORM FROM devices WHERE user_id = NEW.user_id ORDER BY id FOR NO KEY UPDATE;
  PERFORM refresh_device_search_text(id) FROM devices WHERE user_id = NEW.user_id;
  RETURN NULL;
END $$;

CREATE TRIGGER reindex_after_insert AFTER INSERT ON devices
  FOR EACH ROW EXECUTE FUNCTION reindex_device();
CREATE TRIGGER reindex_after_update AFTER UPDATE OF name, serial, asset_tag, user_id ON devices
  FOR EACH ROW
  WHEN ((OLD.name, OLD.serial, OLD.asset_tag, OLD.user_id) IS DISTINCT FROM (NEW.name, NEW.serial, NEW.asset_tag, NEW.user_id))
  EXECUTE FUNCTION reindex_device();
CREATE TRIGGER reindex_devices_after_update AFTER UPDATE ON members
  FOR EACH ROW WHEN (OLD.search_text <> NEW.search_text)
  EXECUTE FUNCTION reindex_member_devices();

CREATE TABLE device_events (
  device_id uuid NOT NULL REFERENCES devices,
  id bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL CHECK (type IN (
    'enrolled', 'field_changed', 'policy_assigned', 'policy_unassigned', 'payload_installed', 'payload_failed'
  )),
  field text CHECK ((field IS NOT NULL) = (type = 'field_changed')),
  subject text,
  old_value text,
  new_value text,
  actor_user_id uuid REFERENCES members,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (device_id, id)
);

-- The fleet's counts at the end of each day in the organisation's time zone.
CREATE TABLE compliance_snapshots (
  org_id uuid NOT NULL REFERENCES organisations,
  date date NOT NULL,
  compliant integer NOT NULL,
  pending integer NOT NULL,
  noncompliant integer NOT NULL,
  PRIMARY KEY (org_id, date)
);
