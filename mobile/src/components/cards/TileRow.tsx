import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';

interface TileRowProps {
  /** At the default text size. The default fits two tiles across a phone. */
  minTileWidth?: number;
  children: ReactNode;
}

/** Tiles of equal size that wrap onto further lines. */
export function TileRow({
  minTileWidth = 136,
  children,
}: TileRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { isWide } = useWindowLayout();
  const cellStyle = [styles.cell, { flexBasis: minTileWidth * fontScale }];
  return (
    <View style={[styles.row, isWide && styles.wideRow]}>
      {Children.map(
        children,
        tile => tile && <View style={cellStyle}>{tile}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  wideRow: { gap: spacing.cardGap },
  cell: { flexGrow: 1, flexShrink: 1 },
});
