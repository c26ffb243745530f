import type { Asset } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../../components/buttons/Button';
import { useToast } from '../../../../context/ToastContext';
import { useSubmission } from '../../../../hooks/useSubmission';
import { useTaggedAsset } from '../../../../queries/assets';
import { useUpdateDevice } from '../../../../queries/devices';
import { getActiveDevice } from '../../assets/describeAsset';
import { CredentialsBanner } from '../../deviceActions/CredentialsBanner';
import type { DeviceSectionProps } from '../overlays/DeviceSectionProps';
import { DecisionCard } from './DecisionCard';

export function LostAssetCard({
  device,
  onOpenOverlay,
}: DeviceSectionProps): ReactNode {
  const isRetired = device.status === 'retired';
  return (
    <DecisionCard
      icon="help-circle-outline"
      tone="danger"
      title="This tablet is lost"
      message={
        isRetired
          ? 'It cannot enroll again until you mark it as found.'
          : 'It cannot download profiles, but still checks in until you retire it.'
      }
      details={
        <CredentialsBanner credentials={device.downloaded_credentials} />
      }
    >
      <Button
        label="Mark as found"
        variant="secondary"
        isCompact
        onPress={() => onOpenOverlay({ name: 'markFound' })}
      />
    </DecisionCard>
  );
}

function explainUnlinkedTag(asset: Asset | null): string {
  if (asset === null) {
    return 'No asset has this tag.';
  }
  const activeDevice = getActiveDevice(asset);
  if (activeDevice) {
    return `${activeDevice.name} has it. If this is the same tablet after a reset, link it.`;
  }
  return asset.asset_state === 'lost'
    ? 'That asset is marked as lost.'
    : 'No enrolled device has it now.';
}

/** For a tag that the employee entered at enrollment, and that the server could not link by itself. */
export function ClaimedTagCard({
  assetTag,
  device,
  onOpenOverlay,
}: DeviceSectionProps & { assetTag: string }): ReactNode {
  const { showToast } = useToast();
  const asset = useTaggedAsset(assetTag).data;
  const updateDevice = useUpdateDevice(device.id);
  // Saving any tag, also the current one, ends the claim.
  const { submitInput: saveTag, isPending } = useSubmission(
    async (tag: string | null) => {
      await updateDevice({
        asset_tag: tag,
        expected_values: { asset_tag: device.asset_tag },
      });
      showToast({
        message: tag === assetTag ? 'Asset tag saved' : 'Tag ignored',
        tone: 'success',
      });
    },
  );
  const explanation = asset === undefined ? '' : explainUnlinkedTag(asset);
  return (
    <DecisionCard
      icon="link-outline"
      title={`Is this tablet ${assetTag}?`}
      message={`${device.assigned_user.display_name} entered this tag at enrollment. ${explanation}`}
    >
      <Button
        label="Ignore"
        variant="secondary"
        isCompact
        isDisabled={isPending}
        onPress={() => saveTag(device.asset_tag)}
      />
      <Button
        label={asset === null ? 'Use this tag' : 'Link it'}
        isCompact
        isDisabled={asset === undefined || isPending}
        onPress={() =>
          asset
            ? onOpenOverlay({ name: 'linkAsset', asset })
            : saveTag(assetTag)
        }
      />
    </DecisionCard>
  );
}
