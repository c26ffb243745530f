import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { spacing, useStyles, type Palette } from '../../theme';
import { Divider } from '../rows/Divider';
import { AppText } from '../text/AppText';
import { formatDayHeading } from './formatTimelineTime';
import { MARKER_SIZE } from './TimelineEntry';

const CONNECTOR_WIDTH = 2;

interface TimelineRowProps {
  timestamp: string;
  previousTimestamp: string | undefined;
  nextTimestamp: string | undefined;
  /** Renders a `TimelineEntry`. */
  children: ReactNode;
}

function isSameDay(
  timestamp: string,
  otherTimestamp: string | undefined,
): boolean {
  return (
    otherTimestamp !== undefined &&
    dayjs(timestamp).isSame(otherTimestamp, 'day')
  );
}

/** The first entry of a day gets a heading, and a line joins the entries of one day. */
export function TimelineRow({
  timestamp,
  previousTimestamp,
  nextTimestamp,
  children,
}: TimelineRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const nowMs = useNow();
  const isFirstOfDay = !isSameDay(timestamp, previousTimestamp);
  return (
    <>
      {isFirstOfDay && previousTimestamp !== undefined && <Divider />}
      {isFirstOfDay && (
        <AppText
          role="heading"
          variant="label"
          color="muted"
          style={styles.dayHeading}
        >
          {formatDayHeading(timestamp, nowMs)}
        </AppText>
      )}
      <View style={styles.entry}>
        {isSameDay(timestamp, nextTimestamp) && (
          <View style={styles.connector} />
        )}
        {children}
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
