import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../../components/rows/Divider';
import { AppText } from '../../../../components/text/AppText';
import { useNow } from '../../../../hooks/useNow';
import { spacing, useStyles, type Palette } from '../../../../theme';
import { formatDayHeading } from './formatTimelineTime';
import { MARKER_SIZE } from './TimelineEntry';

const CONNECTOR_WIDTH = 2;

export interface TimelineItem {
  key: string;
  timestamp: string;
  /** Renders a `TimelineEntry`. */
  entry: ReactNode;
}

interface TimelineRowProps {
  item: TimelineItem;
  previousItem: TimelineItem | undefined;
  nextItem: TimelineItem | undefined;
}

function isSameDay(
  item: TimelineItem,
  otherItem: TimelineItem | undefined,
): boolean {
  return (
    otherItem !== undefined &&
    dayjs(item.timestamp).isSame(otherItem.timestamp, 'day')
  );
}

/** The first entry of a day gets a heading, and a line joins the entries of one day. */
export function TimelineRow({
  item,
  previousItem,
  nextItem,
}: TimelineRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const nowMs = useNow();
  const isFirstOfDay = !isSameDay(item, previousItem);
  return (
    <>
      {isFirstOfDay && previousItem && <Divider />}
      {isFirstOfDay && (
        <AppText
          role="heading"
          variant="label"
          color="muted"
          style={styles.dayHeading}
        >
          {formatDayHeading(item.timestamp, nowMs)}
        </AppText>
      )}
      <View style={styles.entry}>
        {isSameDay(item, nextItem) && <View style={styles.connector} />}
        {item.entry}
      </View>
    </>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    dayHeading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    entry: { marginHorizontal: spacing.lg, paddingBottom: spacing.xl },
    connector: {
      position: 'absolute',
      top: MARKER_SIZE + spacing.xs,
      bottom: spacing.xs,
      left: (MARKER_SIZE - CONNECTOR_WIDTH) / 2,
      width: CONNECTOR_WIDTH,
      backgroundColor: palette.border,
    },
  });
}
