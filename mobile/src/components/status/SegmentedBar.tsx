import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  radii,
  spacing,
  usePalette,
  useStyles,
  type Palette,
  type Tone,
} from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';
import { TONE_ICONS } from './toneIcons';

interface BarSegment {
  label: string;
  count: number;
  tone: Tone;
  icon?: IconName;
  /** A press opens another screen. */
  hasChevron?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

/** Parts of a whole. The legend is the touch target, because a part can be one point wide. */
export function SegmentedBar({
  segments,
}: {
  segments: BarSegment[];
}): ReactNode {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const visibleSegments = segments.filter(segment => segment.count > 0);
  return (
    <View>
      <View
        style={[
          styles.track,
          visibleSegments.length === 0 && styles.emptyTrack,
        ]}
      >
        {visibleSegments.map(({ label, count, tone }) => (
          <View
            key={label}
            style={[
              styles.part,
              { flexGrow: count, backgroundColor: palette.tones[tone].fill },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(segment => (
          <LegendEntry key={segment.label} {...segment} />
        ))}
      </View>
    </View>
  );
}

function LegendEntry({
  label,
  count,
  tone,
  icon = TONE_ICONS[tone],
  hasChevron,
  isSelected,
  onPress,
}: BarSegment): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      accessible
      aria-label={`${label}: ${formatNumber(count)}`}
      aria-selected={isSelected}
      feedback="highlight"
      onPress={onPress}
      style={[styles.entry, isSelected && styles.selectedEntry]}
    >
      <View style={styles.figure}>
        <Icon name={icon} size={15} color={count > 0 ? tone : 'muted'} />
        <AppText variant="cardTitle">{formatNumber(count)}</AppText>
        {hasChevron && <Icon name="chevron-forward" size={14} color="muted" />}
      </View>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    track: {
      height: 8,
      flexDirection: 'row',
      gap: spacing.xxs,
      overflow: 'hidden',
      borderRadius: radii.pill,
    },
    emptyTrack: { backgroundColor: palette.tones.neutral.tint },
    part: { minWidth: spacing.xs },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginTop: spacing.sm,
      marginHorizontal: -spacing.sm,
      marginBottom: -spacing.xs,
    },
    entry: {
      flexGrow: 1,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.input,
    },
    selectedEntry: { backgroundColor: palette.pressed },
    figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  });
}
