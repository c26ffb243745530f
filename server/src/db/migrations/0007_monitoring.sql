-- The first day of the usage period that contains instant. start_day is 1 to 28, so every month has it.
CREATE FUNCTION get_usage_period_start(instant timestamptz, time_zone text, start_day integer) RETURNS date
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN date_trunc('month', (instant AT TIME ZONE time_zone) - make_interval(days => start_day - 1))::date
    + (start_day - 1);

CREATE TABLE usage_samples (
  device_id uuid NOT NULL REFERENCES devices,
  period_start date NOT NULL,
  home_mb integer NOT NULL CHECK (home_mb >= 0),
  roaming_mb integer NOT NULL CHECK (roaming_mb >= 0),
  source text NOT NULL CHECK (source IN ('device', 'admin', 'import')),
  recorded_at timestamptz NOT NULL,
  PRIMARY KEY (device_id, period_start)
);

-- Keyed by enrollment, so that a tablet's next user inherits no location.
CREATE TABLE location_samples (
  enrollment_id uuid NOT NULL REFERENCES enrollments,
  recorded_at timestamptz NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  accuracy_m double precision NOT NULL CHECK (accuracy_m >= 0),
  PRIMARY KEY (enrollment_id, recorded_at)
);
CREATE INDEX location_samples_by_time ON location_samples (recorded_at);

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations,
  type text NOT NULL CHECK (type IN (
    'limit_reached', 'unenroll_requested', 'assigned_user_changed', 'certificate_expiring'
  )),
  title text NOT NULL,
  body text NOT NULL,
  device_id uuid REFERENCES devices,
  certificate_id uuid REFERENCES certificates ON DELETE CASCADE,
  deduplication_key text UNIQUE,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  CHECK (num_nonnulls(device_id, certificate_id) = 1)
);
CREATE INDEX alerts_by_organisation ON alerts (org_id, sequence_number);
CREATE INDEX alerts_unread ON alerts (org_id) WHERE read_at IS NULL;
