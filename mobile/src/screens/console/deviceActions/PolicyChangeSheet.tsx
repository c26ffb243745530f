import type { AssignmentChange, Policy } from '@tabard/contract';
import type { ReactNode } from 'react';
import { MultiSelectSheet } from '../../../components/overlays/MultiSelectSheet';
import { EmptyState } from '../../../components/states/EmptyState';
import { useToast } from '../../../context/ToastContext';
import {
  useChangePolicyAssignments,
  usePolicyList,
} from '../../../queries/policies';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { describePolicy } from '../policies/policySections';
import { describePolicyChange } from './describeOutcomes';
import type { DeviceActionProps } from './DeviceActionProps';

interface PolicyChangeSheetProps extends Pick<
  DeviceActionProps,
  'onDone' | 'onClose'
> {
  title: string;
  confirmLabel: string;
  initialIds: string[];
  /** Replaces a policy's description where it returns text. */
  getNote?: (policy: Policy) => string | undefined;
  buildChange: (selectedIds: string[]) => AssignmentChange;
}

/** Lets the admin select policies, and sends the assignment change that the selection means. */
export function PolicyChangeSheet({
  getNote,
  buildChange,
  ...sheetProps
}: PolicyChangeSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const list = usePolicyList();
  const changeAssignments = useChangePolicyAssignments();

  async function saveChange(selectedIds: string[]): Promise<void> {
    const result = await changeAssignments(buildChange(selectedIds));
    showToast({
      message: describePolicyChange(result.changed_device_count),
      tone: 'success',
    });
  }

  function openPolicyEditor(): void {
    sheetProps.onClose();
    navigation.push('PolicyEditor');
  }

  return (
    <MultiSelectSheet
      {...sheetProps}
      list={list}
      searchLabel="Search policies"
      getSubtitle={policy => getNote?.(policy) ?? describePolicy(policy)}
      emptyState={
        <EmptyState
          icon="shield-checkmark-outline"
          title="No policies yet"
          description="A policy gives tablets their passcode rule, Wi-Fi, mail and VPN."
          action={{ label: 'Create a policy', onPress: openPolicyEditor }}
        />
      }
      onConfirm={saveChange}
    />
  );
}
