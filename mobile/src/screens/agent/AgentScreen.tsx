import type { DeviceView } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { AgentOfflineNotice } from '../../components/states/AgentOfflineNotice';
import { FirstCheckinState } from '../../components/states/FirstCheckinState';
import { useAgentActions, useDeviceView } from '../../hooks/agentHooks';

interface AgentScreenProps {
  title: string;
  children: (view: DeviceView) => ReactNode;
}

/** A scrolling screen of the device's view. Pulling it down checks in. */
export function AgentScreen({ title, children }: AgentScreenProps): ReactNode {
  const view = useDeviceView();
  const { checkIn } = useAgentActions();
  return (
    <Screen title={title}>
      <ScrollContent onRefresh={checkIn}>
        {view && <AgentOfflineNotice />}
        {view ? children(view) : <FirstCheckinState />}
      </ScrollContent>
    </Screen>
  );
}
