import type { SentMessage } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import { MessageMetadata } from '../../../components/rows/MessageMetadata';
import { AppText } from '../../../components/text/AppText';
import { useHasTableRows } from '../../../hooks/useHasTableRows';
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
  const isTable = useHasTableRows();
  const status = (
    <>
      <AppText variant="label" color="secondary">
        {describeReceipts(message)}
      </AppText>
      <MessageMetadata message={message} />
    </>
  );
  return (
    <ListRow
      title={message.title}
      isEmphasized
      columns={isTable ? [status] : undefined}
      onPress={() => onPress(message.id)}
    >
      <AppText variant="caption" color="muted" numberOfLines={1}>
        {message.body}
      </AppText>
      {!isTable && status}
    </ListRow>
  );
});
