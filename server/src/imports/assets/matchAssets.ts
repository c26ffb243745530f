import type { AssetInput } from '@tabard/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import {
  findAssetIds,
  UNIQUE_FIELDS,
  type StoredAsset,
} from '../../assets/storedAssets';
import type { Database } from '../../db/database';
import type { ValidRow } from '../csv/csvFile';
import type { AssetRowFields } from './assetRows';

export interface MatchedRow extends Omit<ValidRow<unknown>, 'fields'> {
  input: AssetInput;
  /** The distinct assets that the row's device, tag and hardware serial name. */
  assets: StoredAsset[];
  /** A serial that is neither a device's nor usable as the hardware serial. */
  unknownSerial?: string;
  isEarlierDevice: boolean;
}

interface SerialMatch {
  serial: string;
  device_id: string;
  asset_id: string;
}

async function findDevicesBySerial(
  db: Database,
  orgId: string,
  serials: readonly string[],
): Promise<Map<string, SerialMatch>> {
  const { rows } = await sql<SerialMatch>`
    SELECT value AS serial, id AS device_id, (SELECT asset_id FROM device_assets WHERE device_id = device.id) AS asset_id
    FROM unnest(${serials}::text[]) AS value, LATERAL (
      SELECT id FROM devices WHERE org_id = ${orgId} AND upper(serial) = upper(value) LIMIT 1
    ) AS device
  `.execute(db);
  return new Map(rows.map(row => [row.serial, row]));
}

export async function matchRows(
  db: Database,
  orgId: string,
  rows: readonly ValidRow<AssetRowFields>[],
  loadAssets: (assetIds: string[]) => Promise<StoredAsset[]>,
): Promise<MatchedRow[]> {
  const devices = await findDevicesBySerial(
    db,
    orgId,
    rows.flatMap(({ fields }) => fields.serial ?? []),
  );
  const idsByTag = await findAssetIds(
    db,
    orgId,
    'asset_tag',
    rows.flatMap(({ fields }) => fields.asset_tag ?? []),
  );
  const idsBySerial = await findAssetIds(
    db,
    orgId,
    'hardware_serial',
    rows.flatMap(({ fields }) => fields.hardware_serial ?? fields.serial ?? []),
  );
  const assets = await loadAssets([
    ...[...devices.values()].map(device => device.asset_id),
    ...idsByTag.values(),
    ...idsBySerial.values(),
  ]);
  const assetsById = new Map<string | undefined, StoredAsset>(
    assets.map(asset => [asset.id, asset]),
  );

  return rows.map(({ lineNumber, name, fields: { serial, ...input } }) => {
    const device = devices.get(serial ?? '');
    let unknownSerial: string | undefined;
    if (serial && !device) {
      if (input.hardware_serial || z.regexes.guid.test(serial)) {
        unknownSerial = serial;
      } else {
        input.hardware_serial = serial;
      }
    }
    const assetIds = new Set([
      device?.asset_id,
      idsByTag.get(input.asset_tag ?? ''),
      idsBySerial.get(input.hardware_serial ?? ''),
    ]);
    return {
      lineNumber,
      name,
      input,
      assets: [...assetIds].flatMap(assetId => assetsById.get(assetId) ?? []),
      unknownSerial,
      isEarlierDevice:
        device !== undefined &&
        assetsById.get(device.asset_id)?.device?.id !== device.device_id,
    };
  });
}

/** Returns a function that finds the earlier line about the same tablet as a row, and remembers the row if there is none. */
export function createDuplicateFinder(): (
  row: MatchedRow,
) => number | undefined {
  const lineNumbersByKey = new Map<string, number>();
  return ({ lineNumber, input, assets }) => {
    const keys = UNIQUE_FIELDS.flatMap((field, fieldIndex) =>
      [input, ...assets].flatMap(values =>
        values[field] ? `${fieldIndex}${values[field]}`.toUpperCase() : [],
      ),
    );
    keys.push(...assets.map(asset => asset.id));
    const earlierKey = keys.find(key => lineNumbersByKey.has(key));
    if (earlierKey) {
      return lineNumbersByKey.get(earlierKey);
    }
    keys.forEach(key => lineNumbersByKey.set(key, lineNumber));
    return undefined;
  };
}
