import type { InboxMessage } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/status/Banner';
import { RelativeTime } from '../../../components/text/RelativeTime';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

// More would push the status off the screen. Reading one reveals the next.
const MAX_BANNER_COUNT = 3;

export function UrgentBanners({
  messages,
}: {
  messages: InboxMessage[];
}): ReactNode {
  const navigation = useAppNavigation();
  return messages
    .filter(
      ({ priority, read_at }) => priority === 'urgent' && read_at === null,
    )
    .slice(0, MAX_BANNER_COUNT)
    .map(message => (
      <Banner
        key={message.id}
        tone="danger"
        icon="megaphone"
        title={message.title}
        message={
          <>
            Urgent message · <RelativeTime timestamp={message.sent_at} />
          </>
        }
        onPress={() =>
          navigation.navigate('MessageDetail', { messageId: message.id })
        }
      />
    ));
}
