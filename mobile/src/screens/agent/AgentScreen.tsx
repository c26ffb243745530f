import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { FirstCheckinState } from '../../components/states/FirstCheckinState';
import { useAgentActions, useDeviceView } from '../../hooks/agentHooks';
import type { AgentView } from '../../sync/agentView';
import { SyncNotice } from './SyncNotice';

interface AgentScreenProps {
  title: string;
  children: (view: AgentView) => ReactNode;
}

/** A scrolling screen of the device's view. Pulling it down checks in. */
export function AgentScreen({ title, children }: AgentScreenProps): ReactNode {
  const view = useDeviceView();
  const { checkIn } = useAgentActions();
  return (
    <Screen title={title}>
      <ScrollContent onRefresh={checkIn}>
        {view && <SyncNotice />}
        {view ? children(view) : <FirstCheckinState />}
      </ScrollContent>
    </Screen>
  );
}
