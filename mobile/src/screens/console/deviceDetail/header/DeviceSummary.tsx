import type { DeviceDetail } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../../components/cards/Card';
import { DeviceBadge } from '../../../../components/compliance/DeviceBadge';
import { formatOperatingSystem } from '../../../../components/device/formatOperatingSystem';
import { IconTile } from '../../../../components/icons/IconTile';
import { Divider } from '../../../../components/rows/Divider';
import { AppText } from '../../../../components/text/AppText';
import { RelativeTime } from '../../../../components/text/RelativeTime';
import { useHasLargeText } from '../../../../hooks/useHasLargeText';
import { useWindowLayout } from '../../../../hooks/useWindowLayout';
import { spacing } from '../../../../theme';
import type { DeviceSectionProps } from '../overlays/DeviceSectionProps';
import { KeyValues } from './KeyValues';

// The screen's title truncates a longer name, which the card then shows in full. At the default text size.
const MAX_TITLE_LENGTHS = { phone: 36, tablet: 72 };
const NO_BREAK_SPACE = '\u00a0';

/** "iPad Air · iPadOS 18.2", without the parts that the tablet did not report. */
function describeSystem(device: DeviceDetail): string {
  const system = formatOperatingSystem(device).replace(' ', NO_BREAK_SPACE);
  return (
    [device.model, system].filter(Boolean).join(' · ') || 'No inventory yet'
  );
}

export function DeviceSummary({
  device,
  onOpenOverlay,
}: DeviceSectionProps): ReactNode {
  const { isWide, isWindowWide } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const isNameTruncated =
    device.name.length * fontScale >
    MAX_TITLE_LENGTHS[isWindowWide ? 'tablet' : 'phone'];
  const status = (
    <View style={isWide ? styles.statusColumn : styles.statusRow}>
      <DeviceBadge device={device} isLarge />
      <AppText variant="caption" color="muted">
        Last seen <RelativeTime timestamp={device.last_checkin} />
      </AppText>
    </View>
  );
  return (
    <Card>
      {isNameTruncated && (
        <AppText variant="header" selectable>
          {device.name}
        </AppText>
      )}
      <View style={styles.identity}>
        {!hasLargeText && <IconTile icon="tablet-portrait-outline" size={48} />}
        <View style={styles.texts}>
          <AppText variant="cardTitle">
            {device.assigned_user.display_name}
          </AppText>
          <AppText variant="caption" color="muted">
            {describeSystem(device)}
          </AppText>
        </View>
        {isWide && status}
      </View>
      {!isWide && status}
      <Divider />
      <KeyValues device={device} onOpenOverlay={onOpenOverlay} />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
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
