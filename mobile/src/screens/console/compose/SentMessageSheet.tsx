import type { SentMessage } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Card } from '../../../components/cards/Card';
import { Sheet } from '../../../components/overlays/Sheet';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ValueRow } from '../../../components/rows/ValueRow';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { ProgressBar } from '../../../components/status/ProgressBar';
import { UrgentBadge } from '../../../components/status/UrgentBadge';
import { AppText } from '../../../components/text/AppText';
import { formatCount, formatNumber } from '../../../utils/formatNumber';
import { formatDateTime } from '../../../utils/formatTime';

interface SentMessageSheetProps {
  message: SentMessage;
  onClose: () => void;
}

export function SentMessageSheet({
  message,
  onClose,
}: SentMessageSheetProps): ReactNode {
  const receipts = [
    { label: 'Delivered', count: message.delivered_count },
    { label: 'Read', count: message.read_count },
  ];
  return (
    <Sheet title="Sent message" onClose={onClose}>
      <ScrollContent>
        <Card
          title={message.title}
          subtitle={`${message.sent_by.display_name} · ${formatDateTime(message.sent_at)}`}
        >
          {message.priority === 'urgent' && <UrgentBadge />}
          <AppText color="secondary" selectable>
            {message.body}
          </AppText>
        </Card>
        <RowGroup footnote="Tablets receive messages at check-in.">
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
      </ScrollContent>
    </Sheet>
  );
}
