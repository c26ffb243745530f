import {
  FAILURE_REASON_LABELS,
  type ActionItem,
  type ActionState,
  type ConfirmationSource,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatCode } from '../../utils/formatCode';
import { ListRow } from '../rows/ListRow';
import { RowMetadata } from '../rows/RowMetadata';
import { StatusBadge, type StatusBadgeProps } from '../status/StatusBadge';
import { AppText } from '../text/AppText';
import { describePayload } from './describePayload';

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
  /** One of two columns is too narrow for the state beside the title. */
  isHalfWidth?: boolean;
  /** Says who confirmed the installation, in words that address an admin. */
  hasConfirmationSource?: boolean;
  isDisabled?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

export function ActionItemRow({
  item,
  isHalfWidth,
  hasConfirmationSource,
  ...rowProps
}: ActionItemRowProps): ReactNode {
  const { isWide } = useWindowLayout();
  const isStateTrailing = isWide && !isHalfWidth;
  const badge = STATE_BADGES[item.state] ?? {
    label: formatCode(item.state),
    tone: 'neutral',
  };
  const failureLabel =
    item.failure_reason &&
    (FAILURE_REASON_LABELS[item.failure_reason] ??
      formatCode(item.failure_reason));
  const state = (
    <RowMetadata>
      <StatusBadge {...badge} />
      {failureLabel !== null && (
        <AppText variant="caption" color="danger">
          {failureLabel}
        </AppText>
      )}
      {hasConfirmationSource && item.confirmed_by && (
        <AppText variant="caption" color="muted">
          {CONFIRMATION_LABELS[item.confirmed_by] ??
            formatCode(item.confirmed_by)}
        </AppText>
      )}
    </RowMetadata>
  );
  return (
    <ListRow
      {...rowProps}
      {...describePayload(item.payload)}
      aria-label={`${item.payload.name}, ${failureLabel ?? badge.label}`}
      trailing={isStateTrailing && state}
    >
      {!isStateTrailing && state}
    </ListRow>
  );
}
