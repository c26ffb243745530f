import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../text/AppText';

interface ValueRowProps {
  label: string;
  /** Text. `placeholder` replaces null and undefined. */
  value: ReactNode;
  placeholder?: string;
  /** Below the line, such as a progress bar. */
  children?: ReactNode;
}

/** A value that does not fit beside its label moves below it. */
export function ValueRow({
  label,
  value,
  placeholder = 'Not reported',
  children,
}: ValueRowProps): ReactNode {
  const hasValue = value !== null && value !== undefined;
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <AppText color="muted" style={styles.text}>
          {label}
        </AppText>
        <AppText
          selectable={hasValue}
          color={hasValue ? 'default' : 'muted'}
          style={styles.text}
        >
          {value ?? placeholder}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.cardGap,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  text: { maxWidth: '100%' },
});
