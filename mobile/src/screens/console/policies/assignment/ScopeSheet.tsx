import type { Policy } from '@tabard/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { MultiSelectSheet } from '../../../../components/overlays/MultiSelectSheet';
import { useToast } from '../../../../context/ToastContext';
import { useGroupList } from '../../../../queries/groups';
import { useChangePolicyScopes } from '../../../../queries/policies';
import { compareIds } from '../../../../utils/compareIds';
import { formatCount } from '../../../../utils/formatNumber';
import { GroupNameSheet } from '../../groups/GroupNameSheet';
import { ALL_DEVICES_LABEL } from './policyScope';

const ALL_DEVICES = {
  id: 'all_devices',
  name: ALL_DEVICES_LABEL,
  description: 'Whatever their group',
};

interface ScopeSheetProps {
  policy: Policy;
  onSaved?: () => void;
  onClose: () => void;
}

function isGroupId(id: string): boolean {
  return id !== ALL_DEVICES.id;
}

export function ScopeSheet({
  policy,
  onSaved,
  onClose,
}: ScopeSheetProps): ReactNode {
  const { showToast } = useToast();
  const groupList = useGroupList();
  const changeScopes = useChangePolicyScopes();
  const [isCreatingGroup, setIsCreatingGroup] = useState(false);
  const [initialIds] = useState(
    policy.includes_all_devices
      ? [ALL_DEVICES.id, ...policy.group_ids]
      : policy.group_ids,
  );
  const options = useMemo(
    () => [
      ALL_DEVICES,
      ...groupList.items.map(({ id, name, device_count }) => ({
        id,
        name,
        description: formatCount(device_count, 'device'),
      })),
    ],
    [groupList.items],
  );
  const hasLoaded = !groupList.isLoading && !groupList.error;

  async function saveScope(selectedIds: string[]): Promise<void> {
    const { addedIds, removedIds } = compareIds(initialIds, selectedIds);
    const isAllDevicesChanged = [...addedIds, ...removedIds].includes(
      ALL_DEVICES.id,
    );
    await changeScopes([
      {
        policyId: policy.id,
        includesAllDevices: isAllDevicesChanged
          ? selectedIds.includes(ALL_DEVICES.id)
          : undefined,
        addedGroupIds: addedIds.filter(isGroupId),
        removedGroupIds: removedIds.filter(isGroupId),
      },
    ]);
    showToast({ message: 'Assignment saved', tone: 'success' });
    onSaved?.();
  }

  return (
    <>
      <MultiSelectSheet
        title={`Who gets ${policy.name}?`}
        list={{ ...groupList, items: hasLoaded ? options : [] }}
        searchLabel="Search groups"
        getSubtitle={option => option.description}
        emptyState={null}
        addAction={{
          label: 'New group',
          onPress: () => setIsCreatingGroup(true),
        }}
        initialIds={initialIds}
        confirmLabel="Save"
        onConfirm={saveScope}
        onClose={onClose}
      />
      {isCreatingGroup && (
        <GroupNameSheet onClose={() => setIsCreatingGroup(false)} />
      )}
    </>
  );
}
