import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IsInPaneContext } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { ContentLayoutContext, useContentLayout } from './ContentLayoutContext';

interface PaneProps {
  style: StyleProp<ViewStyle>;
  /** Another pane is below it, so its content need not clear the screen's bottom edge. */
  isUpper?: boolean;
  children: ReactNode;
}

function Pane({ style, isUpper, children }: PaneProps): ReactNode {
  const contentStyle = [
    useContentLayout().contentStyle,
    styles.paneContent,
    isUpper && styles.upperPaneContent,
  ];
  return (
    <View style={style}>
      <ContentLayoutContext value={{ heading: null, contentStyle }}>
        {children}
      </ContentLayoutContext>
    </View>
  );
}

interface SplitPanesProps {
  /** Without it the right pane fills the screen, and keeps its state. */
  left: ReactNode;
  right: ReactNode;
  /** Without it, the panes are equally wide. */
  leftWidth?: number;
  /** Puts `left` above `right`, at the height of its content. Changing it remounts neither. */
  isStacked?: boolean;
}

/** A screen's body as two panes that scroll separately. Each is a `ScrollContent` or a list. */
export function SplitPanes({
  left,
  right,
  leftWidth,
  isStacked,
}: SplitPanesProps): ReactNode {
  const { contentStyle, heading } = useContentLayout();
  const sideStyle =
    leftWidth === undefined ? styles.pane : { width: leftWidth };
  return (
    <View
      style={[
        contentStyle,
        styles.container,
        !heading && styles.withoutHeading,
      ]}
    >
      {heading}
      <View style={[styles.panes, !isStacked && styles.columns]}>
        <IsInPaneContext value={Boolean(left) && !isStacked}>
          {Boolean(left) && (
            <Pane
              style={isStacked ? styles.upperPane : sideStyle}
              isUpper={isStacked}
            >
              {left}
            </Pane>
          )}
          <Pane style={styles.pane}>{right}</Pane>
        </IsInPaneContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingBottom: 0 },
  // The panes have their own top padding.
  withoutHeading: { paddingTop: 0 },
  panes: { flex: 1 },
  columns: { flexDirection: 'row', gap: spacing.cardGap },
  pane: { flex: 1 },
  upperPane: { flexShrink: 1 },
  paneContent: { paddingHorizontal: 0 },
  upperPaneContent: { paddingBottom: spacing.sm },
});
