import { useState, type ReactNode } from 'react';
import { PolicyChangeSheet } from '../../deviceActions/PolicyChangeSheet';
import type { DeviceSheetProps } from '../DeviceSectionProps';

export function DevicePoliciesSheet({
  device,
  onClose,
}: DeviceSheetProps): ReactNode {
  // Fixed at mount, so that saving does not undo a change that another admin makes meanwhile.
  const [initialIds] = useState(device.policies.map(policy => policy.id));
  return (
    <PolicyChangeSheet
      title={`Policies for ${device.name}`}
      confirmLabel="Save"
      initialIds={initialIds}
      buildChange={selectedIds => ({
        device_ids: [device.id],
        add_policy_ids: selectedIds.filter(id => !initialIds.includes(id)),
        remove_policy_ids: initialIds.filter(id => !selectedIds.includes(id)),
      })}
      onClose={onClose}
    />
  );
}
