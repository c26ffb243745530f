import type { SentMessage } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import { RowMetadata } from '../../../components/rows/RowMetadata';
import { UrgentBadge } from '../../../components/status/UrgentBadge';
import { AppText } from '../../../components/text/AppText';
import { RelativeTime } from '../../../components/text/RelativeTime';
import { formatNumber } from '../../../utils/formatNumber';

interface SentMessageRowProps {
  message: SentMessage;
  onPress: (messageId: string) => void;
}

export const SentMessageRow = memo(function SentMessageRowView({
  message,
  onPress,
}: SentMessageRowProps): ReactNode {
  return (
    <ListRow
      title={message.title}
      subtitle={message.body}
      numberOfLines={1}
      isEmphasized
      onPress={() => onPress(message.id)}
    >
      <AppText variant="label" color="secondary">
        {formatNumber(message.delivered_count)} of{' '}
        {formatNumber(message.recipient_count)} delivered ·{' '}
        {formatNumber(message.read_count)} read
      </AppText>
      <RowMetadata>
        {message.priority === 'urgent' && <UrgentBadge />}
        <AppText variant="caption" color="muted">
          <RelativeTime timestamp={message.sent_at} />
        </AppText>
      </RowMetadata>
    </ListRow>
  );
});
