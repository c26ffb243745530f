import type { Asset } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../../../components/overlays/ConfirmDialog';
import { Banner } from '../../../../components/status/Banner';
import { useToast } from '../../../../context/ToastContext';
import { useLinkAsset } from '../../../../queries/devices';
import { getActiveDevice } from '../../assets/describeAsset';
import type { DeviceSheetProps } from './DeviceSectionProps';

interface LinkAssetDialogProps extends DeviceSheetProps {
  /** As the admin chose it. The server refuses to retire any other device than this asset's. */
  asset: Asset;
  onLinked?: () => void;
}

export function LinkAssetDialog({
  device,
  asset,
  onLinked,
  onClose,
}: LinkAssetDialogProps): ReactNode {
  const { showToast } = useToast();
  const linkAsset = useLinkAsset(device.id);
  const replacedDevice = getActiveDevice(asset);
  // The asset takes the device's state.
  const isMarkedAsFound =
    asset.asset_state === 'lost' && device.asset_state !== 'lost';

  async function saveLink(): Promise<void> {
    await linkAsset({
      asset_id: asset.id,
      retire_device_id: replacedDevice?.id,
    });
    showToast({ message: `Linked to ${asset.name}`, tone: 'success' });
    onLinked?.();
  }

  return (
    <ConfirmDialog
      title={`Link ${device.name} to ${asset.name}?`}
      message="It takes that asset's tag and details. Its group, policies and asset state stay as they are."
      confirmLabel={replacedDevice ? 'Link and retire' : 'Link'}
      isDestructive={replacedDevice !== null}
      onConfirm={saveLink}
      onClose={onClose}
    >
      {replacedDevice && (
        <Banner
          tone="warning"
          icon="archive-outline"
          title={`This retires ${replacedDevice.name}`}
          message={`It is this asset's enrolled device, used by ${replacedDevice.assigned_user.display_name}.`}
        />
      )}
      {isMarkedAsFound && (
        <Banner
          tone="warning"
          title={`${asset.name} is marked as lost`}
          message="Linking marks it as found."
        />
      )}
    </ConfirmDialog>
  );
}
