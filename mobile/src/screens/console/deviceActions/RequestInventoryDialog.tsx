import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createCommands } from '../../../api/commands';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useApi } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { formatCount } from '../../../utils/formatNumber';
import { describeInventoryRequest } from './describeOutcomes';
import type { DeviceDialogProps } from './DeviceActionProps';

export function RequestInventoryDialog({
  target,
  deviceCount,
  deviceName,
  onDone,
  onClose,
}: DeviceDialogProps): ReactNode {
  const api = useApi();
  const { showToast } = useToast();
  const request = useMutation({
    mutationFn: () => createCommands(api, { ...target, type: 'inventory' }),
    onSuccess({ created_count }) {
      showToast({
        message: describeInventoryRequest(created_count),
        tone: 'success',
      });
      onDone?.();
    },
  });
  return (
    <ConfirmDialog
      title={`Request inventory from ${deviceName ?? formatCount(deviceCount, 'device')}?`}
      message="Hardware, software and network details arrive with the next check-in. The command history then shows what changed."
      confirmLabel="Request"
      onConfirm={request.mutateAsync}
      onClose={onClose}
    />
  );
}
