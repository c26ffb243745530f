import type { InboxMessage } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/rows/ListRow';
import { RowMetadata } from '../../../components/rows/RowMetadata';
import { Dot } from '../../../components/status/Dot';
import { UrgentBadge } from '../../../components/status/UrgentBadge';
import { AppText } from '../../../components/text/AppText';
import { RelativeTime } from '../../../components/text/RelativeTime';
import { spacing } from '../../../theme';

interface MessageRowProps {
  message: InboxMessage;
  isSelected: boolean;
  onOpen: (messageId: string) => void;
}

export const MessageRow = memo(
  ({ message, isSelected, onOpen }: MessageRowProps): ReactNode => {
    const isUnread = message.read_at === null;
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
        isSelected={isSelected}
        onPress={() => onOpen(message.id)}
      >
        <RowMetadata>
          {message.priority === 'urgent' && <UrgentBadge />}
          <AppText variant="caption" color="muted">
            <RelativeTime timestamp={message.sent_at} />
          </AppText>
        </RowMetadata>
      </ListRow>
    );
  },
);

const styles = StyleSheet.create({
  dotSlot: { width: spacing.sm, alignItems: 'center' },
});
