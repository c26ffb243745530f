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

export function DeviceScreen(): ReactNode {
  const inventory = useInventory();
  return (
    <AgentScreen title="Device">
      {({ device, policies }) => (
        <>
          <DeviceSummary name={device.name} />
          <LocationRequestCard />
          <VpnCard />
          <CardColumns
            left={
              <IsInPaneContext value>
                <InventoryGroups
                  device={{ ...device, ...inventory, name: device.name }}
                />
              </IsInPaneContext>
            }
            right={
              <>
                <AssignedPolicies policies={policies} />
                <EnrollmentGroup device={device} />
              </>
            }
          />
        </>
      )}
    </AgentScreen>
  );
}
