import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceBadge } from '../../../../components/compliance/DeviceBadge';
import { AppText } from '../../../../components/text/AppText';
import { useHasLargeText } from '../../../../hooks/useHasLargeText';
import { spacing } from '../../../../theme';
import { DeviceNotes, type DeviceContentProps } from './DeviceNotes';
import { LastSeenText } from './LastSeenText';

/** A device row in a phone's width. */
export function CompactContent({
  device,
  filter,
}: DeviceContentProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const textStyle = hasLargeText ? styles.largeText : styles.fill;
  return (
    <View style={styles.content}>
      <View style={styles.line}>
        <AppText variant="button" numberOfLines={2} style={textStyle}>
          {device.name}
        </AppText>
        <DeviceBadge device={device} />
      </View>
      <View style={styles.line}>
        <AppText
          variant="caption"
          color="muted"
          numberOfLines={hasLargeText ? undefined : 1}
          style={textStyle}
        >
          {[
            device.assigned_user.display_name,
            device.group?.name ?? device.model,
          ]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        <LastSeenText timestamp={device.last_checkin} />
      </View>
      <DeviceNotes device={device} filter={filter} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  // In a narrow row, the badge and the time wrap instead of squeezing the name.
  fill: { flexGrow: 1, flexBasis: '54%' },
  largeText: { flexGrow: 1, maxWidth: '100%' },
});
