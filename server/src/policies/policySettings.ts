import type { PolicySettings } from '@tabard/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../db/database';

/** Selects the fields of a policy that may leave the server, which excludes its secrets. */
export function selectPolicySettings(
  db: Database,
): SelectQueryBuilder<Tables, 'policies', PolicySettings> {
  return db.selectFrom('policies').select([
    'id',
    'org_id',
    'name',
    'version',
    'passcode_required',
    'min_passcode_len',
    'wifi',
    'mail',
    'vpn',
    'home_limit_mb',
    'roaming_limit_mb',
    'period_start_day',
    'location_interval_min',
    sql<string[]>`ARRAY(
      SELECT certificate_id FROM policy_certificates WHERE policy_id = policies.id ORDER BY certificate_id
    )`.as('cert_ids'),
  ]);
}
