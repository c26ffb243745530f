import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsInPaneContext } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { ContentLayoutContext, useContentLayout } from './ContentLayoutContext';

interface SplitPanesProps {
  /** Without it the right pane fills the screen, and keeps its state. */
  left: ReactNode;
  right: ReactNode;
  /** Without it, the panes are equally wide. */
  leftWidth?: number;
}

/** A screen's body as two panes that scroll separately. Each is a `ScrollContent` or a list. */
export function SplitPanes({
  left,
  right,
  leftWidth,
}: SplitPanesProps): ReactNode {
  const { contentStyle, heading } = useContentLayout();
  const paneLayout = {
    heading: null,
    contentStyle: [contentStyle, styles.paneContent],
  };
  return (
    <View
      style={[
        contentStyle,
        styles.container,
        !heading && styles.withoutHeading,
      ]}
    >
      {heading}
      <View style={styles.panes}>
        <ContentLayoutContext value={paneLayout}>
          <IsInPaneContext value={Boolean(left)}>
            {Boolean(left) && (
              <View
                style={
                  leftWidth === undefined ? styles.pane : { width: leftWidth }
                }
              >
                {left}
              </View>
            )}
            <View style={styles.pane}>{right}</View>
          </IsInPaneContext>
        </ContentLayoutContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingBottom: 0 },
  // The panes have their own top padding.
  withoutHeading: { paddingTop: 0 },
  panes: { flex: 1, flexDirection: 'row', gap: spacing.cardGap },
  pane: { flex: 1 },
  paneContent: { paddingHorizontal: 0 },
});
