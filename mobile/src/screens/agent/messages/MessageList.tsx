import type { ReactNode } from 'react';
import { ItemList } from '../../../components/screen/ItemList';
import { EmptyState } from '../../../components/states/EmptyState';
import { FirstCheckinState } from '../../../components/states/FirstCheckinState';
import { useAgentActions, useDeviceView } from '../../../hooks/agentHooks';
import { SyncNotice } from '../SyncNotice';
import { MessageRow } from './MessageRow';

interface MessageListProps {
  selectedId?: string;
  /** Must keep its identity, or every row renders again. */
  onOpen: (messageId: string) => void;
}

export function MessageList({
  selectedId,
  onOpen,
}: MessageListProps): ReactNode {
  const view = useDeviceView();
  const { checkIn } = useAgentActions();
  return (
    <ItemList
      items={view?.messages ?? []}
      getKey={message => message.id}
      renderItem={message => (
        <MessageRow
          message={message}
          isSelected={message.id === selectedId}
          onOpen={onOpen}
        />
      )}
      onRefresh={checkIn}
      header={view && <SyncNotice />}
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
  );
}
