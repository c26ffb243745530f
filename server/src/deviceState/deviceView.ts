import {
  inventorySchema,
  payloadSchema,
  policySettingsSchema,
  reasonCodeSchema,
  type ActionItem,
  type AssignedPolicy,
  type ComplianceReason,
  type Device,
  type DeviceView,
  type Payload,
  type PolicySettings,
  type Usage,
} from '@tabard/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { selectIsoTime, selectJsonArray } from '../db/jsonSelections';
import { createNotFoundError } from '../http/ApiError';

const POLICY_COLUMNS = policySettingsSchema
  .keyof()
  .exclude(['cert_ids']).options;
const PAYLOAD_COLUMNS = payloadSchema.keyof().exclude(['expires_at']).options;

// The subqueries here are correlated with `devices`.

const ASSET_TAG = sql<
  string | null
>`(SELECT asset_tag FROM device_assets WHERE device_id = devices.id)`;

const OPEN_REASONS = selectJsonArray<ComplianceReason>(sql`
  SELECT code, message, remediation, action_item_id, ${selectIsoTime('started_at')} AS started_at
  FROM compliance_reasons WHERE device_id = devices.id AND resolved_at IS NULL
  ORDER BY array_position(${reasonCodeSchema.options}::text[], code), compliance_reasons.started_at, message
`);

type ItemRow = Omit<ActionItem, 'payload'> & { payload_id: string };

const ITEM_ROWS = selectJsonArray<ItemRow>(sql`
  SELECT id, payload_id, state, failure_reason, confirmed_by, ${selectIsoTime('updated_at')} AS updated_at
  FROM action_items WHERE device_id = devices.id AND state <> 'cancelled'
`);

const POLICY_REFERENCES = selectJsonArray<
  Pick<AssignedPolicy, 'id' | 'source' | 'assigned_at'>
>(sql`
  SELECT policy_id AS id, source, ${selectIsoTime('assigned_at')} AS assigned_at
  FROM device_policies WHERE device_id = devices.id ORDER BY sequence_number
`);

const USAGE = sql<Usage>`(
  SELECT json_build_object(
    'period_start', usage_period_start,
    'period_starts_at', ${selectIsoTime('starts_at')},
    'period_ends_at', ${selectIsoTime('ends_at')},
    'home_mb', home_mb,
    'roaming_mb', roaming_mb,
    'home_limit_mb', home_limit_mb,
    'roaming_limit_mb', roaming_limit_mb,
    'source', usage_source,
    'recorded_at', ${selectIsoTime('usage_recorded_at')}
  )
  FROM (
    SELECT usage_period_start::timestamp AT TIME ZONE time_zone AS starts_at,
      (usage_period_start + interval '1 month') AT TIME ZONE time_zone AS ends_at
    FROM organisations WHERE id = devices.org_id
  ) AS period
)`;

type DeviceFields = Omit<Device, 'compliance_reasons'>;

/** What a tablet holds apart from its inbox, with the version that identifies it. */
export type VersionedView = Omit<DeviceView, 'messages'> & {
  sync_version: number;
};

/** Selects what a device's own employee may see, which excludes the admins' notes. */
export function selectDevices(
  db: Database,
): SelectQueryBuilder<Tables, 'devices', DeviceFields> {
  return db
    .selectFrom('devices')
    .select([
      'devices.id',
      'devices.org_id',
      'devices.user_id',
      'serial',
      'serial_source',
      ASSET_TAG.as('asset_tag'),
      ...inventorySchema.keyof().options,
      'status',
      'compliance',
      'location_enabled',
      'location_permission',
      'last_checkin',
      'enrolled_at',
      OPEN_REASONS.as('compliance_details'),
    ]);
}

export function addReasonMessages<Row extends DeviceFields>(
  row: Row,
): Row & Device {
  return {
    compliance_reasons: row.compliance_details.map(reason => reason.message),
    ...row,
  };
}

/** Selects the fields of a policy that may leave the server, which excludes its secrets. */
export function selectPolicySettings(
  db: Database,
): SelectQueryBuilder<Tables, 'policies', PolicySettings> {
  return db.selectFrom('policies').select([
    ...POLICY_COLUMNS,
    sql<string[]>`ARRAY(
      SELECT certificate_id FROM policy_certificates
      WHERE policy_id = policies.id AND is_standalone ORDER BY certificate_id
    )`.as('cert_ids'),
  ]);
}

/** Reads each policy and payload once, however many devices have it. */
function loadSharedRecords(
  db: Database,
  policyIds: string[],
  payloadIds: string[],
): Promise<{ policies: PolicySettings[]; payloads: Payload[] }> {
  const policies = selectJsonArray<PolicySettings>(
    sql`${selectPolicySettings(db).where(matchAnyId('id', [...new Set(policyIds)]))}`,
  );
  // This is the order of installation. Certificates come first, because profiles may rely on them.
  const payloads = selectJsonArray<Payload>(sql`
    SELECT ${sql.raw(PAYLOAD_COLUMNS.join(', '))}, ${selectIsoTime('expires_at')} AS expires_at
    FROM payloads WHERE ${matchAnyId('id', [...new Set(payloadIds)])} ORDER BY kind, name, id
  `);
  return db
    .selectNoFrom([policies.as('policies'), payloads.as('payloads')])
    .executeTakeFirstOrThrow();
}

/** Returns the views by device id. */
export async function loadDeviceViews(
  db: Database,
  deviceIds: readonly string[],
): Promise<Map<string, VersionedView>> {
  const rows = await selectDevices(db)
    .select([
      'sync_version',
      ITEM_ROWS.as('item_rows'),
      POLICY_REFERENCES.as('policy_references'),
      USAGE.as('usage'),
    ])
    .where(matchAnyId('id', deviceIds))
    .execute();
  const { policies, payloads } = await loadSharedRecords(
    db,
    rows.flatMap(row => row.policy_references).map(({ id }) => id),
    rows.flatMap(row => row.item_rows).map(item => item.payload_id),
  );
  return new Map(
    rows.map(row => [
      row.id,
      {
        sync_version: row.sync_version,
        device: addReasonMessages(row),
        action_items: payloads.flatMap(payload => {
          const item = row.item_rows.find(
            ({ payload_id }) => payload_id === payload.id,
          );
          return item ? { payload, ...item } : [];
        }),
        policies: row.policy_references.flatMap(
          ({ id, source, assigned_at }) => {
            const settings = policies.find(policy => policy.id === id);
            return settings ? { source, assigned_at, ...settings } : [];
          },
        ),
        usage: row.usage,
      },
    ]),
  );
}

export async function getDeviceView(
  db: Database,
  deviceId: string,
): Promise<VersionedView> {
  const view = (await loadDeviceViews(db, [deviceId])).get(deviceId);
  if (!view) {
    throw createNotFoundError('Device');
  }
  return view;
}
