import type { InboxMessage } from '@tabard/contract';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/rows/Divider';
import { AppText } from '../../../components/text/AppText';
import { useAgentCounts } from '../../../hooks/useAgentCounts';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { spacing } from '../../../theme';
import { formatUnreadCount, MessageRow } from '../messages/MessageRow';
import { isUnreadAndUrgent } from './describeStatus';
import { TabCard } from './TabCard';

const MAX_MESSAGE_COUNT = 3;

/** Omits the messages that have a banner. */
export function LatestMessagesCard({
  messages,
}: {
  messages: InboxMessage[];
}): ReactNode {
  const navigation = useAppNavigation();
  const { unreadMessageCount } = useAgentCounts();
  const latestMessages = messages
    .filter(message => !isUnreadAndUrgent(message))
    .slice(0, MAX_MESSAGE_COUNT);
  return (
    <TabCard
      icon="mail-outline"
      title="Latest messages"
      subtitle={formatUnreadCount(unreadMessageCount)}
      onPress={() =>
        navigation.navigate('MessagesTab', { screen: 'Messages', pop: true })
      }
    >
      {latestMessages.map((message, index) => (
        <Fragment key={message.id}>
          {index > 0 && <Divider />}
          <MessageRow
            message={message}
            onOpen={messageId =>
              navigation.navigate('MessageDetail', { messageId })
            }
          />
        </Fragment>
      ))}
      {latestMessages.length === 0 && (
        <View style={styles.placeholder}>
          <AppText color="muted" align="center">
            {messages.length > 0
              ? 'No other messages.'
              : 'Messages from your company appear here.'}
          </AppText>
        </View>
      )}
    </TabCard>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
