import type { InboxMessage } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/rows/ListRow';
import { Dot } from '../../../components/status/Dot';
import { UrgentBadge } from '../../../components/status/UrgentBadge';
import { AppText } from '../../../components/text/AppText';
import { RelativeTime } from '../../../components/text/RelativeTime';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { spacing } from '../../../theme';

export const MessageRow = memo(
  ({ message }: { message: InboxMessage }): ReactNode => {
    const navigation = useAppNavigation();
    const { isWide } = useWindowLayout();
    const isUnread = message.read_at === null;
    const metadata = (
      <View style={styles.metadata}>
        {message.priority === 'urgent' && <UrgentBadge />}
        <AppText variant="caption" color="muted">
          <RelativeTime timestamp={message.sent_at} />
        </AppText>
      </View>
    );
    return (
      <ListRow
        leading={
          <View style={styles.dotSlot}>
            {isUnread && <Dot tone="info" label="Unread" />}
          </View>
        }
        title={message.title}
        subtitle={message.body.split('\n', 1)[0]}
        numberOfLines={1}
        isEmphasized={isUnread}
        trailing={isWide && metadata}
        onPress={() =>
          navigation.navigate('MessageDetail', { messageId: message.id })
        }
      >
        {!isWide && metadata}
      </ListRow>
    );
  },
);

const styles = StyleSheet.create({
  dotSlot: { width: spacing.sm, alignItems: 'center' },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxs,
  },
});
