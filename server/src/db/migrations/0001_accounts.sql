CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Stored text and search terms both pass through this, so case, accents and punctuation never matter.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(lower(unaccent('unaccent', coalesce(value, ''))), '[[:punct:][:space:]]', '', 'g');

CREATE TABLE encryption_key_check (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  fingerprint bytea NOT NULL
);

CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  time_zone text NOT NULL,
  -- A usage period that started after this time has not incremented sync_version yet.
  usage_periods_checked_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX organisations_name_key ON organisations (lower(name));

CREATE TABLE members (
  user_id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  email text NOT NULL,
  display_name text NOT NULL CHECK (display_name <> ''),
  role text NOT NULL CHECK (role IN ('employee', 'admin')),
  password_hash text NOT NULL,
  is_active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(display_name) || ' ' || normalize_search_text(email)
  ) STORED
);
-- Partial, so that PostgreSQL does not treat email as a key. Updating a key blocks the foreign key
-- checks of a transaction that holds the member's device, which deadlocks with reindex_member_devices.
CREATE UNIQUE INDEX members_email_key ON members (email) WHERE email IS NOT NULL;
CREATE INDEX members_by_name ON members (org_id, lower(display_name), user_id);
CREATE INDEX members_by_search_text ON members USING gin (search_text gin_trgm_ops);
CREATE INDEX members_admins ON members (org_id) WHERE role = 'admin';

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
