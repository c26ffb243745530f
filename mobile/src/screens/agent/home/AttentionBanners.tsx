import type { InboxMessage, Usage } from '@tabard/contract';
import type { ReactNode } from 'react';
import { listNetworkUsage } from '../../../components/device/summarizeUsage';
import { Banner } from '../../../components/status/Banner';
import { RelativeTime } from '../../../components/text/RelativeTime';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { formatCount } from '../../../utils/formatNumber';
import { isUnreadAndUrgent } from './describeStatus';

// More would push the status off the screen.
const MAX_BANNER_COUNT = 3;

/** One banner for each unread urgent message. When they do not all fit, the last banner counts the rest. */
export function UrgentBanners({
  messages,
}: {
  messages: InboxMessage[];
}): ReactNode {
  const navigation = useAppNavigation();
  const urgentMessages = messages.filter(isUnreadAndUrgent);
  const shownMessages =
    urgentMessages.length > MAX_BANNER_COUNT
      ? urgentMessages.slice(0, MAX_BANNER_COUNT - 1)
      : urgentMessages;
  const omittedCount = urgentMessages.length - shownMessages.length;
  return (
    <>
      {shownMessages.map(({ id, title, sent_at }) => (
        <Banner
          key={id}
          tone="danger"
          icon="megaphone"
          title={title}
          message={
            <>
              Urgent message · <RelativeTime timestamp={sent_at} />
            </>
          }
          onPress={() =>
            navigation.navigate('MessageDetail', { messageId: id })
          }
        />
      ))}
      {omittedCount > 0 && (
        <Banner
          tone="danger"
          icon="mail-unread"
          title={formatCount(omittedCount, 'more urgent message')}
          message="Open Messages to read them."
          onPress={() =>
            navigation.navigate('MessagesTab', {
              screen: 'Messages',
              pop: true,
            })
          }
        />
      )}
    </>
  );
}

/** One banner for each data limit that is near or reached, the most used first. */
export function LimitBanners({ usage }: { usage: Usage }): ReactNode {
  const navigation = useAppNavigation();
  const networks = listNetworkUsage(usage).sort(
    (first, second) =>
      (second.summary?.percent ?? 0) - (first.summary?.percent ?? 0),
  );
  return networks.map(
    ({ title, summary }) =>
      summary?.badge && (
        <Banner
          key={title}
          tone={summary.badge.tone}
          icon="cellular"
          title={`${title} · ${summary.badge.label}`}
          message={summary.sentence}
          onPress={() => navigation.navigate('DataUseTab')}
        />
      ),
  );
}
