import type { ReactNode } from 'react';
import { useToast } from '../../../../context/ToastContext';
import { useSubmission } from '../../../../hooks/useSubmission';
import { useCreateCommands } from '../../../../queries/commands';
import { AssetPickerSheet } from '../../assets/AssetPickerSheet';
import { MoveToGroupDialog } from '../../deviceActions/MoveToGroupDialog';
import { RequestInventoryDialog } from '../../deviceActions/RequestInventoryDialog';
import { RetireDialog } from '../../deviceActions/RetireDialog';
import { GroupPickerSheet } from '../../groups/GroupPickerSheet';
import { DeclineUnenrollmentDialog } from './DeclineUnenrollmentDialog';
import { DeviceMenu } from './DeviceMenu';
import { DevicePoliciesSheet } from './DevicePoliciesSheet';
import type { DeviceSectionProps, OverlayRequest } from './DeviceSectionProps';
import { DeviceStateSheet, MarkFoundDialog } from './DeviceStateSheet';
import { EditDeviceSheet } from './EditDeviceSheet';
import { LinkAssetDialog } from './LinkAssetDialog';
import { UsageSheet } from './UsageSheet';

interface DeviceOverlayProps extends DeviceSectionProps {
  overlay: OverlayRequest | undefined;
  onClose: () => void;
}

/** The screen's open sheet or dialog. It outlives the card that opened it, which a refetch can remove. */
export function DeviceOverlay({
  overlay,
  device,
  onOpenOverlay,
  onClose,
}: DeviceOverlayProps): ReactNode {
  const { showToast } = useToast();
  const createCommands = useCreateCommands();
  const target = { device_ids: [device.id] };
  // The menu closes before the request is sent, so it cannot own the Retry.
  const checkinRequest = useSubmission(
    () => createCommands({ ...target, type: 'checkin' }),
    {
      onSuccess: ({ created_count }) =>
        showToast(
          created_count > 0
            ? { message: 'Check-in requested', tone: 'success' }
            : { message: 'This device is retired', tone: 'info' },
        ),
    },
  );
  const sheetProps = { device, onClose };
  const actionProps = {
    target,
    deviceCount: 1,
    deviceName: device.name,
    onClose,
  };
  switch (overlay?.name) {
    case undefined:
      return null;
    case 'menu':
      return (
        <DeviceMenu
          {...sheetProps}
          onOpenOverlay={onOpenOverlay}
          onRequestCheckin={checkinRequest.submitInput}
        />
      );
    case 'requestInventory':
      return <RequestInventoryDialog {...actionProps} />;
    case 'assignPolicies':
      return <DevicePoliciesSheet {...sheetProps} />;
    case 'retire':
      return (
        <RetireDialog
          {...actionProps}
          isInitiallyForced={device.is_retire_queued}
          isInitiallyLost={device.asset_state === 'lost'}
        />
      );
    case 'declineUnenrollment':
      return <DeclineUnenrollmentDialog {...sheetProps} />;
    case 'editAsset':
      return <EditDeviceSheet {...sheetProps} />;
    case 'changeAssetState':
      return <DeviceStateSheet {...sheetProps} />;
    case 'markFound':
      return <MarkFoundDialog {...sheetProps} />;
    case 'enterUsage':
      return <UsageSheet {...sheetProps} />;
    case 'chooseAsset':
      return (
        <AssetPickerSheet
          title={`Which asset is ${device.name}?`}
          excludedId={device.asset_id}
          onSelect={asset => onOpenOverlay({ name: 'linkAsset', asset })}
          onClose={onClose}
        />
      );
    case 'linkAsset':
      return <LinkAssetDialog {...sheetProps} asset={overlay.asset} />;
    case 'chooseGroup':
      return (
        <GroupPickerSheet
          title={`Group of ${device.name}`}
          selectedId={device.group?.id ?? null}
          onSelect={group => {
            if (group?.id !== device.group?.id) {
              onOpenOverlay({ name: 'moveToGroup', group });
            }
          }}
          onClose={onClose}
        />
      );
    case 'moveToGroup':
      return <MoveToGroupDialog {...actionProps} group={overlay.group} />;
  }
}
