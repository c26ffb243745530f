import {
  ASSET_STATE_LABELS,
  type AssetState,
  type DeviceDetail,
  type DeviceUpdate,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../../../components/overlays/ConfirmDialog';
import { useToast } from '../../../../context/ToastContext';
import { useRecordEdit } from '../../../../forms/useRecordEdit';
import { useUpdateDevice } from '../../../../queries/devices';
import { AssetStateSheet } from '../../deviceActions/AssetStateSheet';
import type { DeviceSheetProps } from './DeviceSectionProps';

/** Edits the device, because a bulk change leaves out a retired one. */
function useSaveAssetState(
  device: DeviceDetail,
): (state: AssetState) => Promise<void> {
  const { showToast } = useToast();
  const updateDevice = useUpdateDevice(device.id);
  const saveChanges = useRecordEdit<DeviceUpdate>(device, updateDevice);
  return async state => {
    await saveChanges({ asset_state: state });
    showToast({
      message: `Marked as ${ASSET_STATE_LABELS[state].toLowerCase()}`,
      tone: 'success',
    });
  };
}

export function DeviceStateSheet({
  device,
  onClose,
}: DeviceSheetProps): ReactNode {
  const saveAssetState = useSaveAssetState(device);
  return (
    <AssetStateSheet
      subjectName={device.name}
      currentState={device.asset_state}
      onSave={saveAssetState}
      onClose={onClose}
    />
  );
}

export function MarkFoundDialog({
  device,
  onClose,
}: DeviceSheetProps): ReactNode {
  const saveAssetState = useSaveAssetState(device);
  const isEnrolled = [device, ...device.asset_devices].some(
    ({ status }) => status !== 'retired',
  );
  return (
    <ConfirmDialog
      title={`Mark ${device.name} as found?`}
      message={
        isEnrolled
          ? 'It goes back in use, and can download profiles again.'
          : 'It goes into stock, and can enroll again with a code.'
      }
      confirmLabel="It is found"
      onConfirm={() => saveAssetState(isEnrolled ? 'in_use' : 'in_stock')}
      onClose={onClose}
    />
  );
}
