import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../components/rows/RowGroup';
import { AppText } from '../../../components/text/AppText';
import { spacing } from '../../../theme';

/** The first of `rows` is the header row. */
export function ExampleTable({ rows }: { rows: string[][] }): ReactNode {
  return (
    <RowGroup
      title="Example"
      footnote="Columns can be in any order. Others are ignored."
    >
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} accessible style={styles.row}>
          {cells.map((text, columnIndex) => (
            <AppText
              key={columnIndex}
              variant={rowIndex === 0 ? 'label' : 'caption'}
              color={rowIndex === 0 ? 'default' : 'secondary'}
              style={styles.cell}
            >
              {text}
            </AppText>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  cell: { flex: 1 },
});
