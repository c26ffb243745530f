import type { InboxMessage } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/rows/ListRow';
import { MessageMetadata } from '../../../components/rows/MessageMetadata';
import { Dot } from '../../../components/status/Dot';
import { AppText } from '../../../components/text/AppText';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';

export function formatUnreadCount(unreadCount: number): string {
  return unreadCount > 0
    ? formatCount(unreadCount, 'unread message')
    : 'No unread messages';
}

interface MessageRowProps {
  message: InboxMessage;
  isSelected?: boolean;
  onOpen: (messageId: string) => void;
}

export const MessageRow = memo(
  ({ message, isSelected, onOpen }: MessageRowProps): ReactNode => {
    const hasLargeText = useHasLargeText();
    const isUnread = message.read_at === null;
    return (
      <ListRow
        leading={
          <View style={styles.dotSlot}>
            {isUnread && <Dot tone="info" label="Unread" />}
          </View>
        }
        title={message.title}
        numberOfLines={hasLargeText ? undefined : 2}
        isEmphasized={isUnread}
        isSelected={isSelected}
        onPress={() => onOpen(message.id)}
      >
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {message.body.split('\n', 1)[0]}
        </AppText>
        <MessageMetadata message={message} />
      </ListRow>
    );
  },
);

const styles = StyleSheet.create({
  dotSlot: { width: spacing.sm, alignItems: 'center' },
});
