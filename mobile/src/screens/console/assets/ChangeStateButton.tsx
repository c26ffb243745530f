import type { Asset, AssetState } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/status/Banner';
import { useToast } from '../../../context/ToastContext';
import { useUpdateAssets } from '../../../queries/assets';
import { formatCount } from '../../../utils/formatNumber';
import { formatNames } from '../../../utils/formatSelection';
import { AssetStateSheet } from '../deviceActions/AssetStateSheet';
import { describeAssetStateChange } from '../deviceActions/describeOutcomes';
import { FloatingButton } from '../selection/FloatingButton';
import { useHardwareBack } from '../selection/useHardwareBack';
import type { AssetSelection } from './useAssetSelection';

const MAX_NAME_COUNT = 5;

/** The floating button of selection mode, with its sheet. */
export function ChangeStateButton({
  selection: { assetsById, endSelection },
}: {
  selection: AssetSelection;
}): ReactNode {
  const { showToast } = useToast();
  const updateAssets = useUpdateAssets();
  // Copied when the sheet opens, so that a late "Select all" response cannot change what is saved.
  const [assets, setAssets] = useState<Asset[]>([]);
  const names = assets
    .slice(0, MAX_NAME_COUNT)
    .map(asset => asset.name)
    .sort();
  useHardwareBack(endSelection);

  async function saveState(state: AssetState): Promise<void> {
    const { changed_count } = await updateAssets({
      asset_ids: assets.map(asset => asset.id),
      asset_state: state,
    });
    showToast({
      message: describeAssetStateChange(changed_count, state, 'asset'),
      tone: 'success',
    });
  }

  return (
    <>
      <FloatingButton
        label="Set state"
        isDisabled={assetsById.size === 0}
        onPress={() => setAssets([...assetsById.values()])}
      />
      {assets.length > 0 && (
        <AssetStateSheet
          subjectName={formatCount(assets.length, 'tablet')}
          onSave={saveState}
          onDone={endSelection}
          onClose={() => setAssets([])}
        >
          <Banner
            tone="neutral"
            icon="pricetags-outline"
            message={formatNames(names, assets.length)}
          />
        </AssetStateSheet>
      )}
    </>
  );
}
