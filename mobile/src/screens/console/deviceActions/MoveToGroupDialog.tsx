import type { Group } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useToast } from '../../../context/ToastContext';
import { useAssignGroup } from '../../../queries/groups';
import { formatCount } from '../../../utils/formatNumber';
import { describeGroupChange } from './describeOutcomes';
import type { DeviceDialogProps } from './DeviceActionProps';
import { TargetNames } from './TargetNames';

interface MoveToGroupDialogProps extends DeviceDialogProps {
  /** Null removes the devices from their groups. */
  group: Group | null;
}

function describePolicyEffect(group: Group | null): string {
  const names = group?.policies.map(policy => policy.name).join(', ');
  const removalText =
    'The policies of a previous group stop applying, and others stay.';
  return names ? `This group brings ${names}. ${removalText}` : removalText;
}

export function MoveToGroupDialog({
  group,
  target,
  deviceCount,
  deviceName,
  onDone,
  onClose,
}: MoveToGroupDialogProps): ReactNode {
  const { showToast } = useToast();
  const assignGroup = useAssignGroup();
  const subject = deviceName ?? formatCount(deviceCount, 'device');

  async function moveDevices(): Promise<void> {
    const result = await assignGroup({
      ...target,
      group_id: group?.id ?? null,
    });
    showToast({
      message: describeGroupChange(result.changed_device_count, group?.name),
      tone: 'success',
    });
    onDone?.();
  }

  return (
    <ConfirmDialog
      title={
        group
          ? `Move ${subject} to ${group.name}?`
          : `Leave ${subject} without a group?`
      }
      message={describePolicyEffect(group)}
      confirmLabel={group ? 'Move' : 'Remove group'}
      onConfirm={moveDevices}
      onClose={onClose}
    >
      {deviceName === undefined && <TargetNames target={target} />}
    </ConfirmDialog>
  );
}
