import {
  assetSchema,
  assetSummarySchema,
  buildPageSchema,
  bulkAssetResultSchema,
  type Asset,
  type AssetListQuery,
  type AssetSummary,
  type AssetUpdate,
  type BulkAssetResult,
  type BulkAssetUpdate,
  type NewAsset,
  type Page,
} from '@tabard/contract';
import { BULK_REQUEST_TIMEOUT_MS, type ApiClient } from './client';
import { assertNoContent, parseBody } from './responses';

export async function listAssets(
  api: ApiClient,
  params: Partial<AssetListQuery>,
): Promise<Page<Asset>> {
  const response = await api.get('/assets', { params });
  return parseBody(buildPageSchema(assetSchema), response);
}

export async function getAssetSummary(api: ApiClient): Promise<AssetSummary> {
  return parseBody(assetSummarySchema, await api.get('/assets/summary'));
}

export async function createAsset(
  api: ApiClient,
  asset: NewAsset,
): Promise<Asset> {
  return parseBody(assetSchema, await api.post('/assets', asset));
}

export async function updateAsset(
  api: ApiClient,
  assetId: string,
  update: AssetUpdate,
): Promise<Asset> {
  return parseBody(assetSchema, await api.patch(`/assets/${assetId}`, update));
}

export async function updateAssets(
  api: ApiClient,
  update: BulkAssetUpdate,
): Promise<BulkAssetResult> {
  const response = await api.patch('/assets', update, {
    timeout: BULK_REQUEST_TIMEOUT_MS,
  });
  return parseBody(bulkAssetResultSchema, response);
}

export async function deleteAsset(
  api: ApiClient,
  assetId: string,
): Promise<void> {
  const response = await api.delete(`/assets/${assetId}`);
  assertNoContent(response);
}
