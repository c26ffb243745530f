import { sql, type RawBuilder } from 'kysely';

/** Whether a policy of the enclosing query's `devices` row enables location. */
export function hasLocationPolicy(): RawBuilder<boolean> {
  return sql<boolean>`EXISTS (
    SELECT FROM policy_assignments
    JOIN policies ON policies.id = policy_assignments.policy_id
    WHERE policy_assignments.device_id = devices.id AND policies.location_interval_min IS NOT NULL
  )`;
}
