import type { SentMessage } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { Sheet } from '../../../components/overlays/Sheet';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ValueRow } from '../../../components/rows/ValueRow';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { Banner } from '../../../components/status/Banner';
import { ProgressBar } from '../../../components/status/ProgressBar';
import { UrgentBadge } from '../../../components/status/UrgentBadge';
import { AppText } from '../../../components/text/AppText';
import { useRecipientList } from '../../../queries/messages';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { formatCount, formatNumber } from '../../../utils/formatNumber';
import { formatDateTime } from '../../../utils/formatTime';
import { RecipientRow } from './RecipientRow';

const RECEIPT_SEGMENTS = [
  { value: 'unread', label: 'Not read' },
  { value: 'read', label: 'Read' },
] as const;

interface SentMessageSheetProps {
  message: SentMessage;
  onClose: () => void;
}

function MessageCard({ message }: { message: SentMessage }): ReactNode {
  return (
    <Card
      title={message.title}
      subtitle={`${message.sent_by.display_name} · ${formatDateTime(message.sent_at)}`}
    >
      {message.priority === 'urgent' && <UrgentBadge />}
      <AppText color="secondary" selectable>
        {message.body}
      </AppText>
    </Card>
  );
}

function ReceiptCounts({ message }: { message: SentMessage }): ReactNode {
  const receipts = [
    { label: 'Delivered', count: message.delivered_count },
    { label: 'Read', count: message.read_count },
  ];
  return (
    <RowGroup>
      {receipts.map(({ label, count }) => (
        <ValueRow
          key={label}
          label={label}
          value={`${formatNumber(count)} of ${formatCount(message.recipient_count, 'device')}`}
        >
          <ProgressBar
            label={label}
            percent={(count / message.recipient_count) * 100}
          />
        </ValueRow>
      ))}
    </RowGroup>
  );
}

function RecipientList({ message, onClose }: SentMessageSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const [isRead, setIsRead] = useState(
    message.read_count === message.recipient_count,
  );
  const list = useRecipientList(message.id, isRead);

  function openDevice(deviceId: string): void {
    onClose();
    navigation.push('DeviceDetail', { deviceId });
  }

  return (
    <PagedItemList
      list={list}
      getKey={recipient => recipient.device_id}
      header={
        <>
          <MessageCard message={message} />
          <ReceiptCounts message={message} />
          <SegmentedControl
            options={RECEIPT_SEGMENTS}
            value={isRead ? 'read' : 'unread'}
            onChange={segment => setIsRead(segment === 'read')}
          />
        </>
      }
      renderItem={recipient => (
        <RecipientRow
          recipient={recipient}
          onPress={() => openDevice(recipient.device_id)}
        />
      )}
      emptyState={
        isRead ? (
          <Banner tone="neutral" message="Nobody has read it yet." />
        ) : (
          <Banner tone="success" message="Everyone has read it." />
        )
      }
    />
  );
}

export function SentMessageSheet({
  message,
  onClose,
}: SentMessageSheetProps): ReactNode {
  const navigation = useAppNavigation();

  function openReminder(): void {
    onClose();
    navigation.push('Compose', {
      target: { filter: { unread_message_id: message.id } },
      draft: { title: message.title, body: message.body },
    });
  }

  if (message.recipient_count === 0) {
    return (
      <Sheet title="Sent message" onClose={onClose}>
        <ScrollContent>
          <MessageCard message={message} />
          <Banner
            tone="neutral"
            icon="close-circle"
            message="It was cancelled before any tablet received it."
          />
        </ScrollContent>
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Sent message"
      isFullHeight
      onClose={onClose}
      footer={
        message.read_count < message.recipient_count && (
          <Button
            label="Message those who have not read it"
            onPress={openReminder}
          />
        )
      }
    >
      <RecipientList message={message} onClose={onClose} />
    </Sheet>
  );
}
