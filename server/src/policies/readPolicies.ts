import type { Page, PageQuery, Policy } from '@tabard/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { addValidity } from '../certificates/readCertificates';
import type { ServerContext } from '../context';
import type { Database, Tables } from '../db/database';
import { selectIsoTime, selectJsonArray } from '../db/jsonSelections';
import { listPageByName } from '../db/listPage';
import { selectPolicySettings } from '../deviceState/deviceView';
import { createNotFoundError } from '../http/ApiError';

type CertificateRow = Omit<Policy['certificates'][number], 'validity'>;

interface PolicyRow extends Omit<
  Policy,
  'device_count' | 'group_ids' | 'certificates'
> {
  certificates: CertificateRow[];
}

// These subqueries are correlated with `policies`.

export const SCOPE_SELECTIONS = [
  sql<boolean>`EXISTS (SELECT FROM policy_scopes WHERE policy_id = policies.id AND group_id IS NULL)`.as(
    'includes_all_devices',
  ),
  selectJsonArray<Policy['groups'][number]>(sql`
    SELECT groups.id, groups.name FROM policy_scopes JOIN groups ON groups.id = group_id
    WHERE policy_id = policies.id ORDER BY groups.name COLLATE natural_order
  `).as('groups'),
] as const;

const CERTIFICATES = selectJsonArray<CertificateRow>(sql`
  SELECT certificates.id, certificates.name,
    ${selectIsoTime('valid_from')} AS valid_from, ${selectIsoTime('expires_at')} AS expires_at
  FROM policy_certificates JOIN certificates ON certificates.id = certificate_id
  WHERE policy_id = policies.id ORDER BY certificates.expires_at, certificates.id
`);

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
      ...SCOPE_SELECTIONS,
      CERTIFICATES.as('certificates'),
      rollout.as('rollout'),
      queuedDeviceCount.as('queued_device_count'),
    ])
    .where('org_id', '=', orgId);
}

function buildPolicy(row: PolicyRow, now: Date): Policy {
  const { installed, pending, failed } = row.rollout;
  return {
    ...row,
    device_count: installed + pending + failed,
    group_ids: row.groups.map(group => group.id),
    certificates: row.certificates.map(certificate =>
      addValidity(certificate, now),
    ),
  };
}

export async function getPolicy(
  { db, clock }: ServerContext,
  orgId: string,
  policyId: string,
): Promise<Policy> {
  const row = await selectPolicies(db, orgId)
    .where('id', '=', policyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Policy'));
  return buildPolicy(row, clock.now());
}

export async function listPolicies(
  { db, clock }: ServerContext,
  orgId: string,
  pageQuery: PageQuery,
): Promise<Page<Policy>> {
  const page = await listPageByName(selectPolicies(db, orgId), pageQuery);
  return {
    ...page,
    items: page.items.map(row => buildPolicy(row, clock.now())),
  };
}
