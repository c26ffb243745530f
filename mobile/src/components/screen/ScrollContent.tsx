import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { useContentLayout } from './ContentLayoutContext';
import { useRefreshControlProps } from './useRefreshControlProps';

/** Scrolls a descendant of `ScrollContent` to its top. Of several calls in one commit, the first applies. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(
  null,
);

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
  const refreshControlProps = useRefreshControlProps(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isScrollRequestedRef = useRef(false);

  const scrollToView = useCallback((view: View) => {
    if (isScrollRequestedRef.current || contentRef.current === null) {
      return;
    }
    isScrollRequestedRef.current = true;
    void Promise.resolve().then(() => (isScrollRequestedRef.current = false));
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(top - spacing.xxl, 0) }),
    );
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        style={[contentStyle, styles.content, isCentered && styles.centered]}
      >
        <ScrollToViewContext value={scrollToView}>
          {heading}
          {children}
        </ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.cardGap },
  centered: { justifyContent: 'center' },
});
