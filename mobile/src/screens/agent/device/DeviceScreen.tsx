import type { DeviceView } from '@tabard/contract';
import type { ReactNode } from 'react';
import { CardColumns } from '../../../components/cards/CardColumns';
import { AssignedPolicies } from '../../../components/device/AssignedPolicies';
import { InventoryGroups } from '../../../components/device/InventoryGroups';
import { useInventory } from '../../../hooks/agentHooks';
import { IsInPaneContext } from '../../../hooks/useWindowLayout';
import { AgentScreen } from '../AgentScreen';
import { LocationRequestCard } from '../LocationRequestCard';
import { DeviceSummary } from './DeviceSummary';
import { EnrollmentGroup } from './EnrollmentGroup';
import { VpnCard } from './VpnCard';

/** More policies would make their column much longer than the inventory beside it. */
const MAX_SINGLE_COLUMN_POLICY_COUNT = 3;

function DeviceGroups({
  device,
  policies,
}: Pick<DeviceView, 'device' | 'policies'>): ReactNode {
  const inventory = useInventory();
  const inventoryGroups = (
    <InventoryGroups device={{ ...device, ...inventory, name: device.name }} />
  );
  if (policies.length > MAX_SINGLE_COLUMN_POLICY_COUNT) {
    return (
      <>
        {inventoryGroups}
        <AssignedPolicies policies={policies} hasColumns />
        <EnrollmentGroup device={device} />
      </>
    );
  }
  return (
    <CardColumns
      left={<IsInPaneContext value>{inventoryGroups}</IsInPaneContext>}
      right={
        <>
          <AssignedPolicies policies={policies} />
          <EnrollmentGroup device={device} />
        </>
      }
    />
  );
}

export function DeviceScreen(): ReactNode {
  return (
    <AgentScreen title="Device">
      {({ device, policies }) => (
        <>
          <DeviceSummary name={device.name} />
          <LocationRequestCard />
          <VpnCard />
          <DeviceGroups device={device} policies={policies} />
        </>
      )}
    </AgentScreen>
  );
}
