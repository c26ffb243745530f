import type { InboxMessage } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Card } from '../../../components/cards/Card';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { useAgentCounts } from '../../../hooks/useAgentCounts';
import { formatCount } from '../../../utils/formatNumber';
import { MessageReader } from './MessageReader';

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
            title={
              unreadMessageCount > 0
                ? formatCount(unreadMessageCount, 'unread message')
                : 'No unread messages'
            }
            description="Tap a message to read it here."
          />
        </Card>
      )}
    </ScrollContent>
  );
}
