import type { Asset } from '@tabard/contract';
import { useCallback, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';

type AssetsById = ReadonlyMap<string, Asset>;

export interface AssetSelection {
  isActive: boolean;
  assetsById: AssetsById;
  /** Also enters selection mode. Its identity is stable, so that rows can be memoized. */
  toggleAsset(asset: Asset): void;
  setAllSelected(assets: readonly Asset[], isSelected: boolean): void;
  startSelection(): void;
  endSelection(): void;
}

function setAssetsSelected(
  selection: AssetsById | null,
  assets: readonly Asset[],
  isSelected: boolean,
): AssetsById {
  const nextSelection = new Map(selection);
  for (const asset of assets) {
    if (isSelected) {
      nextSelection.set(asset.id, asset);
    } else {
      nextSelection.delete(asset.id);
    }
  }
  return nextSelection;
}

/** Selected assets stay selected across searches and views. */
export function useAssetSelection(): AssetSelection {
  const { haptics } = useServices();
  // Null outside selection mode.
  const [assetsById, setAssetsById] = useState<AssetsById | null>(null);

  const toggleAsset = useCallback(
    (asset: Asset) => {
      haptics.triggerFeedback('selection');
      setAssetsById(selection =>
        setAssetsSelected(selection, [asset], !selection?.has(asset.id)),
      );
    },
    [haptics],
  );

  return {
    isActive: assetsById !== null,
    assetsById: assetsById ?? new Map(),
    toggleAsset,
    setAllSelected: (assets, isSelected) =>
      setAssetsById(setAssetsSelected(assetsById, assets, isSelected)),
    startSelection: () => setAssetsById(new Map()),
    endSelection: () => setAssetsById(null),
  };
}
