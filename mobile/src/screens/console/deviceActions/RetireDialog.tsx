import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { createCommands, previewRetirement } from '../../../api/commands';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { useApi } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { queryKeys } from '../../../queries/queryKeys';
import { formatCount } from '../../../utils/formatNumber';
import { describeRetirement } from './describeOutcomes';
import type { DeviceDialogProps } from './DeviceActionProps';
import { RetirementImpact } from './RetirementImpact';

interface RetireDialogProps extends DeviceDialogProps {
  isInitiallyForced?: boolean;
}

export function RetireDialog({
  target,
  deviceCount,
  deviceName,
  isInitiallyForced = false,
  onDone,
  onClose,
}: RetireDialogProps): ReactNode {
  const api = useApi();
  const { showToast } = useToast();
  const [isForced, setIsForced] = useState(isInitiallyForced);
  const preview = useQuery({
    queryKey: queryKeys.retirementPreview(target),
    queryFn: () => previewRetirement(api, target),
    // A cached preview could omit a device or a credential from an irreversible decision.
    gcTime: 0,
  });
  const retirement = useMutation({
    mutationFn: () =>
      createCommands(api, { ...target, type: 'retire', force: isForced }),
    onSuccess({ created_count }) {
      showToast({
        message: describeRetirement(created_count, isForced),
        tone: 'success',
      });
      onDone?.();
    },
  });

  const currentCount = preview.data?.device_count ?? deviceCount;
  const subject = currentCount === 1 ? 'The tablet' : 'Each tablet';
  const consequence = isForced
    ? 'loses access to the server now, and clears Tabard if it connects again'
    : 'signs out and clears Tabard at its next check-in';
  return (
    <ConfirmDialog
      title={`Retire ${deviceName ?? formatCount(currentCount, 'device')}?`}
      message={`${subject} ${consequence}. Installed profiles stay on it.`}
      confirmLabel={isForced ? 'Retire now' : 'Retire'}
      isDestructive
      isConfirmDisabled={preview.data === undefined || currentCount === 0}
      onConfirm={retirement.mutateAsync}
      onClose={onClose}
    >
      <RowGroup>
        <SwitchRow
          title="Lost or stolen"
          subtitle="Retire without waiting"
          isOn={isForced}
          onChange={setIsForced}
        />
      </RowGroup>
      <RetirementImpact preview={preview} />
    </ConfirmDialog>
  );
}
