import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Touchable } from '../../../../components/buttons/Touchable';
import { Icon } from '../../../../components/icons/Icon';
import { IconTile } from '../../../../components/icons/IconTile';
import { StatusBadge } from '../../../../components/status/StatusBadge';
import { AppText } from '../../../../components/text/AppText';
import { useHasLargeText } from '../../../../hooks/useHasLargeText';
import { useWindowLayout } from '../../../../hooks/useWindowLayout';
import { useAppNavigation } from '../../../../routing/useAppNavigation';
import { sizes, spacing, usePalette, type Tone } from '../../../../theme';
import { formatCount, formatNumber } from '../../../../utils/formatNumber';
import { formatShare } from '../../../../utils/formatShare';
import type { Bar } from './listBars';

const BAR_HEIGHT = 6;
const MIN_BAR_PERCENT = 2;

interface BarRowProps {
  bar: Bar;
  /** The count that fills the row. Without it, no bar is drawn. */
  maxCount?: number;
  fleetSize: number;
}

/** Opens the devices that it counts. */
export function BarRow({ bar, maxCount, fleetSize }: BarRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { isNarrow } = useWindowLayout();
  const hasLargeText = useHasLargeText();
  const { label, filter, count, icon, tone, badgeLabel, remediation } = bar;
  const share = formatShare(count, fleetSize);
  if (count === 0) {
    return (
      <View accessible style={styles.row}>
        {icon && <IconTile icon={icon} size={32} />}
        <AppText color="muted" style={styles.fill}>
          {label}
        </AppText>
        <AppText variant="caption" color="muted">
          None
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[
        `${label}: ${formatCount(count, 'device')}, ${share}`,
        badgeLabel,
        remediation,
      ]
        .filter(Boolean)
        .join('. ')}
      feedback="highlight"
      onPress={() => navigation.push('DeviceList', { filter, title: label })}
      style={styles.row}
    >
      {icon && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={32} />
        </View>
      )}
      <View style={styles.content}>
        <View style={styles.line}>
          <View style={[styles.line, styles.labelLine]}>
            <AppText numberOfLines={2} style={styles.label}>
              {label}
            </AppText>
            {badgeLabel !== undefined && tone && (
              <StatusBadge label={badgeLabel} tone={tone} />
            )}
          </View>
          {!isNarrow && !hasLargeText && (
            <AppText variant="caption" color="muted">
              {share}
            </AppText>
          )}
          <AppText variant="button" align="right" style={styles.count}>
            {formatNumber(count)}
          </AppText>
          <Icon name="chevron-forward" size={16} color="muted" />
        </View>
        {maxCount !== undefined && (
          <BarShape percent={(count / maxCount) * 100} tone={tone} />
        )}
        {remediation !== undefined && (
          <AppText variant="caption" color="muted">
            {remediation}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

function BarShape({
  percent,
  tone,
}: {
  percent: number;
  tone?: Tone;
}): ReactNode {
  const palette = usePalette();
  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      <Rect
        width={`${Math.max(percent, MIN_BAR_PERCENT)}%`}
        height={BAR_HEIGHT}
        rx={BAR_HEIGHT / 2}
        fill={tone ? palette.tones[tone].fill : palette.text.secondary}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  icon: { alignSelf: 'flex-start' },
  content: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  labelLine: { flex: 1, flexWrap: 'wrap', rowGap: 0 },
  label: { flexShrink: 1 },
  count: { minWidth: spacing.xxl },
});
