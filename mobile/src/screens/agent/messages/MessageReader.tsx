import type { InboxMessage } from '@tabard/contract';
import { useEffect, type ReactNode } from 'react';
import { Card } from '../../../components/cards/Card';
import { Divider } from '../../../components/rows/Divider';
import { UrgentBadge } from '../../../components/status/UrgentBadge';
import { AppText } from '../../../components/text/AppText';
import { useSignedInSession } from '../../../context/SessionContext';
import { useAgentActions } from '../../../hooks/agentHooks';
import { formatDateTime } from '../../../utils/formatTime';
import { MessageBody } from './MessageBody';

/** Showing `message` marks it as read. */
export function MessageReader({
  message,
}: {
  message: InboxMessage;
}): ReactNode {
  const { account } = useSignedInSession();
  const { markMessageRead } = useAgentActions();

  useEffect(() => {
    void markMessageRead(message.id);
  }, [message.id, markMessageRead]);

  return (
    <Card
      icon="business-outline"
      title={account.organisation.name}
      subtitle={formatDateTime(message.sent_at)}
      isStretched
    >
      <Divider />
      {message.priority === 'urgent' && <UrgentBadge />}
      <AppText role="heading" variant="title" selectable>
        {message.title}
      </AppText>
      <MessageBody text={message.body} />
    </Card>
  );
}
