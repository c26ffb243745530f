import { useState, type ReactNode } from 'react';
import { Sheet } from '../../../components/overlays/Sheet';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { formatCount } from '../../../utils/formatNumber';
import type { DeviceActionProps } from './DeviceActionProps';
import { PolicyChangeSheet } from './PolicyChangeSheet';
import { TargetNames } from './TargetNames';

/** The selected devices can have different policies, so the admin first chooses to assign or to remove. */
export function AssignPoliciesSheet({
  target,
  deviceCount,
  onDone,
  onClose,
}: DeviceActionProps): ReactNode {
  const [operation, setOperation] = useState<'assign' | 'remove'>();
  const devices = formatCount(deviceCount, 'device');

  if (operation === undefined) {
    return (
      <Sheet title={`Policies for ${devices}`} onClose={onClose}>
        <ScrollContent>
          <TargetNames target={target} />
          <RowGroup footnote="A policy that a device has through its group, or as one for all devices, is changed in the Policies tab.">
            <ListRow
              icon="add-circle-outline"
              title="Assign policies"
              subtitle="Their profiles are offered at the next check-in"
              onPress={() => setOperation('assign')}
            />
            <ListRow
              icon="remove-circle-outline"
              title="Remove policies"
              subtitle="Profiles that are already installed stay"
              onPress={() => setOperation('remove')}
            />
          </RowGroup>
        </ScrollContent>
      </Sheet>
    );
  }
  const isAssigning = operation === 'assign';
  return (
    <PolicyChangeSheet
      title={isAssigning ? `Assign to ${devices}` : `Remove from ${devices}`}
      confirmLabel={isAssigning ? 'Assign' : 'Remove'}
      initialIds={[]}
      buildChange={policyIds => ({
        ...target,
        add_policy_ids: isAssigning ? policyIds : [],
        remove_policy_ids: isAssigning ? [] : policyIds,
      })}
      onDone={onDone}
      onClose={onClose}
    />
  );
}
