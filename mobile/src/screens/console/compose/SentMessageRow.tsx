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

function describeReceipts({
  recipient_count,
  delivered_count,
  read_count,
}: SentMessage): string {
  // The counts leave out each recipient whose command was cancelled.
  return recipient_count === 0
    ? 'Cancelled before delivery'
    : `${formatNumber(delivered_count)} of ${formatNumber(recipient_count)} delivered · ${formatNumber(read_count)} read`;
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
        {describeReceipts(message)}
      </AppText>
      <MessageMetadata message={message} />
    </ListRow>
  );
});
