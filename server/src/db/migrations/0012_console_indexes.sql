-- Only a query by audit_event_id may use this index. Statistics from before a bulk command call it
-- empty, and a check-in that filters by state would otherwise scan all of it.
DROP INDEX commands_by_audit_event;
CREATE INDEX commands_by_audit_event ON commands (audit_event_id, state)
  WHERE state <> 'done' AND audit_event_id IS NOT NULL;
