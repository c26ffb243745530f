import type { SentMessage } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import { MessageMetadata } from '../../../components/rows/MessageMetadata';
import { AppText } from '../../../components/text/AppText';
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
      <MessageMetadata message={message} />
    </ListRow>
  );
});
