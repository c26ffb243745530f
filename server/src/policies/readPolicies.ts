import type { Page, PageQuery, Policy } from '@tabard/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../db/database';
import { listPageByName } from '../db/listPage';
import { selectPolicySettings } from '../deviceState/deviceView';
import { createNotFoundError } from '../http/ApiError';

type PolicyRow = Omit<Policy, 'device_count'>;

function selectPolicies(
  db: Database,
  orgId: string,
): SelectQueryBuilder<Tables, 'policies', PolicyRow> {
  const rollout = sql<Policy['rollout']>`(
    SELECT json_build_object(
      'installed', count(*) FILTER (WHERE rollout_state = 'installed'),
      'pending', count(*) FILTER (WHERE rollout_state = 'pending'),
      'failed', count(*) FILTER (WHERE rollout_state = 'failed')
    )
    FROM device_policies
    WHERE policy_id = policies.id
  )`;
  // The queue has no index on policy_id, so one scan counts it for all policies.
  const queuedDeviceCount = sql<number>`coalesce((
    SELECT jsonb_object_agg(policy_id, device_count) FROM (
      SELECT policy_id, count(DISTINCT device_id) AS device_count
      FROM reconciliation_queue WHERE policy_id IS NOT NULL GROUP BY policy_id
    ) AS counts
  ) -> policies.id::text, '0')`;
  return selectPolicySettings(db)
    .select([
      'updated_at',
      rollout.as('rollout'),
      queuedDeviceCount.as('queued_device_count'),
    ])
    .where('org_id', '=', orgId);
}

function addDeviceCount(row: PolicyRow): Policy {
  const { installed, pending, failed } = row.rollout;
  return { ...row, device_count: installed + pending + failed };
}

export async function getPolicy(
  db: Database,
  orgId: string,
  policyId: string,
): Promise<Policy> {
  const row = await selectPolicies(db, orgId)
    .where('id', '=', policyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Policy'));
  return addDeviceCount(row);
}

export async function listPolicies(
  db: Database,
  orgId: string,
  pageQuery: PageQuery,
): Promise<Page<Policy>> {
  const page = await listPageByName(selectPolicies(db, orgId), pageQuery);
  return { ...page, items: page.items.map(addDeviceCount) };
}
