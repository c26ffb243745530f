import {
  DEVICE_STATUS_LABELS,
  PLATFORM_LABELS,
  type DeviceDetail,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/cards/Card';
import { IconTile } from '../../../../components/icons/IconTile';
import { ComplianceBadge } from '../../../../components/status/ComplianceBadge';
import { StatusBadge } from '../../../../components/status/StatusBadge';
import { AppText } from '../../../../components/text/AppText';
import { RelativeTime } from '../../../../components/text/RelativeTime';
import { useWindowLayout } from '../../../../hooks/useWindowLayout';
import { spacing } from '../../../../theme';

const NO_BREAK_SPACE = '\u00a0';

/** "iPad Air · iPadOS 18.2", without the parts that the tablet did not report. */
function describeSystem({ model, platform, os_version }: DeviceDetail): string {
  const system = [platform && PLATFORM_LABELS[platform], os_version]
    .filter(Boolean)
    .join(NO_BREAK_SPACE);
  return [model, system].filter(Boolean).join(' · ') || 'No inventory yet';
}

export function DeviceSummary({ device }: { device: DeviceDetail }): ReactNode {
  const { isWide } = useWindowLayout();
  const status = (
    <View style={isWide ? styles.statusColumn : styles.statusRow}>
      {device.status === 'retired' ? (
        <StatusBadge
          label={DEVICE_STATUS_LABELS.retired}
          tone="neutral"
          icon="archive"
          isLarge
        />
      ) : (
        <ComplianceBadge compliance={device.compliance} isLarge />
      )}
      <AppText variant="caption" color="muted">
        Last seen <RelativeTime timestamp={device.last_checkin} />
      </AppText>
    </View>
  );
  return (
    <Card>
      <View style={styles.identity}>
        <IconTile icon="tablet-portrait-outline" size={56} />
        <View style={styles.texts}>
          <AppText variant="title" selectable>
            {device.name}
          </AppText>
          <AppText color="secondary">
            {device.assigned_user.display_name}
          </AppText>
          <AppText variant="caption" color="muted">
            {describeSystem(device)}
          </AppText>
        </View>
        {isWide && status}
      </View>
      {!isWide && status}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
  },
  texts: { flex: 1 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  statusColumn: { alignItems: 'flex-end', gap: spacing.sm },
});
