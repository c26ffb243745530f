import type { AssignmentChange } from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { changePolicyAssignments } from '../../../api/policies';
import { MultiSelectSheet } from '../../../components/overlays/MultiSelectSheet';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApi } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePolicyList } from '../../../queries/usePolicyList';
import { describePolicy } from '../policies/policySections';
import { describeAssignmentResult } from './describeOutcomes';
import type { DeviceActionProps } from './DeviceActionProps';

interface PolicyChangeSheetProps extends Pick<
  DeviceActionProps,
  'onDone' | 'onClose'
> {
  title: string;
  confirmLabel: string;
  initialIds: string[];
  buildChange: (selectedIds: string[]) => AssignmentChange;
}

/** Lets the admin select policies, and sends the assignment change that the selection means. */
export function PolicyChangeSheet({
  buildChange,
  onDone,
  ...sheetProps
}: PolicyChangeSheetProps): ReactNode {
  const api = useApi();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const list = usePolicyList();
  const change = useMutation({
    mutationFn: (selectedIds: string[]) =>
      changePolicyAssignments(api, buildChange(selectedIds)),
    onSuccess(result) {
      showToast({ message: describeAssignmentResult(result), tone: 'success' });
      onDone?.();
    },
  });

  function openPolicyEditor(): void {
    sheetProps.onClose();
    navigation.push('PolicyEditor');
  }

  return (
    <MultiSelectSheet
      {...sheetProps}
      list={list}
      searchLabel="Search policies"
      getSubtitle={describePolicy}
      emptyState={
        <EmptyState
          icon="shield-checkmark-outline"
          title="No policies yet"
          description="A policy gives tablets their passcode rule, Wi-Fi, mail and VPN."
          action={{ label: 'Create a policy', onPress: openPolicyEditor }}
        />
      }
      onConfirm={change.mutateAsync}
    />
  );
}
