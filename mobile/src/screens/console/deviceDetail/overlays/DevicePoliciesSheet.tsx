import type { Policy } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { PolicyChangeSheet } from '../../deviceActions/PolicyChangeSheet';
import { describePolicySource } from './describePolicySource';
import type { DeviceSheetProps } from './DeviceSectionProps';

/** Changes the policies that are assigned to the device itself. */
export function DevicePoliciesSheet({
  device,
  onClose,
}: DeviceSheetProps): ReactNode {
  // Fixed at mount, so that saving does not undo a change that another admin makes meanwhile.
  const [initialIds] = useState(
    device.policies
      .filter(({ source }) => source === 'device')
      .map(({ id }) => id),
  );

  function describeInheritance({ id }: Policy): string | undefined {
    const policy = device.policies.find(
      assignedPolicy => assignedPolicy.id === id,
    );
    return policy && policy.source !== 'device'
      ? `Already applies · ${describePolicySource(policy, device)}`
      : undefined;
  }

  return (
    <PolicyChangeSheet
      title={`Policies for ${device.name}`}
      confirmLabel="Save"
      initialIds={initialIds}
      getNote={describeInheritance}
      buildChange={selectedIds => ({
        device_ids: [device.id],
        add_policy_ids: selectedIds.filter(id => !initialIds.includes(id)),
        remove_policy_ids: initialIds.filter(id => !selectedIds.includes(id)),
      })}
      onClose={onClose}
    />
  );
}
