import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../../components/rows/Divider';
import { PagedItemList } from '../../../../components/screen/PagedItemList';
import { AppText } from '../../../../components/text/AppText';
import { useNow } from '../../../../hooks/useNow';
import type { PagedList } from '../../../../queries/usePagedList';
import { spacing, useStyles, type Palette } from '../../../../theme';
import type { ListSegmentProps } from '../DeviceSectionProps';
import { formatDayHeading } from './formatTimelineTime';
import { MARKER_SIZE } from './TimelineEntry';

const CONNECTOR_WIDTH = 2;

interface TimelineListProps<Item> extends Pick<
  ListSegmentProps,
  'header' | 'onRefreshHeader'
> {
  list: PagedList<Item>;
  getTimestamp: (item: Item) => string;
  /** Returns a `TimelineEntry`. */
  renderEntry: (item: Item) => ReactNode;
  emptyState: ReactNode;
}

/** Groups a list under day headings, and joins the entries of a day with a line. */
export function TimelineList<Item extends { id: string | number }>({
  getTimestamp,
  renderEntry,
  ...listProps
}: TimelineListProps<Item>): ReactNode {
  const styles = useStyles(createStyles);
  const nowMs = useNow();
  const { items } = listProps.list;

  function isSameDay(item: Item, otherItem: Item | undefined): boolean {
    return (
      otherItem !== undefined &&
      dayjs(getTimestamp(item)).isSame(getTimestamp(otherItem), 'day')
    );
  }

  function renderItem(item: Item, index: number): ReactNode {
    const isFirstOfDay = !isSameDay(item, items[index - 1]);
    return (
      <>
        {isFirstOfDay && index > 0 && <Divider />}
        {isFirstOfDay && (
          <AppText
            role="heading"
            variant="label"
            color="muted"
            style={styles.dayHeading}
          >
            {formatDayHeading(getTimestamp(item), nowMs)}
          </AppText>
        )}
        <View style={styles.entry}>
          {isSameDay(item, items[index + 1]) && (
            <View style={styles.connector} />
          )}
          {renderEntry(item)}
        </View>
      </>
    );
  }

  return (
    <PagedItemList
      {...listProps}
      layout="timeline"
      getKey={item => String(item.id)}
      renderItem={renderItem}
    />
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
