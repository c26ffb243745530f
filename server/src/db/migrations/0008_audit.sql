-- Every list of names sorts by this: numbers by value, and accented letters with their base letter.
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');

DROP INDEX members_by_name, policies_by_name, certificates_by_name;
CREATE INDEX members_by_name ON members (org_id, display_name COLLATE natural_order, user_id);
CREATE INDEX policies_by_name ON policies (org_id, name COLLATE natural_order, id);
CREATE INDEX certificates_by_name ON certificates (org_id, name COLLATE natural_order, id);

ALTER TABLE members
  ADD COLUMN is_erased boolean NOT NULL DEFAULT false CHECK (NOT (is_erased AND is_active)),
  -- Earlier names and e-mail addresses, which an erasure has to find in stored text.
  ADD COLUMN former_names text[] NOT NULL DEFAULT '{}';

CREATE FUNCTION record_former_names() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.former_names = ARRAY(SELECT DISTINCT unnest(OLD.former_names || OLD.display_name || OLD.email));
  RETURN NEW;
END $$;
CREATE TRIGGER record_former_names BEFORE UPDATE ON members
  FOR EACH ROW WHEN ((OLD.display_name, OLD.email) <> (NEW.display_name, NEW.email) AND NOT NEW.is_erased)
  EXECUTE FUNCTION record_former_names();

-- NULL for a session that is older than this column.
ALTER TABLE sessions ADD COLUMN created_at timestamptz;
CREATE INDEX sessions_without_enrollment ON sessions (user_id) WHERE enrollment_id IS NULL;

-- A write inserts its row first, and sets the subject, changes and result before it commits.
CREATE TABLE audit_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations,
  -- NULL for the command line.
  actor_user_id uuid REFERENCES members,
  action text NOT NULL,
  kind text NOT NULL GENERATED ALWAYS AS (split_part(action, '.', 1)) STORED,
  -- Stays NULL for a write that changed nothing. Its row serves only a repeat of request_id.
  subject jsonb,
  changes jsonb NOT NULL DEFAULT '[]',
  command_count integer,
  request_id text,
  result jsonb,
  -- Milliseconds, the precision of the list cursor that holds it.
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX audit_events_request_key ON audit_events (actor_user_id, action, request_id)
  WHERE request_id IS NOT NULL;
CREATE INDEX audit_events_by_time ON audit_events (org_id, created_at, id);
CREATE INDEX audit_events_by_kind ON audit_events (org_id, kind, created_at, id);
CREATE INDEX audit_events_by_actor ON audit_events (actor_user_id, created_at, id);
CREATE INDEX audit_events_by_actor_and_kind ON audit_events (actor_user_id, kind, created_at, id);

-- The records whose Activity lists an event: its subject, and others that it changed.
CREATE TABLE audit_event_subjects (
  subject_id text NOT NULL,
  audit_event_id bigint NOT NULL REFERENCES audit_events,
  PRIMARY KEY (subject_id, audit_event_id)
);
