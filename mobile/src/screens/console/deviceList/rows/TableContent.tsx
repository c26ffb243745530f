import type { WarningCode } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceBadge } from '../../../../components/compliance/DeviceBadge';
import { describeWarningCode } from '../../../../components/compliance/warningCodes';
import { formatOperatingSystem } from '../../../../components/device/formatOperatingSystem';
import { Icon } from '../../../../components/icons/Icon';
import { Divider } from '../../../../components/rows/Divider';
import { AppText } from '../../../../components/text/AppText';
import { spacing } from '../../../../theme';
import { DeviceNotes, type DeviceContentProps } from './DeviceNotes';
import { LastSeenText } from './LastSeenText';

/** Hidden from screen readers, which read each row as one button. `leadingWidth` is the width of the checkbox column. */
export function TableHeading({
  leadingWidth,
}: {
  leadingWidth: number;
}): ReactNode {
  const columns = [
    { title: 'Device', style: styles.nameColumn },
    { title: 'Model', style: styles.modelColumn },
    { title: 'Compliance', style: styles.complianceColumn },
    { title: 'Last seen' },
  ];
  return (
    <>
      <View aria-hidden style={[styles.heading, { marginLeft: leadingWidth }]}>
        {columns.map(({ title, style }) => (
          <View key={title} style={style}>
            <AppText variant="label" color="muted">
              {title}
            </AppText>
          </View>
        ))}
      </View>
      <Divider />
    </>
  );
}

/** A device row in a wide window. */
export function TableContent({
  device,
  filter,
}: DeviceContentProps): ReactNode {
  return (
    <View style={styles.cells}>
      <View style={styles.nameColumn}>
        <AppText variant="button" numberOfLines={2}>
          {device.name}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {[device.assigned_user.display_name, device.group?.name]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
      <View style={styles.modelColumn}>
        <AppText color="secondary" numberOfLines={2}>
          {device.model ?? 'Not reported'}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {[formatOperatingSystem(device), device.asset_tag]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
      <View style={styles.complianceColumn}>
        <View style={styles.statusLine}>
          <DeviceBadge device={device} />
          <WarningIcons codes={device.warning_codes} />
          <LastSeenText timestamp={device.last_checkin} />
        </View>
        <DeviceNotes device={device} filter={filter} isDense />
      </View>
    </View>
  );
}

function WarningIcons({ codes }: { codes: WarningCode[] }): ReactNode {
  return (
    <View style={styles.warnings}>
      {codes.map(describeWarningCode).map(({ label, icon, tone }) => (
        <View key={label} role="img" aria-label={label}>
          <Icon name={icon} size={16} color={tone} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  cells: { flex: 1, flexDirection: 'row', gap: spacing.md },
  nameColumn: { width: '28%' },
  modelColumn: { width: '24%' },
  complianceColumn: { flex: 1 },
  warnings: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
