import type { InboxMessage, SentMessage } from '@tabard/contract';
import type { ReactNode } from 'react';
import { UrgentBadge } from '../status/UrgentBadge';
import { AppText } from '../text/AppText';
import { RelativeTime } from '../text/RelativeTime';
import { RowMetadata } from './RowMetadata';

interface MessageMetadataProps {
  message: InboxMessage | SentMessage;
}

export function MessageMetadata({ message }: MessageMetadataProps): ReactNode {
  return (
    <RowMetadata>
      {message.priority === 'urgent' && <UrgentBadge />}
      <AppText variant="caption" color="muted">
        <RelativeTime timestamp={message.sent_at} />
      </AppText>
    </RowMetadata>
  );
}
