import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useToast } from '../../../context/ToastContext';
import { useCreateCommands } from '../../../queries/commands';
import { formatCount } from '../../../utils/formatNumber';
import { describeInventoryRequest } from './describeOutcomes';
import type { DeviceDialogProps } from './DeviceActionProps';
import { TargetNames } from './TargetNames';

export function RequestInventoryDialog({
  target,
  deviceCount,
  deviceName,
  onDone,
  onClose,
}: DeviceDialogProps): ReactNode {
  const { showToast } = useToast();
  const createCommands = useCreateCommands();

  async function requestInventory(): Promise<void> {
    const result = await createCommands({ ...target, type: 'inventory' });
    showToast({
      message: describeInventoryRequest(result.created_count),
      tone: 'success',
    });
    onDone?.();
  }

  return (
    <ConfirmDialog
      title={`Request inventory from ${deviceName ?? formatCount(deviceCount, 'device')}?`}
      message="Hardware, software and network details arrive with the next check-in. The command history then shows what changed."
      confirmLabel="Request"
      onConfirm={requestInventory}
      onClose={onClose}
    >
      {deviceName === undefined && <TargetNames target={target} />}
    </ConfirmDialog>
  );
}
