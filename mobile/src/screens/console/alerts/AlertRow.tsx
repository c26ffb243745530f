import type { AdminAlert } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import type { IconName } from '../../../components/icons/Icon';
import { ListRow } from '../../../components/rows/ListRow';
import { Dot } from '../../../components/status/Dot';
import { AppText } from '../../../components/text/AppText';
import { RelativeTime } from '../../../components/text/RelativeTime';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import type { Tone } from '../../../theme';

interface AlertIcon {
  icon: IconName;
  tone: Tone;
}

const ALERT_ICONS: Record<AdminAlert['type'], AlertIcon> = {
  limit_reached: { icon: 'cellular-outline', tone: 'danger' },
  unenroll_requested: { icon: 'exit-outline', tone: 'warning' },
  assigned_user_changed: { icon: 'swap-horizontal-outline', tone: 'info' },
  certificate_expiring: { icon: 'ribbon-outline', tone: 'warning' },
  retirement_cancelled: { icon: 'arrow-undo-outline', tone: 'warning' },
  asset_tag_unlinked: { icon: 'pricetag-outline', tone: 'warning' },
  lost_device_enrollment: { icon: 'warning-outline', tone: 'danger' },
};

/** For a type that only a newer server knows. */
const DEFAULT_ICON: AlertIcon = { icon: 'notifications-outline', tone: 'info' };

interface AlertRowProps {
  alert: AdminAlert;
  onPress: (alert: AdminAlert) => void;
}

export const AlertRow = memo(function AlertRowView({
  alert,
  onPress,
}: AlertRowProps): ReactNode {
  const { isWide } = useWindowLayout();
  const { icon, tone } = ALERT_ICONS[alert.type] ?? DEFAULT_ICON;
  const isUnread = alert.read_at === null;
  const time = (
    <AppText variant="caption" color="muted">
      <RelativeTime timestamp={alert.created_at} />
    </AppText>
  );
  return (
    <ListRow
      icon={icon}
      iconTone={isUnread ? tone : undefined}
      title={alert.title}
      isEmphasized={isUnread}
      trailing={
        <>
          {isWide && time}
          {isUnread && <Dot tone="info" label="Unread" />}
        </>
      }
      hasChevron={isWide}
      onPress={() => onPress(alert)}
    >
      <AppText variant="caption" color="secondary">
        {alert.body}
      </AppText>
      {!isWide && time}
    </ListRow>
  );
});
