import type { Group } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { DevicePickerSheet } from '../../../components/overlays/DevicePickerSheet';
import { MultiSelectSheet } from '../../../components/overlays/MultiSelectSheet';
import { EmptyState } from '../../../components/states/EmptyState';
import { useToast } from '../../../context/ToastContext';
import { useAssignGroup, useDeleteGroup } from '../../../queries/groups';
import {
  useChangePolicyScopes,
  usePolicyList,
} from '../../../queries/policies';
import { compareIds } from '../../../utils/compareIds';
import { formatCount } from '../../../utils/formatNumber';

export interface GroupOverlayProps {
  group: Group;
  onClose: () => void;
}

export function GroupPoliciesSheet({
  group,
  onClose,
}: GroupOverlayProps): ReactNode {
  const { showToast } = useToast();
  const list = usePolicyList();
  const changeScopes = useChangePolicyScopes();
  const [initialIds] = useState(group.policies.map(policy => policy.id));

  async function savePolicies(policyIds: string[]): Promise<void> {
    const { addedIds, removedIds } = compareIds(initialIds, policyIds);
    const groupIds = [group.id];
    await changeScopes([
      ...addedIds.map(policyId => ({ policyId, addedGroupIds: groupIds })),
      ...removedIds.map(policyId => ({ policyId, removedGroupIds: groupIds })),
    ]);
    showToast({ message: 'Policies saved', tone: 'success' });
  }

  return (
    <MultiSelectSheet
      title={`Policies for ${group.name}`}
      list={list}
      searchLabel="Search policies"
      getSubtitle={policy =>
        policy.includes_all_devices
          ? 'All devices have it already'
          : formatCount(policy.device_count, 'device')
      }
      emptyState={
        <EmptyState
          icon="shield-checkmark-outline"
          title="No policies yet"
          description="Create one in Policies, then assign it to this group."
        />
      }
      initialIds={initialIds}
      confirmLabel="Save"
      onConfirm={savePolicies}
      onClose={onClose}
    />
  );
}

export function MoveDevicesSheet({
  group,
  onClose,
}: GroupOverlayProps): ReactNode {
  const { showToast } = useToast();
  const assignGroup = useAssignGroup();

  async function moveDevices(deviceIds: string[]): Promise<void> {
    const { changed_device_count } = await assignGroup({
      device_ids: deviceIds,
      group_id: group.id,
    });
    showToast({
      message:
        changed_device_count > 0
          ? `${formatCount(changed_device_count, 'device')} moved to ${group.name}`
          : `Already in ${group.name}`,
      tone: 'success',
    });
  }

  return (
    <DevicePickerSheet
      title={`Move to ${group.name}`}
      confirmLabel="Move"
      initialIds={[]}
      onConfirm={moveDevices}
      onClose={onClose}
    />
  );
}

interface DeleteGroupDialogProps extends GroupOverlayProps {
  onDeleted: () => void;
  onOpenDevices: () => void;
}

export function DeleteGroupDialog({
  group,
  onDeleted,
  onOpenDevices,
  onClose,
}: DeleteGroupDialogProps): ReactNode {
  const { showToast } = useToast();
  const deleteGroup = useDeleteGroup();

  async function requestDeletion(): Promise<void> {
    await deleteGroup(group.id);
    showToast({ message: 'Group deleted', tone: 'success' });
    onDeleted();
  }

  if (group.device_count > 0) {
    return (
      <ConfirmDialog
        title="Group in use"
        message={`${group.name} still has ${formatCount(group.device_count, 'device')}. Only an empty group can be deleted.`}
        cancelLabel="Close"
        confirmLabel="View devices"
        onConfirm={onOpenDevices}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title={`Delete ${group.name}?`}
      message="Its policies are kept."
      confirmLabel="Delete"
      isDestructive
      onConfirm={requestDeletion}
      onClose={onClose}
    />
  );
}
