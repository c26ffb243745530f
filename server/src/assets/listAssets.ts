import {
  assetStateSchema,
  type Asset,
  type AssetDevice,
  type AssetFilter,
  type AssetListQuery,
  type AssetSummary,
  type Page,
} from '@tabard/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../context';
import type { Database, Tables } from '../db/database';
import { matchAnyId, selectMemberReference } from '../db/expressions';
import { selectIsoTime } from '../db/jsonSelections';
import { NAME_ORDER } from '../db/listPage';
import { listFilteredPage } from '../deviceFilter/filteredPage';
import { matchExpiringWarranty } from '../deviceFilter/warnings';
import { createNotFoundError } from '../http/ApiError';
import { ASSET_FIELDS } from './storedAssets';

const ASSET_DEVICE = sql<AssetDevice>`json_build_object(
  'id', devices.id, 'name', devices.name, 'status', status, 'enrolled_at', ${selectIsoTime('enrolled_at')},
  'assigned_user', ${selectMemberReference('devices.user_id')}
)`;

function selectAssets(
  db: Database,
): SelectQueryBuilder<Tables, 'assets', Asset> {
  return db
    .selectFrom('assets')
    .select([
      'id',
      'name',
      ...ASSET_FIELDS.filter(field => field !== 'model'),
      sql<
        string | null
      >`coalesce(model, (SELECT model FROM devices WHERE id = assets.device_id))`.as(
        'model',
      ),
      sql<AssetDevice | null>`(SELECT ${ASSET_DEVICE} FROM devices WHERE id = assets.device_id)`.as(
        'device',
      ),
    ]);
}

function matchAssetFilter(
  orgId: string,
  filter: Omit<AssetFilter, 'search'>,
  now: Date,
): RawBuilder<boolean> {
  const conditions = [sql`org_id = ${orgId}`];
  if (filter.asset_tag !== undefined) {
    conditions.push(sql`upper(asset_tag) = upper(${filter.asset_tag})`);
  }
  if (filter.is_enrolled !== undefined) {
    conditions.push(
      filter.is_enrolled ? sql`device_id IS NOT NULL` : sql`device_id IS NULL`,
    );
  }
  if (filter.asset_state) {
    conditions.push(sql`asset_state = ${filter.asset_state}`);
  }
  if (filter.is_warranty_expiring !== undefined) {
    const isExpiring = matchExpiringWarranty(orgId, now);
    conditions.push(
      filter.is_warranty_expiring ? isExpiring : sql`${isExpiring} IS NOT TRUE`,
    );
  }
  return sql`(${sql.join(conditions, sql` AND `)})`;
}

/** By name, after the assets whose whole tag or hardware serial is `query.search`. */
export function listAssets(
  { db, clock }: ServerContext,
  orgId: string,
  query: AssetListQuery,
): Promise<Page<Asset>> {
  return listFilteredPage<Asset>(
    db,
    {
      table: 'assets',
      orgId,
      condition: matchAssetFilter(orgId, query, clock.now()),
      order: NAME_ORDER,
      loadItems: assetIds =>
        selectAssets(db).where(matchAnyId('id', assetIds)).execute(),
    },
    query,
  );
}

export function getAsset(
  db: Database,
  orgId: string,
  assetId: string,
): Promise<Asset> {
  return selectAssets(db)
    .where('org_id', '=', orgId)
    .where('id', '=', assetId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Asset'));
}

export function getAssetSummary(
  { db, clock }: ServerContext,
  orgId: string,
): Promise<AssetSummary> {
  const selectCount = (filter: AssetFilter): RawBuilder<number> =>
    sql`count(*) FILTER (WHERE ${matchAssetFilter(orgId, filter, clock.now())})`;
  const stateCounts = assetStateSchema.options.map(
    state => sql`${sql.lit(state)}, ${selectCount({ asset_state: state })}`,
  );
  return db
    .selectFrom('assets')
    .select([
      selectCount({}).as('total'),
      selectCount({ is_enrolled: false }).as('never_enrolled'),
      selectCount({ is_warranty_expiring: true }).as('warranty_expiring'),
      sql<
        AssetSummary['by_state']
      >`json_build_object(${sql.join(stateCounts)})`.as('by_state'),
    ])
    .where('org_id', '=', orgId)
    .executeTakeFirstOrThrow();
}

/** Newest first. */
export async function listAssetDevices(
  db: Database,
  assetId: string,
): Promise<AssetDevice[]> {
  const rows = await db
    .selectFrom('device_assets')
    .innerJoin('devices', 'devices.id', 'device_id')
    .select(ASSET_DEVICE.as('device'))
    .where('asset_id', '=', assetId)
    .orderBy('enrolled_at', 'desc')
    .execute();
  return rows.map(row => row.device);
}
