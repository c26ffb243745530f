import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { useContentLayout } from './ContentLayoutContext';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
  onRefresh?: () => Promise<unknown>;
  /** Centres content that is shorter than the screen. */
  isCentered?: boolean;
  children?: ReactNode;
}

/** The scrolling body of a screen or sheet. It spaces its children evenly. */
export function ScrollContent({
  onRefresh,
  isCentered,
  children,
}: ScrollContentProps): ReactNode {
  const { contentStyle, heading } = useContentLayout();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        contentStyle,
        styles.content,
        isCentered && styles.centered,
      ]}
    >
      {heading}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.cardGap },
  centered: { justifyContent: 'center' },
});
