import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';

/** In a wide window, aligns a footer's button with the right one of `CardColumns`. */
export function FooterAction({ children }: PropsWithChildren): ReactNode {
  const { isWide } = useWindowLayout();
  return (
    <View style={[styles.stack, isWide && styles.rightColumn]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  rightColumn: {
    alignSelf: 'flex-end',
    width: '50%',
    paddingLeft: spacing.cardGap / 2,
  },
});
