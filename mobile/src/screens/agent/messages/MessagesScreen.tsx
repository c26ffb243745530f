import type { ReactNode } from 'react';
import { ItemList } from '../../../components/screen/ItemList';
import { Screen } from '../../../components/screen/Screen';
import { AgentOfflineNotice } from '../../../components/states/AgentOfflineNotice';
import { EmptyState } from '../../../components/states/EmptyState';
import { FirstCheckinState } from '../../../components/states/FirstCheckinState';
import { useAgentActions, useDeviceView } from '../../../hooks/agentHooks';
import { MessageRow } from './MessageRow';

export function MessagesScreen(): ReactNode {
  const view = useDeviceView();
  const { checkIn } = useAgentActions();
  return (
    <Screen title="Messages">
      <ItemList
        items={view?.messages ?? []}
        getKey={message => message.id}
        renderItem={message => <MessageRow message={message} />}
        onRefresh={checkIn}
        header={view && <AgentOfflineNotice />}
        emptyState={
          view ? (
            <EmptyState
              icon="mail-open-outline"
              title="No messages from your company yet."
              description="New ones arrive when this tablet checks in."
            />
          ) : (
            <FirstCheckinState />
          )
        }
      />
    </Screen>
  );
}
