import type { Asset } from '@tabard/contract';
import type { ReactNode } from 'react';
import { SingleSelectSheet } from '../../../components/overlays/SingleSelectSheet';
import { EmptyState } from '../../../components/states/EmptyState';
import { useSearch } from '../../../hooks/useSearch';
import { useAssetList } from '../../../queries/assets';
import { describeAssetDevice } from './describeAsset';

interface AssetPickerSheetProps {
  title: string;
  excludedId: string;
  /** Called after `onClose`. */
  onSelect: (asset: Asset) => void;
  onClose: () => void;
}

export function AssetPickerSheet({
  excludedId,
  onSelect,
  ...sheetProps
}: AssetPickerSheetProps): ReactNode {
  const search = useSearch();
  const list = useAssetList({ search: search.term });
  return (
    <SingleSelectSheet
      {...sheetProps}
      list={{
        ...list,
        items: list.items.filter(({ id }) => id !== excludedId),
      }}
      selectedId={undefined}
      searchLabel="Search assets"
      serverSearch={search}
      getSubtitle={describeAssetDevice}
      emptyState={
        <EmptyState
          icon="pricetags-outline"
          title="No other assets"
          description="Add or import them from Devices, under Assets."
        />
      }
      onSelect={asset => asset && onSelect(asset)}
    />
  );
}
