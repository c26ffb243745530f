import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing, type Tone } from '../../theme';
import type { IconName } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { StatusBadge, type StatusBadgeProps } from '../status/StatusBadge';
import { AppText } from '../text/AppText';

export const MARKER_SIZE = 34;

export interface EntrySummary {
  icon: IconName;
  tone?: Tone;
  title: string;
}

interface TimelineEntryProps extends EntrySummary {
  /** Emphasized after the title. */
  subject?: string;
  caption: string;
  badge?: StatusBadgeProps;
  /** Below the summary, or beside it in a wide window. */
  children?: ReactNode;
}

export function TimelineEntry({
  icon,
  tone,
  title,
  subject,
  caption,
  badge,
  children,
}: TimelineEntryProps): ReactNode {
  const { isWide } = useWindowLayout();
  return (
    <View style={styles.entry}>
      <IconTile icon={icon} tone={tone} size={MARKER_SIZE} />
      <View style={[styles.content, isWide && styles.columns]}>
        <View style={isWide && styles.column}>
          <AppText variant="row">
            {title}
            {subject !== undefined && (
              <AppText variant="button">{` ${subject}`}</AppText>
            )}
          </AppText>
          <View style={styles.captionLine}>
            {badge && <StatusBadge {...badge} />}
            <AppText variant="caption" color="muted" style={styles.caption}>
              {caption}
            </AppText>
          </View>
        </View>
        {Boolean(children) && (
          <View style={[styles.details, isWide && styles.column]}>
            {children}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
  captionLine: {
    marginTop: spacing.xxs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  caption: { maxWidth: '100%' },
  details: { justifyContent: 'center', gap: spacing.sm },
});
