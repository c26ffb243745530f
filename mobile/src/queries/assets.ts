import {
  MAX_BULK_ASSET_IDS,
  MAX_PAGE_SIZE,
  TOO_MANY_ASSETS_MESSAGE,
  type Asset,
  type AssetFilter,
  type AssetSummary,
  type AssetUpdate,
  type BulkAssetResult,
  type BulkAssetUpdate,
  type NewAsset,
} from '@tabard/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  createAsset,
  deleteAsset,
  getAssetSummary,
  listAssets,
  updateAsset,
  updateAssets,
} from '../api/assets';
import { useApi } from '../context/SessionContext';
import { UserFacingError } from '../utils/getErrorMessage';
import { useLiveQuery } from './useLiveQuery';
import { usePagedList, type PagedList } from './usePagedList';
import { ignoreNotFound, useWrite, type Write } from './useWrite';

export function useAssetList(filter: AssetFilter): PagedList<Asset> {
  const api = useApi();
  return usePagedList(
    ['assetList', filter],
    cursor => listAssets(api, { ...filter, cursor }),
    { shouldKeepPreviousItems: filter.search !== undefined },
  );
}

export interface AssetMatches {
  filter: AssetFilter;
  list: PagedList<Asset>;
  /** Undefined for a search that has further pages. */
  count: number | undefined;
}

/** The function loads every match, and rejects when one request cannot name them all. */
export function useAssetMatchLoader({
  filter,
  list,
  count = 0,
}: AssetMatches): () => Promise<readonly Asset[]> {
  const api = useApi();

  async function loadAllPages(): Promise<Asset[]> {
    const assets: Asset[] = [];
    let cursor: string | undefined;
    do {
      const page = await listAssets(api, {
        ...filter,
        cursor,
        limit: MAX_PAGE_SIZE,
      });
      assets.push(...page.items);
      if (Math.max(count, assets.length) > MAX_BULK_ASSET_IDS) {
        throw new UserFacingError(TOO_MANY_ASSETS_MESSAGE);
      }
      cursor = page.next_cursor ?? undefined;
    } while (cursor !== undefined);
    return assets;
  }

  return async () => (list.isComplete ? list.items : loadAllPages());
}

/** The data is null when no asset has `assetTag`. */
export function useTaggedAsset(assetTag: string): UseQueryResult<Asset | null> {
  const api = useApi();
  return useLiveQuery({
    queryKey: ['taggedAsset', assetTag],
    queryFn: () => listAssets(api, { asset_tag: assetTag }),
    select: page => page.items[0] ?? null,
  });
}

export function useAssetSummary(): UseQueryResult<AssetSummary> {
  const api = useApi();
  return useLiveQuery({
    queryKey: ['assetSummary'],
    queryFn: () => getAssetSummary(api),
  });
}

export function useCreateAsset(): Write<NewAsset, Asset> {
  return useWrite((api, asset, request_id) =>
    createAsset(api, { ...asset, request_id }),
  );
}

export function useUpdateAsset(assetId: string): Write<AssetUpdate, Asset> {
  return useWrite((api, update, request_id) =>
    updateAsset(api, assetId, { ...update, request_id }),
  );
}

export function useUpdateAssets(): Write<BulkAssetUpdate, BulkAssetResult> {
  return useWrite((api, update, request_id) =>
    updateAssets(api, { ...update, request_id }),
  );
}

export function useDeleteAsset(assetId: string): Write {
  return useWrite(api => ignoreNotFound(deleteAsset(api, assetId)));
}
