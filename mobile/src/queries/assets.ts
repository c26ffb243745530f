import type {
  Asset,
  AssetFilter,
  AssetSummary,
  AssetUpdate,
  NewAsset,
} from '@tabard/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  createAsset,
  deleteAsset,
  getAssetSummary,
  listAssets,
  updateAsset,
} from '../api/assets';
import { useApi } from '../context/SessionContext';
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

export function useDeleteAsset(assetId: string): Write {
  return useWrite(api => ignoreNotFound(deleteAsset(api, assetId)));
}
