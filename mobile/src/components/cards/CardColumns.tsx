import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';

interface CardColumnsProps {
  left: ReactNode;
  right: ReactNode;
}

/** Side by side in a wide window, otherwise `left` above `right`. Rotation remounts neither. */
export function CardColumns({ left, right }: CardColumnsProps): ReactNode {
  const { isWide } = useWindowLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.columns]}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.cardGap },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
