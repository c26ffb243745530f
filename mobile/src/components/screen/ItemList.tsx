import type { ReactElement, ReactNode } from 'react';
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import { Divider } from '../rows/Divider';
import { useContentLayout } from './ContentLayoutContext';
import { useRefreshControlProps } from './useRefreshControlProps';

export interface ItemListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /**
   * Rows share one card, and so does a timeline, which has no dividers.
   * Cards draw their own, in two columns in a wide window.
   */
  layout?: 'rows' | 'timeline' | 'cards';
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** The virtualized body of a screen or sheet. */
export function ItemList<Item>({
  items,
  getKey,
  renderItem,
  layout = 'rows',
  header,
  footer,
  emptyState,
  onRefresh,
  onEndReached,
}: ItemListProps<Item>): ReactNode {
  const styles = useStyles(createStyles);
  const { isWide } = useWindowLayout();
  const { contentStyle, heading } = useContentLayout();
  const refreshControlProps = useRefreshControlProps(onRefresh);
  const isGrid = layout === 'cards' && isWide;

  function renderCard({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    return (
      <View style={[styles.card, isGrid && styles.gridCard]}>
        {renderItem(item, index)}
      </View>
    );
  }

  function renderRow({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    return (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          index === items.length - 1 && styles.lastRow,
        ]}
      >
        {layout === 'rows' && index > 0 && <Divider />}
        {renderItem(item, index)}
      </View>
    );
  }

  return (
    <FlatList
      // FlatList cannot change numColumns without remounting.
      key={String(isGrid)}
      numColumns={isGrid ? 2 : 1}
      columnWrapperStyle={isGrid ? styles.gridRow : undefined}
      data={items}
      keyExtractor={getKey}
      renderItem={layout === 'cards' ? renderCard : renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          {heading}
          {header}
          {/* Repeats the gap below the header, but only when the header has content. */}
          <View />
        </View>
      }
      ListEmptyComponent={<View style={styles.fill}>{emptyState}</View>}
      ListFooterComponent={
        footer ? <View style={styles.footer}>{footer}</View> : null
      }
      refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.fill]}
    />
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    fill: { flexGrow: 1 },
    header: { gap: spacing.cardGap },
    footer: { gap: spacing.cardGap, paddingTop: spacing.cardGap },
    card: { paddingBottom: spacing.cardGap },
    gridCard: { width: '50%', paddingHorizontal: spacing.cardGap / 2 },
    gridRow: { marginHorizontal: -spacing.cardGap / 2 },
    row: {
      overflow: 'hidden',
      backgroundColor: palette.surface,
      borderColor: palette.border,
      borderLeftWidth: StyleSheet.hairlineWidth,
      borderRightWidth: StyleSheet.hairlineWidth,
    },
    firstRow: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastRow: {
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  });
}
