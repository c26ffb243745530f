import type { AssetInput } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import {
  loadAssets,
  UNIQUE_FIELDS,
  type StoredAsset,
  type UniqueField,
} from '../../assets/storedAssets';
import type { Database } from '../../db/database';
import type { RowLocation, ValidRow } from '../csv/csvFile';
import type { AssetRowFields } from './assetRows';

export interface MatchedRow extends RowLocation {
  input: AssetInput;
  /** The distinct assets that the row's device, tag and hardware serial name. */
  assets: StoredAsset[];
  /** Describes a serial that is neither a device's nor usable as the hardware serial. */
  unknownSerial?: string;
  /** The device that has the row's serial. */
  deviceId: string | null;
  isEarlierDevice: boolean;
}

/** What each identifier of one row names. */
interface MatchedIds {
  device_id: string | null;
  device_asset_id: string | null;
  tag_asset_id: string | null;
  serial_asset_id: string | null;
}

/**
 * The subquery hides `orgId` from the planner. It would expect no rows for an organisation that
 * the statistics predate, and might then scan all of them in each look-up.
 */
export function matchOrganisation(orgId: string): RawBuilder<boolean> {
  return sql`org_id = (SELECT ${orgId}::uuid)`;
}

/** The result has the order of `rows`. */
async function findMatchedIds(
  db: Database,
  orgId: string,
  rows: readonly ValidRow<AssetRowFields>[],
): Promise<MatchedIds[]> {
  const isInOrganisation = matchOrganisation(orgId);
  const lockClause = sql.raw(db.isTransaction ? 'FOR UPDATE' : '');
  const result = await sql<MatchedIds>`
    SELECT device.id AS device_id,
      (
        SELECT id FROM assets
        WHERE id = (SELECT asset_id FROM device_assets WHERE device_id = device.id) ${lockClause}
      ) AS device_asset_id,
      (
        SELECT id FROM assets
        WHERE ${isInOrganisation} AND upper(asset_tag) = upper(keys.tag) ${lockClause}
      ) AS tag_asset_id,
      (
        SELECT id FROM assets
        WHERE ${isInOrganisation} AND upper(hardware_serial) = upper(keys.hardware_serial) ${lockClause}
      ) AS serial_asset_id
    FROM unnest(
      ${rows.map(row => row.fields.serial)}::text[],
      ${rows.map(row => row.fields.asset_tag)}::text[],
      ${rows.map(({ fields }) => fields.hardware_serial ?? fields.serial)}::text[]
    ) WITH ORDINALITY AS keys (serial, tag, hardware_serial)
    LEFT JOIN LATERAL (
      SELECT id FROM devices WHERE ${isInOrganisation} AND upper(serial) = upper(keys.serial) LIMIT 1
    ) AS device ON true
    ORDER BY ordinality
  `.execute(db);
  return result.rows;
}

/** In a transaction, it locks the assets that it finds. */
export async function matchRows(
  db: Database,
  orgId: string,
  rows: readonly ValidRow<AssetRowFields>[],
): Promise<MatchedRow[]> {
  const matches = await findMatchedIds(db, orgId, rows);
  const assetIds = new Set(
    matches
      .flatMap(ids => [
        ids.device_asset_id,
        ids.tag_asset_id,
        ids.serial_asset_id,
      ])
      .filter(id => id !== null),
  );
  const assets = assetIds.size > 0 ? await loadAssets(db, [...assetIds]) : [];
  const assetsById = new Map<string | null | undefined, StoredAsset>(
    assets.map(asset => [asset.id, asset]),
  );

  return rows.map(
    (
      { lineNumber, name, describeCells, fields: { serial, ...input } },
      index,
    ) => {
      const ids = matches[index];
      const deviceId = ids?.device_id ?? null;
      let unknownSerial: string | undefined;
      if (serial && !deviceId) {
        if (input.hardware_serial || z.regexes.guid.test(serial)) {
          [unknownSerial] = describeCells(['serial']);
        } else {
          input.hardware_serial = serial;
        }
      }
      const deviceAsset = assetsById.get(ids?.device_asset_id);
      const rowAssets = new Set([
        deviceAsset,
        assetsById.get(ids?.tag_asset_id),
        assetsById.get(input.hardware_serial && ids?.serial_asset_id),
      ]);
      return {
        lineNumber,
        name,
        input,
        assets: [...rowAssets].filter(asset => asset !== undefined),
        unknownSerial,
        deviceId,
        isEarlierDevice:
          deviceId !== null && deviceId !== deviceAsset?.device?.id,
      };
    },
  );
}

type TabletKey = [field: UniqueField | 'id', value: string];

/** The tags and serials of a row and its assets. An asset without either has its id instead. */
function listKeys({ input, assets }: MatchedRow): TabletKey[] {
  const keys = assets
    .filter(asset => !asset.asset_tag && !asset.hardware_serial)
    .map((asset): TabletKey => ['id', asset.id]);
  for (const field of UNIQUE_FIELDS) {
    for (const { [field]: value } of [input, ...assets]) {
      if (value) {
        keys.push([field, value.toUpperCase()]);
      }
    }
  }
  return keys;
}

/** Returns a function that finds the earlier line about the same tablet as a row, and remembers the row if there is none. */
export function createDuplicateFinder(): (
  row: MatchedRow,
) => number | undefined {
  const lineNumbers = {
    asset_tag: new Map<string, number>(),
    hardware_serial: new Map<string, number>(),
    id: new Map<string, number>(),
  };
  return row => {
    const keys = listKeys(row);
    const earlierLineNumber = keys
      .map(([field, value]) => lineNumbers[field].get(value))
      .find(Boolean);
    if (!earlierLineNumber) {
      for (const [field, value] of keys) {
        lineNumbers[field].set(value, row.lineNumber);
      }
    }
    return earlierLineNumber;
  };
}
