import type { InboxMessage } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Card } from '../../../components/cards/Card';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { useAgentCounts } from '../../../hooks/useAgentCounts';
import { MessageReader } from './MessageReader';
import { formatUnreadCount } from './MessageRow';

export function ReadingPane({
  message,
}: {
  message: InboxMessage | undefined;
}): ReactNode {
  const { unreadMessageCount } = useAgentCounts();
  return (
    // The key resets the scroll position for each message.
    <ScrollContent key={message?.id}>
      {message ? (
        <MessageReader message={message} />
      ) : (
        <Card isStretched>
          <EmptyState
            icon="mail-outline"
            title={formatUnreadCount(unreadMessageCount)}
            description="Tap a message to read it here."
          />
        </Card>
      )}
    </ScrollContent>
  );
}
