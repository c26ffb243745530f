import {
  FAILURE_REASON_LABELS,
  type ActionItem,
  type ActionState,
  type ConfirmationSource,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ListRow } from '../rows/ListRow';
import { StatusBadge, type StatusBadgeProps } from '../status/StatusBadge';
import { AppText } from '../text/AppText';
import { PAYLOAD_ICONS } from './payloadIcons';

const STATE_BADGES: Record<ActionState, StatusBadgeProps> = {
  pending: { label: 'Not installed', tone: 'neutral' },
  downloaded: { label: 'Downloaded', tone: 'neutral' },
  awaiting_confirmation: {
    label: 'Awaiting confirmation',
    tone: 'info',
    icon: 'hourglass',
  },
  installed: { label: 'Installed', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle' },
};

export const CONFIRMATION_LABELS: Record<ConfirmationSource, string> = {
  user: 'Confirmed by the user',
  system: 'Confirmed by the system',
};

interface ActionItemRowProps {
  item: ActionItem;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ActionItemRow({
  item,
  ...rowProps
}: ActionItemRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      icon={PAYLOAD_ICONS[item.payload.type]}
      title={item.payload.name}
    >
      <View style={styles.state}>
        <StatusBadge {...STATE_BADGES[item.state]} />
        {item.failure_reason && (
          <AppText variant="caption" color="danger">
            {FAILURE_REASON_LABELS[item.failure_reason]}
          </AppText>
        )}
        {item.confirmed_by && (
          <AppText variant="caption" color="muted">
            {CONFIRMATION_LABELS[item.confirmed_by]}
          </AppText>
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
    marginTop: spacing.xxs,
  },
});
