import type { MessageRecipient } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import { formatDateTime } from '../../../utils/formatTime';

function describeReceipt({
  read_at,
  delivered_at,
  status,
}: MessageRecipient): string {
  if (read_at !== null) {
    return `Read ${formatDateTime(read_at)}`;
  }
  if (status === 'retired') {
    return 'Retired';
  }
  return delivered_at === null
    ? 'Not delivered yet'
    : `Delivered ${formatDateTime(delivered_at)}`;
}

export function RecipientRow({
  recipient,
  onPress,
}: {
  recipient: MessageRecipient;
  onPress: () => void;
}): ReactNode {
  return (
    <ListRow
      title={recipient.name}
      subtitle={`${recipient.member.display_name} · ${describeReceipt(recipient)}`}
      onPress={onPress}
    />
  );
}
